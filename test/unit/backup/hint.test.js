import { backupHintOf, dismissBackupHint } from '../../../src/services/backup/backupHint.js';
import { changeSetting } from '../../../src/services/settings.js';
import { addTodo } from '../../../src/services/todos.js';
import { backUp, restore, startAppWith, startHousehold } from '../../support/backups.js';
import { restartTestApp } from '../../support/testApp.js';

let app;
const goTo = (today) => app.store.setState({ today });
const hintOn = (today) => backupHintOf({ data: app.store.data(), today });

beforeEach(async () => {
  app = await startAppWith({});
  goTo('2027-01-01');
});

test('it comes 90 days after the first change that no backup holds, also after a restart', async () => {
  addTodo(app, 'First');
  goTo('2027-03-01');
  addTodo(app, 'Second');
  app = await restartTestApp(app);
  expect(hintOn('2027-03-31')).toBeNull();
  expect(hintOn('2027-04-01')).toBe('2027-01-01');
});

test('it is said once, and again only for changes after the next backup', async () => {
  addTodo(app, 'First');
  dismissBackupHint(app);
  addTodo(app, 'Second');
  expect(hintOn('2030-01-01')).toBeNull();

  await backUp(app);
  expect(hintOn('2030-01-01')).toBeNull();
  goTo('2027-06-01');
  addTodo(app, 'Third');
  expect(hintOn('2030-01-01')).toBe('2027-06-01');
});

test('looking around and restoring a backup are no changes', async () => {
  changeSetting(app, 'monthView', 'journal');
  changeSetting(app, 'welcomeDismissed', true);
  await restore(app, await backUp(await startHousehold('old')));
  expect(app.store.data().todos.size).toBe(1);
  expect(hintOn('2030-01-01')).toBeNull();
});
