import fc from 'fast-check';
import ICAL from 'ical.js';
import { withPatterns } from '../../../src/calendar/schedule/scheduleDraft.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import { toggleCompanyHoliday } from '../../../src/services/holidays/companyHolidays.js';
import { giveTurn, swapTurns } from '../../../src/services/rota/handovers.js';
import { saveRota } from '../../../src/services/rota/rota.js';
import { draftOfRota, newRotaDraft, withPace } from '../../../src/services/rota/rotaDraft.js';
import { moveOccurrence, skipOccurrence } from '../../../src/services/schedule/occurrences.js';
import { changeSetting } from '../../../src/services/settings.js';
import { put } from '../../../src/store/changes.js';
import { ROTA_CHANGES } from '../../../src/store/schemas/rules.js';
import { addDays } from '../../../src/utils/dates.js';
import { dutyItems, namesByDate, startAppOn } from '../../support/dutyApp.js';
import { weekly } from '../../support/records.js';

// A Thursday.
const TODAY = '2027-01-07';

let app;
let id;
beforeEach(async () => {
  app = await startAppOn(TODAY);
});

const setToday = (today) => app.store.setState({ today });
const itemOn = (date) => dutyItems(app.store.data(), date)[0];
const namesIn = (from, to) => Object.values(namesByDate(app.store.data(), from, to)).join('');
// Mondays and Thursdays: the 7th, 11th, 14th, 18th, 21st, 25th and 28th.
const january = () => namesIn('2027-01-01', '2027-01-31');

function save(draft, { days, scope, rota, ...fields }) {
  const schedule = {
    ...(days ? withPatterns(draft.schedule, [weekly(...days)]) : draft.schedule),
    ...scope,
  };
  return saveRota(app, { ...draft, schedule, rota: { ...draft.rota, ...rota }, ...fields });
}

function create({ changes = 'occurrence', ...fields } = {}) {
  const draft = withPace(newRotaDraft(app.store.data()), changes);
  const result = save(draft, { names: 'A B C', days: [1, 4], ...fields });
  id = result.rule?.id;
  return result;
}

const openDraft = () => draftOfRota(app.store.data().rules.get(id), app.store.getState().today);
const edit = (fields) => save(openDraft(), fields);

test.each([
  ['occurrence', 'BCABCAB'],
  ['week', 'BBCCAABB'],
  ['month', 'BBBBBBBB'],
])('a rota that changes each %s starts with the chosen name', (changes, names) => {
  create({ changes, next: 'B' });
  expect([namesIn('2026-01-01', '2026-12-31'), january()]).toEqual(['', names]);
});

test('the chosen name takes the next turn when this week has no day left', () => {
  setToday('2027-01-08');
  create({ changes: 'week', next: 'C' });
  expect(itemOn('2027-01-11').turn.name).toBe('C');
});

test.each([
  ['A', 'rota.errors.tooFew'],
  ['A B A', 'rota.errors.twice'],
  [`A ${'b'.repeat(21)}`, 'rota.errors.tooLong'],
  [Array.from({ length: 61 }, (_, index) => `N${index}`).join(), 'rota.errors.tooMany'],
])('the names %# are refused beside their field', (names, key) => {
  expect(create({ names }).errors).toMatchObject({ names: { key } });
  expect(app.store.data().rules.size).toBe(0);
});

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

test('a swap is fair even when a day before it is skipped, and can be undone', () => {
  create();
  const { undo } = swapTurns(app, id, '2027-01-11', '2027-01-14');
  expect(january()).toBe('ACBABCA');
  const skip = skipOccurrence(app, itemOn('2027-01-07'));
  expect(january()).toBe('ACBABC');
  skip.undo();
  undo();
  expect(january()).toBe('ABCABCA');
});

test('a whole week is given to someone else, and given back', () => {
  const { rule } = create({ changes: 'week' });
  giveTurn(app, id, '2027-01-14', ' Z ');
  expect(january()).toBe('AAZZCCAA');
  expect(giveTurn(app, id, '2027-01-14', ' ').errors).toHaveProperty('name');
  giveTurn(app, id, '2027-01-11', 'B');
  expect(app.store.data().rules.get(id)).toEqual(rule);
});

