import { useState } from 'react';
import { itemKey, itemTitle } from '../../calendar/items.js';
import { KINDS } from '../../calendar/kinds/index.js';
import { useT } from '../../hooks/useT.js';
import { listSome } from '../../i18n/sentences.js';
import { FoldRow } from '../common/rows/FoldRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { SomeRows } from '../common/rows/SomeRows.js';
import { TodoItemRow } from './TodoItemRow.js';

const MOST_NAMED = 3;

// One line for all that was ticked off on a day. A tap lists them.
export function FinishedTodos({ items }) {
  const t = useT();
  const [{ date }] = items;
  const [openOn, setOpenOn] = useState(null);
  const isOpen = openOn === date;
  return (
    <Rows>
      <FoldRow
        look={KINDS.doneTodo.look}
        title={t('day.finished', { count: items.length })}
        detail={!isOpen && listSome(items, MOST_NAMED, (item) => itemTitle(item, t), t)}
        detailLines={1}
        isOpen={isOpen}
        onChange={(opens) => setOpenOn(opens ? date : null)}
      />
      {isOpen && (
        <SomeRows
          items={items}
          renderRow={(item) => <TodoItemRow key={itemKey(item)} item={item} />}
        />
      )}
    </Rows>
  );
}
