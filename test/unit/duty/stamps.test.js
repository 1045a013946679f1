import { translatorFor } from '../../../src/i18n/index.js';
import { setLeave } from '../../../src/services/leave/leave.js';
import { stampDay, stampsOf } from '../../../src/services/stamps.js';
import { startTestApp } from '../../support/testApp.js';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

function stampLeave(date) {
  const stamp = stampsOf(app.store.data(), '2027-01-07', translatorFor('en')).find(
    ({ id }) => id === 'leave',
  );
  return stampDay(app, stamp, date);
}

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
