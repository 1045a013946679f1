import Papa from 'papaparse';
import { leaveLength } from '../../calendar/leave/leave.js';
import { formatDate } from '../../i18n/formatDate.js';

// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text of several lines, and the full-width signs.
const FORMULA_START = /^[=+\-@＝＋－＠\s]/;

const COLUMNS = ['date', 'weekday', 'length', 'days', 'note'];

export function writeLeaveCsv(leaveDays, t) {
  const header = COLUMNS.map((column) => t(`exporting.columns.${column}`));
  const rows = leaveDays.map((leave) => [
    leave.date,
    formatDate(leave.date, 'weekdayShort', t),
    leaveLength(leave, t),
    leave.amount,
    leave.note,
  ]);
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
