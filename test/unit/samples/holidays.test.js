import { readOfficialHolidays } from '../../../server/officialHolidays.js';
import { bundledHolidays } from '../../../src/calendar/holidays/bundledHolidays.js';
import { nationalHolidayOn } from '../../../src/calendar/holidays/holidays.js';
import { range } from '../../../src/utils/collections.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { dataOf } from '../../support/records.js';
import { describeWithSamples, readSample } from '../../support/samples.js';

const datesOf = (holidays) => holidays.map(({ date }) => date);

describeWithSamples('published holidays', () => {
  test('all 629 dates from 2000 to 2035 are holidays, and no others', () => {
    const expected = String(readSample('holidays', 'expected.csv')).match(/^\d{4}-\d\d-\d\d/gm);
    const data = dataOf({});
    expect(expected).toHaveLength(629);
    expect(
      datesBetween('2000-01-01', '2035-12-31').filter((date) => nationalHolidayOn(data, date)),
    ).toEqual(expected);
  });

  test("the Cabinet Office's file reads whole and agrees with the bundled holidays", () => {
    const official = readOfficialHolidays(readSample('holidays', 'syukujitsu.csv'));
    const years = range(1955, 2027);
    expect([...official.keys()]).toEqual(years);
    expect(datesOf([...official.values()].flat())).toEqual(datesOf(years.flatMap(bundledHolidays)));
    for (const year of range(2020, 2027)) expect(official.get(year)).toEqual(bundledHolidays(year));
  });
});
