import { reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { createBackup } from '../../../src/services/backup/backup.js';
import { takePhoto } from '../../../src/services/photos/photos.js';
import { addTodo, setTodoDone, setTodoRepeat } from '../../../src/services/todos.js';
import { aRule, dataOf } from '../../support/records.js';
import { TODAY, withApp } from '../apps.js';
import { assertEqual } from '../assertions.js';

export const services = {
  'a monthly to-do comes back on the last day of a shorter month': () =>
    withApp({}, (app) => {
      const { id } = addTodo(app, 'Rent', { due: '2027-01-31' }).todo;
      setTodoRepeat(app, id, 'month');
      assertEqual(setTodoDone(app, id, true).next.due, '2027-02-28');
    }),

  'a length is counted in what a person sees as characters': () =>
    withApp({}, (app) => {
      const problems = [200, 201].map((count) => addTodo(app, '👨‍👩‍👧'.repeat(count)).errors?.text.key);
      assertEqual(problems, [undefined, 'common.errors.tooLong']);
    }),

  'a day takes three photos and no more': () =>
    withApp({}, async (app) => {
      for (let count = 0; count < 4; count += 1) await takePhoto(app, TODAY);
      assertEqual([app.store.data().photos.size, app.device.photoFiles.files.size], [3, 3]);
    }),

  'a reminder rings at its local time'() {
    const data = dataOf({ rules: [aRule({ notify: { dayBefore: '20:00', sameDay: null } })] });
    const now = Date.parse(`${TODAY}T10:00:00+09:00`);
    const [{ at, body }] = reminderPlan(data, { now, capacity: 64, t: translatorFor('en') });
    assertEqual([new Date(at), body], ['2027-01-10T11:00:00.000Z', 'Tomorrow: Burnable']);
  },

  'a cancelled backup leaves no file': () =>
    withApp({}, async (app) => {
      assertEqual(await createBackup(app, {}, { signal: { aborted: true } }), { cancelled: true });
      assertEqual([app.device.files.shared, app.device.files.openCount], [[], 0]);
    }),
};
