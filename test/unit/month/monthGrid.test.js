import { agenda } from '../../../src/calendar/agenda.js';
import { dayCell } from '../../../src/calendar/month/dayCell.js';
import { gridRange } from '../../../src/calendar/month/monthGrid.js';
import { GARBAGE_TYPES } from '../../../src/calendar/rules/garbageTypes.js';
import { translatorFor } from '../../../src/i18n/index.js';
import DRAWING_GLYPHS from '../../../src/theme/drawingGlyphs.js';
import { DRAWINGS } from '../../../src/theme/drawings.js';
import { range } from '../../../src/utils/collections.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aPhoto,
  aRule,
  aTitledEvent,
  aTodo,
  dataOf,
} from '../../support/records.js';

const THURSDAY = '2027-01-14';
const cellOn = (date, contents = {}, options = {}) =>
  dayCell(agenda(dataOf(contents), date, date)[0], {
    today: '2027-01-07',
    t: translatorFor('en'),
    ...options,
  });
const lines = (cell) =>
  cell.markers.map(({ icon, mark, words }) => [icon ?? mark, words].filter(Boolean).join(' '));

test('the grid is six whole weeks from the chosen first weekday', () => {
  expect(gridRange('2027-01', 0)).toEqual({ from: '2026-12-27', to: '2027-02-06' });
  expect(gridRange('2027-01', 1)).toEqual({ from: '2026-12-28', to: '2027-02-07' });
  expect(gridRange('2026-02', 0)).toEqual({ from: '2026-02-01', to: '2026-03-14' });
  expect(gridRange('2026-02', 1)).toEqual({ from: '2026-01-26', to: '2026-03-08' });
});

test('Sundays, national holidays and company holidays are red, and other Saturdays blue', () => {
  const companyHolidays = [aCompanyHoliday({ date: '2027-01-16' })];
  const colourOn = (date) => cellOn(date, { companyHolidays }).colour;
  expect(['2027-01-10', '2027-01-11', '2027-01-16'].map(colourOn)).toEqual(['red', 'red', 'red']);
  expect(['2027-01-09', '2027-01-12'].map(colourOn)).toEqual(['blue', null]);
});

test('a company holiday on a national holiday shows both names', () => {
  const cell = cellOn('2027-01-11', {
    companyHolidays: [aCompanyHoliday({ date: '2027-01-11', name: 'Founding day' })],
  });
  expect(cell.names).toMatchObject([
    { words: 'Coming of Age Day' },
    { words: 'self-set', more: 'Founding day' },
  ]);
  expect(cell.label).toBe('Monday, January 11, 2027, Coming of Age Day, Founding day (self-set)');
});

test('六曜 is in a cell and its label only when it is switched on', () => {
  const t = translatorFor('ja');
  expect(cellOn('2027-02-07', {}, { t }).label).toBe('2027年2月7日 日曜日');
  expect(cellOn('2027-02-07', {}, { t, showsRokuyo: true })).toMatchObject({
    rokuyo: '先勝',
    label: '2027年2月7日 日曜日、先勝',
  });
});

test('markers keep their order, three are shown, and the label names the hidden ones too', () => {
  const type = anEventType();
  const cell = cellOn(THURSDAY, {
    photos: [aPhoto({ date: THURSDAY })],
    todos: [aTodo({ due: THURSDAY })],
    birthdays: [aBirthday({ relation: 'friend', year: 1993 })],
    eventTypes: [type],
    events: [anEvent({ typeId: type.id, date: THURSDAY, note: 'X-ray' })],
    leave: [aLeaveDay({ date: THURSDAY })],
    rules: [aDuty({ mark: '夜' }), aRule()],
  });
  expect(lines(cell)).toEqual(['flame Burnable', '夜', '有 Leave']);
  expect(cell.hiddenCount).toBe(3);
  expect(cell.label).toBe(
    'Thursday, January 14, 2027, Burnable, Duty 夜, Paid leave · Full day, Hospital · X-ray, ' +
      'Hana · friend · turns 34, Renew pass · To-do due, Photo',
  );
});

test('each kind gets one place before any gets a second', () => {
  const rules = ['burnable', 'cans', 'paper'].map((garbageType) =>
    aRule({ id: garbageType, garbageType }),
  );
  const cell = cellOn(THURSDAY, { rules, birthdays: [aBirthday()] });
  expect(lines(cell)).toEqual(['flame Burnable', 'can Cans', 'B Hana']);
  expect(cell.hiddenCount).toBe(1);
});

test('a trip keeps its place in a full day, and counts as one of the three', () => {
  const cell = cellOn(THURSDAY, {
    rules: [aRule(), aDuty({ label: 'Gate' })],
    leave: [aLeaveDay({ date: THURSDAY })],
    events: [aTitledEvent({ title: 'Hakone', date: '2027-01-13', days: 3 })],
  });
  expect([lines(cell), cell.hiddenCount]).toEqual([['Hakone', 'flame Burnable', 'Gate'], 1]);
});

test('three photos share one camera in the corner, which takes no place', () => {
  const cell = cellOn(THURSDAY, { photos: [1, 2, 3].map(() => aPhoto({ date: THURSDAY })) });
  expect(cell).toMatchObject({ corner: { icon: 'camera' }, markers: [], hiddenCount: 0 });
});

test('half and full leave, and a due and an overdue to-do, differ even as signs', () => {
  const markerOn = (date, contents) => cellOn(date, contents).markers[0];
  const leave = (fields) =>
    markerOn(THURSDAY, { leave: [aLeaveDay({ date: THURSDAY, ...fields })] });
  const todo = (due) => markerOn(due, { todos: [aTodo({ due })] });
  const sign = ({ brief, mark }) => brief ?? mark;
  expect(leave({ amount: 0.5, half: 'afternoon' })).toMatchObject({ mark: '有', words: 'PM' });
  expect(sign(leave({ amount: 0.5 }))).not.toBe(sign(leave()));
  expect([todo('2027-01-07'), todo('2027-01-06')].map(sign)).toEqual(['✓', '✓!']);
  expect(todo('2027-01-06').colour).toBe('red');
});

test('a finished to-do leaves its due date and belongs to the day it was done, with no marker', () => {
  const todos = [
    aTodo({ due: '2027-02-03', done: true, doneAt: '2027-01-14T01:00:00.000Z', doneOn: THURSDAY }),
  ];
  expect(cellOn('2027-02-03', { todos }).label).toBe('Wednesday, February 3, 2027');
  expect(cellOn(THURSDAY, { todos })).toMatchObject({
    markers: [],
    hiddenCount: 0,
    label: 'Thursday, January 14, 2027, Renew pass · Done',
  });
});

test('a day with 3,000 to-dos and a huge note has a label that can be listened to', () => {
  const cell = cellOn(THURSDAY, {
    events: [aTitledEvent({ date: THURSDAY, note: 'x'.repeat(100_000) })],
    todos: range(1, 3000).map(() => aTodo({ due: THURSDAY })),
  });
  expect(cell.hiddenCount).toBe(2998);
  expect(cell.label).toMatch(/Dentist · x+…, Renew pass.*, and 2981 more$/);
  expect(cell.label.length).toBeLessThan(1000);
});

test('every garbage type has a drawing of its own, and the font has every drawing', () => {
  const icons = Object.values(GARBAGE_TYPES).map(({ icon }) => icon);
  expect(Object.keys(DRAWINGS).filter((name) => icons.includes(name))).toHaveLength(icons.length);
  expect(DRAWING_GLYPHS.map(([name]) => name)).toEqual(Object.keys(DRAWINGS));
});
