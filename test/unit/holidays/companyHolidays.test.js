import ICAL from 'ical.js';
import { agenda } from '../../../src/calendar/agenda.js';
import { companyBreaksIn } from '../../../src/calendar/holidays/companyBreaks.js';
import { dayOffKind } from '../../../src/calendar/holidays/daysOff.js';
import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { dayNames, holidayNames } from '../../../src/calendar/holidays/holidayText.js';
import { dayColour } from '../../../src/calendar/month/monthGrid.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import {
  companyBreakDraft,
  deleteCompanyBreak,
  saveCompanyBreak,
  toggleCompanyHoliday,
  toggleWorkingDay,
  withFirstDay,
  withSeveralDays,
} from '../../../src/services/holidays/companyHolidays.js';
import { dayOf } from '../../../src/utils/dates.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const OBON = { from: '2027-08-13', to: '2027-08-16', name: 'Obon' };
let app;

beforeEach(async () => {
  app = await startTestApp();
});

const dayOn = (date) => agenda(app.store.data(), date, date)[0];
const namesOn = (date) => dayOn(date).company?.names;
const breaksIn = (year) => companyBreaksIn(app.store.data(), year).breaks;
const holidaysIn = (from, to) =>
  agenda(app.store.data(), from, to, []).flatMap(({ date, company }) => (company ? date : []));
const edit = (replacing, fields, reach) =>
  saveCompanyBreak(app, { ...companyBreakDraft(replacing), ...fields }, { replacing, reach });

test('a range saves each of its days under the trimmed name, and survives a restart', async () => {
  saveCompanyBreak(app, { from: '2028-02-28', to: '2028-03-01', name: '　棚卸し ' });
  app = await restartTestApp(app);
  expect(breaksIn(2028)).toMatchObject([{ from: '2028-02-28', to: '2028-03-01', name: '棚卸し' }]);
});

test('a date keeps every name, counts once, and loses only the break that is deleted', () => {
  saveCompanyBreak(app, { from: '2027-08-14', name: 'Founding day' });
  saveCompanyBreak(app, OBON);
  expect(saveCompanyBreak(app, OBON)).toEqual({});
  expect(holidayNames(dayOn('2027-08-14'), translatorFor('en'))).toEqual([
    'Founding day, Obon (self-set)',
  ]);
  expect(companyBreaksIn(app.store.data(), 2027)).toMatchObject({
    breaks: [OBON, { name: 'Founding day' }],
    dayCount: 4,
  });
  deleteCompanyBreak(app, breaksIn(2027)[0]);
  expect(['2027-08-13', '2027-08-14'].map(namesOn)).toEqual([undefined, ['Founding day']]);
});

test('editing a break moves it and can clear its name', () => {
  saveCompanyBreak(app, OBON);
  const moved = { from: '2027-08-15', to: '2027-08-17' };
  edit(breaksIn(2027)[0], moved);
  edit(breaksIn(2027)[0], { name: '' });
  expect(breaksIn(2027)).toMatchObject([{ ...moved, name: '' }]);
});

test.each([
  ['2027-08-20', '2027-08-23'],
  ['2027-08-15', '2027-08-16'],
  ['2026-08-13', '2026-08-16'],
  ['2099-12-30', '2099-12-31'],
])('moving the first day of 13–16 August to %s ends it on %s', (from, to) => {
  expect(withFirstDay(OBON, from)).toEqual({ from, to });
});

test('several days from the last date that there is stay within it', () => {
  const draft = companyBreakDraft({ from: '2099-12-31' });
  expect(withSeveralDays(draft, true)).toEqual({ to: '2099-12-31' });
  saveCompanyBreak(app, { ...draft, isYearly: true });
  expect(breaksIn(2099)).toMatchObject([{ from: '2099-12-31', to: '2099-12-31' }]);
});

test.each([
  [{ from: '2027-02-29' }, 'from', 'holidays.errors.noDate'],
  [{ from: '2027-08-13', to: '2027-08-32' }, 'to', 'holidays.errors.noDate'],
  [{ from: '2027-08-13', to: '2027-08-12' }, 'to', 'holidays.errors.endsEarly'],
  [{ from: '2027-08-13', to: '2028-08-16' }, 'to', 'holidays.errors.tooLong'],
  [{ from: '2027-08-13', name: 'あ'.repeat(31) }, 'name', 'common.errors.tooLong'],
])('%j is refused beside its field', (input, field, key) => {
  expect(saveCompanyBreak(app, input).errors).toEqual({
    [field]: expect.objectContaining({ key }),
  });
  expect(breaksIn(2027)).toEqual([]);
});

