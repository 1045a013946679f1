import { withPeriod } from '../../calendar/schedule/scheduleDraft.js';
import { useToday } from '../../hooks/useApp.js';
import { missingChoice } from '../../services/schedule/schedules.js';
import { notBefore } from '../../utils/dates.js';
import { FieldError } from '../common/controls/FieldError.js';
import { MoreOptions } from './MoreOptions.js';
import { NextDates } from './NextDates.js';
import { PatternList } from './PatternList.js';
import { PeriodList } from './PeriodList.js';
import { ScopeField } from './ScopeField.js';
import { StrayDays } from './StrayDays.js';
import { useDraftOutcome } from './useDraftOutcome.js';
import { usePeriodEditing } from './usePeriodEditing.js';

// All that the editor does differently for a kind of record.
//   closedBy    Which holidays count for it
//   isStamped   Its dates can be tapped in on Month
//   hasOwnDate  Its form has a date, which is the schedule's first
const TRAITS = {
  garbage: { closedBy: 'national' },
  duty: { closedBy: 'all', isStamped: true },
  event: { closedBy: 'all', hasOwnDate: true },
};

// Edits the draft `value` (see scheduleDraft.js).
//   kind        'garbage', 'duty' or 'event'
//   record      What it belongs to, where that decides which days are closed
//   stored      The schedule as the store has it now, or nothing for a new record
//   renames     Whether the form changes the type or the name too
//   fixedScope  The form has settled when the change applies, so this does not ask
//   folded      The form offers the days in its own words, so this shows only what they lead to
//   error       From settleSchedule
export function ScheduleEditor({ onChange, fixedScope, folded, error, ...subject }) {
  const { value, kind, stored } = subject;
  const today = useToday();
  const outcome = useDraftOutcome(subject);
  const [period] = value.periods;
  const traits = TRAITS[kind];
  const ownDate = traits.hasOwnDate ? value.first : null;
  const around = notBefore(outcome.since ?? ownDate ?? today, value.first);
  const changePeriod = (fields) => onChange(withPeriod(value, fields));
  const editing = usePeriodEditing(period, changePeriod, around, traits);
  const isUnfinished = missingChoice(period) !== null;
  const change = (fields) => onChange({ ...value, ...fields });

  return (
    <>
      {!folded && (
        <PatternList
          editing={editing}
          ticked={outcome.ticked}
          startIsSet={around === ownDate}
          error={error}
        />
      )}
      {folded && error && <FieldError error={error} />}
      {outcome.isAsked && !fixedScope && <ScopeField outcome={outcome} onChange={change} />}
      <NextDates outcome={outcome} isUnfinished={isUnfinished} />
      {!folded && (
        <MoreOptions
          draft={value}
          editing={editing}
          error={error?.at === 'last' ? error : null}
          onChange={onChange}
        />
      )}
      {outcome.strays.length > 0 && !isUnfinished && (
        <StrayDays outcome={outcome} onChange={(dropped) => change({ dropped })} />
      )}
      {stored && !isUnfinished && (
        <PeriodList
          draft={value}
          stored={stored}
          outcome={outcome}
          traits={traits}
          onChange={onChange}
        />
      )}
    </>
  );
}
