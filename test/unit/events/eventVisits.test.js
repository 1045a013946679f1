import fc from 'fast-check';
import { noteOfVisit } from '../../../src/calendar/events/events.js';
import { datesLosingNotes } from '../../../src/services/events/events.js';
import { deleteVisits, draftOfVisits, REACHES } from '../../../src/services/events/visitEdits.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import {
  moveOccurrence,
  restoreOccurrence,
  skipOccurrence,
} from '../../../src/services/schedule/occurrences.js';
import { put } from '../../../src/store/changes.js';
import { addDays } from '../../../src/utils/dates.js';
import { startEventApp } from '../../support/eventApp.js';

let app;
let event;

beforeEach(async () => {
  app = await startEventApp('2027-01-14');
  ({ event } = app.add('2027-01-13', { repeat: 'weekly', note: 'Room 1' }));
});

const from20th = (reach, edits) => app.edit(event, edits, reach, '2027-01-20');

test.each([
  ['one', ['Piano', 'Violin', 'Piano'], [13, 27]],
  ['later', ['Piano', 'Violin', 'Violin'], [13]],
  ['all', ['Violin', 'Violin', 'Violin'], []],
])('%s is renamed or deleted from the 20th, with Undo', (reach, titles, daysLeft) => {
  const renamed = from20th(reach, { title: 'Violin' });
  expect(app.items().map(({ record }) => record.title)).toEqual(titles);
  renamed.undo();

  const deleted = deleteVisits(app, { id: event.id, date: '2027-01-20', reach });
  expect(app.januaryDays()).toEqual(daysLeft);
  deleted.undo();
  expect(app.stored()).toEqual([event]);
});

test.each([
  [{ date: '2027-01-22' }, [13, 22, 29]],
  [{ date: '2027-01-18' }, [13, 18, 25]],
  [{ repeat: 'never' }, [13, 20]],
  [{ repeat: 'fortnightly' }, [13, 20]],
])('this and later with %j gives %j', (edits, days) => {
  from20th('later', edits);
  expect(app.januaryDays()).toEqual(days);
});

test('this and later with no change leaves the event whole', () => {
  expect([from20th('later', {}), app.stored()]).toEqual([{}, [event]]);
});

test('this and later reaches visits that are already past', () => {
  app.edit(event, { date: '2027-01-15' }, 'later', '2027-01-13');
  expect(app.januaryDays()).toEqual([15, 22, 29]);
});

test('nothing is left of an event whose last visits are deleted', () => {
  deleteVisits(app, { id: event.id, date: '2027-01-20', reach: 'later' });
  deleteVisits(app, { id: event.id, date: '2027-01-13', reach: 'one' });
  expect(app.stored()).toEqual([]);
});

test('a repeat that is switched off gains no visit on a first date that it had left', () => {
  moveOccurrence(app, app.items()[0], '2027-01-12');
  from20th('all', { repeat: 'never' });
  expect(app.januaryDays()).toEqual([12]);
});

test('this and later begins on a visit that was moved past the end of its repeat', () => {
  from20th('all', { schedule: (draft) => ({ ...draft, last: '2027-01-20' }) });
  from20th('one', { date: '2027-01-22' });
  app.edit(event, { repeat: 'never' }, 'later', '2027-01-22');
  expect(app.januaryDays()).toEqual([13, 22]);
});

describe('a visit of three days', () => {
  const itemOn = (date) => app.items(date, date)[0];
  beforeEach(() => void from20th('all', { days: 3 }));

  test.each(['2027-01-15', '2027-01-25', '2027-01-28'])(
    'is refused on %s, where it or another would be cut short',
    (date) => {
      const key = 'schedule.errors.overlapping';
      expect(moveOccurrence(app, itemOn('2027-01-21'), date)).toMatchObject({
        errors: { to: { key } },
      });
      expect(from20th('one', { date })).toMatchObject({ errors: { date: { key } } });
    },
  );

  test('moves over its own days', () => {
    moveOccurrence(app, itemOn('2027-01-22'), '2027-01-21');
    expect(app.januaryDays()).toEqual([13, 14, 15, 21, 22, 23, 27, 28, 29]);
  });

  test('is not put back into one that has moved there since', () => {
    const skipped = itemOn('2027-01-20');
    skipOccurrence(app, skipped);
    moveOccurrence(app, itemOn('2027-01-27'), '2027-01-22');
    expect(restoreOccurrence(app, skipped).errors).toHaveProperty('general');
  });

  test('is put back where its repeat overlaps itself, as an imported one can', () => {
    app.store.commit([put('events', { ...event, days: 8 })]);
    const [days, skipped] = [app.lines(), itemOn('2027-01-20')];
    skipOccurrence(app, skipped);
    restoreOccurrence(app, skipped);
    expect(app.lines()).toEqual(days);
  });
});

