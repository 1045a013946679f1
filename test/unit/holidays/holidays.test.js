import { namedInBothLanguages } from '../../../src/calendar/holidays/bothLanguages.js';
import { bundledHolidays } from '../../../src/calendar/holidays/bundledHolidays.js';
import { isHolidayOn, nationalHolidayOn } from '../../../src/calendar/holidays/holidays.js';
import { range } from '../../../src/utils/collections.js';
import { addDays, FIRST_YEAR, LAST_YEAR, toDate, weekdayOf } from '../../../src/utils/dates.js';
import { aCompanyHoliday, dataOf } from '../../support/records.js';

const FIXED = '01-01 02-11 02-23 04-29 05-03 05-04 05-05 08-11 11-03 11-23'.split(' ');

// The law as it has stood since 2022, with the usual approximation of the equinoxes.
function datesByLaw(year) {
  const monday = (month, nth) =>
    range(1, 28)
      .map((day) => toDate(year, month, day))
      .filter((date) => weekdayOf(date) === 1)[nth - 1];
  const equinox = (month, base) =>
    toDate(year, month, Math.floor(base + 0.242194 * (year - 1980)) - ((year - 1980) >> 2));
  const named = [
    ...FIXED.map((day) => `${year}-${day}`),
    ...[monday(1, 2), monday(7, 3), monday(9, 3), monday(10, 2)],
    ...[equinox(3, 20.8431), equinox(9, 23.2488)],
  ];
  const nextFree = (date) => (named.includes(date) ? nextFree(addDays(date, 1)) : date);
  const earnsDayOff = (date) => weekdayOf(date) === 0 || isBeforeGap(date);
  const isBeforeGap = (date) =>
    !named.includes(addDays(date, 1)) && named.includes(addDays(date, 2));
  return [...new Set([...named, ...named.filter(earnsDayOff).map(nextFree)])].sort();
}

test.each([
  'Asia/Tokyo',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
])('every year to 2052 follows the law on a device in %s', (zone) => {
  setTimeZone(zone);
  // The years are remembered once computed, so each zone starts afresh.
  jest.isolateModules(() => {
    const inZone = require('../../../src/calendar/holidays/bundledHolidays.js').bundledHolidays;
    for (const year of range(2022, 2052)) {
      expect(inZone(year).map(({ date }) => date)).toEqual(datesByLaw(year));
    }
  });
});

test('every holiday of every year has a name in both languages', () => {
  const all = range(FIRST_YEAR, LAST_YEAR).flatMap(bundledHolidays);
  expect(all.length).toBeGreaterThan(2000);
  expect(all.filter(({ name, nameJa }) => !name || !nameJa)).toEqual([]);
});

test.each([
  ['2027-01-11', 'Coming of Age Day', '成人の日'],
  ['2027-03-22', 'Substitute Holiday', '振替休日'],
  ['2032-09-21', "Citizens' Holiday", '国民の休日'],
])('%s is %s', (date, name, nameJa) => {
  expect(nationalHolidayOn(dataOf({}), date)).toEqual({ date, name, nameJa });
});

test('a company holiday is a holiday, but not a national one', () => {
  const data = dataOf({ companyHolidays: [aCompanyHoliday({ date: '2027-08-13' })] });
  expect(isHolidayOn(data, '2027-08-13')).toBe(true);
  expect(nationalHolidayOn(data, '2027-08-13')).toBeNull();
  expect(isHolidayOn(data, '2027-08-12')).toBe(false);
});

test.each([
  ['a known name on a new date', '2027-07-22', 'marine day', 'marine day', '海の日'],
  ['another wording', '2027-11-23', 'Labor Thanksgiving', 'Labor Thanksgiving', '勤労感謝の日'],
  ['a new holiday in English', '2027-06-10', 'Time Day', 'Time Day', '祝日'],
  ['a new holiday in Japanese', '2027-06-10', '時の記念日', 'National Holiday', '時の記念日'],
  ['a moved holiday in Japanese', '2027-07-22', '海の日', 'Marine Day', '海の日'],
  ['a renamed holiday', '2027-11-03', '明治の日', 'National Holiday', '明治の日'],
  ['decomposed kana', '2027-05-04', 'みどりの日'.normalize('NFD'), 'Greenery Day', 'みどりの日'],
  ['the official 休日', '2027-03-22', '休日', 'Substitute Holiday', '振替休日'],
])('%s is named in both languages', (_, date, given, name, nameJa) => {
  expect(namedInBothLanguages({ date, name: given })).toEqual({ date, name, nameJa });
});
