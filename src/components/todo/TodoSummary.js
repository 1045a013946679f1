import { countTodos } from '../../calendar/todos/todos.js';
import { useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { SummaryCard } from '../common/display/SummaryCard.js';

export function TodoSummary() {
  const t = useT();
  const todos = useData((data) => data.todos);
  const { open, overdue, done } = countTodos(todos.all(), useToday());
  return (
    <SummaryCard
      figures={[
        { label: t('todo.counts.open'), value: open },
        { label: t('todo.counts.overdue'), value: overdue, negative: overdue > 0 },
        { label: t('todo.counts.done'), value: done },
      ]}
    />
  );
}
