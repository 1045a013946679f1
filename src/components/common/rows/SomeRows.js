import { useState } from 'react';
import { useT } from '../../../hooks/useT.js';
import { Row } from './Row.js';
import { Rows } from './RowGroup.js';

const MORE_AT_A_TIME = 50;

// The first rows of a list that has no limit, and then "and N more", which shows further ones.
export function SomeRows({ items, renderRow, first = 12 }) {
  const t = useT();
  const [shown, setShown] = useState(first);
  return (
    <Rows>
      {items.slice(0, shown).map((item, place) => renderRow(item, place))}
      {items.length > shown && (
        <Row
          look={{ icon: 'ellipsis-horizontal' }}
          title={t('common.andMore', { number: items.length - shown })}
          titleColour="accent"
          indicator={null}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </Rows>
  );
}
