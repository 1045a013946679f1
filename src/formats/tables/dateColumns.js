import { sortedBy } from '../../utils/collections.js';
import { periodIn } from '../dates/findDates.js';
import { APRIL, plainLetters } from '../dates/spellings.js';
import { dayNumberIn, isBlank, withWeekday } from './cells.js';
import { mostly } from './columns.js';

const yearIn = (cell) => periodIn(cell.replace(/(\.0|年度?)?$/, '年'))?.year;
const monthIn = (cell) => periodIn(cell.replace(/^([\d０-９]+)(\.0)?$/, '$1月'))?.month;

// Year, month and day in columns of their own, of which the first two may be missing.
function dateInParts(columns, weekday) {
  const before = (column) => columns[column?.index - 1];
  const holds = (column, read) => column && column.kind !== 'date' && mostly(column, read);
  const day = columns.find(
    (column) =>
      mostly(column, dayNumberIn) &&
      (['day', 'date'].includes(column.meaning) ||
        before(column)?.kind === 'month' ||
        (holds(before(column), monthIn) && holds(before(before(column)), yearIn))),
  );
  if (!day) return null;
  const named = (meaning) => columns.find((column) => column.meaning === meaning);
  const isMonth = before(day)?.kind === 'month' || (!day.heading && holds(before(day), monthIn));
  const months = named('month') ?? (isMonth ? before(day) : undefined);
  const years = named('year') ?? (holds(before(months), yearIn) ? before(months) : undefined);

  let [year, month] = [];
  function datesOf(cells) {
    const [yearCell, monthCell] = [years, months].map((column) => cells[column?.index] ?? '');
    const next = monthIn(monthCell) ?? month;
    const isFiscal = `${years?.heading}${yearCell}`.includes('年度');
    const stated = yearIn(yearCell) ?? periodIn(monthCell)?.year;
    // A merged cell is saved in its first row only.
    year = stated ? stated + (isFiscal && next < APRIL) : year && year + (next < month);
    month = next;
    const cell = cells[day.index] ?? '';
    if (cell === '') return { dates: '' };
    const days = plainLetters(cell).replace(/(\d)(\.0)?$/, '$1日');
    const date = month ? `${year ? `${year}年` : ''}${month}月${days}` : days;
    return { dates: withWeekday(date, cells[weekday?.index]) };
  }
  return { used: [years, months, day, weekday], datesOf };
}

// NaN for a text without a time.
function minuteOfDayIn(text) {
  const plain = plainLetters(text).replace('時半', ':30');
  const [, hours, minutes] = /(\d\d?)[:時](\d*)/.exec(plain) ?? [];
  const half = ['am|午前', 'pm|午後'].findIndex((words) => plain.match(words));
  return 60 * (half < 0 ? hours : (hours % 12) + 12 * half) + Number(minutes);
}

function firstAndLast(start, end, columns, weekday) {
  const [[startTime], afterEnd] = [start, end].map((date) =>
    columns.filter(({ index, kind }) => index > date.index && kind === 'time'),
  );
  // Both times may follow both dates.
  const endTime = afterEnd.find((column) => column !== startTime) ?? afterEnd[0];
  // A column of times comes first, as a spreadsheet may put 0:00 after every date.
  const minuteIn = (cells, date, time) =>
    minuteOfDayIn(`${cells[time?.index] ?? ''} ${cells[date.index]}`);
  function datesOf(cells) {
    const [first = '', last = ''] = [start, end].map(({ index }) => cells[index]);
    if (isBlank(last)) return { dates: withWeekday(first, cells[weekday?.index]) };
    const ending = minuteIn(cells, end, endTime);
    return {
      dates: `${first}~${last}`,
      // Outlook ends an all-day event at the next midnight, in a column of times.
      endsAtMidnight: Boolean(endTime) && ending === 0,
      isTimed: ending > 0,
      endsEarlierInDay: ending < minuteIn(cells, start, startTime),
    };
  }
  return { used: [start, end, weekday], datesOf };
}

// Finds where each row says its date. Gives the columns `used` and `datesOf(cells)`, whose `dates`
// is text, or null. Where `offices` each have a column of dates, the user is to choose one.
export function dateColumns(columns) {
  const weekday = columns.find(
    ({ kind, heading, meaning }) =>
      kind === 'weekday' && (!heading || ['weekday', 'day'].includes(meaning)),
  );
  const dated = sortedBy(
    columns.filter(
      ({ kind, meaning }) =>
        (kind === 'date' && meaning !== 'ignored') || (meaning === 'date' && kind === 'number'),
    ),
    ({ meaning }) => meaning !== 'date',
    ({ meaning }) => meaning === 'end',
  );
  const [start, ...others] = dated;
  const inParts = (!start || mostly(start, dayNumberIn)) && dateInParts(columns, weekday);
  if (inParts || !start) return inParts;

  const followsSign = ({ index }) =>
    index > 0 && mostly(columns[index - 1], (cell) => /^[~〜～]$/.test(cell));
  const sharesHeading = ({ index }) =>
    start.heading &&
    index > start.index &&
    columns.slice(start.index + 1, index + 1).every(({ heading }) => !heading);
  const end = others.find(
    (column) => column.meaning === 'end' || followsSign(column) || sharesHeading(column),
  );
  if (end) return firstAndLast(start, end, columns, weekday);
  if (others.length > 0 && dated.every(({ heading, meaning }) => heading && meaning !== 'date')) {
    return { used: dated, offices: dated };
  }
  // Lists side by side with no header are read line by line, as a notice is.
  const hasName = ({ index, heading }) => !heading && columns[index + 1]?.kind === 'text';
  if (others.length > 0 && dated.every(hasName)) return null;
  // Beside a range, 4日 is its length.
  const isCount = (column) =>
    column !== start &&
    column === columns.at(-1) &&
    mostly(column, (cell) => dayNumberIn(cell) && dayNumberIn(cell) < 10);
  const listed = start.heading ? [start] : dated.filter((column) => !isCount(column));
  const datesOf = (cells) => {
    const texts = listed.map(({ index }) => cells[index]).filter(Boolean);
    return {
      dates: withWeekday(texts.join('、'), cells[weekday?.index]),
      mayBeRange: texts.length === 2,
    };
  };
  return { used: [...dated, weekday], datesOf };
}
