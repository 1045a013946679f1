// A written date is `{ year, month, day, weekday }`, less whatever its text leaves out. Where its
// numbers can be read in several orders, it has `readings` instead, with those parts for each.

import { isDate, toDate, weekdayOf } from '../../utils/dates.js';
import { inUsualWidth } from '../../utils/typedText.js';
import { sticky } from '../textCursor.js';

export const WEEKDAY_KANJI = '日月火水木金土';
const WEEKDAY_SIGNS = '㈰㈪㈫㈬㈭㈮㈯';
const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const YEAR_BEFORE_ERA = { 令和: 2018, '㋿': 2018, r: 2018, 平成: 1988, h: 1988 };

export const APRIL = 4;
export const EXCEL_DAY_NUMBER = /^[45]\d{4}(?=$|[ ,.~(、])/;
export const ERA_YEAR = `(?:${Object.keys(YEAR_BEFORE_ERA).join('|')})\\.? ?(?:\\d{1,2}|元)`;
export const MONTH_NAME = `\\b(${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|sept)(?![a-z])\\.?`;
export const WEEKDAY_NAME = `\\b(${WEEKDAY_NAMES.join('|')})(?:[a-z]{0,3}day|r?s)?\\b\\.?`;

const YEAR = `(\\d{4}|${ERA_YEAR})`;
const NUMBER = '(\\d{1,2})';
const ORDINAL = `${NUMBER}(?:st|nd|rd|th)?`;
const DAY_SIGN = ' ?日(?![間目])';
// 日 may wait until the end of a range or a list: 8月13〜16日.
const MONTH_AND_DAY = `${NUMBER} {0,2}月[ :]{0,3}${NUMBER}(?:${DAY_SIGN}|(?= ?(?:$|[(~・、,-])))`;
const IN_BRACKETS = `[(【[〔<] ?(?:[祝休]日?[・/、, ]?)?([${WEEKDAY_KANJI}])(?:曜日?)?(?:[・/、, 祝休][^)】\\]〕>]{0,12})?[)】\\]〕>]`;

// Every character keeps its place, so that a position also points into the original text.
export const plainLetters = (text) =>
  text
    .replace(/[！-～]/g, (sign) => inUsualWidth(sign))
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replace(/\s/g, ' ')
    .replace(/[〜∼]/g, '~')
    .replace(/[‐-―−ー]/g, '-');

export function yearWritten(text) {
  const [, era, number] = /^(\D*?)\.? ?(\d+|元)$/.exec(text);
  return (YEAR_BEFORE_ERA[era] ?? 0) + (number === '元' ? 1 : Number(number));
}

export const monthNamed = (name) => MONTH_NAMES.findIndex((each) => each.startsWith(name)) + 1;

const weekdayNamed = (name) =>
  Math.max(...[WEEKDAY_KANJI, WEEKDAY_SIGNS, WEEKDAY_NAMES].map((names) => names.indexOf(name)));

// Of a cell that holds a weekday and no more. Sunday is 0.
export function weekdayIn(cell) {
  const [, kanji, name] =
    new RegExp(`^\\(?(?:([${WEEKDAY_KANJI}])|${WEEKDAY_NAME})`).exec(plainLetters(cell)) ?? [];
  return kanji || name ? weekdayNamed(kanji ?? name) : NaN;
}

const parts = (year, month, day) => ({
  year: year && yearWritten(year),
  month: month && Number(month),
  day: Number(day),
});

const yearLast = (first, second, year) => ({
  monthFirst: parts(year, first, second),
  dayFirst: parts(year, second, first),
});

const withShortYear = ([first, second, third]) => ({
  hasShortYear: true,
  readings: {
    yearFirst: parts(`20${first}`, second, third),
    eraFirst: parts(`r${first}`, second, third),
    ...yearLast(first, second, `20${third}`),
  },
});

const spelling = (source, read) => ({ pattern: sticky(source), read });
const inOrder = (groups) => parts(...groups);
const withoutYear = ([month, day]) => parts(undefined, month, day);
const dayAlone = ([day]) => ({ day: Number(day) });

const ANYWHERE = [
  spelling(`${YEAR} ?[-/.] ?${NUMBER} ?[-/.] ?${NUMBER}(?!\\d)日?`, inOrder),
  spelling(`(?:${YEAR} ?年(?:\\([^)]{2,6}\\))? {0,2})?${MONTH_AND_DAY}`, inOrder),
  spelling('((?:19|20)\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)', inOrder),
  spelling(`${NUMBER}[-/.]${NUMBER}[-/.]((?:19|20)\\d\\d)(?!\\d)`, (groups) => ({
    readings: yearLast(...groups),
  })),
  spelling(`${NUMBER}/${NUMBER}/${NUMBER}(?!\\d)`, withShortYear),
  spelling(`${MONTH_NAME} ?${ORDINAL}(?:[, ]{1,2}(\\d{4}))?(?!\\d|:\\d)`, ([month, day, year]) =>
    parts(year, monthNamed(month), day),
  ),
  spelling(
    `${ORDINAL}[- ]${MONTH_NAME}(?:[-, ]{1,2}(\\d{4})|-(\\d\\d)(?![- ][a-z]))?(?!\\d)`,
    ([day, month, year, short]) => parts(year ?? (short && `20${short}`), monthNamed(month), day),
  ),
  spelling(`(?:${YEAR}年 ?)?${NUMBER}/${NUMBER}(?![\\d/])`, inOrder),
  spelling(`${NUMBER}\\.${NUMBER}(?= ?${IN_BRACKETS})`, withoutYear),
  spelling(`${NUMBER}${DAY_SIGN}(?= ?(?:${IN_BRACKETS}|~|から|より))`, dayAlone),
];

// In running text these would be an address, a score or a count.
const AFTER_GAP = [...ANYWHERE, spelling(`${NUMBER}${DAY_SIGN}(?=$|[ (、,・:])`, dayAlone)];
const AT_START = [
  ...AFTER_GAP,
  spelling(`${NUMBER}[-.]${NUMBER}[-.]${NUMBER}(?![\\d.-])`, withShortYear),
  spelling('([01]\\d)-([0-3]\\d)(?=$|[ (~])', withoutYear),
  spelling(`${NUMBER}(?= ?${IN_BRACKETS}| [${WEEKDAY_KANJI}](?:曜| \\D))`, dayAlone),
  spelling(`${NUMBER}(?=(?:[~・、,]\\d{1,2})+${DAY_SIGN})`, dayAlone),
];
const AFTER_DATE = [
  ...ANYWHERE,
  spelling(
    `(?:${NUMBER}[-.])?${ORDINAL}(?:${DAY_SIGN}|,? (\\d{4})(?!\\d)|(?=$|[ ().,、・~]))`,
    ([month, day, year]) => parts(year, month, day),
  ),
];
// The first day of "13-16 August" has its month only at the end.
const BEFORE_MONTH = spelling(`${ORDINAL}(?= ?[-~&] ?${ORDINAL} ${MONTH_NAME})`, dayAlone);

const SPELLINGS = {
  inText: [BEFORE_MONTH, ...ANYWHERE],
  afterGap: [BEFORE_MONTH, ...AFTER_GAP],
  atStart: [BEFORE_MONTH, ...AT_START],
  afterDate: AFTER_DATE,
};

const LEADING_WEEKDAY = sticky(`${WEEKDAY_NAME}[, ]{1,2}`);
const TRAILING_WEEKDAY = sticky(
  ` {0,2}(?:${IN_BRACKETS}|([${WEEKDAY_SIGNS}])|([${WEEKDAY_KANJI}])曜日?(?=$|[ ~(、,]|から|より|まで)|\\(${WEEKDAY_NAME}\\))| ([${WEEKDAY_KANJI}])(?= +\\S)`,
);
const HOLIDAY_SIGN = sticky(' ?(?:\\((?:祝日?|休|振休?)\\)|㈷)');

// `place` is where in its text the cursor stands: a key of SPELLINGS. Gives null for no date.
export const takeWrittenDate = (cursor, place) =>
  cursor.attempt(() => {
    const leading = cursor.take(LEADING_WEEKDAY);
    for (const { pattern, read } of SPELLINGS[place]) {
      const groups = cursor.take(pattern);
      if (!groups) continue;
      const weekday = (cursor.take(TRAILING_WEEKDAY) ?? leading)?.find(Boolean);
      cursor.take(HOLIDAY_SIGN);
      return { ...read(groups), weekday: weekday && weekdayNamed(weekday) };
    }
    return null;
  });

// Gives `{ date }` or the `{ reason }` why not. A weekday that disagrees with its date usually
// means a wrong year, so neither is trusted.
export function checkedDate({ year, month, day, weekday }) {
  const date = toDate(year, month, day);
  if (!isDate(date)) return { reason: 'impossibleDate' };
  return weekday === undefined || weekday === weekdayOf(date)
    ? { date }
    : { reason: 'wrongWeekday' };
}

// As `checkedDate`, or null where no date stands with its year, month and day in a sure order.
export const takeFullDate = (cursor) =>
  cursor.attempt(() => {
    const written = takeWrittenDate(cursor, 'inText');
    return written?.year ? checkedDate(written) : null;
  });
