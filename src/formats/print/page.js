// A month never takes a second page. As it fills, a busy week takes height from the others, then
// the type gets smaller, then labels move to a list below the grid. What even that cannot hold is
// counted, on the page and for the screen.

import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { range, sortedBy, sumOf } from '../../utils/collections.js';
import { SMALLEST_TYPE } from './blocks.js';
import { layFootnotes } from './footnotes.js';
import { GRID_TOP, headingPieces } from './heading.js';
import { legendOf, overflowNotes } from './legend.js';
import { box, columnLeft, MARGIN, moved, PAPER, rule, text } from './pieces.js';
import { isAmong, itemLabelsIn } from './readMonth.js';
import { overflowOf, setWeek, weekPieces } from './weeks.js';

const HAIRLINE = 0.5;
const FOOT = PAPER.height - MARGIN - 12;
const FOOTNOTE_GAP = 5;
const LEGEND = { size: 7.5, mostLines: 6 };
const OVERFLOW_LINES = 14;

const isGarbage = ({ kind }) => kind === 'garbage';
const isDuty = ({ kind }) => kind === 'duty';

// The first that `suits` every label, and leaves each week its `spare` room to write, is used.
const ROOMY = { dateSize: 21, smallSize: 7.5, bandLines: 3, spare: 0 };
const TYPE_SIZES = [
  { ...ROOMY, size: 10, pictureSize: 30, suits: isGarbage },
  { ...ROOMY, size: 9.5, pictureSize: 20, suits: isGarbage },
  { ...ROOMY, size: 12, spare: 20, suits: isDuty },
  { ...ROOMY, size: 9, smallSize: 7, spare: 10 },
  { dateSize: 18, size: 8, smallSize: 6.5, bandLines: 2, spare: 4 },
  { dateSize: 15, size: 7, smallSize: SMALLEST_TYPE, bandLines: 2, spare: 0 },
];
const TIGHTEST = { dateSize: 13, size: 6.5, smallSize: SMALLEST_TYPE, bandLines: 1, spare: 0 };

// Weeks are of one height, but for those that need more. When there is too little for all, those
// that need less than their share leave the rest to the others.
function shareHeight(needs, room) {
  const isEnough = needs.reduce((sum, need) => sum + need) <= room;
  const settle = isEnough ? Math.max : Math.min;
  const inTurn = sortedBy(needs.keys(), (week) => (isEnough ? -needs[week] : needs[week]));
  const heights = [];
  let left = room;
  inTurn.forEach((week, turn) => {
    heights[week] = settle(needs[week], left / (needs.length - turn));
    left -= heights[week];
  });
  return heights;
}

const roomFor = ({ height }) => height && height + FOOTNOTE_GAP;

// Shares the room between the weeks and a list of what they cannot hold.
function fitWeeks(weeks, room, options) {
  const needs = weeks.map((week) => week.needs + options.spare);
  const listFor = (heights) => {
    const labels = weeks.flatMap((week, at) => overflowOf(week, heights[at]));
    const notes = overflowNotes(labels, options);
    return layFootnotes(notes, { size: options.smallSize, mostLines: OVERFLOW_LINES }, options.t);
  };

  // The list takes its room from the weeks, which may then add to it.
  let list = { height: 0 };
  let taken;
  let heights;
  do {
    taken = roomFor(list);
    heights = shareHeight(needs, room - taken);
    list = listFor(heights);
  } while (roomFor(list) > taken);
  const isRoomy = list.leftOut === 0 && heights.every((height, at) => height >= needs[at]);
  return { weeks, heights, list, options, isRoomy };
}

function bestFit(cells, room, choices) {
  const labels = itemLabelsIn(cells);
  const setIn = (options) => cells.map((week) => setWeek(week, options));
  for (const sizes of TYPE_SIZES.filter(({ suits }) => !suits || labels.every(suits))) {
    const options = { ...sizes, ...choices };
    const weeks = setIn(options);
    const fit = sumOf(weeks, 'needs') <= room && fitWeeks(weeks, room, options);
    if (fit.isRoomy) return fit;
  }
  const options = { ...TIGHTEST, ...choices };
  return fitWeeks(setIn(options), room, options);
}

function gridPieces({ weeks, heights, list, options }) {
  const tops = heights.reduce((all, height) => [...all, all.at(-1) + height], [GRID_TOP]);
  const upright = { y: GRID_TOP, width: HAIRLINE, height: tops.at(-1) - GRID_TOP };
  const pieces = weeks.map((week, at) => weekPieces(week, heights[at], options));
  const placed = (layer) => pieces.flatMap((week, at) => moved(week[layer], 0, tops[at]));
  return [
    ...placed('cells'),
    ...range(0, 7).map((column) =>
      box('solid', { ...upright, x: columnLeft(column) - HAIRLINE / 2, colour: 'border' }),
    ),
    ...tops.slice(1).map((y) => rule(y, HAIRLINE, 'secondary')),
    rule(GRID_TOP, 1.5, 'ink'),
    ...placed('bands'),
    ...moved(list.pieces, 0, tops.at(-1) + FOOTNOTE_GAP),
  ];
}

// Plans change, so the page says how old it is.
function imprint(today, t) {
  const asOf = t('print.asOf', { date: formatDate(today, 'shortWithYear', t) });
  return text(joinDetails([t('common.appName'), asOf], t), {
    x: columnLeft(7),
    y: FOOT + 6,
    size: SMALLEST_TYPE,
    weight: 'regular',
    colour: 'secondary',
    align: 'end',
  });
}

// Lays out what readMonth gives, as `{ month, width, height, pieces, leftOut }`.
export function layPage(contents, { topics, withNotes, today, t }) {
  const cells = contents.weeks.map((week) =>
    week.map((cell) => ({ ...cell, markers: cell.markers.filter(isAmong(topics)) })),
  );
  const legend = layFootnotes(legendOf(cells, t), LEGEND, t);
  const fit = bestFit(cells, FOOT - GRID_TOP - roomFor(legend), { withNotes, t });
  const legendTop = FOOT - legend.height;
  const isDivided = fit.list.height > 0 && legend.height > 0;
  return {
    ...PAPER,
    month: contents.month,
    leftOut: fit.list.leftOut,
    pieces: [
      ...headingPieces(contents, t),
      ...gridPieces(fit),
      ...(isDivided ? [rule(legendTop - FOOTNOTE_GAP / 2, HAIRLINE, 'border')] : []),
      ...moved(legend.pieces, 0, legendTop),
      imprint(today, t),
    ],
  };
}
