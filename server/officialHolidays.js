import { namedInBothLanguages } from '../src/calendar/holidays/bothLanguages.js';
import { plainLetters, takeFullDate } from '../src/formats/dates/spellings.js';
import { readDelimitedText } from '../src/formats/delimitedText.js';
import { decodeText, withoutControls } from '../src/formats/plainText.js';
import { createCursor } from '../src/formats/textCursor.js';
import { groupInto, sortedBy } from '../src/utils/collections.js';
import { monthNumberOf, yearOf } from '../src/utils/dates.js';

const NOVEMBER = 11;

// Every year has had a holiday in January and one in November.
const isWholeYear = (holidays) =>
  monthNumberOf(holidays[0].date) === 1 && monthNumberOf(holidays.at(-1).date) >= NOVEMBER;

// Only the first row may be a header.
function holidayIn({ line, cells }, index) {
  const [written, name = ''] = cells;
  if (index === 0 && !/\d/.test(written)) return [];
  const cursor = createCursor(plainLetters(written));
  const date = takeFullDate(cursor)?.date;
  if (date && cursor.position === written.length) return { date, name };
  throw new Error(
    `Line ${line} has no clear date: "${cells.join(' ')}". Write dates as 2027/1/11.`,
  );
}

// Reads the Cabinet Office's CSV into a map from each year to its holidays. Apps replace a whole
// year with what the feed says, so a doubtful file is refused rather than served in part.
export function readOfficialHolidays(bytes) {
  const { rows, refusal, line } = readDelimitedText(withoutControls(decodeText(bytes)));
  if (refusal === 'openQuote') throw new Error(`A quotation mark on line ${line} is never closed.`);
  if (refusal) throw new Error('It is too long to be a list of national holidays.');
  const byDate = groupInto(rows.flatMap(holidayIn), ({ date }) => date);
  const holidays = sortedBy(
    [...byDate.values()].map(([first]) => first),
    ({ date }) => date,
  );
  if (holidays.length === 0) throw new Error('It has no rows such as "2027/1/11,成人の日".');
  const unnamed = holidays.find(({ name }) => name === '');
  if (unnamed) throw new Error(`${unnamed.date} has no name.`);

  const byYear = groupInto(holidays.map(namedInBothLanguages), ({ date }) => yearOf(date));
  for (const [year, ofYear] of byYear) {
    if (!isWholeYear(ofYear)) throw new Error(`It lists only part of ${year}. List whole years.`);
  }
  return byYear;
}
