// A table whose cells are collection days, such as 月・木. The categories are its headings or one
// of its columns, and the areas are its rows or its headings.

import { inUsualWidth } from '../../utils/typedText.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { oneLine } from '../plainText.js';
import { namesGarbage } from '../titles/garbageNames.js';
import { areaReader } from './areas.js';
import { isBlank } from './cells.js';
import { mostly } from './columns.js';

const WEEKS = /^(毎週|隔週|((第 ?)?[1-5一二三四五]|最終|[週回目・,、;と ])+)$/;
const AFTER_CATEGORY = /[\s_の(（]*(?:(?:収集|回収)?曜日|週)?[_ ]?[1-9１-９①-⑨]?[)）]?$/;

// 可燃ごみ_曜日1 and 可燃ごみ_曜日2 are one category.
function categoryOf({ heading }) {
  const shorter = heading.replace(AFTER_CATEGORY, '');
  return !namesGarbage(heading) && namesGarbage(shorter) ? shorter : heading;
}

const headsGarbage = (column) => namesGarbage(categoryOf(column));

// Some tables give "which weeks" a column of its own, beside the weekday.
const holdsWeeks = ({ sample, heading, kind }) =>
  sample.length > 0 &&
  sample.every((cell) => WEEKS.test(inUsualWidth(cell))) &&
  (/週|回/.test(heading) || (kind === 'text' && sample.some((cell) => /[第週]/.test(cell))));

function daysReader(column, columns) {
  const beside = [columns[column.index - 1], columns[column.index + 1]];
  const weeksFirst =
    columns.find(holdsWeeks)?.index < columns.find(({ kind }) => kind === 'weekday')?.index;
  const weeks = beside[weeksFirst ? 0 : 1];
  const other = beside[weeksFirst ? 1 : 0];
  const isOwn = (each) => each && holdsWeeks(each) && categoryOf(each) === categoryOf(column);
  const chosen = isOwn(other) && !isOwn(weeks) ? other : weeks;
  const isForAnother = chosen && headsGarbage(chosen) && !isOwn(chosen);
  return (cells) => {
    const which = chosen && holdsWeeks(chosen) && !isForAnother && cells[chosen.index];
    return which
      ? `${which.replace(/^(?=[\d１-５])/, '第')}${cells[column.index]}`
      : cells[column.index];
  };
}

function dayColumnsOf(columns, titles) {
  const dated = columns.some(
    (column) => column.kind === 'date' && column.meaning !== 'ignored' && !headsGarbage(column),
  );
  const hasDates =
    dated ||
    columns.some(({ meaning, kind }) => ['day', 'date'].includes(meaning) && kind === 'number');
  const holdsDays = (column) => {
    const repeats = ['days', 'weekday'].includes(column.kind) && column.meaning !== 'note';
    if (titles || !headsGarbage(column)) return repeats && !hasDates;
    return (
      repeats ||
      column.kind === 'date' ||
      mostly(column, (cell) => /曜|毎週|^[月火水木金土][・(（]/.test(cell))
    );
  };
  if (!columns.some(holdsDays)) return [];
  // A category with unreadable days must still be named as a problem.
  return columns.filter(
    (column) => holdsDays(column) || (!titles && headsGarbage(column) && !holdsWeeks(column)),
  );
}

// Gives `{ factsOf(row), hasDepots }`, `{ refusal }`, or null when the table is something else.
export function collectionDays({ headerLine, body, columns }) {
  if (columns[1]?.heading.startsWith('休止開始日')) return { refusal: 'depotFile' };
  const titles = columns.find(
    (column) => column.kind === 'text' && column.meaning !== 'note' && mostly(column, namesGarbage),
  );
  const dayColumns = dayColumnsOf(columns, titles);
  if (dayColumns.length === 0) return null;
  const [first, ...later] = columns.map(({ heading }) => heading);
  if (first && later.includes(first, dayColumns[0].index)) return { refusal: 'twoColumns' };
  if (!headerLine && !titles) {
    return dayColumns.length > 1 ? { refusal: 'noHeader' } : null;
  }
  if (!titles && dayColumns.length > IMPORT_LIMITS.categories) {
    return { refusal: 'tooManyCategories' };
  }

  const namesArea = (column) =>
    ['area', 'block'].includes(column.meaning)
      ? column.kind !== 'blank'
      : column.kind === 'text' && !titles && !['note', 'ignored'].includes(column.meaning);
  const others = columns.filter(
    (column) => column !== titles && !dayColumns.includes(column) && !holdsWeeks(column),
  );
  const areaOf = areaReader(others.filter(namesArea));
  const readers = dayColumns.map((column) => ({
    index: column.index,
    heading: categoryOf(column),
    daysOf: daysReader(column, columns),
  }));
  const lines = new Set(body.map(({ line }) => line));

  function factsOf({ line, cells }) {
    if (!lines.has(line)) return line > headerLine ? [] : null;
    const area = areaOf?.(cells) ?? (titles ? undefined : { name: '' });
    return readers
      .filter(({ index }) => !isBlank(cells[index]))
      .map(({ heading, daysOf }) => {
        const days = daysOf(cells);
        // Two rows may share a name and differ only in a remark.
        if (!titles) return { title: heading, days, area: { ...area, line } };
        const title = oneLine(cells[titles.index] ?? '');
        return { title, days, area: readers.length > 1 && !areaOf ? { name: heading } : area };
      });
  }
  // 5374's tables are of garbage, whatever a town calls its categories.
  return { factsOf, hasDepots: columns[1]?.heading === 'センター' };
}
