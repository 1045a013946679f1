import { eraYear } from '../../src/calendar/almanac/era.js';
import { oldCalendarDate, rokuyoOn } from '../../src/calendar/almanac/rokuyo.js';
import { seasonalNames } from '../../src/calendar/almanac/seasons.js';
import { gridRange } from '../../src/calendar/month/monthGrid.js';
import { translatorFor } from '../../src/i18n/index.js';
import { datesBetween } from '../../src/utils/dates.js';

const [en, ja] = ['en', 'ja'].map(translatorFor);

test('六曜 goes round, and starts anew with each old month at Japan’s meridian', () => {
  expect(datesBetween('2027-02-03', '2027-02-08').map(rokuyoOn).join(' ')).toBe(
    '友引 先負 仏滅 大安 先勝 友引',
  );
});

test('2033 has a leap eleventh month', () => {
  expect(oldCalendarDate('2033-12-22')).toEqual({ month: 11, day: 1, isLeap: true });
});

test('the first and the last cell that the app can show have a 六曜', () => {
  expect(rokuyoOn(gridRange('1900-01', 0).from)).toBe('先負');
  expect(rokuyoOn(gridRange('2099-12', 1).to)).toBe('赤口');
});

test('a date has its solar term and its seasonal days', () => {
  const namesOn = (date) => seasonalNames(date, ja).join();
  expect(['2027-02-03', '2027-02-04', '2027-02-05'].map(namesOn)).toEqual(['節分', '立春', '']);
  expect(['2027-03-18', '2027-09-26'].map(namesOn)).toEqual(['彼岸入り', '彼岸明け']);
  expect(seasonalNames('2027-02-04', en)).toEqual(['Start of spring (立春)']);
});

test('the era changes on its own day, and its first year is 元年', () => {
  const dates = ['2019-04', '2019-05', '2027-01', '1989-01-07', '1989-01-08', '1900-01'];
  expect(dates.map((date) => eraYear(date, ja)).join(' ')).toBe(
    '平成31年 令和元年 令和9年 昭和64年 平成元年 明治33年',
  );
  expect(eraYear('2019-05', en)).toBe('Reiwa 1');
});
