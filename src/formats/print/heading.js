import { weekdayColour } from '../../calendar/month/monthGrid.js';
import { formatDate } from '../../i18n/formatDate.js';
import { textEms } from '../../theme/textWidth.js';
import { dayOf, monthNumberOf, weekdayOf } from '../../utils/dates.js';
import { BASELINE, box, COLUMN_WIDTH, columnLeft, MARGIN, moved, text } from './pieces.js';

export const GRID_TOP = 140;
const NUMBER_SIZE = 96;
const ASIDE_SIZE = 11;
// Like 六曜, the months' old names are written in kanji in every language.
const OLD_NAMES = '睦月 如月 弥生 卯月 皐月 水無月 文月 葉月 長月 神無月 霜月 師走'.split(' ');
const SMALL = { size: 6.5, column: 12.5, row: 9.6, gap: 16 };

const weekdayText = ({ date }, words, fields) =>
  text(words, { align: 'middle', colour: weekdayColour(weekdayOf(date)), ...fields });

function smallDay({ date, inMonth, colour, isHoliday }, x, y) {
  if (!inMonth) return [];
  const fields = { x, y, size: SMALL.size, align: 'middle' };
  const number = String(dayOf(date));
  if (!isHoliday) return [text(number, { ...fields, colour, weight: 'regular' })];
  return [
    box('tinted', { x: x - 5.5, y: y - 4.3, width: 11, height: 8.6, radius: 4.3, colour }),
    text(number, { ...fields, colour }),
  ];
}

function smallMonth({ month, weeks }, t) {
  const xOf = (column) => (column + 0.5) * SMALL.column;
  const yOf = (row) => 17 + row * SMALL.row;
  return [
    text(formatDate(month, 'monthWithYear', t), { x: 3, y: 5, size: 8 }),
    ...weeks[0].map((cell, column) =>
      weekdayText(cell, formatDate(cell.date, 'weekdayShort', t)[0], {
        x: xOf(column),
        y: yOf(0),
        size: SMALL.size - 0.5,
      }),
    ),
    ...weeks.flatMap((week, row) =>
      week.flatMap((cell, column) => smallDay(cell, xOf(column), yOf(row + 1))),
    ),
  ];
}

const withAside = (words, aside, { x, y, size, colour }) => [
  text(words, { x, y, size, colour }),
  aside &&
    text(aside, {
      x: x + textEms(words) * size + 8,
      y: y + BASELINE * (size - ASIDE_SIZE),
      size: ASIDE_SIZE,
      colour: 'secondary',
    }),
];

// As on a bought calendar, the month's number leads. Of 1月, that leaves 月 to follow it.
function title({ month, era }, t) {
  const number = String(monthNumberOf(month));
  const name = formatDate(month, 'month', t).replace(number, '');
  const x = MARGIN + textEms(number) * NUMBER_SIZE + 8;
  return [
    text(number, { x: MARGIN, y: 66, size: NUMBER_SIZE }),
    ...withAside(name, OLD_NAMES[number - 1], { x, y: 89, size: 29 }),
    ...withAside(formatDate(month, 'year', t), era, { x, y: 59, size: 16, colour: 'accent' }),
  ].filter(Boolean);
}

// All that stands above the grid: the title, the months on either side, and the weekdays.
export function headingPieces(contents, t) {
  const width = 7 * SMALL.column;
  const lefts = [columnLeft(7) - 2 * width - SMALL.gap, columnLeft(7) - width];
  return [
    ...title(contents, t),
    ...contents.neighbours.flatMap((each, at) => moved(smallMonth(each, t), lefts[at], MARGIN)),
    ...contents.weeks[0].map((cell, column) =>
      weekdayText(cell, formatDate(cell.date, 'weekdayShort', t), {
        x: columnLeft(column) + COLUMN_WIDTH / 2,
        y: GRID_TOP - 11,
        size: 11,
      }),
    ),
  ];
}
