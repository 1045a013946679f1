import { sortedBy } from '../../utils/collections.js';
import { datesBetween, daysApart } from '../../utils/dates.js';
import { inUsualWidth } from '../../utils/typedText.js';
import { readDelimitedText } from '../delimitedText.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { findWrittenDates } from '../writtenDates.js';
import { findColumns, isHeader } from './columns.js';

const BULLETS = /^[\s,;:：，、・*•●○■\-–—]{1,8}|[\s,;:：，、\-–—]{1,8}$/g;
const ROW_NUMBER_OR_WEEKDAY =
  /^(\d+[.)]?|[(（]?[日月火水木金土](曜日?)?[)）]?|(sun|mon|tue|wed|thu|fri|sat)([a-z]{0,3}day)?|[(（)）])$/i;
const EXCEL_DAY_NUMBER = /^[45]\d{4}$/;
const RULED_LINE = /^[-=_*`:─━\s]+$/;
const MISTYPED_DATE = /^(\d{5}|\d+[-/.]\d)/;

const wordsAmong = (texts) =>
  texts
    .flatMap((text) => text.split('\t'))
    .map((text) => text.trim().replace(BULLETS, ''))
    .filter((text) => text !== '' && !ROW_NUMBER_OR_WEEKDAY.test(text));

function readUnderHeader(cells, columns) {
  const dateCells = [cells[columns.date], cells[columns.end]].filter(Boolean);
  const { spans, rest } = findWrittenDates(dateCells.join('~'));
  const others = cells.filter((_, index) => index !== columns.date && index !== columns.end);
  return { spans, name: cells[columns.name] ?? wordsAmong([...rest, ...others])[0] ?? '' };
}

function readFreely(cells) {
  const { spans, rest } = findWrittenDates(cells.join('\t'));
  // Two columns of dates could be a first and a last day, or two days.
  const isUnclear =
    spans.length === 2 &&
    rest[1].includes('\t') &&
    spans.every(({ from, to }) => from && from === to) &&
    daysApart(spans[0].to, spans[1].from) > 1;
  // Words in the date's own cell make it a sentence, whose commas are not columns.
  const isSentence = wordsAmong([rest.at(-1).split('\t')[0]]).length > 0;
  const words = wordsAmong(rest);
  return {
    spans: isUnclear ? [{ reason: 'twoDates' }] : spans,
    name: isSentence ? words.join(', ') : (words[0] ?? ''),
    opensWithDate: rest[0] === '',
  };
}

function readRow({ line, cells }, columns) {
  const headed = line > columns.headerLine && readUnderHeader(cells, columns);
  if (headed && headed.spans.length > 0) return headed;
  const free = readFreely(cells);
  const isTitle = line < columns.headerLine && !free.opensWithDate;
  return isTitle ? { spans: [] } : free;
}

function faultOf(spans, { cells }) {
  if (spans.length === 0)
    return cells.some((cell) => EXCEL_DAY_NUMBER.test(cell)) ? 'dayNumber' : 'noDate';
  const unread = spans.find((span) => span.reason);
  if (unread) return unread.reason;
  const isTooLong = ({ from, to }) => daysApart(from, to) >= IMPORT_LIMITS.daysInRange;
  return spans.some(isTooLong) ? 'longRange' : null;
}

export function holidaysInRows(rows) {
  const columns = findColumns(rows);
  const names = new Map();
  const problems = [];
  let dateCount = 0;

  const isAboveList = ({ line, cells }) =>
    columns.headerLine > 0
      ? line < columns.headerLine
      : names.size + problems.length === 0 && !MISTYPED_DATE.test(inUsualWidth(cells[0]));

  for (const row of rows.filter(({ cells }) => !RULED_LINE.test(cells.join('')))) {
    const { spans, name } = readRow(row, columns);
    const reason = faultOf(spans, row);
    if (reason === 'noDate' && (isAboveList(row) || isHeader(row))) continue;
    if (reason) {
      problems.push({ line: row.line, title: row.cells.filter(Boolean).join(' '), reason });
      continue;
    }
    for (const { from, to } of spans) {
      dateCount += daysApart(from, to) + 1;
      if (dateCount > IMPORT_LIMITS.dates) return { refusal: 'tooManyDates' };
      for (const date of datesBetween(from, to)) names.set(date, names.get(date) || name);
    }
  }
  const holidays = [...names].map(([date, name]) => ({ date, name }));
  return { holidays: sortedBy(holidays, ({ date }) => date), problems };
}

// Reads CSV, TSV or loose lines of a date and an optional name. Gives `{ holidays, problems }`,
// with `{ date, name }` in order and `{ line, title, reason }`, or `{ refusal }`.
export function readHolidayList(text) {
  const table = readDelimitedText(text);
  return table.refusal ? table : holidaysInRows(table.rows);
}
