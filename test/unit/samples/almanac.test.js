import { oldCalendarDate } from '../../../src/calendar/almanac/rokuyo.js';
import { seasonalNames } from '../../../src/calendar/almanac/seasons.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { describeWithSamples, readSample } from '../../support/samples.js';

const rowsOf = (file) =>
  String(readSample('almanac', file))
    .match(/^\d.*/gm)
    .map((line) => line.split(','));

const namesOn = (date) =>
  seasonalNames(date, translatorFor('ja')).map((name) => name.replace(/の日$/, ''));

describeWithSamples('an almanac computed elsewhere', () => {
  test('every old month from 1900 to 2099 starts on the same day', () => {
    const rows = rowsOf('old-calendar-months.csv');
    expect(rows.length).toBeGreaterThan(2400);
    expect(rows.map(([date]) => ({ date, ...oldCalendarDate(date) }))).toEqual(
      rows.map(([date, month, leap]) => ({ date, month: +month, day: 1, isLeap: leap === '1' })),
    );
  });

  test('every solar term and seasonal day is on its date, and ten years have no others', () => {
    const rows = [...rowsOf('solar-terms.csv'), ...rowsOf('seasonal-days.csv')];
    expect(rows.length).toBeGreaterThan(6500);
    expect(rows.filter(([date, name]) => !namesOn(date).includes(name))).toEqual([]);
    expect(datesBetween('2020-01-01', '2029-12-31').flatMap(namesOn)).toHaveLength(
      rows.filter(([date]) => date.startsWith('202')).length,
    );
  });
});
