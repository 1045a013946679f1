import { dayOf, isDate, monthNumberOf, toDate, weekdayOf, yearOf } from '../utils/dates.js';
import { inUsualWidth } from '../utils/typedText.js';
import { createCursor, sticky } from './textCursor.js';

export const WEEKDAY_KANJI = '日月火水木金土';
const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const ENGLISH_MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const YEAR_BEFORE_ERA = { 令和: 2018, '㋿': 2018, r: 2018, 平成: 1988, h: 1988 };

const ERA_YEAR = `(${Object.keys(YEAR_BEFORE_ERA).join('|')})\\.? ?(\\d{1,2}|元)`;
const MONTH_NAME = `\\b(${ENGLISH_MONTHS.join('|')})[a-z]{0,6}\\.?`;
const ORDINAL_DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const WEEKDAY_NAME = `\\b(${WEEKDAY_NAMES.join('|')})(?:[a-z]{0,3}day)?\\b\\.?`;

const spelling = (source, read) => ({ pattern: sticky(`(?:${source})(?!\\d)`), read });
const monthNamed = (name) => ENGLISH_MONTHS.indexOf(name) + 1;

// Each reads its groups as `[year, month, day]`, or gives the reason why it cannot.
const FULL_SPELLINGS = [
  spelling(
    `(?:(\\d{4})|${ERA_YEAR}) ?[-/.年] ?(\\d{1,2}) ?[-/.月] ?(\\d{1,2})(?: ?日)?`,
    ([year, era, eraYear, month, day]) => [
      year ?? YEAR_BEFORE_ERA[era] + (eraYear === '元' ? 1 : Number(eraYear)),
      month,
      day,
    ],
  ),
  spelling('(\\d{4})(\\d\\d)(\\d\\d)', (parts) => parts),
  spelling('(\\d{1,2})[-/.](\\d{1,2})[-/.](\\d{4})', ([first, second, year]) => {
    if (first > 12) return [year, second, first];
    return second > 12 || Number(first) === Number(second) ? [year, first, second] : 'ambiguous';
  }),
  spelling(`${MONTH_NAME} ?${ORDINAL_DAY}[,\\s]{1,2}(\\d{4})`, ([month, day, year]) => [
    year,
    monthNamed(month),
    day,
  ]),
  spelling(`${ORDINAL_DAY}[- ]${MONTH_NAME}[-,\\s]{1,2}(\\d{4})`, ([day, month, year]) => [
    year,
    monthNamed(month),
    day,
  ]),
  spelling(`\\d{1,2}[-/.](?:\\d{1,2}|${MONTH_NAME})[-/.]\\d{1,2}`, () => 'shortYear'),
  spelling('\\d{1,2}/\\d{1,2}|\\d{1,2}月 ?\\d{1,2}日', () => 'noYear'),
];

const SHORT_DATE = sticky('(?:(\\d{1,2}) ?[-/.月] ?)?(\\d{1,2})(?:日(?!間)|(?=$|[\\s(,、・~]))');
const LEADING_WEEKDAY = sticky(`${WEEKDAY_NAME}[,\\s]{1,2}`);
const TRAILING_WEEKDAY = sticky(
  `\\s?(?:\\(([${WEEKDAY_KANJI}])(?:曜日?)?(?:・?[祝休]日?)?\\)|([${WEEKDAY_KANJI}])曜日?(?=$|[\\s~])|\\(${WEEKDAY_NAME}\\))`,
);
const TIME = sticky('[ t]\\d{1,2}:\\d\\d(?::\\d\\d(?:\\.\\d+)?)?(?: ?[ap]m|z|[+-]\\d\\d:?\\d\\d)?');
const RANGE_SIGN = sticky(
  '\\s{0,3}(?:[~→…]|\\.{2,3}|から|より|\\b(?:to|through|thru|until|till)\\b)\\s{0,3}| {0,3}--? {0,3}',
);
const NEEDS_LAST_DAY = /~|から|より/;
const LIST_SIGN = sticky(' ?(?:[,、・&と]|及び|および|and) ?');
const DAY_OR_COUNT = sticky('[\\s(]{1,3}(\\d{1,2})(?:(日間| days)|日)?(?=$|[\\s()~])');
// A range from August to "7/18" is a slip, not eleven months off.
const MONTHS_BACK_OVER_NEW_YEAR = 6;
const RANGE_CLOSE = sticky('まで');
// In 5月3日の振替, the date is part of a name.
const NAME_GOES_ON = sticky('の|分|振替|\\)');

