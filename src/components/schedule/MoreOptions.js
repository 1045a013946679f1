import { useState } from 'react';
import { hasDateList } from '../../calendar/schedule/dateLists.js';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { missingChoice } from '../../services/schedule/schedules.js';
import { notBefore } from '../../utils/dates.js';
import { DateRow } from '../common/rows/DateRow.js';
import { FoldRow } from '../common/rows/FoldRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { PeriodOptions } from './PeriodOptions.js';

const usesOptions = ({ periods: [{ patterns, onHolidays }], first, last }, hasOwnDate) =>
  onHolidays !== 'keep' ||
  last !== null ||
  (first !== null && !hasOwnDate) ||
  patterns.some(({ months }) => months?.length > 0);

// Opens to the options of the draft's period and to its limits, which it then reads back.
export function MoreOptions({ draft, editing, error, onChange }) {
  const t = useT();
  const today = useToday();
  const { hasOwnDate } = editing.traits;
  const [open, setOpen] = useState(() => usesOptions(draft, hasOwnDate));
  if (error && !open) setOpen(true);

  const [period] = draft.periods;
  // A draft's list has only the newly ticked dates, so it cannot be counted.
  const canBeSaid = !missingChoice(period) && !hasDateList(period);

  return (
    <Section hint={open && canBeSaid && describeSchedule(draft, t, today)} error={error}>
      <RowGroup>
        <FoldRow title={t('schedule.moreOptions')} isOpen={open} onChange={setOpen} />
        {open && <PeriodOptions editing={editing} />}
        {open && !hasOwnDate && (
          <DateRow
            optional
            title={t('schedule.first')}
            value={draft.first}
            onChange={(first) => onChange({ ...draft, first })}
          />
        )}
        {open && (
          <DateRow
            optional
            title={t('schedule.last')}
            value={draft.last}
            suggested={notBefore(today, draft.first)}
            onChange={(last) => onChange({ ...draft, last })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
