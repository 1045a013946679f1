import Papa from 'papaparse';
import { sortedBy } from '../utils/collections.js';
import { IMPORT_LIMITS } from './importLimits.js';

const SEPARATORS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 50_000;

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

// Gives `{ line, cells }` for each row that holds anything, or null past the limit on rows.
// `line` is the row number that a spreadsheet shows.
export function readDelimitedText(source) {
  const text = source.replace(/\r\n?/g, '\n');
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data }, parser) {
      line += 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      if (rows.length > IMPORT_LIMITS.rows) parser.abort();
    },
  });
  return rows.length > IMPORT_LIMITS.rows ? null : rows;
}
