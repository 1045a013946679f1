// Supplies what a file's dates leave out: the order of their numbers, their year and their month.
// It goes by the other dates, the headings and the weekdays, and asks where those do not tell.
// A written date, which spellings.js describes, may bring hints from where it stood:
//
//   endsRange   It is the last day of a range
//   monthsBack  It follows another date, and is in the next year if its month is this much earlier
//   isInOrder   Its list runs in date order, so a lower day number may begin the next month
//   monthsOn    How many months after its grid's heading it is

import { range } from '../../utils/collections.js';
import { addMonths, monthNumberOf, monthOf, toMonth, yearOf } from '../../utils/dates.js';
import { mapPaced } from '../../utils/progress.js';
import { oncePerObject } from '../../utils/remembering.js';
import { APRIL, checkedDate } from './spellings.js';

const YEARS_AROUND = 10;
const SHORT_YEARS_AROUND = 3;
const HALF_YEAR = 6;
const DAYS_BACK_OVER_MONTH_END = 20;

const isNear = (year, today, years) => Math.abs(year - yearOf(today)) <= years;

// Gives a function from a written date to one with a single reading, a `reason`, or neither.
async function orderSettler(writtens, { today, ask, progress }) {
  const ordersOf = oncePerObject(({ readings, weekday, hasShortYear }) =>
    Object.keys(readings).filter(
      (order) =>
        checkedDate({ ...readings[order], weekday }).date &&
        (!hasShortYear || isNear(readings[order].year, today, SHORT_YEARS_AROUND)),
    ),
  );
  const open = [];
  await progress.each(writtens, (written) => {
    if (written.readings && ordersOf(written).length > 0) open.push(written);
  });
  await progress.beforeLongStep();
  const [ofFirst = [], ...ofOthers] = open.map(ordersOf);
  const shared = ofFirst.filter((order) => ofOthers.every((orders) => orders.includes(order)));
  const optionsFor = ({ readings }, orders) =>
    orders.map((value) => ({ value, date: checkedDate(readings[value]).date }));
  const differ = (options) => options.some(({ date }) => date !== options[0].date);
  const doubtful = shared.length > 1 && open.find((written) => differ(optionsFor(written, shared)));
  const order = doubtful
    ? ask({ kind: 'order', options: optionsFor(doubtful, shared) })
    : shared[0];

  return (written) => {
    if (!written.readings) return written;
    const own = ordersOf(written);
    if (own.length === 0) return { reason: written.hasShortYear ? 'shortYear' : 'impossibleDate' };
    if (shared.length > 0) return { ...written, ...written.readings[order] };
    return differ(optionsFor(written, own))
      ? { reason: 'ambiguous' }
      : { ...written, ...written.readings[own[0]] };
  };
}

// A guess at where a list lies: in the twelve months from `start`, beginning in `month`.
// A date up to `reach` months after the one before it may run on past their end.
function datesUnder({ start, month: opening, reach = HALF_YEAR }, writtens) {
  let [current, named, firstMonth, firstDay, lastDay] = [opening, opening];

  function monthWithoutYear({ month, monthsBack }) {
    if (monthsBack && current)
      return toMonth(yearOf(current) + (monthNumberOf(current) - month >= monthsBack), month);
    if (!start) return undefined;
    const within = toMonth(yearOf(start) + (month < monthNumberOf(start)), month);
    const later = addMonths(within, 12);
    const runsOn = firstMonth && within < firstMonth && later <= addMonths(current, reach);
    return runsOn ? later : within;
  }

  function monthOfDay({ day, endsRange, isInOrder, monthsOn }) {
    if (named && monthsOn !== undefined) return addMonths(named, monthsOn);
    const turns = endsRange
      ? lastDay - day > DAYS_BACK_OVER_MONTH_END
      : isInOrder && day < lastDay && day < firstDay;
    return turns && current ? addMonths(current, 1) : current;
  }

  return writtens.map((written) => {
    const { year, month, day, weekday, reason } = written;
    if (month === undefined && day === undefined) return { reason };
    if (month < 1 || month > 12) return { reason: 'impossibleDate' };
    if (month) current = year ? toMonth(year, month) : monthWithoutYear(written);
    else current = monthOfDay(written);
    if (month) named = current;
    if (start && current < addMonths(start, 12)) firstMonth ??= current;
    firstDay = month ? day : (firstDay ?? day);
    lastDay = day;
    if (!current || day === undefined) return {};
    return checkedDate({ year: yearOf(current), month: monthNumberOf(current), day, weekday });
  });
}

