import { KINDS } from '../../../src/calendar/kinds/index.js';
import { wantsReminders } from '../../../src/calendar/reminders/reminderPlan.js';
import { rotationOf } from '../../../src/calendar/roster/rotation.js';
import { shiftsOf } from '../../../src/calendar/roster/shiftDays.js';
import { rulesInForce } from '../../../src/calendar/rules/rules.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { enterShift } from '../../../src/services/roster/entry.js';
import {
  createRoster,
  deleteRoster,
  draftOfShift,
  renamesPastDays,
  saveShift,
} from '../../../src/services/roster/shifts.js';
import { endRule } from '../../../src/services/rules/rules.js';
import { dutyItems } from '../../support/dutyApp.js';
import { aDuty, changesOf, weekly } from '../../support/records.js';
import {
  app,
  data,
  idOf,
  marksIn,
  marksOn,
  rotate,
  shiftMarked,
  startEditing,
  TODAY,
} from '../../support/rosterEditing.js';

const t = translatorFor('en');

beforeEach(startEditing);

test.each([
  ['nights', '日勤 夜勤 明け 休み', '日夜明休'],
  ['earlyLate', '早番 遅番 休み', '早遅休'],
  ['three', '日勤 準夜 深夜 休み', '日準深休'],
])('the set %s gives each shift a mark and a colour of its own', (set, labels, marks) => {
  const inUse = ['blue', 'violet', 'teal', 'gold', 'orange', 'plum', 'green'];
  app.store.commit(changesOf({ rules: [...inUse, ...inUse].map((colour) => aDuty({ colour })) }));
  createRoster(app, set, translatorFor('ja'));
  const shifts = shiftsOf(data());
  expect(shifts.map(({ label }) => label).join(' ')).toBe(labels);
  expect(shifts.map(({ mark }) => mark).join('')).toBe(marks);
  expect(new Set(shifts.map(({ colour }) => colour)).size).toBe(shifts.length);
});

test('a duty that has the name of a shift joins the roster, and another stays beside it', () => {
  const schedule = scheduleOf([weekly(4)]);
  const rules = [aDuty({ label: 'Night', schedule }), aDuty({ mark: 'X', schedule })];
  app.store.commit(changesOf({ rules }));
  createRoster(app, 'nights', t);
  expect(shiftMarked('N')).toMatchObject({ id: rules[0].id, colour: 'violet' });
  enterShift(app, TODAY, idOf('D'));
  expect([...marksOn(TODAY)].sort()).toEqual(['D', 'X']);
});

