// A page that is set in two columns is copied from a PDF straight across, so each line holds half
// of each. That is read where every date has its name. These are the signs of the other cases.

import { findDates } from '../dates/findDates.js';
import { plainLetters, WEEKDAY_KANJI } from '../dates/spellings.js';
import { kindOfCell } from '../tables/cells.js';
import { namesHoliday } from '../titles/companyDays.js';
import { namesGarbage } from '../titles/garbageNames.js';

const LINES_SAMPLED = 60;
const LONGEST_LINE = 200;

const BARE_DAY = `\\d\\d?(?: [${WEEKDAY_KANJI}](?!\\S)| ?\\([${WEEKDAY_KANJI}]\\))`;
// 1 月 朝会 16 火 遠足, but not the date 1 月 16 日.
const TWO_BARE_DAYS = new RegExp(`^(?!\\d+ 月 \\d+ ?[日(])${BARE_DAY}.* ${BARE_DAY}(?! \\d+ ?日)`);
const TWO_MONTHS = /^\d\d?月[^\d~・、-]{0,8} \d\d?月\D{0,8}$/;

function lineOf({ cells }, separator) {
  const text = plainLetters(cells.join(separator).slice(0, LONGEST_LINE))
    .replace(/ +/g, ' ')
    .trim();
  const { runs, gaps } = findDates(text);
  const datesIn = ({ start, end, spans }) =>
    spans.length === 2 && !/[,、・&と]|及び|および|and/.test(text.slice(start, end)) ? 'dd' : 'd';
  // A letter for each date and each name. Within brackets, a date is only a remark.
  const shape = gaps
    .map((gap, at) => (/[^\s)]/.test(gap) ? 'n' : '') + (runs[at] ? datesIn(runs[at]) : ''))
    .join('');
  const hasRemark = gaps.some((gap) => /\([^)]*$|※|予備日|雨天/.test(gap));
  return { text, shape: hasRemark ? '' : shape, words: text.split(/[ :]+/), width: cells.length };
}

const namesTwoRepeats = ({ words }) =>
  words.filter(
    (word, at) =>
      namesGarbage(word) && ['days', 'weekday'].includes(kindOfCell(words[at + 1] ?? '')),
  ).length > 1;

const headsTwoLists = ({ text, words }, below) =>
  TWO_MONTHS.test(text)
    ? /^\d\d?[日( ]/.test(below.text)
    : below.shape === 'dd' &&
      words.length === 2 &&
      words.every((word) => namesHoliday(word) || /^[【■●◆<]/.test(word));

export function mixesTwoColumns(rows, separator) {
  const lines = rows.slice(0, LINES_SAMPLED).map((row) => lineOf(row, separator));
  const headers = lines.filter(({ text, width }) => width > 1 && !/\d/.test(text));
  const hasFullLine = lines.some(({ shape }) => shape === 'dndn');
  const isMixed = ({ text, shape, width }) =>
    !headers.some((header) => header.width === width) &&
    (TWO_BARE_DAYS.test(text) || (hasFullLine && ['ddn', 'dnd'].includes(shape)));
  return lines.some(
    (line, at) =>
      isMixed(line) || namesTwoRepeats(line) || (at > 0 && headsTwoLists(lines[at - 1], line)),
  );
}
