import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SomeRows } from '../common/rows/SomeRows.js';

// A labelled card for a list that may be long, below any `children`. An empty list draws nothing.
export function PagedRows({ items, rowOf, shownAtFirst, children, ...section }) {
  if (items.length === 0) return null;
  return (
    <Section {...section}>
      <RowGroup>
        {children}
        <SomeRows
          items={items}
          first={shownAtFirst}
          renderRow={(item) => rowOf(item, items.indexOf(item))}
        />
      </RowGroup>
    </Section>
  );
}
