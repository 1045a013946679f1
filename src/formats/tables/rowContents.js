// What the rows of a dated table say, once their dates are set aside. It stands in one column, or in
// a column for each area, person or category.

import { dutyNamedBy } from '../titles/dutyNames.js';
import { isCode } from '../titles/plainTitle.js';
import { areaReader } from './areas.js';
import { factsWhereCrossing, isBlank, isRoutine } from './cells.js';
import { mostly } from './columns.js';

const SAYS_ONLY_KIND = /^(休|出勤|稼働|営業|平日)|[休勤]日$/;

const holdsRoutine = (column) => mostly(column, (cell) => isRoutine(cell) || isCode(cell));
const isText = ({ kind, sample }) => kind === 'text' && !/^[~〜～]$/.test(sample[0]);
const means =
  (...wanted) =>
  ({ meaning }) =>
    wanted.includes(meaning);

// Its cells are marks, or say whose turn it is.
const namesItsThing = (column) =>
  Boolean(dutyNamedBy(column.heading)) || (isRoutine(column.heading) && mostly(column, isCode));

function columnsAcross(columns) {
  const texts = columns.filter(isText);
  if (texts.some(means('title', 'kind'))) return [];
  const open = columns.filter((column) => column.heading && means(undefined, 'area')(column));
  const hasWords = texts.some((column) => !column.meaning && !holdsRoutine(column));
  const routine = open.filter(
    (column) =>
      isRoutine(column.heading) ||
      (holdsRoutine(column) && !(hasWords && column.kind === 'number')),
  );
  if (routine.length > 1 || routine.some(namesItsThing)) return routine;
  // A column for each class or team.
  const plain = texts.filter((column) => column.heading && !column.meaning);
  return routine.length === 0 && plain.length > 1 ? plain : [];
}

function readerAcross(across, columns) {
  const areaOf = areaReader(
    columns.filter((column) => column.meaning === 'area' && !across.includes(column)),
  );
  return (cells) => {
    const area = areaOf?.(cells);
    return across
      .flatMap(({ heading, index }) => factsWhereCrossing(heading, cells[index]))
      .map((fact) => ({ ...fact, area: fact.area ?? area }));
  };
}

// The columns of `titles`, of the `kinds` that say what a day is, and of `notes`.
function wordColumns(columns) {
  const texts = columns.filter(isText);
  const namesRoutine = (column) =>
    column.meaning !== 'note' &&
    mostly(column, (cell) => isRoutine(cell) || SAYS_ONLY_KIND.test(cell));
  const named = texts.find(means('title'));
  const routine = named && namesRoutine(named) ? named : texts.find(namesRoutine);
  const isOnlyKind =
    routine && routine !== named && mostly(routine, (cell) => SAYS_ONLY_KIND.test(cell));
  const titles =
    (isOnlyKind ? (named ?? texts.find(means('note'))) : undefined) ??
    routine ??
    named ??
    texts.find(means(undefined)) ??
    columns.find(means('title', 'kind')) ??
    texts.find(means('note', 'date', 'person')) ??
    columns.find((column) => holdsRoutine(column) && column.variety < column.filledCount);
  const others = texts.filter((column) => column !== titles);
  return {
    titles,
    // A school may list its own events beside the PTA's.
    more: others.filter(({ heading }) => /(行事|予定)等?$/.test(heading)),
    kinds: isOnlyKind && routine !== titles ? routine : others.find(means('kind')),
    notes: others.find(({ meaning, heading }) => meaning === 'note' || heading === '内容'),
    hasGaps: Boolean(routine),
  };
}

function readerOfTitles(columns, rowCount) {
  const { titles, more, kinds, notes, hasGaps } = wordColumns(columns);
  // Only a routine differs from one area or person to the next. An event merely has a host.
  const tellsWhose = (column) =>
    means('area', 'block', 'person')(column) ||
    (isText(column) &&
      means(undefined, 'title')(column) &&
      2 * column.variety <= column.filledCount &&
      column.filledCount >= (kinds ?? titles).filledCount);
  const whose =
    titles && [titles, kinds].some((column) => column && holdsRoutine(column))
      ? columns.filter((column) => ![titles, kinds].includes(column) && tellsWhose(column))
      : [];
  const areaOf = whose.some(({ variety }) => variety > 1) ? areaReader(whose) : null;
  // In a calendar of every day, most rows have nothing to say. In a list, a name is just missing.
  const skipsEmpty =
    titles &&
    (hasGaps || (rowCount > 7 && titles.filledCount < 0.8 * rowCount) || holdsRoutine(titles));

  return (cells) => {
    const textOf = (column) => (isBlank(cells[column?.index]) ? '' : cells[column.index]);
    const [context, note, area] = [textOf(kinds), textOf(notes), areaOf?.(cells)];
    const written = [textOf(titles) || context, ...more.map(textOf)].filter(Boolean);
    return (written.length > 0 || skipsEmpty ? written : ['']).map((title) => ({
      title,
      context,
      note,
      area,
    }));
  };
}

// Gives a function from a row's cells to a list of `{ title, context, note, area }`.
export function contentReader(columns, rowCount) {
  const across = columnsAcross(columns);
  return across.length > 0 ? readerAcross(across, columns) : readerOfTitles(columns, rowCount);
}
