import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { GRID_TOP } from '../../../src/formats/print/heading.js';
import { choicesIn } from '../../../src/formats/print/index.js';
import { COLUMN_WIDTH, MARGIN } from '../../../src/formats/print/pieces.js';
import { wrapText } from '../../../src/formats/print/wrapText.js';
import { monthToPrint, pageOf, textsOn, wordsOn } from '../../support/printing.js';
import {
  aBirthday,
  aCompanyHoliday,
  aLeaveDay,
  aPhoto,
  aRota,
  aRule,
  aShift,
  aTitledEvent,
  aTodo,
} from '../../support/records.js';

const onDates = (...dates) => scheduleOf([{ type: 'dates', dates }]);
const HOUSEHOLD = {
  rules: [
    aRule({ note: 'By 8:00' }),
    aShift({ label: 'Night', schedule: onDates('2027-01-05', '2027-01-12') }),
    aRota({ id: 'cleaning' }),
  ],
  events: [aTitledEvent({ note: 'Bring card' })],
  birthdays: [aBirthday({ name: 'Ben', year: 1990 })],
  leave: [aLeaveDay({ date: '2027-01-26', amount: 0.5, half: 'afternoon' })],
  todos: [aTodo({ text: 'Tax', due: '2027-01-29' })],
  photos: [aPhoto()],
};

const columnOf = ({ x }) => Math.floor((x - MARGIN) / COLUMN_WIDTH);
const inGrid = (page, words) =>
  textsOn(page).filter(({ text, y }) => text === words && y > GRID_TOP);

test.each([
  [0, 5],
  [1, 4],
])('with week start %i, Friday the 15th is in column %i', (weekStart, column) => {
  const page = pageOf({ settings: { weekStart } });
  expect(inGrid(page, '15').map(columnOf)).toEqual([column]);
  expect(columnOf(textsOn(page).find(({ text }) => text === 'Fri'))).toBe(column);
});

test('items have their full names, and the legend explains them', () => {
  const words = wordsOn(pageOf(HOUSEHOLD));
  // Eight days, and the legend.
  expect(words.filter((each) => each === 'Burnable')).toHaveLength(9);
  expect(words).toEqual(
    expect.arrayContaining(['Night', 'Dentist', 'B', 'Ben', 'Paid leave', 'Afternoon off', 'Tax']),
  );
  expect(words).toEqual(
    expect.arrayContaining(['Every Mon, Thu · By 8:00', '2 days', 'Birthday', 'To-do due']),
  );
});

test('an age is never printed, and a note only when asked for', () => {
  expect(wordsOn(pageOf(HOUSEHOLD))).not.toContain('Bring card');
  const withNotes = wordsOn(pageOf(HOUSEHOLD, { withNotes: true }));
  expect(withNotes).toContain('Bring card');
  expect(withNotes.join()).not.toContain('37');
});

test('a holiday has a ring and its name, which need no colour', () => {
  const page = pageOf({ companyHolidays: [aCompanyHoliday({ date: '2027-01-05' })] });
  expect(page.pieces.filter(({ stroke }) => stroke).map(columnOf)).toEqual([5, 2, 1]);
  expect(wordsOn(page)).toEqual(expect.arrayContaining(["New Year's Day", 'self-set']));
});

test('六曜, the seasons and the era show only when they are on', () => {
  const almanac = (settings) =>
    ['大安', '小寒', '令和9年'].filter((each) =>
      wordsOn(pageOf({ settings }, { language: 'ja' })).includes(each),
    );
  expect(almanac({})).toEqual([]);
  expect(almanac({ showsRokuyo: true })).toEqual(['大安', '小寒']);
  expect(almanac({ showsEra: true })).toEqual(['令和9年']);
});

test('a band is named once in each week that it crosses', () => {
  const page = pageOf({ events: [aTitledEvent({ title: 'Hakone', date: '2027-01-22', days: 4 })] });
  expect(inGrid(page, 'Hakone').map(columnOf)).toEqual([5, 0]);
});

test('the roster and each rota can be chosen alone', () => {
  expect(
    choicesIn([monthToPrint(HOUSEHOLD)], [])
      .onOffer.map(({ label }) => label)
      .join(),
  ).toBe('Garbage,Shift roster,Cleaning,Paid leave,Events,Birthdays,To-dos');
  const shown = (...topics) =>
    ['Burnable', 'Night', 'Sato', 'Dentist', 'Coming of Age'].filter((each) =>
      wordsOn(pageOf(HOUSEHOLD, { topics })).join(' ').includes(each),
    );
  expect(shown('roster')).toEqual(['Night', 'Coming of Age']);
  expect(shown('rota:cleaning', 'event')).toEqual(['Sato', 'Dentist', 'Coming of Age']);
});

test('garbage alone is drawn large', () => {
  const iconSize = (topics) => pageOf(HOUSEHOLD, { topics }).pieces.find(({ icon }) => icon).size;
  expect(iconSize(['garbage'])).toBeGreaterThan(3 * iconSize([]));
});

test.each(['1900-01', '2099-12'])('%s prints, at the edge of the calendar', (month) => {
  const settings = { showsRokuyo: true, showsEra: true };
  expect(inGrid(pageOf({ ...HOUSEHOLD, settings }, { month }), '15')).toHaveLength(1);
});

test.each([
  ['Dinner with Yamada', 7, ['Dinner with', 'Yamada']],
  ['ごみ当番（鈴木）', 6, ['ごみ当番', '（鈴木）']],
  ['電話する。明日', 4, ['電話す', 'る。明日']],
  ['👨‍👩‍👧👨‍👩‍👧👨‍👩‍👧', 3, ['👨‍👩‍👧👨‍👩‍👧', '👨‍👩‍👧']],
  ['WWWWW', 3, ['WWW', 'WW']],
])('%s breaks well in %i ems', (text, room, lines) => {
  expect(wrapText(text, room)).toEqual({ lines, isCut: false });
});