describe('with days and nights', () => {
  beforeEach(() => {
    createRoster(app, 'nights', t);
  });

  test('a shift is solid, and a day off tints its day', () => {
    rotate(TODAY, 'NO');
    const items = dutyItems(data(), TODAY, '2027-01-08');
    expect(items.map((item) => KINDS.duty.marker(item, { t }))).toMatchObject([
      { words: 'Night', style: 'solid', tintsDay: false },
      { words: 'Off', style: 'quiet', tintsDay: true },
    ]);
  });

  test('a day off never rings', () => {
    const draft = {
      ...draftOfShift(shiftMarked('R')),
      notify: { dayBefore: '20:00', sameDay: null },
    };
    saveShift(app, draft);
    expect(wantsReminders(data())).toBe(true);
    saveShift(app, { ...draft, isOff: true });
    expect(wantsReminders(data())).toBe(false);
  });

  test('a shift needs a name of its own, which its mark follows', () => {
    const named = (label) => saveShift(app, { ...draftOfShift(shiftMarked('D')), label });
    expect(named(' ').errors.label.key).toBe('common.errors.required');
    expect(named('Night').errors.label.key).toBe('roster.shift.nameTaken');
    expect(named('Long day').rule).toMatchObject({ mark: 'L', shift: { place: 0 } });
  });

  test('a shift that is ended gives up its key, and its past days stay shifts', () => {
    rotate('2027-01-03', 'DO');
    endRule(app, idOf('O'));
    rotate('2027-01-09', 'N');
    expect([marksIn('2027-01-04', '2027-01-10'), idOf('O')]).toEqual(['O D O D - N N', null]);
    expect(KINDS.duty.marker(dutyItems(data(), '2027-01-04')[0], { t }).tintsDay).toBe(true);
    enterShift(app, '2027-01-06', idOf('N'));
    expect(marksOn('2027-01-06')).toBe('N');
    expect(rulesInForce(data(), 'duty', '2027-01-08')).toHaveLength(3);
  });

  test('a shift with a past is renamed from today or on all dates, and keeps its one key', () => {
    const renamed = () => ({ ...draftOfShift(shiftsOf(data())[0]), label: 'Long day' });
    expect(renamesPastDays(app.store.getState(), renamed())).toBe(false);
    rotate('2027-01-05', 'DN');
    expect(renamesPastDays(app.store.getState(), renamed())).toBe(true);
    const { undo } = saveShift(app, renamed(), TODAY);
    expect(marksIn('2027-01-05', '2027-01-09')).toBe('D N L N L');
    expect(rotationOf(data()).sequence).toEqual([...'LN'].map(idOf));
    expect(shiftsOf(data())).toHaveLength(4);
    undo();
    saveShift(app, renamed());
    expect(marksIn('2027-01-05', '2027-01-09')).toBe('L N L N L');
  });

  test.each([
    ['2027-01-06', 'D N L N L L O N L N L'],
    ['2027-01-12', 'D N D N D D O N L N L'],
  ])('a shift renamed from %s keeps every day, entered or in the rotation', (since, marks) => {
    rotate('2027-01-05', 'DN');
    enterShift(app, '2027-01-10', idOf('D'));
    enterShift(app, '2027-01-11', idOf('O'));
    saveShift(app, { ...draftOfShift(shiftMarked('D')), label: 'Long day' }, since);
    expect(marksIn('2027-01-05', '2027-01-15')).toBe(marks);
    enterShift(app, '2027-01-09', idOf('N'));
    expect(marksOn('2027-01-09')).toBe('N');
  });

  test('a shift that becomes a day off from a date rings until then', () => {
    const notify = { dayBefore: '20:00', sameDay: null };
    rotate('2027-01-05', 'N');
    saveShift(app, { ...draftOfShift(shiftMarked('N')), notify });
    saveShift(app, { ...draftOfShift(shiftMarked('N')), label: 'Free', isOff: true }, '2027-02-01');
    expect(dutyItems(data(), '2027-01-31', '2027-02-01').map(KINDS.duty.reminder.notifyOf)).toEqual(
      [notify, null],
    );
  });

  test('an earlier name can still be saved once another shift has taken it', () => {
    const rename = (mark, label) =>
      saveShift(app, { ...draftOfShift(shiftMarked(mark)), label }, '2027-02-01');
    rotate('2027-01-05', 'DN');
    expect(rename('D', 'Night').errors).toHaveProperty('label');
    rename('N', 'Late');
    rename('D', 'Night');
    const [{ record }] = dutyItems(data(), '2027-01-08');
    expect(saveShift(app, { ...draftOfShift(record), note: 'Ward 2' }).rule).toMatchObject({
      label: 'Night',
      note: 'Ward 2',
    });
  });

  test('a deleted roster comes back, but not into one that was chosen since', () => {
    const names = () => shiftsOf(data()).map(({ label }) => label);
    deleteRoster(app).undo();
    expect(names()).toEqual(['Day', 'Night', 'Rest', 'Off']);
    const { undo } = deleteRoster(app);
    createRoster(app, 'earlyLate', t);
    expect(undo.isPossible()).toBe(false);
    undo();
    expect(names()).toEqual(['Early', 'Late', 'Off']);
  });
});
