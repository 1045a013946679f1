import { companyBreakOn, companyBreaksIn } from '../../src/calendar/holidays/companyBreaks.js';
import {
  deleteCompanyHolidays,
  saveCompanyHolidays,
  toggleCompanyHoliday,
} from '../../src/services/companyHolidays.js';
import { restartTestApp, startTestApp } from '../support/testApp.js';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

const all = () => app.store.data().companyHolidays.all();
const namesByDate = () => Object.fromEntries(all().map(({ date, name }) => [date, name]));

test('a range saves each of its days under the trimmed name, and survives a restart', async () => {
  saveCompanyHolidays(app, { from: '2028-02-28', to: '2028-03-01', name: '　棚卸し ' });
  app = await restartTestApp(app);
  expect(namesByDate()).toEqual({
    '2028-02-28': '棚卸し',
    '2028-02-29': '棚卸し',
    '2028-03-01': '棚卸し',
  });
});

test('a date is stored once: an unnamed range keeps its name, and a named one replaces it', () => {
  saveCompanyHolidays(app, { from: '2027-08-13', name: 'Founding day' });
  saveCompanyHolidays(app, { from: '2027-08-13', to: '2027-08-14' });
  const before = { '2027-08-13': 'Founding day', '2027-08-14': '' };
  expect(namesByDate()).toEqual(before);

  const { undo } = saveCompanyHolidays(app, { from: '2027-08-13', to: '2027-08-14', name: 'Obon' });
  expect(namesByDate()).toEqual({ '2027-08-13': 'Obon', '2027-08-14': 'Obon' });
  undo();
  expect(namesByDate()).toEqual(before);
});

test('editing a break moves it and can clear its name', () => {
  saveCompanyHolidays(app, { from: '2027-08-12', to: '2027-08-13', name: 'Obon' });
  const replacing = companyBreakOn(all(), '2027-08-13').dates;
  saveCompanyHolidays(app, { from: '2027-08-13', to: '2027-08-14', name: '', replacing });
  expect(namesByDate()).toEqual({ '2027-08-13': '', '2027-08-14': '' });
});

test.each([
  [{ from: '2027-02-29' }, 'from', 'holidays.errors.noDate'],
  [{ from: '2027-08-13', to: '2027-08-32' }, 'to', 'holidays.errors.noDate'],
  [{ from: '2027-08-13', to: '2027-08-12' }, 'to', 'holidays.errors.endsEarly'],
  [{ from: '2027-08-13', to: '2028-08-16' }, 'to', 'holidays.errors.tooLong'],
  [{ from: '2027-08-13', name: 'あ'.repeat(31) }, 'name', 'common.errors.tooLong'],
])('%j is refused beside its field', (input, field, key) => {
  expect(saveCompanyHolidays(app, input).errors).toEqual({
    [field]: expect.objectContaining({ key }),
  });
  expect(all()).toEqual([]);
});

test('deleting and toggling can be undone, name and all', () => {
  saveCompanyHolidays(app, { from: '2027-08-13', name: 'Obon' });
  for (const remove of [
    () => deleteCompanyHolidays(app, ['2027-08-13']),
    () => toggleCompanyHoliday(app, '2027-08-13'),
  ]) {
    const { undo } = remove();
    expect(all()).toEqual([]);
    undo();
    expect(namesByDate()).toEqual({ '2027-08-13': 'Obon' });
  }
  toggleCompanyHoliday(app, '2027-08-20');
  expect(namesByDate()).toEqual({ '2027-08-13': 'Obon', '2027-08-20': '' });
});

test('a break ends at a gap or another name, and one over New Year shows in both years', () => {
  saveCompanyHolidays(app, { from: '2027-01-06', name: 'Stocktaking' });
  saveCompanyHolidays(app, { from: '2027-01-04', name: 'Stocktaking' });
  saveCompanyHolidays(app, { from: '2026-12-30', to: '2027-01-03', name: 'New Year' });
  const newYear = { from: '2026-12-30', to: '2027-01-03', name: 'New Year' };
  expect(companyBreaksIn(all(), 2026)).toMatchObject({ breaks: [newYear], dayCount: 2 });
  expect(companyBreaksIn(all(), 2027)).toMatchObject({
    breaks: [newYear, { dates: ['2027-01-04'] }, { dates: ['2027-01-06'] }],
    dayCount: 5,
  });
});
