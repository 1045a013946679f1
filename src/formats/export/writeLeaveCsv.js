import Papa from 'papaparse';
import { leaveLength, otherName } from '../../calendar/leave/leaveText.js';
import { formatDate } from '../../i18n/formatDate.js';

// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text of several lines, and the full-width signs.
const FORMULA_START = /^[=+\-@＝＋－＠\s]/;

// A column that `needs` a field is written only when some day has it.
const COLUMNS = [
  { name: 'date', cell: ({ date }) => date },
  { name: 'weekday', cell: ({ date }, t) => formatDate(date, 'weekdayShort', t) },
  { name: 'length', cell: leaveLength },
  { name: 'days', cell: ({ amount }) => amount },
  { name: 'hours', needs: 'hours', cell: ({ hours }) => hours },
  { name: 'otherType', needs: 'other', cell: ({ other }, t) => (other ? otherName(other, t) : '') },
  { name: 'otherDays', needs: 'other', cell: ({ other }) => other?.amount ?? 0 },
  { name: 'note', cell: ({ note }) => note },
];

export function writeLeaveCsv(leaveDays, t) {
  const columns = COLUMNS.filter(({ needs }) => !needs || leaveDays.some((leave) => leave[needs]));
  const header = columns.map(({ name }) => t(`leave.columns.${name}`));
  const rows = leaveDays.map((leave) => columns.map(({ cell }) => cell(leave, t)));
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
