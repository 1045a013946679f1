import dayjs from 'dayjs';
import fc from 'fast-check';
import { formatDate, relativeDay } from '../../src/i18n/formatDate.js';
import { translatorFor } from '../../src/i18n/index.js';
import {
  addDays,
  addMonths,
  daysApart,
  isDate,
  localDate,
  weekdayOf,
} from '../../src/utils/dates.js';

test.each(['Asia/Tokyo', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'America/New_York'])(
  'date arithmetic agrees with dayjs in %s',
  (zone) => {
    setTimeZone(zone);
    fc.assert(
      fc.property(fc.integer({ min: -36_000, max: 36_000 }), (days) => {
        const expected = dayjs.utc('2000-01-01').add(days, 'day');
        const date = addDays('2000-01-01', days);
        expect(date).toBe(expected.format('YYYY-MM-DD'));
        expect(weekdayOf(date)).toBe(expected.day());
        expect(daysApart('2000-01-01', date)).toBe(days);
        expect(isDate(date)).toBe(true);
      }),
    );
  },
);

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '2027-1-1',
  '1899-12-31',
  '2100-01-01',
  '2027-01-0x',
  '',
  null,
])('%p is not a date', (value) => expect(isDate(value)).toBe(false));

test('months carry over into years', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(addMonths('2027-11', 14)).toBe('2029-01');
});

test('an instant falls on the date that the device shows', () => {
  const instant = new Date('2027-01-07T09:30:00Z');
  expect(localDate(instant)).toBe('2027-01-07');
  setTimeZone('Pacific/Honolulu');
  expect(localDate(new Date(instant))).toBe('2027-01-06');
});

test('dates are worded in both languages, even one that the zone skipped', () => {
  setTimeZone('Pacific/Kiritimati');
  expect(formatDate('1994-12-31', 'longFull', translatorFor('en'))).toBe(
    'Saturday, December 31, 1994',
  );
  expect(formatDate('2027-01-14', 'longWithWeekday', translatorFor('ja'))).toBe('1月14日（木）');
  expect(relativeDay('2027-01-14', '2027-01-07', translatorFor('ja'))).toBe('7日後');
});
