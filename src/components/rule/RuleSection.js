import { isOver } from '../../calendar/schedule/recurrence.js';
import { useToday } from '../../hooks/useApp.js';
import { sortedBy } from '../../utils/collections.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { RuleRow } from './RuleRow.js';

// Lists `rules`, those that have ended last. `children` are further rows.
export function RuleSection({ label, rules, children }) {
  const today = useToday();
  if (rules.length === 0 && !children) return null;
  const inOrder = sortedBy(
    rules,
    ({ schedule }) => isOver(schedule, today),
    ({ createdAt, id }) => createdAt + id,
  );
  return (
    <Section label={label}>
      <RowGroup>
        {inOrder.map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
        {children}
      </RowGroup>
    </Section>
  );
}
