import { firstDayOfVisit } from '../../calendar/events/events.js';
import { meetsAnotherVisit } from '../../calendar/events/eventVisits.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { KINDS } from '../../calendar/kinds/index.js';
import { unmovedDateOf } from '../../calendar/schedule/occurrenceOrigin.js';
import { occursOn } from '../../calendar/schedule/recurrence.js';
import {
  withMoved,
  withRestored,
  withSkipped,
} from '../../calendar/schedule/scheduleExceptions.js';
import { takenOff } from '../../calendar/schedule/takenOff.js';
import { put } from '../../store/changes.js';
import { errorsOf, failure, problem } from '../results.js';
import { recordsWithDays } from './schedules.js';

// Why a day of the rule or event cannot go `to` a date, if it cannot. It is now on `from`, if on any.
export const takenProblem = (record, closures, to, from) =>
  meetsAnotherVisit(record, to, closures, from) &&
  problem(record.days > 1 && to !== from ? 'schedule.errors.overlapping' : 'schedule.errors.taken');

// An agenda item may be out of date, so its rule or event is read again.
function seriesOf(app, { kind, record: { id } }) {
  const { table } = KINDS[kind].series;
  const record = app.store.data()[table].get(id);
  if (!record?.schedule) return null;
  const closures = closuresFor(app.store.data(), kind, record);
  return {
    schedule: record.schedule,
    closures,
    isOn: (date) => occursOn(record.schedule, date, closures),
    hasLeft: (date) => takenOff(record.schedule, date, closures) !== null,
    takenErrors: (to, from) => errorsOf({ to: takenProblem(record, closures, to, from) }),
    save(schedule) {
      const records = recordsWithDays(app.store.getState(), record, schedule);
      return { undo: app.store.commit(records.map((each) => put(table, each))) };
    },
  };
}

export function skipOccurrence(app, item) {
  const series = seriesOf(app, item);
  const date = firstDayOfVisit(item);
  if (!series?.isOn(date)) return {};
  return series.save(withSkipped(series.schedule, date, series.closures));
}

export function moveOccurrence(app, item, to) {
  const series = seriesOf(app, item);
  const date = firstDayOfVisit(item);
  if (!series?.isOn(date)) return {};
  const errors = series.takenErrors(to, date);
  if (errors) return { errors };
  return series.save(withMoved(series.schedule, date, to, series.closures));
}

export function moveOccurrenceBack(app, item) {
  const to = unmovedDateOf(app.store.data(), item);
  const result = to ? moveOccurrence(app, item, to) : {};
  return result.errors ? failure('schedule.errors.takenSince') : result;
}

// These two take an item of `itemsTakenOff`.
export function restoreOccurrence(app, item) {
  const series = seriesOf(app, item);
  if (!series?.hasLeft(item.date)) return {};
  if (series.takenErrors(item.date)) return failure('schedule.errors.takenSince');
  return series.save(withRestored(series.schedule, item.date, series.closures));
}

export function moveTakenOff(app, item, to) {
  const series = seriesOf(app, item);
  if (!series?.hasLeft(item.date) || series.isOn(item.date)) return {};
  const errors = series.takenErrors(to);
  if (errors) return { errors };
  const restored = withRestored(series.schedule, item.date, series.closures);
  return series.save(withMoved(restored, item.date, to, series.closures));
}
