import ICAL from 'ical.js';
import { addDays } from '../../utils/dates.js';

// A line may have 75 octets, and ical.js does not count the space that continues one.
ICAL.foldLength = 74;

// iCalendar has no way to write other control characters, and a bare CR could start a new line.
const writable = (value) => value.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0B-\x1F\x7F]/g, '');

// Properties in jCal, the JSON form of iCalendar that ical.js escapes and folds.
const text = (name, value) => [name, {}, 'text', writable(value)];
const day = (name, date) => [name, {}, 'date', date];

const eventOf = (
  { id, title, detail, mark, start, days = 1, rule, skipped = [], added = [] },
  stamp,
) => [
  'vevent',
  [
    text('uid', `${id}@tsukimekuri`),
    ['dtstamp', {}, 'date-time', stamp],
    day('dtstart', start),
    day('dtend', addDays(start, days)),
    ...(rule ? [['rrule', {}, 'recur', rule]] : []),
    ...skipped.map((date) => day('exdate', date)),
    ...added.map((date) => day('rdate', date)),
    text('summary', title),
    ...(detail ? [text('description', detail)] : []),
    ...(mark ? [text('x-tsukimekuri-mark', mark)] : []),
    // A garbage day does not make anyone busy.
    text('transp', 'TRANSPARENT'),
  ],
  [],
];

// Writes `{ id, title, detail, mark, start, days, rule, skipped, added }` as all-day events.
// It advances `progress` by 1 in all.
export async function writeIcs(entries, { name, now }, progress) {
  const stamp = `${now.toISOString().slice(0, 19)}Z`;
  const heading = [
    text('version', '2.0'),
    text('prodid', '-//Tsukimekuri//Calendar//EN'),
    ['x-wr-calname', {}, 'unknown', name],
  ];
  const lines = ['BEGIN:VCALENDAR', ...heading.map((each) => ICAL.stringify.property(each))];
  const add = (entry) => lines.push(ICAL.stringify.component(eventOf(entry, stamp)));
  await progress.each(entries, add, 1);
  return [...lines, 'END:VCALENDAR', ''].join('\r\n');
}