test('deleting and stamping off can be undone, name and all', () => {
  saveCompanyBreak(app, OBON);
  for (const remove of [
    () => deleteCompanyBreak(app, breaksIn(2027)[0]),
    () => toggleCompanyHoliday(app, '2027-08-13'),
  ]) {
    const { undo } = remove();
    expect(namesOn('2027-08-13')).toBeUndefined();
    undo();
    expect(namesOn('2027-08-13')).toEqual(['Obon']);
  }
  toggleCompanyHoliday(app, '2027-08-20');
  expect(namesOn('2027-08-20')).toEqual([]);
});

test('a break ends at a gap or another name, and one over New Year shows in both years', () => {
  const newYear = { from: '2026-12-30', to: '2027-01-03', name: 'New Year' };
  saveCompanyBreak(app, { from: '2027-01-06', name: 'Stocktaking' });
  saveCompanyBreak(app, { from: '2027-01-04', name: 'Stocktaking' });
  saveCompanyBreak(app, newYear);
  expect(companyBreaksIn(app.store.data(), 2026)).toMatchObject({ breaks: [newYear], dayCount: 2 });
  expect(companyBreaksIn(app.store.data(), 2027)).toMatchObject({
    breaks: [newYear, { to: '2027-01-04' }, { from: '2027-01-06' }],
    dayCount: 5,
  });
});

describe('Obon every year from 2027', () => {
  // The days of August in 2026 to 2030.
  const augusts = () =>
    [2026, 2027, 2028, 2029, 2030].map((year) =>
      holidaysIn(`${year}-08-01`, `${year}-08-31`).map(dayOf).join(' '),
    );
  const USUAL = '13 14 15 16';

  beforeEach(() => {
    saveCompanyBreak(app, OBON);
    edit(breaksIn(2027)[0], { isYearly: true });
  });

  test('comes back in later years only, and is listed once', () => {
    expect(augusts()).toEqual(['', USUAL, USUAL, USUAL, USUAL]);
    expect(breaksIn(2027)).toMatchObject([{ ...OBON, isYearly: true }]);
  });

  test.each([
    ['thisYear', ['', USUAL, '', USUAL, USUAL]],
    ['onward', ['', USUAL, '', '', '']],
  ])('deleted in 2028 for %s leaves %j', (reach, expected) => {
    deleteCompanyBreak(app, breaksIn(2028)[0], reach);
    expect(augusts()).toEqual(expected);
  });

  test('leaves no record once its last year is deleted', () => {
    deleteCompanyBreak(app, breaksIn(2027)[0], 'thisYear');
    deleteCompanyBreak(app, breaksIn(2028)[0], 'onward');
    expect(app.store.data().companyHolidays.size).toBe(0);
  });

  test('can differ in one year, which a later change to all of them leaves alone', () => {
    edit(breaksIn(2029)[0], { from: '2029-08-11', to: '2029-08-14' }, 'thisYear');
    edit(breaksIn(2028)[0], { from: '2028-08-16', to: '2028-08-17' }, 'onward');
    expect(augusts()).toEqual(['', USUAL, '16 17', '11 12 13 14', '16 17']);
  });

  test('is renamed or stopped from a year on, and a stamp takes off one day of one year', () => {
    edit(breaksIn(2028)[0], { name: 'Summer break' });
    edit(breaksIn(2029)[0], { isYearly: false });
    toggleCompanyHoliday(app, '2027-08-16');
    expect(augusts()).toEqual(['', '13 14 15', USUAL, USUAL, '']);
    expect(['2027-08-13', '2028-08-13'].map(namesOn)).toEqual([['Obon'], ['Summer break']]);
  });

  describe.each([
    ['was stamped off that year', () => toggleCompanyHoliday(app, '2028-08-13')],
    ['a later year added', () => edit(breaksIn(2029)[0], { to: '2029-08-18' })],
  ])('a day that %s', (_, makeYearsDiffer) => {
    test('is deleted with the rest from a year on', () => {
      makeYearsDiffer();
      deleteCompanyBreak(app, breaksIn(2028)[0], 'onward');
      expect(augusts()).toEqual(['', USUAL, '', '', '']);
    });

    test('is renamed with the rest from a year on', () => {
      makeYearsDiffer();
      const before = augusts();
      edit(breaksIn(2028)[0], { name: 'Summer break' });
      expect(augusts()).toEqual(before);
      expect(breaksIn(2027)).toMatchObject([OBON]);
      expect(breaksIn(2030)).toMatchObject([{ name: 'Summer break' }]);
    });
  });

  test.each([
    ['2029-08-15', '20', '21', '20 21'],
    ['2029-08-15', '15', '17', '15 16 17'],
    ['2029-08-18', '13', '14', '13 14'],
  ])('ending on %s, then given the days %s to %s from 2028, has them in each year', (...given) => {
    const [to, first, last, days] = given;
    edit(breaksIn(2029)[0], { to });
    edit(breaksIn(2028)[0], { from: `2028-08-${first}`, to: `2028-08-${last}` });
    expect(augusts()).toEqual(['', USUAL, days, days, days]);
  });

  test('moves in a year that had only one of its days stamped off', () => {
    toggleCompanyHoliday(app, '2029-08-16');
    edit(breaksIn(2028)[0], { from: '2028-08-16', to: '2028-08-18' });
    expect(augusts()).toEqual(['', USUAL, '16 17 18', '17 18', '16 17 18']);
  });

  test('takes the days of a year that differed once that is set to repeat', () => {
    edit(breaksIn(2028)[0], { from: '2028-08-12', to: '2028-08-13' }, 'thisYear');
    edit(breaksIn(2028)[0], { isYearly: true });
    expect(augusts()).toEqual(['', USUAL, '12 13', '12 13', '12 13']);
    expect(breaksIn(2029)[0].days).toHaveLength(2);
  });

  test('keeps each year’s days when it is renamed, or when a part listed apart is deleted', () => {
    toggleCompanyHoliday(app, '2027-08-15');
    deleteCompanyBreak(app, breaksIn(2027)[1], 'onward');
    expect(augusts()[2]).toMatch(/^13 14/);
    edit(breaksIn(2029)[0], { from: '2029-08-14', to: '2029-08-17' });
    const before = augusts();
    edit(breaksIn(2028)[0], { name: 'Summer break' });
    expect(augusts()).toEqual(before);
  });

  test('is exported with the dates that the calendar shows, as is 29 February', async () => {
    saveCompanyBreak(app, { from: '2028-02-29', isYearly: true });
    toggleCompanyHoliday(app, '2027-08-13');
    deleteCompanyBreak(app, breaksIn(2029)[0], 'thisYear');
    deleteCompanyBreak(app, breaksIn(2031)[0], 'onward');
    await exportCalendar(app);

    const file = Buffer.from(app.device.files.shared[0].bytes).toString();
    const dates = [];
    for (const part of ICAL.Component.fromString(file).getAllSubcomponents('vevent')) {
      const iterator = new ICAL.Event(part, { exceptions: [] }).iterator();
      for (let next = iterator.next(); next?.year <= 2033; next = iterator.next()) {
        dates.push(next.toString());
      }
    }
    expect(dates.sort()).toEqual(holidaysIn('2027-01-01', '2033-12-31'));
    expect(dates).toHaveLength(13);
  });
});

