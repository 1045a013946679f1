import { patternOfType, LAST } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { describeDates, describeSchedule } from '../../../src/calendar/schedule/scheduleText.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { weekly } from '../../support/records.js';

const TODAY = '2027-01-07';
const inBoth = (say) => ['en', 'ja'].map((language) => say(translatorFor(language)));
const sentences = (schedule, date = TODAY) => inBoth((t) => describeSchedule(schedule, t, date));

test.each([
  ['weekly', { weekdays: [1, 4] }, 'Every Mon, Thu', '毎週 月・木曜日'],
  ['weekly', { weekdays: [0, 6] }, 'Every Sat, Sun', '毎週 土・日曜日'],
  ['weekly', { weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day', '毎日'],
  [
    'nthWeekday',
    { weekdays: [3], nth: [LAST, 2] },
    '2nd, last Wed of the month',
    '第2・最終 水曜日',
  ],
  ['nthWeekday', { weekdays: [5], nth: [LAST] }, 'Last Fri of the month', '最終 金曜日'],
  [
    'monthDay',
    { days: [LAST, 3, 11, 22] },
    '3rd, 11th, 22nd, last day of the month',
    '毎月 3日・11日・22日・末日',
  ],
  [
    'everyWeeks',
    { start: '2026-12-28', weeks: 2 },
    'Every two weeks on Mon from Dec 28, 2026',
    '2026年12月28日から隔週の月曜日',
  ],
  [
    'cycle',
    { start: '2027-01-04', length: 5, on: [1, 2] },
    'Days 1, 2 of every 5 from Jan 4, 2027',
    '2027年1月4日から5日周期の1・2日目',
  ],
  ['dates', { dates: [TODAY] }, '1 chosen date', '指定した日（1日分）'],
  ['cycle', { start: TODAY, on: [1] }, 'Every 4 days from Jan 7, 2027', '2027年1月7日から4日ごと'],
  ['dates', {}, 'No dates chosen yet', '日付はまだありません'],
])('%s %j reads "%s"', (type, fields, english, japanese) => {
  expect(sentences(scheduleOf([patternOfType(type, fields)]))).toEqual([english, japanese]);
});

test('months, holidays and limits are all said', () => {
  const patterns = [
    { ...weekly(1), months: [1, 2, 3, 4, 5, 6, 9, 10, 11, 12] },
    { ...weekly(2), months: [7, 8] },
  ];
  expect(
    sentences(
      scheduleOf(patterns, { onHolidays: 'skip', first: '2027-04-01', last: '2028-03-31' }),
    ),
  ).toEqual([
    'Every Mon (except Jul, Aug) + Every Tue (Jul, Aug only) · not on holidays · from Apr 1, 2027 · until Mar 31, 2028',
    '毎週 月曜日（7月・8月を除く）＋毎週 火曜日（7月・8月のみ）、祝休日は休み、2027年4月1日から、2028年3月31日まで',
  ]);
});

test('the sentence is for the period in force', () => {
  const schedule = scheduleOf([weekly(1)]);
  schedule.periods.push({ from: '2027-04-01', patterns: [weekly(2)], onHolidays: 'keep' });
  expect(sentences(schedule, '2027-03-31')).toContain('Every Mon');
  expect(sentences(schedule, '2027-04-01')).toContain('Every Tue');
});

test('a first date is not said again when the pattern starts on it', () => {
  const schedule = scheduleOf([patternOfType('everyWeeks', { start: TODAY })], { first: TODAY });
  expect(sentences(schedule)).toContain('Every two weeks on Thu from Jan 7, 2027');
});

test('a list of dates names each month and year once', () => {
  expect(
    inBoth((t) => describeDates([TODAY, '2027-01-11', '2027-02-01', '2028-02-03'], TODAY, t)),
  ).toEqual(['Jan 7 · 11 · Feb 1 · Feb 3, 2028', '1月7日・11日・2月1日・2028年2月3日']);
});
