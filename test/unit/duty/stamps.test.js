import { describeOccurrence } from '../../../src/calendar/schedule/occurrenceOrigin.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { setLeave } from '../../../src/services/leave/leave.js';
import { stampDay, stampsOf, startRosterEntry } from '../../../src/services/stamps.js';
import { dutyItems } from '../../support/dutyApp.js';
import {
  aLineup,
  anEvent,
  anEventType,
  aRota,
  aShift,
  changesOf,
  weekly,
} from '../../support/records.js';
import { startTestApp } from '../../support/testApp.js';

const t = translatorFor('en');

let app;
beforeEach(async () => {
  app = await startTestApp();
});

function stamp(id, date) {
  const chosen = stampsOf(app.store.data(), '2027-01-07', t).find((each) => each.id === id);
  return stampDay(app, chosen, date);
}

const stampLeave = (date) => stamp('leave', date);

test('stamping a half day off says so, and Undo brings back the half', () => {
  setLeave(app, '2027-01-12', 0.5);
  const { removedWords, undo } = stampLeave('2027-01-12');
  expect(removedWords).toBe('Half day');
  undo();
  expect(app.store.data().leave.all()).toMatchObject([{ amount: 0.5 }]);
});

test.each([
  ['2027-01-09', 'weekend'],
  ['2027-01-11', 'holiday'],
  ['2027-01-12', null],
])('leave stamped on %s warns of %s, and taking it off does not', (date, dayOff) => {
  expect([stampLeave(date).dayOff, stampLeave(date).dayOff]).toEqual([dayOff, null]);
});

test.each([
  [{ days: 3 }, '2027-01-16', 'Hospital'],
  [{ title: 'Dialysis' }, '2027-01-15', 'Dialysis'],
  [{ visitNotes: [{ date: '2027-01-15', note: 'X-ray' }] }, '2027-01-15', 'X-ray'],
  [{}, '2027-01-15', undefined],
])('stamping off a visit of a repeat with %j on %s tells of %j', (fields, date, words) => {
  const type = anEventType();
  const event = anEvent({ typeId: type.id, schedule: scheduleOf([weekly(5)]), ...fields });
  app.store.commit(changesOf({ eventTypes: [type], events: [event] }));
  expect(stamp(type.id, date).removedWords).toBe(words);
});

test('a day stamped onto the end of a band is an extra day', () => {
  const rota = { lineups: [aLineup({ changes: 'week' })] };
  const rule = aRota({ schedule: scheduleOf([weekly(1, 2, 3, 4, 5)]), rota });
  app.store.commit(changesOf({ rules: [rule] }));
  stamp(rule.id, '2027-01-16');
  const data = app.store.data();
  expect(describeOccurrence(data, dutyItems(data, '2027-01-16')[0], t)).toBe('Extra day');
});

test('entry in date order goes on after days that a shift has under an earlier name', () => {
  const schedule = scheduleOf([{ type: 'dates', dates: ['2027-01-01', '2027-01-07'] }]);
  app.store.setState({ today: '2027-01-07' });
  app.store.commit(changesOf({ rules: [aShift({}), aShift({ place: null, schedule })] }));
  startRosterEntry(app);
  expect(app.store.getState().stamping.from).toBe('2027-01-08');
});
