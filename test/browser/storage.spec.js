import { drop, put } from '../../src/store/changes.js';
import { range } from '../../src/utils/collections.js';
import { aTodo } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('many records, then edits and deletions, reach another tab and survive a restart', async ({
  page,
  user,
  otherTab,
}) => {
  const commit = (changes) =>
    page.evaluate((each) => globalThis.dev.app.store.commitDurably(each), changes);
  const textsIn = async (tab) => (await tab.stored('todos')).map(({ text }) => text).sort();
  const todos = range(1, 600).map((number) => aTodo({ text: `Item ${number}` }));
  await user.open();
  await otherTab.open();

  await commit(todos.map((todo) => put('todos', todo)));
  await expect.poll(() => textsIn(otherTab)).toHaveLength(600);
  await commit(todos.slice(3).map(({ id }) => drop('todos', id)));
  await commit([put('todos', { ...todos[0], text: 'Changed' }), drop('todos', todos[1].id)]);

  await expect.poll(() => textsIn(otherTab)).toEqual(['Changed', 'Item 3']);
  await user.restart();
  expect(await textsIn(user)).toEqual(['Changed', 'Item 3']);
});

// Runs in the page. This is how format 1 lies in a browser, so it must never be edited.
function storeFormat1() {
  const leave = (date, amount) => JSON.stringify({ date, amount, half: null, note: '' });
  const dates = ['2027-01-18', '2027-01-19', '2027-01-20'];
  indexedDB.open('tsukimekuri', 1).onupgradeneeded = ({ target: { result: database } }) => {
    const lines = dates.map((date) => leave(date, 1)).join('\n');
    database
      .createObjectStore('packed')
      .put([{ kind: 'leave', keys: JSON.stringify(dates), lines }], 'all');
    const recent = database.createObjectStore('recent');
    recent.put({ kind: 'leave', key: dates[1], json: leave(dates[1], 0.5) }, `leave/${dates[1]}`);
    recent.put({ kind: 'leave', key: dates[2], json: null }, `leave/${dates[2]}`);
    recent.put(
      { kind: 'stamp', key: 'stamp', json: '{"format":1,"savedAt":"2027-01-07T01:00:00.000Z"}' },
      'stamp/stamp',
    );
    database.createObjectStore('log', { keyPath: 'number', autoIncrement: true });
    database.onversionchange = () => database.close();
  };
}

test('a browser database of format 1 opens whole, and stays so after a write', async ({
  page,
  user,
}) => {
  await page.addInitScript(storeFormat1);
  await user.openWith({ settings: { theme: 'dark' } });
  await user.restart();
  await expect(user.day('2027-01-18')).toHaveAccessibleName(/Paid leave · Full day/);
  await expect(user.day('2027-01-19')).toHaveAccessibleName(/Paid leave · Half day/);
  await expect(user.day('2027-01-20')).toHaveText('20');
});
