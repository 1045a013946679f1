import { firstDayOfVisit } from '../../calendar/events/events.js';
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
import { failure, problem } from '../results.js';
import { recordsWithDays } from './schedules.js';

const TAKEN = { errors: { to: problem('schedule.errors.taken') } };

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
  if (series.isOn(to)) return TAKEN;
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
  if (series.isOn(item.date)) return failure('schedule.errors.takenSince');
  return series.save(withRestored(series.schedule, item.date, series.closures));
}

export function moveTakenOff(app, item, to) {
  const series = seriesOf(app, item);
  if (!series?.hasLeft(item.date) || series.isOn(item.date)) return {};
  if (series.isOn(to)) return TAKEN;
  const restored = withRestored(series.schedule, item.date, series.closures);
  return series.save(withMoved(restored, item.date, to, series.closures));
}