describe('a visit’s own note', () => {
  beforeEach(() => void from20th('one', { note: 'Recital' }));

  test('leaves it in its repeat, and outlasts a new note for all', () => {
    from20th('all', { title: 'Violin', note: 'Room 2' });
    expect(app.lines()).toEqual([
      '01-13 Violin Room 2',
      '01-20 Violin Recital',
      '01-27 Violin Room 2',
    ]);
  });

  test('follows it through moves, which never take another visit’s day', () => {
    expect(from20th('one', { date: '2027-01-27' }).errors.date.key).toBe('schedule.errors.taken');
    from20th('one', { date: '2027-01-21' });
    moveOccurrence(app, app.items()[1], '2027-01-23');
    expect(app.lines()[1]).toBe('01-23 Piano Recital · Moved from Jan 20');
  });

  test.each([
    ['2027-01-19', ['2027-01-20']],
    ['2027-01-20', []],
  ])('goes when the repeat ends on %s: %j', (last, dates) => {
    const draft = draftOfVisits(app.store.getState(), { id: event.id, reach: 'all' });
    const ended = { ...draft, schedule: { ...draft.schedule, last } };
    expect(datesLosingNotes(app, ended, app.stored()[0])).toEqual(dates);
  });

  test('is exported on its day, and every visit with its real end', async () => {
    from20th('all', { days: 3 });
    await exportCalendar(app, ['event']);
    const file = new TextDecoder().decode(app.device.files.shared.at(-1).bytes);
    expect(file.match(/^(DTSTART|DTEND|EXDATE|SUMMARY|DESCRIPTION).*/gm)).toEqual([
      'DTSTART;VALUE=DATE:20270113',
      'DTEND;VALUE=DATE:20270116',
      'EXDATE;VALUE=DATE:20270120',
      'SUMMARY:Piano',
      'DESCRIPTION:Room 1',
      'DTSTART;VALUE=DATE:20270120',
      'DTEND;VALUE=DATE:20270123',
      'SUMMARY:Piano',
      'DESCRIPTION:Recital',
    ]);
  });
});

test('a note follows a visit that a holiday had moved, and one on a picked date', () => {
  const edited = (period) => (draft) => ({
    ...draft,
    periods: [{ ...draft.periods[0], ...period }],
  });
  for (const period of [
    { onHolidays: 'move' },
    { patterns: [{ type: 'dates', dates: ['2027-01-12'] }] },
  ]) {
    const added = app.add('2027-01-04', { repeat: 'custom', schedule: edited(period) });
    app.edit(added.event, { note: 'Own' }, 'one', '2027-01-12');
    for (const [from, to] of [
      ['2027-01-12', '2027-01-09'],
      ['2027-01-09', '2027-01-08'],
    ]) {
      moveOccurrence(app, app.items(from, from)[0], to);
    }
  }
  expect(app.items('2027-01-08', '2027-01-08').map(noteOfVisit)).toEqual(['Own', 'Own']);
});

const anyStep = fc.record({
  pick: fc.nat(),
  reach: fc.constantFrom('one', ...REACHES),
  action: fc.constantFrom('rename', 'note', 'note', 'move', 'move', 'move', 'delete'),
  shift: fc.constantFrom(-9, -7, -2, 2, 7, 9),
});

test('any run of edits changes the visits in reach and no other, and Undo takes each back', () => {
  const visitsNow = () =>
    app.items('2026-11-01', '2027-05-31').map((item) => ({
      id: item.record.id,
      date: item.date,
      title: item.record.title,
      note: noteOfVisit(item),
    }));
  const inWords = (visits) =>
    visits.map((each) => [each.date, each.title, each.note].join()).sort();

  function take({ pick, action, shift, ...step }, number) {
    const before = visitsNow();
    const { id, date } = before[pick % Math.min(before.length, 6)] ?? {};
    if (!id) return [];
    const asked = ['note', 'move'].includes(action) ? 'one' : step.reach;
    const reach = app.store.data().events.get(id).schedule ? asked : 'all';
    const isReached = (each) =>
      each.id === id && { one: each.date === date, later: each.date >= date, all: true }[reach];
    const edits = {
      rename: { title: `Title ${number}` },
      note: { note: `Note ${number}` },
      move: { date: addDays(date, shift) },
    }[action];

    const { errors, undo } = edits
      ? app.edit({ id }, edits, reach, date)
      : deleteVisits(app, { id, date, reach });
    const expected = before.flatMap((each) => {
      if (errors || !isReached(each)) return each;
      return edits ? { ...each, ...edits } : [];
    });
    const isTaken =
      shift !== 0 && before.some((each) => each.id === id && each.date === edits?.date);
    expect(Boolean(errors)).toBe(isTaken);
    expect(inWords(visitsNow())).toEqual(inWords(expected));
    return undo ?? [];
  }

  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 4, maxLength: 8 }), (steps) => {
      const undos = [];
      try {
        steps.forEach((step, number) => undos.unshift(take(step, number)));
      } finally {
        for (const undo of undos.flat()) undo();
      }
      expect(app.stored()).toEqual([event]);
    }),
    { numRuns: 50, seed: 12 },
  );
});