// The likeliest comes first, and another is taken only where it fits more weekdays.
function guessesUnder({ year, month, isFiscal, isFirstMonth, isOfLetter }) {
  const [january, april] = [1, APRIL].map((each) => ({ start: toMonth(year, each) }));
  // A list for one year may still end in the January after it.
  const strictly = (guess) => ({ ...guess, reach: 1 });
  if (isFirstMonth) {
    const onward = { start: toMonth(year, month) };
    return isOfLetter ? [onward, strictly(onward), january] : [strictly(onward), onward];
  }
  if (month) {
    const named = toMonth(year + (isFiscal && month < APRIL), month);
    return [0, -1].map((back) => ({ start: addMonths(named, -2), month: addMonths(named, back) }));
  }
  const overNewYear = { start: toMonth(year - 1, 10) };
  return isFiscal
    ? [strictly(april), april, strictly(january)]
    : [strictly(january), january, april, overNewYear];
}

function bestFitting(guesses, writtens) {
  const withWeekday = (_, index) => writtens[index].weekday !== undefined;
  const fits = guesses.map(
    (guess) =>
      datesUnder(guess, writtens).filter((each, at) => each.date && withWeekday(each, at)).length,
  );
  const most = Math.max(...fits);
  const isTelling = 2 * most > writtens.filter(withWeekday).length;
  return isTelling ? guesses.filter((_, index) => fits[index] === most) : guesses;
}

function guessesWithout(lacksMonth, from, today) {
  if (!lacksMonth)
    return range(-1, 1).map((count) => ({ start: toMonth(yearOf(today) + count, 1) }));
  return range(0, 11)
    .map((count) => addMonths(from ?? addMonths(monthOf(today), -1), count))
    .map((start) => ({ start, month: start }));
}

function guessFor({ period, writtens }, { today, ask }) {
  const lacksYear = ({ year, month, monthsBack }) => month && !year && !monthsBack;
  const lacksMonth = writtens[0]?.day !== undefined && !writtens[0].month;
  if (!lacksMonth && !writtens.some(lacksYear)) return {};
  const headed = period && guessesUnder(period);
  const isHeaded = headed && (!lacksMonth || headed[0].month);
  const best = bestFitting(
    isHeaded ? headed : guessesWithout(lacksMonth, headed?.[0].start, today),
    writtens,
  );

  // A roster from the 21st to the 20th may be named after either of its months.
  const runsOver = () =>
    lacksMonth &&
    writtens.every(({ month }) => !month) &&
    datesUnder(headed[0], writtens).some(
      ({ date }, at) => date && !writtens[at].endsRange && monthOf(date) !== headed[0].month,
    );
  if (best.length === 1 || (isHeaded && !runsOver())) return best[0];
  const options = best.map((guess) => ({
    value: guess.month ?? guess.start,
    date: datesUnder(guess, writtens).find(({ date }, at) => date && !writtens[at].year)?.date,
  }));
  const possible = options.filter(({ date }) => date);
  if (possible.length === 0) return best[0];
  const answer = ask({ kind: lacksMonth ? 'month' : 'year', options: possible });
  return best.find(({ month, start }) => (month ?? start) === answer) ?? {};
}

// Each heading with a year begins a section. A letter's own date does so only where none has yet.
function sectionsOf(facts, today) {
  const sections = [{ period: null, writtens: [] }];
  const asides = [];
  for (const { period, spans = [], isAside } of facts) {
    const open = sections.at(-1);
    if (period?.year && isNear(period.year, today, YEARS_AROUND)) {
      if (!(period.isOfLetter && open.period)) sections.push({ period, writtens: [] });
    } else if (period?.month) open.writtens.push({ month: period.month });
    const writtens = spans.flatMap(({ from, to }) => (to ? [from, to] : [from]));
    // A date in passing says nothing of the month of those after it.
    if (isAside) asides.push({ period: open.period, writtens, isAside });
    else sections.at(-1).writtens.push(...writtens);
  }
  return [...sections, ...asides];
}

// `facts` have a `period` or `spans`, in the file's order. `ask(question)` gives the user's answer,
// if there is one yet. Gives a map from each written date to `{ date }`, to `{ reason }`, or to
// neither while it waits for an answer.
export async function settleDates(facts, context) {
  const sections = sectionsOf(facts, context.today);
  const inOrder = await orderSettler(
    sections.flatMap(({ writtens, isAside }) => (isAside ? [] : writtens)),
    context,
  );
  const settled = new Map();
  for (const { period, writtens: asWritten, isAside } of sections) {
    const writtens = await mapPaced(asWritten, inOrder, context.progress);
    await context.progress.beforeLongStep();
    // A date in passing is not worth a question.
    const ask = isAside ? () => undefined : context.ask;
    const dates = datesUnder(guessFor({ period, writtens }, { ...context, ask }), writtens);
    asWritten.forEach((written, index) => settled.set(written, dates[index]));
  }
  return settled;
}
