import { createCursor, sticky } from '../textCursor.js';
import {
  ERA_YEAR,
  MONTH_NAME,
  monthNamed,
  plainLetters,
  takeWrittenDate,
  yearWritten,
} from './spellings.js';

const TIME =
  '(?:(?:午前|午後)?\\d{1,2}(?::\\d\\d(?::\\d\\d)?|時(?:\\d{1,2}分|半)?)(?: ?[ap]m\\b)?)';
export const HOURS = `${TIME}(?: ?[-~] ?翌?${TIME}?)?`;

const TIMESTAMP = sticky('t\\d\\d:[\\d:.]+(?:z|[+-]\\d\\d:?\\d\\d)?| 0?0:00(?::00)?(?![:~-])');
// What may stand between a range's first day and its sign.
const ASIDE = sticky(`(?: ?(?:[(【[][^)】\\]]{0,20}[)】\\]]|${TIME}|午前|午後|正午)){1,3}`);
const RANGE_SIGN = sticky(
  ' {0,20}(?:(?:から|より) ?~?|[~…]|\\.{2,3}|--?|(?:至|終了日?) ?:?|\\b(?:to|through|thru|until|till)\\b) {0,20}(?:至 ?|翌年?|同[年月])?',
);
const ARROW = sticky(' {0,3}(?:[→⇒]|[-=]>|を、?(?=.{1,30}に(?:変更|延期))) {0,3}');
const SAYS_CHANGED = sticky('(?= ?[にへ(]?(?:変更|延期|順延))');
const NEEDS_LAST_DAY = sticky(' {0,3}(?:~|から|より)');
const RANGE_CLOSE = sticky(' ?まで(?!に)');
const LIST_SIGN = sticky(' ?(?:,? ?and|[,、・&と]|及び|および) ?');
const DAY_OR_COUNT = sticky('[ (]{1,3}(\\d{1,2})(日間| days)?(?=$|[ ()])');
// In 5月3日の振替, the date is part of a name.
const NAME_GOES_ON = sticky('の?(?:分|振替|振り替|代休|代わり|成人式)');
// A range from August to "7/18" is a slip, not eleven months off.
const MONTHS_BACK_OVER_NEW_YEAR = 6;

// English names the month and the year once: "August 13-16, 2027", "13-16 August".
function sharingParts(first, last) {
  const from = { ...first, month: first.month ?? (first.day <= last.day ? last.month : undefined) };
  const to = { ...last, monthsBack: MONTHS_BACK_OVER_NEW_YEAR, endsRange: true };
  if (!to.year) return { from, to };
  to.month ??= from.month;
  if (from.month) from.year ??= to.year - (from.month > to.month ? 1 : 0);
  return { from, to };
}

function takeSpan(cursor, first) {
  cursor.take(TIMESTAMP);
  const start = cursor.position;
  const last = cursor.attempt(() => {
    cursor.take(ASIDE);
    return cursor.take(RANGE_SIGN) && takeWrittenDate(cursor, 'afterDate');
  });
  if (!last) return { from: first, ...(cursor.take(NEEDS_LAST_DAY) && { reason: 'openRange' }) };
  cursor.take(TIMESTAMP);
  if (cursor.textSince(start).includes('から') && cursor.take(SAYS_CHANGED))
    return { from: first, reason: 'rangeOrChange' };
  cursor.take(RANGE_CLOSE);
  return sharingParts(first, last);
}

// After an arrow come the new dates. Between two single days it may as well mean a range.
function takeChange(cursor, [{ from, to }], written) {
  const month = written.month ?? from.month;
  const turnsYear = from.month - month >= MONTHS_BACK_OVER_NEW_YEAR;
  const year = written.year ?? (from.year && from.year + turnsYear);
  const spans = takeList(cursor, { ...written, year, month });
  return to || spans[0].to || cursor.take(SAYS_CHANGED)
    ? spans
    : [{ from, reason: 'rangeOrChange' }];
}

