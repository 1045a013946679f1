import { agenda } from '../../../src/calendar/agenda.js';
import { daysOffAround, nationalHolidayAfter } from '../../../src/calendar/holidays/daysOff.js';
import { journalDays } from '../../../src/calendar/month/journal.js';
import { comingUp, overdueItems } from '../../../src/calendar/month/whatNow.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { aCompanyHoliday, aDuty, aRule, aTodo, dataOf, weekly } from '../../support/records.js';

const burnable = aRule({ id: 'burnable' });
const onFridays = scheduleOf([weekly(5)]);

function told(contents, today) {
  const coming = comingUp(dataOf(contents), today);
  return coming && [coming.items.map(({ record }) => record.id), coming.later?.date];
}

test("tomorrow's garbage and duty are told, or else the next collection", () => {
  const rules = [burnable, aDuty({ id: 'duty', schedule: onFridays })];
  expect(told({ rules }, '2027-01-06')).toEqual([['burnable'], undefined]);
  expect(told({ rules }, '2027-01-07')).toEqual([['duty'], '2027-01-11']);
  expect(told({ rules }, '2027-01-08')).toEqual([[], '2027-01-11']);
});

test('the next collection is found beyond a long year-end break', () => {
  const settings = { yearEndBreak: { from: '12-24', to: '01-08' } };
  expect(told({ rules: [burnable], settings }, '2026-12-23')).toEqual([[], '2027-01-11']);
});

test('nothing is told without garbage days or a duty, and a day off is no duty', () => {
  const off = aDuty({ schedule: onFridays, shift: { place: 0, isOff: true } });
  expect(told({ rules: [off] }, '2027-01-07')).toBeNull();
});

test('overdue to-dos are the open ones from before today, oldest first', () => {
  const todos = [
    aTodo({ id: 'recent', due: '2027-01-06' }),
    aTodo({ id: 'old', due: '2019-03-01' }),
    aTodo({ due: '2027-01-07' }),
    aTodo({ due: '2027-01-01', done: true, doneOn: '2027-01-02' }),
    aTodo(),
  ];
  const items = overdueItems(dataOf({ todos }), '2027-01-07');
  expect(items.map(({ record }) => record.id)).toEqual(['old', 'recent']);
});

test('a break is three or more days off in a row, company holidays included', () => {
  const plain = dataOf({});
  expect(daysOffAround(plain, '2027-01-10')).toEqual({ day: 2, length: 3 });
  expect(daysOffAround(plain, '2027-01-12')).toBeNull();
  expect(daysOffAround(plain, '2027-01-16')).toBeNull();
  const bridged = dataOf({ companyHolidays: [aCompanyHoliday({ date: '2027-02-12' })] });
  expect(daysOffAround(bridged, '2027-02-14')).toEqual({ day: 4, length: 4 });
});

test('the next national holiday may be in the next year', () => {
  expect(nationalHolidayAfter(dataOf({}), '2026-11-23').date).toBe('2027-01-01');
});

test('the journal has today among its days, unless the month has nothing to tell', () => {
  const data = dataOf({ rules: [burnable] });
  const datesIn = (showsGarbage) =>
    journalDays(agenda(data, '2027-06-01', '2027-06-07'), {
      showsGarbage,
      today: '2027-06-04',
    }).map(({ date }) => date);
  expect(datesIn(true)).toEqual(['2027-06-03', '2027-06-04', '2027-06-07']);
  expect(datesIn(false)).toEqual([]);
});
