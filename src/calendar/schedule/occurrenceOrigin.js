import { firstDayOfVisit, originOfVisit } from '../events/events.js';
import { closuresFor } from '../holidays/holidays.js';
import { kindOf } from '../items.js';
import { isDateList } from './patterns.js';
import { periodOn } from './recurrence.js';
import { arrivalOn, landingFrom } from './scheduleExceptions.js';
import { describeSchedule } from './scheduleText.js';

// Says why a repeating item is on its day. How many dates a list has says nothing of this one.
export function describeOccurrence(data, item, t) {
  const { kind, record } = item;
  const { schedule } = record;
  const origin = originOfVisit(item);
  const { patterns } = periodOn(schedule, origin);
  if (patterns.length > 0 && patterns.every(isDateList)) return '';

  const periods = schedule.periods.map((period) => ({
    ...period,
    patterns: period.patterns.filter((pattern) => !isDateList(pattern)),
  }));
  const closures = closuresFor(data, kind, record);
  const isExtra = landingFrom({ ...schedule, periods }, origin, closures) === undefined;
  if (isExtra) return t('schedule.occurrence.extra');
  return kindOf(item).series.text?.(record, patterns, t) || describeSchedule(schedule, t, origin);
}

// The day that an item would be on if the user had not moved it, or null.
export function unmovedDateOf(data, item) {
  const { kind, record } = item;
  const date = firstDayOfVisit(item);
  const origin = arrivalOn(record.schedule, date)?.from;
  if (!origin) return null;
  const unmoved = landingFrom(record.schedule, origin, closuresFor(data, kind, record)) ?? origin;
  return unmoved === date ? null : unmoved;
}
