import { distinctInOrder, LAST } from '../../calendar/schedule/patterns.js';
import { range } from '../../utils/collections.js';
import { weekdayOf } from '../../utils/dates.js';
import { inUsualWidth } from '../../utils/typedText.js';
import { takeFullDate, WEEKDAY_KANJI, WEEKDAY_NAME, weekdayIn } from '../dates/spellings.js';
import { fewestPatterns, smallestPatterns } from '../schedules/patternForms.js';
import { createCursor, sticky } from '../textCursor.js';

export const NOTHING = /^([-‐–—―−ー×/ ]*|(収集|回収)?(なし|無し)|#?n\/a|null|none)$/;
const KANJI_NUMBERS = '一二三四五';

const DAY = `[${WEEKDAY_KANJI}]`;
const AND = ' ?[・,、/&と] ?';
const DAYS = `${DAY}(?:(?:${AND}| ?~ ?)?${DAY}(?!\\d)){0,6}(?!\\d)`;
const NTH = '(?:第? ?[1-5]|最終)(?:週目?|回目|番目)?';
const NTHS = `${NTH}(?:(?:${AND}|[ .;~])?${NTH}){0,5}`;
// Without one of these words, 4月 would read as the fourth Monday.
const SAYS_NTH = '(?=第|最終|[\\d・,、 ]{1,12}[週回番])';

const GAP = sticky('(?:[\\s・,、;/&と。]|及び|および)+');
const MONTH_LIMIT = sticky(' ?: ?((?:(?:1[0-2]|0?[1-9])(?!\\d)[ ,、・]{0,2}){1,24})');
const WORD = sticky('\\S{1,40}');
const FORTNIGHTLY = sticky(
  `(?:\\(?隔週?\\)?の? ?\\(?(${DAY}(?:${AND}${DAY})*)\\)?|(${DAYS}) ?\\(?隔週\\)?(?! ?\\(?${DAY})) ?`,
);

const weekdaysIn = (text) =>
  text.match(new RegExp(`${DAY}(?: ?~ ?${DAY})?`, 'g')).flatMap((part) => {
    const [first, last] = [part[0], part.at(-1)].map((day) => WEEKDAY_KANJI.indexOf(day));
    return range(first, last < first ? last + 7 : last).map((weekday) => weekday % 7);
  });

const weekly = (weekdays) => ({ type: 'weekly', weekdays });
const nthWeekday = (nths, days) => ({
  type: 'nthWeekday',
  weekdays: weekdaysIn(days),
  nth: nths
    .replace(
      /(\d)\D*~\D*(\d)/g,
      (_, first, last) => range(Number(first), Number(last)).join() || first,
    )
    .match(/\d|最終/g)
    .map((nth) => (nth === '最終' ? LAST : Number(nth))),
});

const MONTH_DAY = '(?:3[01]|[12]\\d|[1-9])';
const WORDINGS = [
  [`(${DAY})([1-5](?:[・,][1-5])*)(?=$|[\\s:;,、・])`, ([days, nths]) => nthWeekday(nths, days)],
  [`${SAYS_NTH}(${NTHS})の? ?\\(?(${DAYS})\\)?`, ([nths, days]) => nthWeekday(nths, days)],
  [`(${DAYS}) ?\\((${NTHS})\\)`, ([days, nths]) => nthWeekday(nths, days)],
  [`(?:毎週 ?)?\\(?(${DAYS})\\)?`, ([days]) => weekly(weekdaysIn(days))],
  ['毎日', () => weekly(range(0, 6))],
  [
    `(${MONTH_DAY}(?:日?${AND}${MONTH_DAY}){0,30})日`,
    ([days]) => ({ type: 'monthDay', days: days.match(/\d+/g).map(Number) }),
  ],
].map(([source, read]) => ({ wording: sticky(source), read }));

function takePattern(cursor) {
  const fortnightly = cursor.take(FORTNIGHTLY)?.find(Boolean);
  const written = takeFullDate(cursor);
  if (written?.reason) return written;
  if (fortnightly) {
    if (!written) return { type: 'fortnightly', weekdays: weekdaysIn(fortnightly) };
    return WEEKDAY_KANJI[weekdayOf(written.date)] === fortnightly
      ? { type: 'everyWeeks', start: written.date, weeks: 2 }
      : { reason: 'wrongWeekday' };
  }
  if (written) return { type: 'dates', dates: [written.date] };
  for (const { wording, read } of WORDINGS) {
    const groups = cursor.take(wording);
    if (groups) return read(groups);
  }
  const start = cursor.position;
  cursor.take(WORD);
  return { reason: /^\d{5,}$/.test(cursor.textSince(start)) ? 'impossibleDate' : 'unknownWording' };
}

// Once 曜 has gone, 毎日曜 would read as every day, and 2・4日曜 as days of the month.
const EVERY_WEEK = new RegExp(`毎(?=${DAY}(?:曜|(?:${AND})?${DAY}))`, 'g');
const BARE_NTHS = new RegExp(
  `(^|[\\s・,、;]|\\D/)((?:\\d[・,、~]){0,4}\\d(?:${DAY}曜|[火水木金土]| ?\\(${DAY}(?:曜日?)?\\)))`,
  'g',
);
const DATE_AND_WEEKDAY = new RegExp(`(\\d{4}[-/.年]\\d+[-/.月]\\d+日?) ?(${DAY})曜日?`, 'g');

const HARMLESS_REMARK =
  /\((?:祝祭?日[もを]?(?:収集|回収|含む)|(?:朝|午前)?\d[\d:時分半]{1,5}まで)\)/g;
// 月2回 says nothing of which weeks, so it is dropped only where they follow.
const HOW_OFTEN = /^(?:週\d回|毎?月\d回(?=[ (]*第)) ?(?:\(([^()]*)\))?/;
const SOME_MONTHS = '(?:[偶奇]数|\\d\\d?(?:月? ?[~〜・,、] ?\\d\\d?){1,11})月';
const MONTHS_BEFORE = new RegExp(`^(${SOME_MONTHS})(?:の|(?<=数月) ?)(第.*)`);
const MONTHS_AFTER = new RegExp(`\\((${SOME_MONTHS})(?:のみ)?\\)`, 'g');
const ENGLISH_WEEKDAY = new RegExp(WEEKDAY_NAME, 'g');

function monthsIn(text) {
  if (/数/.test(text)) return range(1, 12).filter((month) => month % 2 === '偶奇'.indexOf(text[0]));
  return text.split(/[・,、]/).flatMap((part) => {
    const [first, last = first] = part.match(/\d+/g).map(Number);
    return range(first, last < first ? last + 12 : last).map((month) => ((month - 1) % 12) + 1);
  });
}

const plainWording = (cell) =>
  inUsualWidth(cell)
    .toLowerCase()
    .replace(ENGLISH_WEEKDAY, (name) => `${WEEKDAY_KANJI[weekdayIn(name)]}曜`)
    .replace(/\b([1-5])(?:st|nd|rd|th)\b/g, '第$1')
    .replace(/^every |,? and /g, '・')
    .replace(HARMLESS_REMARK, ' ')
    .replace(HOW_OFTEN, '$1')
    .replace(MONTHS_BEFORE, '$2($1)')
    .replace(MONTHS_AFTER, (_, months) => `:${monthsIn(months).join(' ')};`)
    .replace(EVERY_WEEK, '毎週')
    .replace(/[*※]\d*|毎月/g, ' ')
    .replace(/[一二三四五]/g, (number) => KANJI_NUMBERS.indexOf(number) + 1)
    .replace(DATE_AND_WEEKDAY, '$1($2)')
    .replace(/第\s/g, '第')
    .replace(BARE_NTHS, '$1第$2')
    .replace(/曜(日(?!曜))?/g, '')
    .replace(/〜/g, '~')
    .replace(/\s+/g, ' ')
    .trim();

// Towns disagree on months that follow only the last token. Weekly days are read as all year
// and other nth weekdays share the months, which the preview asks the user to check.
function withMonths(tokens) {
  const dated = tokens.filter(({ months }) => months.length > 0);
  const isUnsure = tokens.length > 1 && dated.length === 1 && dated[0] === tokens.at(-1);
  const patterns = tokens.map(({ pattern, months }) => {
    if (pattern.type === 'dates') return pattern;
    const shares = isUnsure && pattern.type === 'nthWeekday';
    return { ...pattern, months: shares ? dated[0].months : months };
  });
  const lacksStart = ({ type }) => type === 'fortnightly';
  return {
    patterns: fewestPatterns(patterns.filter((pattern) => !lacksStart(pattern))),
    fortnights: smallestPatterns(patterns.filter(lacksStart)),
    isUnsure,
  };
}

// Reads 5374's notation or a leaflet's wording. Gives `{ patterns, fortnights, isUnsure }`, or the
// `{ reason, text }` of the first part that cannot be read. `fortnights` still need a start.
export function readCell(cell) {
  const text = plainWording(cell);
  if (NOTHING.test(text)) return withMonths([]);
  const cursor = createCursor(text);
  const tokens = [];
  for (cursor.take(GAP); cursor.position < text.length; cursor.take(GAP)) {
    const start = cursor.position;
    const pattern = takePattern(cursor);
    if (pattern.reason) return { reason: pattern.reason, text: cursor.textSince(start) };
    const months = cursor.take(MONTH_LIMIT)?.[0].match(/\d+/g) ?? [];
    tokens.push({ pattern, months: distinctInOrder(months.map(Number)) });
  }
  return withMonths(tokens);
}