function takeList(cursor, first) {
  const spans = [takeSpan(cursor, first)];
  const takeNext = () => cursor.take(LIST_SIGN) && takeWrittenDate(cursor, 'afterDate');
  for (let next = cursor.attempt(takeNext); next; next = cursor.attempt(takeNext)) {
    spans.push(takeSpan(cursor, first.year ? { ...next, monthsBack: 1 } : next));
  }
  // In `2027/8/13 14` and `2027/8/13 (4日間)`, the number may well mean more days.
  const { from, to } = spans.at(-1);
  const hintsAtMore = () => {
    const [number, isCount] = cursor.take(DAY_OR_COUNT) ?? [];
    return number > (isCount ? spans.length : from.day);
  };
  return !to && cursor.attempt(hintsAtMore) ? [{ from, reason: 'looseDay' }] : spans;
}

function placeOf(text, index) {
  if (index < 8 && /^[ ・*•●○■◆※-]*$/.test(text.slice(0, index))) return 'atStart';
  return ' :'.includes(text[index - 1]) ? 'afterGap' : 'inText';
}

// Finds the dates in a line, however people spell them. Each of `runs` is dates that stand
// together: `{ start, end, spans }`. A span is `{ from, to }` in written dates, with no `to` for
// one day, and with a `reason` if it cannot be used. `gaps` are the texts around the runs.
export function findDates(original) {
  const text = plainLetters(original);
  const cursor = createCursor(text);
  const possibleStart = /\d+|[a-z]+|[令㋿平]/g;
  const runs = [];

  for (let match = possibleStart.exec(text); match; match = possibleStart.exec(text)) {
    cursor.position = match.index;
    const first = takeWrittenDate(cursor, placeOf(text, match.index));
    const previous = runs.at(-1);
    if (!first || (previous && cursor.take(NAME_GOES_ON))) continue;
    const listed = takeList(cursor, first);
    const next = cursor.attempt(() => cursor.take(ARROW) && takeWrittenDate(cursor, 'afterDate'));
    const spans = next ? takeChange(cursor, listed, next) : listed;
    const end = cursor.position;
    if (previous && /^[ ;]*$/.test(text.slice(previous.end, match.index))) {
      previous.spans.push(...spans);
      previous.end = end;
    } else runs.push({ start: match.index, end, spans });
    possibleStart.lastIndex = end;
  }
  const gaps = [...runs, {}].map(({ start }, index) => original.slice(runs[index - 1]?.end, start));
  return { runs, gaps };
}

export const spansIn = (text) => findDates(text).runs.flatMap(({ spans }) => spans);

const YEAR_HEADING = new RegExp(
  `(\\d{4}|${ERA_YEAR}) ?(?:\\([^)]{2,6}\\))?年(度)?|(?:^|[ (_])(fy ?)?(20\\d\\d)(?:[/.-](\\d\\d?))?(?=$|[ ):,._])`,
);
const MONTH_HEADING = new RegExp(`(?:^|\\D)(1[0-2]|0?[1-9]) ?月(?!曜)|${MONTH_NAME}`, 'g');
const LONGEST_MONTH_HEADING = 40;

// What a line without dates says of those below it: `{ year, month, isFiscal }`, or null.
export function periodIn(original) {
  const text = plainLetters(original);
  const [, inKanji, fiscalSign, fiscalLetters, bare, monthNumber] = YEAR_HEADING.exec(text) ?? [];
  const year = inKanji ?? bare;
  const months = text.length > LONGEST_MONTH_HEADING ? [] : [...text.matchAll(MONTH_HEADING)];
  const [, number = monthNumber, name] = months.length === 1 ? months[0] : [];
  const month = name ? monthNamed(name) : number <= 12 && Number(number);
  if (!year && !month) return null;
  return {
    year: year && yearWritten(year),
    month: month || undefined,
    isFiscal: Boolean(fiscalSign ?? fiscalLetters),
  };
}
