import { useState } from 'react';
import { useT } from '../../../hooks/useT.js';
import { Row } from './Row.js';
import { Rows } from './RowGroup.js';

const MORE_AT_A_TIME = 50;

// The first rows of a list that has no limit, and then "and N more", which shows further ones.
// Another `topic` starts short again.
export function SomeRows({ items, renderRow, first = 12, topic }) {
  const t = useT();
  const [opened, setOpened] = useState({ topic, shown: first });
  const shown = opened.topic === topic ? opened.shown : first;
  return (
    <Rows>
      {items.slice(0, shown).map((item, place) => renderRow(item, place))}
      {items.length > shown && (
        <Row
          look={{ icon: 'ellipsis-horizontal' }}
          title={t('common.andMore', { number: items.length - shown })}
          titleColour="accent"
          indicator={null}
          onPress={() => setOpened({ topic, shown: shown + MORE_AT_A_TIME })}
        />
      )}
    </Rows>
  );
}