describe('on the 15th, after A, B and C have had a turn', () => {
  beforeEach(() => {
    create({ rota: { ownName: 'B' } });
    setToday('2027-01-15');
  });
  const from = (since) => ({ scope: 'fromDate', since });

  test.each([
    ['a name is added', { names: 'A B C D' }, 'ABCABCD'],
    ['a name is added from a date', { names: 'A D B C', scope: from('2027-01-20') }, 'ABCABCA'],
    ['the next name is removed', { names: 'B C' }, 'ABCBCBC'],
    ['a name is typed over', { names: 'Z B C' }, 'ABCZBCZ'],
    [
      'a name is corrected on all dates',
      { names: 'Z B C', scope: { scope: 'allDates' } },
      'ZBCZBCZ',
    ],
    ['a name is added on all dates', { names: 'A B C D', scope: { scope: 'allDates' } }, 'ABCABCD'],
    ['someone else is next', { next: 'C' }, 'ABCCABC'],
    ['the days change', { days: [2] }, 'ABCAB'],
    ['the label changes', { label: 'Sweeping' }, 'ABCABCA'],
    ['it becomes weekly', { changes: 'week' }, 'ABCAABB'],
  ])('%s', (_, fields, names) => {
    const { undo } = edit(fields);
    expect(january()).toBe(names);
    undo();
    expect(january()).toBe('ABCABCA');
  });

  test('new days on all dates leave the same name next', () => {
    edit({ days: [2], scope: { scope: 'allDates' } });
    expect(itemOn('2027-01-19').turn.name).toBe('A');
  });

  test('a day added on all dates leaves past turns with their names', () => {
    swapTurns(app, id, '2027-01-11', '2027-01-14');
    const past = () => namesByDate(app.store.data(), '2027-01-01', '2027-01-14');
    const before = past();
    edit({ days: [1, 2, 4, 6], scope: { scope: 'allDates' } });
    expect(past()).toMatchObject(before);
    expect(namesIn('2027-01-15', '2027-01-21')).toBe('ABCA');
  });

  test('a name added from a past date is still there after a later change of turn', () => {
    edit({ next: 'C' });
    setToday('2027-01-19');
    edit({ names: 'A B C D', scope: from('2027-01-10') });
    expect(january()).toBe('ABCCDAB');
  });

  test('a new label leaves past turns alone when a day was moved across today', () => {
    moveOccurrence(app, itemOn('2027-01-11'), '2027-01-16');
    edit({ label: 'Sweeping' });
    expect(namesIn('2027-01-01', '2027-01-14')).toBe('AC');
  });

  test('an earlier first date gives its days names', () => {
    edit({ scope: { first: '2026-12-28' }, rota: { pausesAtYearEnd: false } });
    expect(namesIn('2026-12-01', '2027-01-14')).toBe('ABCABC');
  });

  test.each([
    ['a skipped day', () => skipOccurrence(app, itemOn('2027-01-18'))],
    ['a break', () => changeSetting(app, 'yearEndBreak', { from: '01-17', to: '01-19' })],
  ])('%s before a coming list costs no one a turn', (_, act) => {
    edit({ names: 'A B C D', scope: from('2027-01-25') });
    expect(january()).toBe('ABCABCD');
    act();
    expect(namesIn('2027-01-01', '2027-02-01')).toBe('ABCABCD');
  });

  test('company holidays change no past name, and cost no one a turn before a coming list', () => {
    const rule = app.store.data().rules.get(id);
    const periods = rule.schedule.periods.map((period) => ({ ...period, onHolidays: 'skip' }));
    app.store.commit([put('rules', { ...rule, schedule: { ...rule.schedule, periods } })]);
    edit({ names: 'A B C D', scope: from('2027-01-25') });
    // The 11th is a national holiday.
    expect(january()).toBe('ABCABC');
    toggleCompanyHoliday(app, '2027-01-18');
    expect(january()).toBe('ABCAB');
    toggleCompanyHoliday(app, '2027-01-07');
    expect(january()).toBe('BCAB');
  });

  test('saving without a change stores the same rota', () => {
    const before = app.store.data().rules.get(id);
    expect(edit({}).rule).toEqual(before);
  });

  test('the own name follows a correction', () => {
    expect(edit({ names: 'A Bee C' }).rule.rota.ownName).toBe('Bee');
  });

  test('a coming swap outlives a new name', () => {
    swapTurns(app, id, '2027-01-21', '2027-01-25');
    edit({ names: 'A D B C' });
    expect(january()).toBe('ABCADCB');
  });

  test('a coming list stays through an earlier change, and can be withdrawn', () => {
    edit({ names: 'X Y', scope: from('2027-01-25') });
    edit({ next: 'C' });
    expect(january()).toBe('ABCCAYX');
    edit({ rota: { lineups: openDraft().rota.lineups.slice(0, -1) } });
    expect(january()).toBe('ABCCABC');
  });
});

