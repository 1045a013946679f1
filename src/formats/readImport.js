import { decodeText, isGarbled } from './decodeText.js';
import { readDelimitedText } from './delimitedText.js';
import { garbageTableInRows } from './garbageTable/readGarbageTable.js';
import { holidaysInRows } from './holidayList/readHolidayList.js';
import { joinSplitCharacters } from './ics/joinSplitCharacters.js';
import { readCalendar } from './ics/readCalendar.js';

function readRows(text) {
  const delimited = readDelimitedText(text);
  if (delimited.refusal) return delimited;
  const table = garbageTableInRows(delimited.rows);
  if (table) return { kind: 'garbageTable', ...table };
  const { holidays, ...list } = holidaysInRows(delimited.rows);
  const entries = holidays?.map(({ date, name }) => ({ title: name, dates: [date] }));
  return { kind: 'holidayList', entries, ...list };
}

function readAnyKind(text, today) {
  // What "Save link as" gives on a page that only shows the file.
  if (/^<(!doctype|html|\?xml)/i.test(text.trimStart())) return { refusal: 'webPage' };
  return /begin: ?vcalendar/i.test(text)
    ? { kind: 'calendar', ...readCalendar(text, today) }
    : readRows(text);
}

// Tells the three kinds apart by their content, as a file's name may be anything. Gives `{ refusal }`,
// `{ kind, areas }` for a garbage table, or `{ kind, entries, problems }`.
export function readImportText(text, today) {
  const source = readAnyKind(text, today);
  if (source.refusal) return source;
  const found = source.areas?.length ?? source.entries.length + source.problems.length;
  if (found > 0) return source;
  return { refusal: source.kind === 'calendar' ? 'noEvents' : 'nothingFound' };
}

export function readImportBytes(bytes, today) {
  const text = decodeText(joinSplitCharacters(bytes));
  return isGarbled(text) ? { refusal: 'garbled' } : readImportText(text, today);
}
