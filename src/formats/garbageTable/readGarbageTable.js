import { scheduleOf } from '../../calendar/recurrence.js';
import { sortedBy } from '../../utils/collections.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { findWrittenDates } from '../writtenDates.js';
import { namesGarbage } from './garbageNames.js';
import { readCell } from './readCell.js';

const HEADER_WITHIN_ROWS = 20;
const DEPOT_COLUMN = 1;

const holdsDays = (cell = '') => readCell(cell).patterns?.length > 0;
const holdsDate = ({ cells }) => findWrittenDates(cells.join('\t')).spans.length > 0;
const isArea = ({ cells }) => cells.slice(DEPOT_COLUMN).some(holdsDays);

// The header is the fullest row above the first area. A list of holidays can hold weekdays too,
// so a table must name some garbage, or have areas without dates.
function findHeader(rows) {
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const firstArea = top.findIndex(isArea);
  const above = firstArea < 0 ? top : top.slice(0, firstArea);
  const [header] = sortedBy(above, ({ cells }) => -cells.filter(Boolean).length);
  const isTable =
    (header?.cells.slice(DEPOT_COLUMN).some(namesGarbage) && !holdsDate(header)) ||
    (firstArea >= 0 && !top.slice(firstArea).some(holdsDate));
  return { header, isTable };
}

function readArea({ line, cells }, header, firstCategory, read) {
  const entries = [];
  const problems = [];
  cells.slice(firstCategory).forEach((cell, index) => {
    const title = header.cells[firstCategory + index];
    const { patterns, isUnsure, reason, text } = read(cell);
    if (patterns?.length === 0) return;
    if (!title) problems.push({ line, title: cell, reason: 'noHeading' });
    else if (reason) problems.push({ line, title, text, reason });
    else
      entries.push({ title, schedule: scheduleOf(patterns), unsureCell: isUnsure ? cell : null });
  });
  const depot = firstCategory > DEPOT_COLUMN ? (cells[DEPOT_COLUMN] ?? '') : '';
  return { line, name: cells[0], depot, entries, problems };
}

// Reads the rows of a 5374 area_days.csv. Gives `{ areas }`, each `{ line, name, depot, entries,
// problems }`, or `{ refusal }`, or null when the rows are something else.
export function garbageTableInRows(rows) {
  if (rows[0]?.cells[1]?.startsWith('休止開始日')) return { refusal: 'depotFile' };
  const { header, isTable } = findHeader(rows);
  if (!isTable) return null;
  if (!header) return { refusal: 'noHeader' };

  const heading = header.cells.join();
  const body = rows.filter(({ line, cells }) => line > header.line && cells.join() !== heading);
  // A table typed from a leaflet has no depot column.
  const hasDepot = !body.some(({ cells }) => holdsDays(cells[DEPOT_COLUMN]));
  const isCategory = !hasDepot && !/センター|地区|コース/.test(header.cells[DEPOT_COLUMN]);
  const firstCategory = isCategory ? DEPOT_COLUMN : DEPOT_COLUMN + 1;
  const isTooWide = ({ cells }) =>
    cells.findLastIndex(Boolean) - firstCategory >= IMPORT_LIMITS.categories;
  if (body.some(isTooWide)) return { refusal: 'tooManyCategories' };

  // Most of a town's cells are the same few texts.
  const known = new Map();
  const read = (cell) => known.get(cell) ?? known.set(cell, readCell(cell)).get(cell);
  const areas = body.map((row) => readArea(row, header, firstCategory, read));
  return { areas: areas.filter(({ entries, problems }) => entries.length + problems.length > 0) };
}
