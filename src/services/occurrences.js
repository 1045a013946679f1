import { closuresFor } from '../calendar/holidays/holidays.js';
import { occursOn } from '../calendar/schedule/recurrence.js';
import { withMoved, withRestored, withSkipped } from '../calendar/schedule/scheduleExceptions.js';
import { put } from '../store/changes.js';
import { problem } from './results.js';

// An agenda item may be out of date, so its rule or event is read again.
function seriesOf(app, { kind, record: { id } }) {
  const table = kind === 'event' ? 'events' : 'rules';
  const record = app.store.data()[table].get(id);
  if (!record?.schedule) return null;
  const closures = closuresFor(app.store.data(), kind);
  return {
    schedule: record.schedule,
    closures,
    isOn: (date) => occursOn(record.schedule, date, closures),
    save: (schedule) => ({ undo: app.store.commit([put(table, { ...record, schedule })]) }),
  };
}

export function skipOccurrence(app, item) {
  const series = seriesOf(app, item);
  if (!series?.isOn(item.date)) return {};
  return series.save(withSkipped(series.schedule, item.date, series.closures));
}

export function moveOccurrence(app, item, to) {
  const series = seriesOf(app, item);
  if (!series?.isOn(item.date)) return {};
  if (series.isOn(to)) return { errors: { to: problem('schedule.errors.taken') } };
  return series.save(withMoved(series.schedule, item.date, to, series.closures));
}

// `date` is the day that the occurrence was skipped on or moved away from.
export function restoreOccurrence(app, item, date) {
  const series = seriesOf(app, item);
  if (!series?.schedule.exceptions.some(({ from }) => from === date)) return {};
  return series.save(withRestored(series.schedule, date));
}