describe('a working day', () => {
  test.each([
    ['a Saturday', '2027-02-06', 'blue'],
    ['a national holiday', '2027-02-11', 'red'],
    ['a company holiday', '2027-08-13', 'red'],
  ])('on %s says 出勤, keeps its colour and is no day off', (_, date, colour) => {
    saveCompanyBreak(app, OBON);
    toggleWorkingDay(app, date);
    expect(dayNames(dayOn(date), translatorFor('ja')).at(-1).words).toBe('出勤');
    expect(dayColour(dayOn(date))).toBe(colour);
    expect(dayOffKind(app.store.data(), date)).toBeNull();
    expect(closuresFor(app.store.data(), 'duty').isHoliday(date)).toBe(false);
    toggleWorkingDay(app, date);
    expect(dayOffKind(app.store.data(), date)).not.toBeNull();
  });

  test('means nothing to the town', () => {
    toggleWorkingDay(app, '2027-02-11');
    expect(closuresFor(app.store.data(), 'garbage').isHoliday('2027-02-11')).toBe(true);
  });

  test('is listed, moved and exported beside the holidays', async () => {
    saveCompanyBreak(app, { from: '2027-02-06', to: '2027-02-07', isWorking: true });
    edit(breaksIn(2027)[0], { from: '2027-02-13', to: null });
    expect(companyBreaksIn(app.store.data(), 2027)).toMatchObject({
      breaks: [{ from: '2027-02-13', isWorking: true }],
      dayCount: 0,
      workingCount: 1,
    });
    await exportCalendar(app);
    expect(Buffer.from(app.device.files.shared[0].bytes).toString()).toMatch(
      /DTSTART;VALUE=DATE:20270213[^]*SUMMARY:Working day/,
    );
  });
});
