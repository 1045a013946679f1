import { lastDayOf } from '../../calendar/events/events.js';
import { PLAIN_REPEATS, plainRepeatsFrom } from '../../calendar/schedule/plainRepeats.js';
import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { dateChange, repeatChange, scheduleOfDraft } from '../../services/events/eventDrafts.js';
import { datesLosingNotes, pastOfEvent } from '../../services/events/events.js';
import { daysApart, notBefore } from '../../utils/dates.js';
import { Notice } from '../common/display/Notice.js';
import { DateSheet } from '../common/overlays/DateSheet.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';

const repeatOptions = (date, t) => [
  { value: 'never', label: t('event.repeats.never') },
  ...plainRepeatsFrom(date).map((value) => {
    const { text, remark } = PLAIN_REPEATS[value];
    return { value, label: text(date, t), detail: remark?.(date, t) };
  }),
  { value: 'custom', label: t('event.repeats.custom'), detail: t('event.repeats.customDetail') },
];

// The draft holds a length, so moving the first day takes the last along.
function LastDayRow({ form: { draft, change } }) {
  const t = useT();
  const { date, days } = draft;
  const repeats = draft.repeat !== 'never';
  const last = lastDayOf(draft);
  const length = t('dates.lasting', { count: days });
  // Beside a repeat, a last day would read as the day on which it stops.
  const words = repeats
    ? { title: t('event.eachLasts'), value: length }
    : {
        title: t('event.lastDay'),
        detail: days > 1 && length,
        value: days > 1 ? formatDate(last, 'shortFull', t) : t('event.sameDay'),
      };
  return (
    <SheetRow
      {...words}
      sheet={(close) => (
        <DateSheet
          title={repeats ? t('event.lastDayOfFirst') : t('event.lastDay')}
          value={last}
          min={date}
          onPick={(picked) => change({ days: daysApart(date, picked) + 1 })}
          onClear={days === 1 ? undefined : () => change({ days: 1 })}
          onClose={close}
        />
      )}
    />
  );
}

// When the event is: its first and last day, and how it repeats.
export function EventDays({ form, canRepeat, isWhole }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const { draft, stored, errors, change } = form;
  const schedule = scheduleOfDraft(draft, stored);
  const isPlain = draft.repeat !== 'custom';
  const keepsPast = isWhole && !schedule && pastOfEvent(app.store.getState(), stored);
  const dates = describeDates(datesLosingNotes(app, draft, stored, keepsPast), today, t);

  return (
    <>
      <Section error={errors.date ?? errors.days} hint={keepsPast && t('event.repeats.pastStays')}>
        <RowGroup>
          <DateRow
            title={schedule ? t('event.starts') : t('event.date')}
            value={draft.date}
            onChange={(date) => change(dateChange(draft, date, today))}
          />
          <LastDayRow form={form} />
          {canRepeat && (
            <ChoiceRow
              title={t('event.repeat')}
              options={repeatOptions(draft.date, t)}
              value={draft.repeat}
              // Naming the length as well clears its error.
              onChange={(repeat) => change({ ...repeatChange(draft, repeat), days: draft.days })}
            />
          )}
          {schedule && isPlain && (
            <DateRow
              optional
              title={t('event.until')}
              value={schedule.last}
              min={draft.date}
              suggested={notBefore(today, draft.date)}
              onChange={(last) => change({ schedule: { ...draft.schedule, last } })}
            />
          )}
        </RowGroup>
      </Section>
      {dates !== '' && <Notice tone="warning" message={t('event.repeats.notesGo', { dates })} />}
      {schedule && (
        <ScheduleEditor
          kind="event"
          value={schedule}
          stored={stored?.schedule ?? null}
          folded={isPlain}
          fixedScope={!isWhole}
          error={errors.schedule}
          onChange={form.control('schedule').onChange}
        />
      )}
    </>
  );
}
