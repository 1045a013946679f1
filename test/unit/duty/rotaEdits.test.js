import fc from 'fast-check';
import { giveTurn, swapTurns } from '../../../src/services/rota/handovers.js';
import { moveOccurrence } from '../../../src/services/schedule/occurrences.js';
import { ROTA_CHANGES } from '../../../src/store/schemas/rules.js';
import { addDays } from '../../../src/utils/dates.js';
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
  openDraft,
  setToday,
  startEditing,
  TODAY,
} from '../../support/rotaEditing.js';

beforeEach(startEditing);

describe('on the 15th, after A, B and C have had a turn', () => {
  beforeEach(() => {
    create({ rota: { ownName: 'B' } });
    setToday('2027-01-15');
  });

  test.each([
    ['a name is added', { names: 'A B C D' }, 'ABCABCD'],
    ['a name is added from a date', { names: 'A D B C', scope: fromDate('2027-01-20') }, 'ABCABCA'],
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
    edit({ names: 'A B C D', scope: fromDate('2027-01-10') });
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

  test('saving without a change stores the same rota', () => {
    const before = app.store.data().rules.get(id);
    expect(edit({}).rule).toEqual(before);
  });

  test('the own name follows a correction', () => {
    expect(edit({ names: 'A Bee C' }).rule.rota.ownName).toBe('Bee');
  });

  test('someone who is replaced from a later date keeps their own turns until then', () => {
    edit({ names: 'A Z C', scope: fromDate('2027-02-01') });
    expect(itemOn('2027-01-21').turn).toMatchObject({ name: 'B', isOwn: true });
    expect(itemOn('2027-02-01').turn).toMatchObject({ name: 'Z', isOwn: false });
  });

  test.each([
    ['B', 'BACA'],
    ['A', 'ABCA'],
    ['C', 'CBAC'],
  ])('once A and B have swapped, saying that %s is next gives %s', (next, names) => {
    swapTurns(app, id, '2027-01-18', '2027-01-21');
    edit({ next });
    expect(january()).toBe(`ABC${names}`);
  });

  test('a coming swap outlives a new name', () => {
    swapTurns(app, id, '2027-01-21', '2027-01-25');
    edit({ names: 'A D B C' });
    expect(january()).toBe('ABCADCB');
  });

  test('a coming list stays through an earlier change, and can be withdrawn', () => {
    edit({ names: 'X Y', scope: fromDate('2027-01-25') });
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

test('on all dates, saying who is next leaves a week that is over alone', () => {
  create({ changes: 'week', days: [1, 2] });
  const past = namesIn('2027-01-04', TODAY);
  edit({ next: 'B', scope: { scope: 'allDates' } });
  expect(namesIn('2027-01-04', '2027-01-18')).toBe(`${past}BBC`);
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
