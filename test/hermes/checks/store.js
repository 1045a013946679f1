import { drop, put, setting } from '../../../src/store/changes.js';
import { toRow } from '../../../src/store/rows.js';
import { createFakeStorage } from '../../fakes/storage.js';
import { aLeaveDay, aTodo } from '../../support/records.js';
import { withApp } from '../apps.js';
import { assertEqual } from '../assertions.js';

const todo = aTodo({ text: '👨‍👩‍👧 𠮷田 \0 "\\ \uD83D' });

export const store = {
  async 'awkward text and a setting survive a restart'() {
    const storage = createFakeStorage();
    await withApp({ storage }, (app) =>
      app.store.commit([put('todos', todo), setting('weekStart', 1)]),
    );
    const data = await withApp({ storage }, (app) => app.store.data());
    assertEqual([data.todos.all(), data.settings.weekStart], [[todo], 1]);
  },

  'undo brings back what was deleted': () =>
    withApp({}, (app) => {
      app.store.commit([put('todos', todo)]);
      const undo = app.store.commit([drop('todos', todo.id)]);
      assertEqual(app.store.data().todos.all(), []);
      undo();
      assertEqual(app.store.data().todos.all(), [todo]);
    }),

  'an invalid record is never written': () =>
    withApp({}, async (app) => {
      const writing = app.store.commitDurably([put('todos', { ...todo, due: '2027-02-30' })]);
      assertEqual(await writing.catch(String), 'Error: A record does not fit the schema of todos');
      assertEqual(app.device.storage.rows[`todos/${todo.id}`], undefined);
    }),

  async 'a damaged row is never given out, and is set aside'() {
    const sound = aLeaveDay({ date: '2027-01-18' });
    const damaged = aLeaveDay({ date: '2027-01-19', amount: 7 });
    const rows = [sound, damaged].map((day) => toRow(put('leave', day)));
    await withApp({ storage: createFakeStorage(rows) }, async (app) => {
      assertEqual(app.store.data().leave.group('2027-01'), [sound]);
      await app.store.checkAll();
      const { setAside } = app.store.data();
      assertEqual(
        setAside.all().map(({ text }) => text),
        [rows[1].json],
      );
    });
  },
};
