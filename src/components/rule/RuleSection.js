import { useState } from 'react';
import { isOver } from '../../calendar/schedule/recurrence.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { sortedBy } from '../../utils/collections.js';
import { FoldRow } from '../common/rows/FoldRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { RuleRow } from './RuleRow.js';

// The two halves of a renamed rule are of one age.
const rowsOf = (rules) =>
  sortedBy(
    rules,
    ({ createdAt, schedule, id }) => `${createdAt} ${schedule.first ?? ''} ${id}`,
  ).map((rule) => <RuleRow key={rule.id} rule={rule} />);

// Lists `rules`, with those that have ended folded away. `children` are further rows.
export function RuleSection({ label, rules, children }) {
  const t = useT();
  const today = useToday();
  const [showsEnded, setShowsEnded] = useState(false);
  if (rules.length === 0 && !children) return null;
  const ended = rules.filter(({ schedule }) => isOver(schedule, today));
  return (
    <Section label={label}>
      <RowGroup>
        {rowsOf(rules.filter((rule) => !ended.includes(rule)))}
        {children}
        {ended.length > 0 && (
          <FoldRow
            look={{ icon: 'time-outline', colour: 'grey' }}
            title={t('rule.ended', { number: ended.length })}
            titleColour="secondary"
            isOpen={showsEnded}
            onChange={setShowsEnded}
          />
        )}
        {showsEnded && rowsOf(ended)}
      </RowGroup>
    </Section>
  );
}