// Every character keeps its place, so that a position also points into the original text.
const plainLetters = (text) =>
  text
    .replace(/[！-～]/g, (sign) => inUsualWidth(sign))
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replace(/[\u3000\u00A0]/g, ' ')
    .replace(/[〜∼]/g, '~')
    .replace(/[‐-―−ー]/g, '-');

// A weekday that disagrees with its date usually means a wrong year, so neither is trusted.
function finishDate(cursor, parts) {
  const weekday = cursor.take(TRAILING_WEEKDAY)?.find(Boolean);
  cursor.take(TIME);
  if (typeof parts === 'string') return { reason: parts };
  const date = toDate(...parts.map(Number));
  if (!isDate(date)) return { reason: 'impossibleDate' };
  const actual = [WEEKDAY_KANJI, WEEKDAY_NAMES].map((names) => names[weekdayOf(date)]);
  return weekday && !actual.includes(weekday) ? { reason: 'wrongWeekday' } : { date };
}

const takeFullDate = (cursor) =>
  cursor.attempt(() => {
    cursor.take(LEADING_WEEKDAY);
    for (const { pattern, read } of FULL_SPELLINGS) {
      const groups = cursor.take(pattern);
      if (groups) return { parts: read(groups) };
    }
    return null;
  });

// Gives `{ date }`, the `{ reason }` why it cannot be read, or null where no date stands.
export function takeDate(cursor) {
  const full = takeFullDate(cursor);
  return full && finishDate(cursor, full.parts);
}

// After a full date, the year and the month may be left out: 2027/12/29〜1/3.
function takeFollowingDate(cursor, previous, monthsBack = 1) {
  const full = cursor.attempt(() => {
    const found = takeFullDate(cursor);
    return found?.parts === 'noYear' ? null : found;
  });
  if (full) return finishDate(cursor, full.parts);
  const short = cursor.take(SHORT_DATE);
  if (!short) return null;
  const [month = monthNumberOf(previous), day] = short;
  const year = yearOf(previous) + (monthNumberOf(previous) - month >= monthsBack ? 1 : 0);
  return finishDate(cursor, [year, month, day]);
}

function takeSpan(cursor, first) {
  if (first.reason) return first;
  let isOpen = false;
  const last = cursor.attempt(() => {
    const start = cursor.position;
    if (!cursor.take(RANGE_SIGN)) return null;
    isOpen = NEEDS_LAST_DAY.test(cursor.textSince(start));
    return takeFollowingDate(cursor, first.date, MONTHS_BACK_OVER_NEW_YEAR);
  });
  if (!last) return isOpen ? { reason: 'openRange' } : { from: first.date, to: first.date };
  cursor.take(RANGE_CLOSE);
  if (last.reason) return last;
  return last.date < first.date ? { reason: 'backwards' } : { from: first.date, to: last.date };
}

// In `2027/8/13 14` and `2027/8/13 (4日間)`, the number may well mean more days.
function hintsAtMoreDays(cursor, spans) {
  const { from, to } = spans.at(-1);
  if (!from || from !== to) return false;
  return cursor.attempt(() => {
    const [number, isCount] = cursor.take(DAY_OR_COUNT) ?? [];
    return number > (isCount ? spans.length : dayOf(to));
  });
}

// As in `13-16 August 2027`.
const followsBareDay = (text, { 0: start, index }) =>
  /^\d\d?$/.test(start) && /\d ?[-~&] ?$/.test(text.slice(Math.max(0, index - 4), index));

// Finds the dates and ranges in a line of text, however people spell them. Each of `spans` is
// `{ from, to }`, or the `{ reason }` why it cannot be read. `rest` is the text around them.
export function findWrittenDates(original) {
  const text = plainLetters(original);
  const cursor = createCursor(text);
  const possibleStart = /\d+|[a-z]+|[令㋿平]/g;
  const spans = [];
  const rest = [];
  let restFrom = 0;

  for (let match = possibleStart.exec(text); match; match = possibleStart.exec(text)) {
    cursor.position = match.index;
    let next = takeDate(cursor);
    if (!next || (spans.length > 0 && cursor.take(NAME_GOES_ON))) continue;
    while (next) {
      const span = takeSpan(cursor, next);
      spans.push(span);
      next =
        span.to &&
        cursor.attempt(() => cursor.take(LIST_SIGN) && takeFollowingDate(cursor, span.to));
    }
    if (hintsAtMoreDays(cursor, spans) || followsBareDay(text, match)) {
      spans.push({ reason: 'looseDay' });
    }
    rest.push(original.slice(restFrom, match.index));
    restFrom = cursor.position;
    possibleStart.lastIndex = cursor.position;
  }
  return { spans, rest: [...rest, original.slice(restFrom)] };
}
