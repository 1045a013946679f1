import { useEffect, useState } from 'react';
import { orderTodos } from '../../calendar/todos.js';
import { useApp, useData } from '../../hooks/useApp.js';

const SETTLE_MS = 350;

// The to-dos in list order. A changed one keeps its place for a moment, so that the tick is seen
// and the second half of a double tap does not land on its neighbour.
export function useTodoOrder() {
  const { store } = useApp();
  const size = useData((data) => data.todos.size);
  const [order, setOrder] = useState(() => orderTodos(store.data().todos));

  if (size !== order.table.size) setOrder(orderTodos(store.data().todos, order));

  useEffect(() => {
    let timer;
    const unsubscribe = store.subscribe(({ data }, before) => {
      if (data.todos === before.data.todos) return;
      clearTimeout(timer);
      timer = setTimeout(() => setOrder((earlier) => orderTodos(data.todos, earlier)), SETTLE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return order.todos;
}
