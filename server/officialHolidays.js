import { namedInBothLanguages } from '../src/calendar/holidays/holidayNames.js';
import { decodeText, isGarbled } from '../src/formats/decodeText.js';
import { readHolidayList } from '../src/formats/holidayList/readHolidayList.js';
import { groupInto } from '../src/utils/collections.js';
import { monthNumberOf, yearOf } from '../src/utils/dates.js';

const NOVEMBER = 11;

// Every year has had a holiday in January and one in November.
const isWholeYear = (holidays) =>
  monthNumberOf(holidays[0].date) === 1 && monthNumberOf(holidays.at(-1).date) >= NOVEMBER;

// Reads the Cabinet Office's CSV into a map from each year to its holidays. Apps replace a whole
// year with what the feed says, so a doubtful file is refused rather than served in part.
export function readOfficialHolidays(bytes) {
  const text = decodeText(bytes);
  if (isGarbled(text)) throw new Error('It holds a control character or a damaged letter.');
  const { holidays, problems, refusal, line } = readHolidayList(text);
  if (refusal === 'openQuote') throw new Error(`A quotation mark on line ${line} is never closed.`);
  if (refusal) throw new Error('It is too long to be a list of national holidays.');
  if (problems.length > 0) {
    const [first] = problems;
    throw new Error(
      `Line ${first.line} has no clear date: "${first.title}". Write dates as 2027/1/11.`,
    );
  }
  if (holidays.length === 0) throw new Error('It has no rows such as "2027/1/11,成人の日".');
  const unnamed = holidays.find(({ name }) => name === '');
  if (unnamed) throw new Error(`${unnamed.date} has no name.`);

  const byYear = groupInto(holidays.map(namedInBothLanguages), ({ date }) => yearOf(date));
  for (const [year, ofYear] of byYear) {
    if (!isWholeYear(ofYear)) throw new Error(`It lists only part of ${year}. List whole years.`);
  }
  return byYear;
}
