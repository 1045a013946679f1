// Tables and notices are first read as facts, each with its `line` and one of these:
//
//   heading  Words that may tell what the whole file is about
//   period   The year or month of the dates below it
//   reason   Why its line cannot be used
//   days     Text that says on which days its `title` repeats
//   dates    Text that holds the dates of its `title`, or else those as `spans`
//
// A fact with a title may have an `area`, a `note`, and `context`: words that say what it is.
// It `isAside` if its date is only mentioned. One that `omits` takes its days off its line's others.
// A grid may tell how many `monthsOn` from its heading a day is, and the `order` of its columns.

import { groupInto, sortedBy } from '../utils/collections.js';
import { periodIn } from './dates/findDates.js';
import { readDelimitedText } from './delimitedText.js';
import { entriesOfFacts } from './factEntries.js';
import { describeLine } from './notice/lineTypes.js';
import { readLines } from './notice/readLines.js';
import { mixesTwoColumns } from './notice/twoColumns.js';
import { unwrapped } from './notice/wraps.js';
import { oneLine } from './plainText.js';
import { collectionDays } from './tables/collectionDays.js';
import { describeTable } from './tables/columns.js';
import { datedRows } from './tables/datedRows.js';
import { grid } from './tables/grids.js';
import { namesGarbage } from './titles/garbageNames.js';

const RULED_LINE = /^[-=_*`:─━\s]+$/;
const TITLES_SAMPLED = 50;

async function layoutOf(rows, separator, progress) {
  const asGrid = grid(rows);
  if (asGrid) return asGrid;
  if (mixesTwoColumns(rows, separator)) return { refusal: 'twoColumns' };
  const table = await describeTable(rows, progress);
  const layout = collectionDays(table) ?? datedRows(table);
  return layout ? { ...layout, headerLine: table.headerLine } : { factsOf: () => null };
}

async function factsIn(rows, { factsOf, headerLine }, separator, progress) {
  const inTable = [];
  const loose = [];
  await progress.each(
    rows,
    (row, at) => {
      const { line, cells } = row;
      const text = () => oneLine(cells.filter(Boolean).join(separator === ',' ? ', ' : '\u3000'));
      const facts = line === headerLine ? [{ heading: text() }] : factsOf(row, at);
      if (!facts) loose.push(describeLine({ line, text: text() }));
      for (const fact of facts ?? []) {
        inTable.push(
          fact.isCorner
            ? { line, period: periodIn(fact.heading) }
            : { ...fact, line, isInTable: true },
        );
      }
    },
    1,
  );
  // What stands above a table's header is about the table, and not one of its rows.
  const around = readLines(loose).map((fact) => ({
    ...fact,
    isAside: fact.isAside || fact.line < headerLine,
  }));
  return sortedBy(
    [...around, ...inTable],
    ({ order = 0 }) => order,
    ({ line }) => line,
  );
}

function areasIn(facts) {
  const placed = facts.filter(({ area }) => area);
  const groups = groupInto(placed, ({ area }) => `${area.name}\n${area.detail}\n${area.line}`);
  return [...groups.values()].map((own) => {
    const [{ area, line }] = own;
    return {
      name: area.name,
      detail: area.detail ?? '',
      reading: area.reading ?? '',
      line,
      facts: new Set(own),
    };
  });
}

// Reads a table or a notice as a source, or gives `{ refusal }`.
export async function readRows(text, { today, progress }) {
  const delimited = readDelimitedText(text);
  if (delimited.refusal) return delimited;
  const written = delimited.rows.filter(({ cells }) => !RULED_LINE.test(cells.join('')));
  const rows = await unwrapped(written, progress);
  const layout = await layoutOf(rows, delimited.separator, progress);
  if (layout.refusal) return { refusal: layout.refusal };

  const facts = await factsIn(rows, layout, delimited.separator, progress);
  const firstTitled = facts.findIndex(({ title, isAside }) => title !== undefined && !isAside);
  const titles = facts.flatMap(({ title }) => title ?? []).slice(0, TITLES_SAMPLED);
  if (titles.length === 0) return { refusal: 'nothingFound' };
  const isOfGarbage = layout.hasDepots || 2 * titles.filter(namesGarbage).length > titles.length;
  const above = firstTitled < 0 ? facts : facts.slice(0, firstTitled);
  return {
    kind: isOfGarbage ? 'garbageTable' : 'list',
    heading: above.flatMap(({ heading }) => heading ?? []).join('\n'),
    mentions: (words) => text.includes(words),
    areas: areasIn(facts),
    read: (area, answers, pace) =>
      entriesOfFacts(
        facts.filter((fact) => !fact.area || area?.facts.has(fact)),
        { today, answers, progress: pace },
      ),
  };
}
