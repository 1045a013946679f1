import { groupInto } from '../../utils/collections.js';
import { LAST_DATE } from '../../utils/dates.js';
import { isDateList } from './patterns.js';
import { occursOn, periodInUse, periodOn } from './recurrence.js';

export const hasDateList = (period) => period.patterns.some(isDateList);

export const datesListedIn = (period) =>
  period.patterns.filter(isDateList).flatMap(({ dates }) => dates);

// A listed date only counts while its own period is in force.
const listedDates = (schedule) =>
  schedule.periods.flatMap((period) =>
    datesListedIn(period).filter((date) => periodOn(schedule, date) === period),
  );

// Leaves the period with one sorted list, in the place of its first.
export function withDateList(period, dates) {
  const place = period.patterns.findIndex(isDateList);
  if (place < 0 && dates.length === 0) return period;
  const patterns = period.patterns.filter((pattern) => !isDateList(pattern));
  const list = { type: 'dates', dates: [...new Set(dates)].sort() };
  patterns.splice(place < 0 ? patterns.length : place, 0, list);
  return { ...period, patterns };
}

function withDatesInTheirPeriods(schedule, dates) {
  const byPeriod = groupInto(dates, (date) => periodOn(schedule, date));
  const periods = schedule.periods.map((period) =>
    withDateList(period, byPeriod.get(period) ?? []),
  );
  return { ...schedule, periods };
}

// What a form edits: the period in force alone. Its list, if it has one, holds every listed date.
export function editableSchedule(schedule, today = LAST_DATE) {
  const current = { ...periodInUse(schedule, today), from: null };
  const period = hasDateList(current) ? withDateList(current, listedDates(schedule)) : current;
  return { ...schedule, periods: [period] };
}

const patternSignature = (pattern) =>
  Object.entries(pattern)
    .map(([field, value]) => `${field}=${[value].flat().sort()}`)
    .sort()
    .join();

// The same for periods that repeat alike, in whatever order their parts were entered.
function signature({ patterns, onHolidays }) {
  const repeats = patterns.filter((pattern) => !isDateList(pattern)).map(patternSignature);
  return [onHolidays, ...new Set(repeats.sort())].join(';');
}

// Picking single dates does not count, as each says itself when it applies. Dropping a list does.
function changesDays(stored, { periods: [after] }, today) {
  const before = periodInUse(stored, today);
  return signature(before) !== signature(after) || (hasDateList(before) && !hasDateList(after));
}

function hasPast({ periods, first }, today) {
  const isPast = (start) => !start || start < today;
  const hasBegun = (pattern) =>
    isDateList(pattern) ? pattern.dates.some(isPast) : isPast(pattern.start);
  return (
    isPast(first) && periods.some(({ from, patterns }) => isPast(from) && patterns.some(hasBegun))
  );
}

export const wouldRewritePast = (stored, edited, today) =>
  changesDays(stored, edited, today) && hasPast(stored, today);

function withEditedDays(stored, edited, today, keepsPast) {
  const isNew = changesDays(stored, edited, today);
  if (isNew && !keepsPast) return editableSchedule(edited);

  const [period] = edited.periods;
  const earlier = stored.periods.filter(({ from }) => from === null || from < today);
  const periods = isNew ? [...earlier, { ...period, from: today }] : stored.periods;
  // Where the form showed the listed dates, what it gives back is the whole list.
  const wereShown = hasDateList(periodInUse(stored, today)) && hasDateList(period);
  const kept = wereShown ? [] : listedDates(stored).filter((date) => !isNew || date < today);
  return withDatesInTheirPeriods({ ...edited, periods }, [...kept, ...datesListedIn(period)]);
}

const isWithinLimits = ({ first, last }, date) => date >= (first ?? date) && date <= (last ?? date);

// An exception goes when the edit takes its day away, but a day that has happened stays.
function exceptionsAfterEdit(stored, changed, today, closures) {
  const isRegular = (schedule, date) => occursOn({ ...schedule, exceptions: [] }, date, closures);
  return stored.exceptions.flatMap(({ from, to }) => {
    const hasItsDay = (schedule) =>
      from === null ? isWithinLimits(schedule, to) : isRegular(schedule, from);
    if (hasItsDay(changed) || !hasItsDay(stored)) return [{ from, to }];
    return to !== null && to < today ? [{ from: null, to }] : [];
  });
}

// Puts a form's `edited` schedule back into the stored one.
export function withEdit(stored, edited, { keepsPast, today, closures }) {
  const changed = withEditedDays(stored, edited, today, keepsPast);
  return { ...changed, exceptions: exceptionsAfterEdit(stored, changed, today, closures) };
}
