import { useState } from 'react';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { scheduleProblem } from '../../services/schedules.js';
import { ON_HOLIDAYS } from '../../store/schemas/schedule.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Icon } from '../common/display/Icon.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup, Rows } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

const usesOptions = ({ periods: [{ patterns, onHolidays }], first, last }, kind) =>
  onHolidays !== 'keep' ||
  last !== null ||
  (first !== null && kind !== 'event') ||
  patterns.some(({ months }) => months?.length > 0);

const ownCard = (rows) => <RowGroup>{rows}</RowGroup>;

// Opens to `patternRows` and the limits of the whole schedule, which it then reads back.
export function MoreOptions({ schedule, kind, error, onChange, patternRows, card = ownCard }) {
  const t = useT();
  const today = useToday();
  const [open, setOpen] = useState(() => usesOptions(schedule, kind));
  if (error && !open) setOpen(true);

  const [period] = schedule.periods;
  const holidays =
    kind === 'garbage' ? t('schedule.holidays.national') : t('schedule.holidays.all');
  const sentence = open && !scheduleProblem(schedule) && describeSchedule(schedule, t, today);

  return (
    <Section hint={sentence} error={error}>
      {card(
        <Rows>
          <Row
            title={t('schedule.moreOptions')}
            aria-expanded={open}
            indicator={
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} colour="secondary" />
            }
            onPress={() => setOpen(!open)}
          />
          {open && patternRows}
          {open && (
            <ChoiceRow
              title={t('schedule.holidays.title')}
              options={ON_HOLIDAYS.map((value) => ({
                value,
                label: t(`schedule.holidays.choices.${value}`),
                detail: t(`schedule.holidays.details.${value}`, { holidays }),
              }))}
              value={period.onHolidays}
              onChange={(onHolidays) =>
                onChange({ ...schedule, periods: [{ ...period, onHolidays }] })
              }
            />
          )}
          {/* An event's own date is its first. */}
          {open && kind !== 'event' && (
            <DateRow
              optional
              title={t('schedule.first')}
              value={schedule.first}
              onChange={(first) => onChange({ ...schedule, first })}
            />
          )}
          {open && (
            <DateRow
              optional
              title={t('schedule.last')}
              value={schedule.last}
              suggested={schedule.first > today ? schedule.first : today}
              onChange={(last) => onChange({ ...schedule, last })}
            />
          )}
        </Rows>,
      )}
    </Section>
  );
}
