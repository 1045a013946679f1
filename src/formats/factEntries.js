import { scheduleOf } from '../calendar/schedule/recurrence.js';
import { groupInto } from '../utils/collections.js';
import { addDays, datesFrom, daysApart, FIRST_DATE, weekdayOf } from '../utils/dates.js';
import { mapPaced } from '../utils/progress.js';
import { inUsualWidth } from '../utils/typedText.js';
import { spansIn } from './dates/findDates.js';
import { settleDates } from './dates/settleDates.js';
import { EXCEL_DAY_NUMBER } from './dates/spellings.js';
import { IMPORT_LIMITS } from './importLimits.js';
import { oneLine } from './plainText.js';
import { kindOfCell } from './tables/cells.js';
import { readCell } from './tables/readCell.js';
import { namesCategory, namesGarbage } from './titles/garbageNames.js';
import { isCode, namesCancelled } from './titles/plainTitle.js';

const MOST_CODES = 20;
const KEY_TO_CODE = /(?:^|[\s,、※(])([^\s※(]{1,3}?) ?(?:[:=]|\.{3}|は) ?([^\s,、。()]+)/g;

// A cell may hold several things, one to a line. Categories may also stand side by side.
function titlesIn(cell) {
  const apart = cell.split(/\s*(?:[\n\u3000]| {2})\s*/);
  if (apart.length === 1) return [cell];
  if (apart.every(namesCategory)) return apart;
  return namesGarbage(oneLine(cell)) ? [cell] : cell.split(/\s*\n\s*(?![(（\d])/);
}

// Gives a function from a title to what it stands for: by the file's own key, or by asking.
function codeReader(facts, ask) {
  const key = new Map(
    facts
      .flatMap(({ heading = '' }) => [...inUsualWidth(heading).matchAll(KEY_TO_CODE)])
      .map(([, code, name]) => [code, name]),
  );
  const titles = new Set(facts.flatMap(({ title, isInTable }) => (isInTable && title) || []));
  const codes = [...titles].filter(isCode).sort().slice(0, MOST_CODES);
  const nameOf = (code) =>
    key.get(inUsualWidth(code)) ?? ask({ kind: 'code', title: code })?.trim();
  const names = new Map(codes.map((code) => [code, nameOf(code)]));
  return (title) => names.get(title) || title;
}

function repeatOf({ title, days }, { today, ask }) {
  if (!title) return { problem: { title: days, reason: 'noHeading' } };
  const { patterns, fortnights, isUnsure, reason, text } = readCell(days);
  if (reason) return { problem: { title, text, reason } };
  const started = fortnights.flatMap(({ weekdays: [weekday], months }) => {
    const next = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
    // The answer is an odd or an even week, so that it still holds for the next edition.
    const weekOf = (date) => String(Math.floor(daysApart(FIRST_DATE, date) / 7) % 2);
    const options = [next, addDays(next, 7)].map((date) => ({ value: weekOf(date), date }));
    const week = ask({
      kind: 'fortnight',
      title,
      about: weekday,
      options: [...options, { value: '' }],
    });
    const start = options.find(({ value }) => value === week)?.date;
    return start ? { type: 'everyWeeks', start, weeks: 2, months } : [];
  });
  const all = [...patterns, ...started];
  const entry = { schedule: scheduleOf(all), isWhole: true, ...(isUnsure && { unsureCell: days }) };
  return { parts: all.length > 0 ? [entry] : [] };
}

function daysOf({ title, text, dates = '', spans, mayBeRange, ...hours }, settled) {
  const faulty = (reason) => ({
    problem: text ? { text, reason } : { title, text: dates, reason },
  });
  if (spans.length === 0) return faulty(EXCEL_DAY_NUMBER.test(dates) ? 'dayNumber' : 'noDate');
  const ends = spans.map(({ from, to = from }) => [from, to].map((each) => settled.get(each)));
  const { reason } = [...spans, ...ends.flat()].find((each) => each.reason) ?? {};
  if (reason) return faulty(reason);
  if (ends.flat().some(({ date }) => !date)) return {};

  const parts = ends.map(([first, last]) => {
    const nights = daysApart(first.date, last.date);
    // As in a calendar file, a night belongs to the day on which it begins.
    const isOneNight = nights === 1 && hours.endsEarlierInDay;
    const days = isOneNight || (hours.endsAtMidnight && nights > 0) ? nights : nights + 1;
    return { dates: [first.date], days, ...(hours.isTimed && { shiftDays: Math.max(1, nights) }) };
  });
  if (parts.some(({ days }) => days < 1)) return faulty('backwards');
  if (parts.some(({ days }) => days > IMPORT_LIMITS.daysInRange)) return faulty('longRange');
  // Two columns of dates could be a first and a last day, or two days.
  const isUnclear =
    mayBeRange && parts.length === 2 && daysApart(...parts.map((part) => part.dates[0])) > 1;
  return isUnclear ? faulty('twoDates') : { parts };
}

const eachDayOf = (parts = []) =>
  parts.flatMap(({ dates: [first], days }) => datesFrom(first, days));

// `omissions` are facts that take days out of this one.
function daysLeft(fact, omissions, settled) {
  const read = daysOf(fact, settled);
  if (!omissions || !read.parts) return read;
  const omitted = omissions.flatMap((each) => eachDayOf(daysOf(each, settled).parts));
  const dates = eachDayOf(read.parts).filter((date) => !omitted.includes(date));
  return { parts: dates.map((date) => ({ dates: [date], days: 1 })) };
}

function withSpans(fact) {
  // A leaflet lists its dates without years, which only the whole file can settle.
  const listsDates =
    fact.days &&
    readCell(fact.days).reason === 'unknownWording' &&
    kindOfCell(fact.days) === 'date';
  const dates = listsDates ? fact.days : fact.dates;
  const spans = dates === undefined ? fact.spans : spansIn(dates);
  if (!spans) return fact;
  const isInOrder = spans.length === 1 && (fact.isInTable || fact.isInOrder);
  return {
    ...fact,
    dates,
    spans: spans.map((span) => ({
      ...span,
      from: { ...span.from, isInOrder, monthsOn: fact.monthsOn },
    })),
  };
}

// Turns the facts of one area into a reading, with the `answers` that the user has given so far.
export async function entriesOfFacts(written, { today, answers, progress }) {
  const questions = new Map();
  function ask(question) {
    const key = [question.kind, question.title, question.about].join(' ').trim();
    questions.set(key, { ...question, key });
    const isOffered = question.options?.some(({ value }) => value === answers[key]) ?? true;
    return isOffered ? answers[key] : undefined;
  }

  const facts = await mapPaced(written, withSpans, progress, 0.5);
  const settled = await settleDates(facts, { today, ask, progress });
  const named = codeReader(facts, ask);
  const omissions = groupInto(
    facts.filter(({ omits }) => omits),
    ({ line }) => line,
  );
  const entries = [];
  const problems = [];
  let dateCount = 0;

  function add(fact) {
    const { line, title, note = '', context = '', spans, days, reason } = fact;
    const isAside = fact.isAside || namesCancelled(note);
    if (reason) problems.push({ line, text: fact.text, reason });
    if (!spans && !days) return;
    const { parts = [], problem } = spans
      ? daysLeft(fact, omissions.get(line), settled)
      : repeatOf(fact, { today, ask });
    if (problem && !isAside) problems.push({ line, ...problem });
    for (const each of titlesIn(title).map((part) => named(oneLine(part)))) {
      for (const part of parts) {
        entries.push({ title: each, note, context, isAside, days: 1, ...part });
        dateCount += part.days ?? 1;
      }
    }
  }
  await progress.each(facts, add, 0.5);
  if (dateCount > IMPORT_LIMITS.dates) return { refusal: 'tooManyDates' };
  return { entries, problems, questions: [...questions.values()] };
}
