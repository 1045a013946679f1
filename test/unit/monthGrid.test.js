import { agenda } from '../../src/calendar/agenda.js';
import { dayCell } from '../../src/calendar/dayCell.js';
import { gridRange } from '../../src/calendar/monthGrid.js';
import { fitCell, MIN_CELL_HEIGHT } from '../../src/components/month/cellLayout.js';
import { translatorFor } from '../../src/i18n/index.js';
import {
  aBirthday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aPhoto,
  aRule,
  aTodo,
  dataOf,
} from '../support/records.js';

const THURSDAY = '2027-01-14';
const cellOn = (date, contents = {}) =>
  dayCell(agenda(dataOf(contents), date, date)[0], '2027-01-07', translatorFor('en'));
const signs = (cell) => cell.markers.map(({ icon, mark }) => icon ?? mark);

test('the grid is six whole weeks from the chosen first weekday', () => {
  expect(gridRange('2027-01', 0)).toEqual({ from: '2026-12-27', to: '2027-02-06' });
  expect(gridRange('2027-01', 1)).toEqual({ from: '2026-12-28', to: '2027-02-07' });
  expect(gridRange('2026-02', 0)).toEqual({ from: '2026-02-01', to: '2026-03-14' });
  expect(gridRange('2026-02', 1)).toEqual({ from: '2026-01-26', to: '2026-03-08' });
});

test('Sundays, national holidays and company holidays are red, and other Saturdays blue', () => {
  const companyHolidays = [{ date: '2027-01-16', name: '' }];
  const colourOn = (date) => cellOn(date, { companyHolidays }).colour;
  expect(['2027-01-10', '2027-01-11', '2027-01-16'].map(colourOn)).toEqual(['red', 'red', 'red']);
  expect(['2027-01-09', '2027-01-12'].map(colourOn)).toEqual(['blue', null]);
});

test('a company holiday on a national holiday shows both names', () => {
  const cell = cellOn('2027-01-11', {
    companyHolidays: [{ date: '2027-01-11', name: 'Founding day' }],
  });
  expect(cell.names).toEqual(['Coming of Age Day', 'self-set']);
  expect(cell.label).toBe('Monday, January 11, 2027, Coming of Age Day, Founding day (self-set)');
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
  expect(signs(cell)).toEqual(['flame', '夜', '有']);
  expect(cell.hiddenCount).toBe(4);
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
  expect(signs(cell)).toEqual(['flame', 'can', 'B']);
  expect(cell.hiddenCount).toBe(1);
});

test('three photos share one marker', () => {
  const cell = cellOn(THURSDAY, { photos: [1, 2, 3].map(() => aPhoto({ date: THURSDAY })) });
  expect([signs(cell), cell.hiddenCount]).toEqual([['camera'], 0]);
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

test('a holiday name gives up its second line before markers shrink', () => {
  const marker = { icon: 'flame' };
  const fit = (markerCount, size) =>
    fitCell({ names: ['Coming of Age Day'], markers: Array(markerCount).fill(marker) }, size);
  expect(fit(1, { width: 52, height: 80 })).toEqual({ markerStyle: 'tile', nameLines: 2 });
  expect(fit(3, { width: 52, height: 80 })).toEqual({ markerStyle: 'tile', nameLines: 1 });
  expect(fit(3, { width: 43, height: MIN_CELL_HEIGHT }).markerStyle).toBe('small');
  expect(fit(3, { width: 120, height: 115 }).markerStyle).toBe('labelled');
});
