import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import { sortedBy } from '../../utils/collections.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { findWrittenDates } from '../writtenDates.js';
import { namesGarbage } from './garbageNames.js';
import { readCell } from './readCell.js';

const HEADER_WITHIN_ROWS = 20;
const DEPOT_COLUMN = 1;
const DEPOT_HEADING = /センター|地区|コース/;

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

function readArea({ line, cells }, header, firstCategory) {
  const entries = [];
  const problems = [];
  cells.slice(firstCategory).forEach((cell, index) => {
    const title = header.cells[firstCategory + index];
    const { patterns, isUnsure, reason, text } = readCell(cell);
    if (patterns?.length === 0) return;
    if (!title) problems.push({ line, title: cell, reason: 'noHeading' });
    else if (reason) problems.push({ line, title, text, reason });
    else
      entries.push({ title, schedule: scheduleOf(patterns), unsureCell: isUnsure ? cell : null });
  });
  return { entries, problems };
}

// Reads the rows of a 5374 area_days.csv. Gives `{ areas }`, `{ refusal }`, or null when the rows
// are something else. Only one area is wanted, so each waits for `read()` to give its entries.
export function garbageTableInRows(rows) {
  if (rows[0]?.cells[1]?.startsWith('休止開始日')) return { refusal: 'depotFile' };
  const { header, isTable } = findHeader(rows);
  if (!isTable) return null;
  if (!header) return { refusal: 'noHeader' };

  const heading = header.cells.join();
  const body = rows.filter(({ line, cells }) => line > header.line && cells.join() !== heading);
  if (body.length > 0 && body.every(({ cells }) => holdsDays(cells[0])))
    return { refusal: 'noAreas' };
  // A table typed from a leaflet has no depot column.
  const hasDepot =
    DEPOT_HEADING.test(header.cells[DEPOT_COLUMN]) ||
    !body.some(({ cells }) => holdsDays(cells[DEPOT_COLUMN]));
  const firstCategory = hasDepot ? DEPOT_COLUMN + 1 : DEPOT_COLUMN;
  const isTooWide = ({ cells }) =>
    cells.findLastIndex(Boolean) - firstCategory >= IMPORT_LIMITS.categories;
  if (body.some(isTooWide)) return { refusal: 'tooManyCategories' };

  const areas = body
    .filter(({ cells }) => cells.slice(firstCategory).some(Boolean))
    .map((row) => ({
      line: row.line,
      name: row.cells[0],
      depot: hasDepot ? row.cells[DEPOT_COLUMN] : '',
      read: () => readArea(row, header, firstCategory),
    }));
  return { areas };
}
