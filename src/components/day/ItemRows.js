import { itemKey } from '../../calendar/items.js';
import { groupInto } from '../../utils/collections.js';
import { Rows } from '../common/rows/RowGroup.js';
import { SomeRows } from '../common/rows/SomeRows.js';
import { FinishedTodos } from './FinishedTodos.js';
import { PlanRows } from './PlanRows.js';
import { TodoItemRow } from './TodoItemRow.js';

const LISTED_APART = ['todo', 'doneTodo'];
const TODOS_AT_FIRST = 5;

// A day's plans, then its open to-dos, then one line for the finished ones.
// `detailOf(item)` replaces the line under a plan's title.
export function ItemRows({ date, items, detailOf }) {
  const { plans, todo, doneTodo } = Object.fromEntries(
    groupInto(items, ({ kind }) => (LISTED_APART.includes(kind) ? kind : 'plans')),
  );
  return (
    <Rows>
      {plans && <PlanRows date={date} items={plans} detailOf={detailOf} />}
      {todo && (
        <SomeRows
          topic={date}
          items={todo}
          first={TODOS_AT_FIRST}
          renderRow={(item) => <TodoItemRow key={itemKey(item)} item={item} />}
        />
      )}
      {doneTodo && <FinishedTodos items={doneTodo} />}
    </Rows>
  );
}
