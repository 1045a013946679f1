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
