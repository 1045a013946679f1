import Papa from 'papaparse';
import { sortedBy } from '../utils/collections.js';
import { IMPORT_LIMITS } from './importLimits.js';
import { oneLine } from './oneLine.js';

const SEPARATORS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 50_000;
// Excel may save every empty row of a sheet.
const ROWS_IN_A_SHEET = 2 ** 20;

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

// A table often starts in a spreadsheet's second or third column.
function withoutMargin(rows) {
  const margin = rows.reduce(
    (least, row) => Math.min(least, row.cells.findIndex(Boolean)),
    Infinity,
  );
  return rows.map(({ line, cells }) => ({ line, cells: cells.slice(margin) }));
}

// Gives `{ rows }`, with `{ line, cells }` for each row that holds anything, or `{ refusal }`.
// `line` is the row number that a spreadsheet shows.
export function readDelimitedText(source) {
  const lines = source.trimEnd().split(/\r\n?|\n/, ROWS_IN_A_SHEET + 1);
  if (lines.length > ROWS_IN_A_SHEET) return { refusal: 'tooManyRows' };
  const longLine = lines.findIndex(({ length }) => length > IMPORT_LIMITS.charactersInRow) + 1;
  if (longLine) return { refusal: 'longLine', line: longLine };

  const text = lines.join('\n');
  const rows = [];
  let line = 0;
  let refusal = null;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }, parser) {
      line += 1;
      const cells = data.map(oneLine);
      if (cells.some(Boolean)) rows.push({ line, cells });
      // A quotation mark that is never closed swallows the rows below it.
      if (errors.length > 0 && data.some((cell) => cell.trim().includes('\n')))
        refusal = 'openQuote';
      if (rows.length > IMPORT_LIMITS.rows) refusal = 'tooManyRows';
      if (refusal) parser.abort();
    },
  });
  return refusal ? { refusal, line } : { rows: withoutMargin(rows) };
}
