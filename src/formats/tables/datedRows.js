// A table with a date in each row.

import { isBlank, kindOfCell } from './cells.js';
import { dateColumns } from './dateColumns.js';
import { contentReader } from './rowContents.js';

const FOOT_OF_TABLE = /^([※*＊#]|注([意記釈]|(?![一-龠]))|合計|小計|計$|(total|source|note)s?\b)/i;

function blockReader(columns, rowCount) {
  const when = dateColumns(columns);
  if (!when) return null;
  const mayHoldContent = ({ kind, meaning }) =>
    meaning !== 'ignored' && ['text', 'weekday', 'number', 'other'].includes(kind);
  const rest = columns.filter((column) => !when.used.includes(column) && mayHoldContent(column));
  const hours = columns.filter(({ kind }) => kind === 'time').slice(0, 2);
  // A part-timer's roster has only the hours of each day at work.
  const shiftIn = (cells) =>
    isBlank(cells[hours[0].index])
      ? []
      : [{ title: hours.flatMap(({ index }) => cells[index] || []).join('-') }];
  const hasWords = rest.some(({ kind, meaning }) => kind === 'text' && meaning !== 'note');
  const isRoster = hours.length === 2 && !hasWords && /出勤|始業/.test(hours[0].heading);
  const thingsOf = isRoster ? shiftIn : contentReader(rest, rowCount);
  const datesOf = (cells) =>
    when.offices
      ?.filter(({ index }) => !isBlank(cells[index]))
      .map(({ index, heading }) => ({ dates: cells[index], area: { name: heading } })) ?? [
      when.datesOf(cells),
    ];

  let above = [];
  return (cells) => {
    const own = datesOf(cells);
    const things = thingsOf(cells).filter(({ title }) => title || own[0]?.dates);
    // A second thing on one day stands below the first, with no date of its own.
    if (own[0]?.dates !== '') above = own;
    return above.flatMap((dates) => things.map((thing) => ({ ...thing, ...dates })));
  };
}

// A long list is often set in several blocks side by side, each under the same headings.
function blocksOf(columns) {
  const first = columns.find(({ heading }) => heading);
  const starts = columns.filter(({ heading }) => heading === first?.heading);
  if (starts.length < 2) return [columns];
  return starts.map(({ index }, at) => columns.slice(index, starts[at + 1]?.index));
}

// Gives `{ factsOf(row) }`, `{ refusal }`, or null when the table is something else.
export function datedRows({ headerLine, body, columns }) {
  const blocks = blocksOf(columns).flatMap((block) => blockReader(block, body.length) ?? []);
  if (blocks.length === 0) return null;
  if (columns.some(({ meaning, kind }) => meaning === 'money' && kind === 'number')) {
    return { refusal: 'accounts' };
  }
  const headings = columns.map(({ heading }) => heading).filter(Boolean);

  // A title may begin as a footnote does, but then its row has the cells and the date of any other.
  const dated = columns.filter(({ kind }) => kind === 'date');
  const isFoot = (cells, filled) =>
    FOOT_OF_TABLE.test(filled[0]) &&
    !(filled.length > 2 && dated.some(({ index }) => kindOfCell(cells[index] ?? '') === 'date'));

  function factsOf({ line, cells }) {
    const filled = cells.filter(Boolean);
    if (line <= headerLine || isFoot(cells, filled)) return null;
    if (headerLine && headings.every((heading) => filled.includes(heading))) return [];
    const isDated = () => filled.some((cell) => ['date', 'number'].includes(kindOfCell(cell)));
    // Without a header, a date and a name are read as any line of a notice is.
    const isInTable = headerLine
      ? filled.length > 1 || !cells[0] || isDated()
      : filled.length > 2 && isDated();
    return isInTable ? blocks.flatMap((factsIn) => factsIn(cells)) : null;
  }
  return { factsOf };
}
