import { useEffect, useMemo, useState } from 'react';
import { orderTodos } from '../../calendar/todos/todos.js';
import { useApp } from '../../hooks/useApp.js';

const SETTLE_MS = 350;

const isAddingOrDeleting = (before, after) =>
  before.size !== after.size && !after.all().some(({ id, done }) => before.get(id)?.done === !done);

// The to-dos in list order. A changed one keeps its place for a moment, so that the tick is seen
// and the second half of a double tap does not land on its neighbour.
export function useTodoOrder() {
  const { store } = useApp();
  const [table, setTable] = useState(store.data().todos);

  useEffect(() => {
    let timer;
    const unsubscribe = store.subscribe(({ data: { todos } }, before) => {
      if (todos === before.data.todos) return;
      clearTimeout(timer);
      if (isAddingOrDeleting(before.data.todos, todos)) setTable(todos);
      else timer = setTimeout(setTable, SETTLE_MS, todos);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return useMemo(() => orderTodos(table.all()), [table]);
}
