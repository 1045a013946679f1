import { toggleCompanyHoliday } from '../../../src/services/holidays/companyHolidays.js';
import { swapTurns } from '../../../src/services/rota/handovers.js';
import { moveOccurrence, skipOccurrence } from '../../../src/services/schedule/occurrences.js';
import { changeSetting } from '../../../src/services/settings.js';
import { put } from '../../../src/store/changes.js';
import { namesByDate } from '../../support/dutyApp.js';
import {
  app,
  create,
  edit,
  fromDate,
  id,
  itemOn,
  january,
  namesIn,
  setToday,
  startEditing,
  TODAY,
} from '../../support/rotaEditing.js';

beforeEach(startEditing);

test('a skipped day costs no one a turn, and a moved day takes its name along', () => {
  create();
  skipOccurrence(app, itemOn('2027-01-11'));
  expect(january()).toBe('ABCABC');
  moveOccurrence(app, itemOn('2027-01-14'), '2027-01-19');
  expect(january()).toBe('ACBABC');
});

test('the year-end break costs no one a turn', () => {
  create();
  changeSetting(app, 'yearEndBreak', { from: '12-29', to: '01-03' });
  expect(namesByDate(app.store.data(), '2027-12-23', '2028-01-10')).toEqual({
    '2027-12-23': 'B',
    '2027-12-27': 'C',
    '2028-01-06': 'A',
    '2028-01-10': 'B',
  });
});

test.each([
  [
    'setting the break',
    true,
    () => changeSetting(app, 'yearEndBreak', { from: '12-29', to: '01-03' }),
  ],
  ['pausing for the break', false, () => edit({ rota: { pausesAtYearEnd: true } })],
])('%s years later shifts no turn before or just after today', (_, pausesAtYearEnd, act) => {
  create({ rota: { pausesAtYearEnd } });
  if (!pausesAtYearEnd) changeSetting(app, 'yearEndBreak', { from: '12-29', to: '01-03' });
  swapTurns(app, id, '2028-06-01', '2029-12-06');
  setToday('2029-12-01');
  const names = () => namesByDate(app.store.data(), TODAY, '2029-12-28');
  const before = names();
  act();
  expect(before).toMatchObject(names());
  expect(Object.keys(before).length - Object.keys(names()).length).toBe(3);
});

describe('on the 15th, after A, B and C have had a turn', () => {
  beforeEach(() => {
    create({ rota: { ownName: 'B' } });
    setToday('2027-01-15');
  });

  test.each([
    ['a skipped day', () => skipOccurrence(app, itemOn('2027-01-18'))],
    ['a break', () => changeSetting(app, 'yearEndBreak', { from: '01-17', to: '01-19' })],
  ])('%s before a coming list costs no one a turn', (_, act) => {
    edit({ names: 'A B C D', scope: fromDate('2027-01-25') });
    expect(january()).toBe('ABCABCD');
    act();
    expect(namesIn('2027-01-01', '2027-02-01')).toBe('ABCABCD');
  });

  test('company holidays change no past name, and cost no one a turn before a coming list', () => {
    const rule = app.store.data().rules.get(id);
    const periods = rule.schedule.periods.map((period) => ({ ...period, onHolidays: 'skip' }));
    app.store.commit([put('rules', { ...rule, schedule: { ...rule.schedule, periods } })]);
    edit({ names: 'A B C D', scope: fromDate('2027-01-25') });
    // The 11th is a national holiday.
    expect(january()).toBe('ABCABC');
    toggleCompanyHoliday(app, '2027-01-18');
    expect(january()).toBe('ABCAB');
    toggleCompanyHoliday(app, '2027-01-07');
    expect(january()).toBe('BCAB');
  });
});