test('a name added in the middle of a week leaves that week in one piece', () => {
  create({ changes: 'week', days: null });
  setToday('2027-01-13');
  edit({ names: 'A B C D' });
  expect(itemOn('2027-01-13').span).toEqual({ first: '2027-01-11', last: '2027-01-17' });
  expect(itemOn('2027-01-25').turn.name).toBe('D');
});

test('on all dates, saying whose week it is corrects the whole week', () => {
  create({ changes: 'week', days: null });
  edit({ next: 'B', scope: { scope: 'allDates' } });
  expect(namesIn('2027-01-04', '2027-01-11')).toBe('BBBBBBBC');
});

test('a calendar file has each turn under its name', async () => {
  create({ changes: 'week', days: null, label: 'Cleaning' });
  giveTurn(app, id, '2027-01-20', 'Z');
  await exportCalendar(app, ['duty']);
  const file = Buffer.from(app.device.files.shared.at(-1).bytes).toString();
  const turns = ICAL.Component.fromString(file)
    .getAllSubcomponents('vevent')
    .map((event) =>
      ['dtstart', 'dtend', 'summary'].map((name) => event.getFirstPropertyValue(name)).join(' '),
    );
  expect([...turns.slice(0, 3), turns.at(-1)]).toEqual([
    '2027-01-04 2027-01-11 Cleaning (A)',
    '2027-01-11 2027-01-18 Cleaning (B)',
    '2027-01-18 2027-01-25 Cleaning (Z)',
    '2032-12-27 2033-01-03 Cleaning (A)',
  ]);
});

const anyEdit = fc.record({
  daysLater: fc.nat(40),
  daysAhead: fc.nat(20),
  fields: fc.record(
    {
      names: fc.shuffledSubarray([...'ABCDE'], { minLength: 2 }).map((names) => names.join()),
      next: fc.constantFrom(...'ABCDE'),
      changes: fc.constantFrom(...ROTA_CHANGES),
      weekday: fc.nat(6),
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      label: fc.constantFrom('Cleaning', 'Sweeping'),
    },
    { requiredKeys: [] },
  ),
});

test('no edit changes a turn before its date', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ROTA_CHANGES),
      fc.array(anyEdit, { maxLength: 5 }),
      (changes, edits) => {
        const { data } = app.store.getState();
        create({ changes });
        for (const { daysLater, daysAhead, fields } of edits) {
          const today = addDays(app.store.getState().today, daysLater);
          const since = addDays(today, daysAhead);
          const past = () => namesByDate(app.store.data(), '2027-01-01', addDays(since, -1));
          setToday(today);
          giveTurn(app, id, today, 'A');
          const before = past();
          expect(edit({ ...fields, scope: { scope: 'fromDate', since } }).errors).toBeUndefined();
          expect(past()).toEqual(before);
        }
        app.store.setState({ data, today: TODAY });
      },
    ),
    { seed: 15, numRuns: 40 },
  );
});
