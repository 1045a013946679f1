import { inUsualWidth } from '../../utils/typedText.js';
import { findWrittenDates } from '../writtenDates.js';

const HEADER_WITHIN_ROWS = 20;

const HEADINGS = {
  end: /終了(年月)?日?$|^(最終日|まで|至|end(.?date)?|to|until)$/,
  date: /(日付|月日|期間|期日|日にち|開始日?)$|^(休業日|から|自|(start.?|holiday.?)?date|start|from)$/,
  name: /(名|名称|名前|内容|タイトル)$|^(holiday.?)?(name|title|subject|description)$|^holiday$/,
};

function roleOf(cell) {
  const heading = inUsualWidth(cell).toLowerCase();
  return Object.keys(HEADINGS).find((role) => HEADINGS[role].test(heading));
}

export const isHeader = ({ cells }) =>
  cells.some((cell) => roleOf(cell) === 'date') &&
  findWrittenDates(cells.join('\t')).spans.length === 0;

// The header's line and the columns that it names, -1 for each that it lacks. A list needs none.
export function findColumns(rows) {
  const header = rows.slice(0, HEADER_WITHIN_ROWS).find(isHeader);
  const roles = header?.cells.map(roleOf) ?? [];
  return {
    headerLine: header?.line ?? 0,
    date: roles.indexOf('date'),
    end: roles.indexOf('end'),
    name: roles.indexOf('name'),
  };
}
