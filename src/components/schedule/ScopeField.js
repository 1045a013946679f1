import { likelyStartAfter, SCOPES } from '../../calendar/schedule/draftScope.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { optionsOf } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

function hintFor({ since, schedule }, today, t) {
  if (since) return t('schedule.scope.keepsPast', { date: formatDate(since, 'shortWithYear', t) });
  const hasComing = schedule.periods.at(-1).from > today;
  return hasComing ? t('schedule.scope.keepsComing') : t('schedule.scope.rewritesPast');
}

// When a change applies. `onChange` gets the draft's `{ scope, since }`.
export function ScopeField({ outcome, onChange }) {
  const t = useT();
  const today = useToday();
  const { scope } = outcome;
  const since = scope === 'fromDate' ? outcome.since : likelyStartAfter(today);
  return (
    <Section label={t('schedule.scope.title')} hint={hintFor(outcome, today, t)}>
      <Segmented
        label={t('schedule.scope.title')}
        options={optionsOf(SCOPES, (value) => t(`schedule.scope.${value}`))}
        value={scope}
        onChange={(chosen) => onChange({ scope: chosen, since })}
      />
      {scope === 'fromDate' && (
        <RowGroup>
          <DateRow
            title={t('schedule.scope.since')}
            value={since}
            onChange={(date) => onChange({ scope, since: date })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
