import Papa from 'papaparse';
import { groupInto, sortedBy } from '../utils/collections.js';
import { MONTH_NAME, WEEKDAY_NAME } from './dates/spellings.js';
import { IMPORT_LIMITS } from './importLimits.js';

const SEPARATORS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 50_000;
// Excel may save every empty row of a sheet.
const ROWS_IN_A_SHEET = 2 ** 20;
const COMMA_IN_DATE = new RegExp(
  `${WEEKDAY_NAME},(?= ${MONTH_NAME})|${MONTH_NAME} \\d[\\w –-]{0,12},(?= \\d{4}\\b)`,
  'gi',
);
const SPACES = /[ \u3000\u00A0]+/g;
const WIDE_SPACES = /[ \u3000\u00A0]{2,}|\u3000/g;

// Each line votes for the first separator on it. Papa's own guess wants rows of equal length,
// so a title above the header or a missing name misleads it.
function separatorOf(text) {
  const votes = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '')
    .split('\n')
    .map((line) => line.match(/[\t,;|]/)?.[0]);
  return sortedBy(SEPARATORS, (separator) => -votes.filter((vote) => vote === separator).length)[0];
}

// A table copied from a PDF has only spaces, and as many words in its header as in its rows.
function gapBetweenColumns(lines) {
  const filled = lines.slice(0, 100).filter((line) => line.trim());
  return [WIDE_SPACES, SPACES].find((gap) => {
    const byWidth = [...groupInto(filled, (line) => line.trim().split(gap).length)];
    const [width, rows] = sortedBy(byWidth, ([, alike]) => -alike.length)[0] ?? [];
    const isMost = width > 2 && rows.length > Math.max(1, 0.7 * filled.length);
    return isMost && !/^\s*[\d０-９]|[\d０-９][-/／年月][\d０-９]|[\t,;|]|[:：]\s/.test(rows[0]);
  });
}

// A table often starts in a spreadsheet's second or third column.
function withoutMargin(rows) {
  const margin = rows.reduce(
    (least, row) => Math.min(least, row.cells.findIndex(Boolean)),
    Infinity,
  );
  return rows.map(({ line, cells }) => ({ line, cells: cells.slice(margin) }));
}

// Gives `{ rows, separator }`, with `{ line, cells }` for each row that holds anything, or
// `{ refusal }`. `line` is the row number that a spreadsheet shows.
export function readDelimitedText(source) {
  const lines = source.trimEnd().split(/\r\n?|\n/, ROWS_IN_A_SHEET + 1);
  if (lines.length > ROWS_IN_A_SHEET) return { refusal: 'tooManyRows' };
  const longLine = lines.findIndex(({ length }) => length > IMPORT_LIMITS.charactersInRow) + 1;
  if (longLine) return { refusal: 'longLine', line: longLine };

  const gap = gapBetweenColumns(lines);
  const text = (gap ? lines.map((each) => each.trim().replace(gap, '\t')) : lines)
    .join('\n')
    .replace(COMMA_IN_DATE, (date) => date.slice(0, -1));
  const separator = separatorOf(text);
  const rows = [];
  let line = 0;
  let cellCount = 0;
  let refusal = null;
  Papa.parse(text, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }, parser) {
      line += 1;
      const cells = data.map((cell) => cell.trim());
      const filled = cells.filter(Boolean).length;
      if (filled > 0) rows.push({ line, cells });
      cellCount += filled;
      // A quotation mark that is never closed swallows the rows below it.
      if (errors.length > 0 && cells.some((cell) => cell.includes('\n'))) refusal = 'openQuote';
      if (rows.length > IMPORT_LIMITS.rows) refusal = 'tooManyRows';
      if (cellCount > IMPORT_LIMITS.cells) refusal = 'tooManyCells';
      if (refusal) parser.abort();
    },
  });
  return refusal ? { refusal, line } : { rows: withoutMargin(rows), separator };
}
