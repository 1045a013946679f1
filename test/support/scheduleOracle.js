// A slow, plain reading of the recurrence rules. It shares no code with the app.

const instantOf = (date) => new Date(`${date}T12:00:00Z`);

function step(date, days) {
  const instant = instantOf(date);
  instant.setUTCDate(instant.getUTCDate() + days);
  return instant.toISOString().slice(0, 10);
}

function walk(from, to) {
  const dates = [];
  for (let date = from; date <= to; date = step(date, 1)) dates.push(date);
  return dates;
}

function fallsOn(pattern, date) {
  if (pattern.type === 'dates') return pattern.dates.includes(date);
  const instant = instantOf(date);
  if (pattern.months.length > 0 && !pattern.months.includes(instant.getUTCMonth() + 1))
    return false;
  const staysInMonth = (days) => step(date, days).slice(0, 7) === date.slice(0, 7);

  if (pattern.type === 'monthDay') {
    return pattern.days.some((day) =>
      day === -1 ? !staysInMonth(1) : day === instant.getUTCDate(),
    );
  }
  if (pattern.weekdays) {
    const isNth = (nth) =>
      nth === -1 ? !staysInMonth(7) : staysInMonth(-7 * (nth - 1)) && !staysInMonth(-7 * nth);
    return (
      pattern.weekdays.includes(instant.getUTCDay()) &&
      (pattern.type === 'weekly' || pattern.nth.some(isNth))
    );
  }
  const length = pattern.type === 'cycle' ? pattern.length : 7 * pattern.weeks;
  let position = 1 + (instant - instantOf(pattern.start)) / 86_400_000;
  while (position > length) position -= length;
  return pattern.type === 'cycle' ? pattern.on.includes(position) : position === 1;
}

function daysOfBreak(yearEndBreak) {
  if (!yearEndBreak) return [];
  const { from, to } = yearEndBreak;
  return walk(`2000-${from}`, `${to < from ? 2001 : 2000}-${to}`).map((date) => date.slice(5));
}

// Longer than any run of holidays that the tests make.
const RUN_UP_DAYS = 45;

// Walks the calendar a day at a time, carrying forward what a holiday has put off.
export function naiveDates(schedule, from, to, { isHoliday, yearEndBreak }) {
  const { periods, first, last, exceptions } = schedule;
  const closedDays = daysOfBreak(yearEndBreak);
  let putOff = [];

  return walk(step(from, -RUN_UP_DAYS), to).filter((date) => {
    const { patterns, onHolidays } = periods.filter((period) => (period.from ?? '') <= date).pop();
    const isOpenFor = (pattern) => pattern.type === 'dates' || !closedDays.includes(date.slice(5));
    const hasBegun = date >= (first ?? '');
    const isTakenOff = exceptions.some((exception) => exception.from === date);
    let due = patterns.filter(
      (pattern) => hasBegun && isOpenFor(pattern) && fallsOn(pattern, date),
    );

    if (!isHoliday(date)) {
      due = [...due, ...putOff.filter(isOpenFor)];
      putOff = [];
    } else if (onHolidays !== 'keep') {
      if (onHolidays === 'move' && !isTakenOff) putOff.push(...due);
      due = [];
    }

    if (date < from) return false;
    if (exceptions.some((exception) => exception.to === date)) return true;
    return !isTakenOff && due.length > 0 && date <= (last ?? to);
  });
}
