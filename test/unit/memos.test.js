import { memoPage, memoTitle } from '../../src/calendar/memos.js';
import { translatorFor } from '../../src/i18n/index.js';
import { clearMemo, renameMemo, writeMemo } from '../../src/services/memos.js';
import { restartTestApp, startTestApp } from '../support/testApp.js';

let app;
const page = (index) => memoPage(app.store.data(), index);

beforeEach(async () => {
  app = await startTestApp();
});

test('an empty title reverts to the default, in the language on show', () => {
  renameMemo(app, 1, ' Shopping ');
  expect(memoTitle(page(1), translatorFor('ja'))).toBe('Shopping');
  renameMemo(app, 1, '　');
  expect(memoTitle(page(1), translatorFor('en'))).toBe('Memo 2');
  expect(memoTitle(page(1), translatorFor('ja'))).toBe('メモ2');
});

test('a body has no cap and comes back exactly as typed', async () => {
  const body = `\n  {{braces}} <b>"\0"</b> 👨‍👩‍👧${'あ'.repeat(1_000_000)}\n`;
  writeMemo(app, 2, body);
  app = await restartTestApp(app);
  expect(page(2).body === body).toBe(true);
  expect(page(0).body).toBe('');
});

test('saving the same text again changes nothing', () => {
  writeMemo(app, 0, 'Milk');
  const before = app.store.data();
  writeMemo(app, 0, 'Milk');
  expect(app.store.data()).toBe(before);
});

test('clearing keeps the page and its title, and a second tap offers no empty Undo', () => {
  renameMemo(app, 0, 'Shopping');
  writeMemo(app, 0, 'Milk');
  const { undo } = clearMemo(app, 0);
  expect(page(0)).toMatchObject({ title: 'Shopping', body: '' });
  expect(clearMemo(app, 0)).toEqual({});
  undo();
  expect(page(0).body).toBe('Milk');
});

test('undoing a clear keeps what was written since', () => {
  writeMemo(app, 0, 'Milk');
  const { undo } = clearMemo(app, 0);
  writeMemo(app, 0, 'Eggs');
  undo();
  expect(page(0).body).toBe('Milk\nEggs');
});
