import { FEED_ANSWERS } from '../../../dev/standIns/holidayFeed.js';
import { nationalHolidayOn } from '../../../src/calendar/holidays/holidays.js';
import { refreshHolidays } from '../../../src/services/holidays/holidayRefresh.js';
import { createFakeHolidayFeed } from '../../fakes/holidayFeed.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const NOW = '2027-01-07T01:00:00.000Z';
const HOUR_MS = 3_600_000;
const MOVED = { date: '2027-07-22', name: 'Marine Day' };

const replying = (text) => async () => new Response(text);
const listing = (...records) => replying(JSON.stringify(records));
const settle = () => jest.advanceTimersByTimeAsync(0);
const updatedAt = (app) => app.store.data().settings.holidaysUpdatedAt;
const holidayOn = (app, date) => nationalHolidayOn(app.store.data(), date);

async function launch(answer) {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  const feed = createFakeHolidayFeed(answer);
  const app = await startTestApp({ holidayFeed: feed });
  await settle();
  return { app, feed };
}

async function returnAfter(hours, app) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  app.device.lifecycle.comeToForeground();
  await settle();
}

test('without an address nothing is requested or written, and the bundled holidays serve', async () => {
  const { app, feed } = await launch();
  expect(await refreshHolidays(app)).toEqual({ updated: false });
  expect(feed.requests).toEqual([]);
  expect(app.device.storage.batches).toEqual([]);
  expect(holidayOn(app, '2027-01-11').name).toBe('Coming of Age Day');
});

test('a launch asks for five years, and stores none that it already has right', async () => {
  const { app, feed } = await launch('list');
  expect(feed.requests).toEqual(['https://feed.invalid/holidays?years=2025,2026,2027,2028,2029']);
  expect(updatedAt(app)).toBe(NOW);
  expect(app.store.data().holidayYears.size).toBe(0);
});

test('only the years in the reply are replaced, with Japanese names, for good', async () => {
  const { app: first, feed } = await launch(listing(MOVED));
  feed.answer = listing({ date: '2028-06-10', name: 'Time Day', nameJa: '時の記念日', extra: 1 });
  await refreshHolidays(first);

  const app = await restartTestApp(first);
  expect(holidayOn(app, '2027-07-22')).toEqual({ ...MOVED, nameJa: '海の日' });
  expect(holidayOn(app, '2027-07-19')).toBeNull();
  expect(holidayOn(app, '2028-06-10').nameJa).toBe('時の記念日');
  expect(holidayOn(app, '2026-07-20').name).toBe('Marine Day');

  feed.answer = 'list';
  await refreshHolidays(app);
  expect(holidayOn(app, '2027-07-22')).toBeNull();
});

test('it refreshes by itself at most weekly, and whenever it is asked', async () => {
  const { app: first, feed } = await launch('list');
  const app = await restartTestApp(first);
  await returnAfter(7 * 24 - 1, app);
  expect(feed.requests).toHaveLength(1);
  await returnAfter(1, app);
  expect(feed.requests).toHaveLength(2);
  expect(await refreshHolidays(app)).toEqual({ updated: true });
  expect(feed.requests).toHaveLength(3);
});

test('a clock that is set back from the future does not stop refreshes', async () => {
  const { app, feed } = await launch('list');
  await returnAfter(-365 * 24, app);
  expect(feed.requests).toHaveLength(2);
});

test('after a failure it waits an hour', async () => {
  const { app, feed } = await launch('500');
  feed.answer = 'list';
  await returnAfter(0.5, app);
  expect(updatedAt(app)).toBeNull();
  await returnAfter(0.5, app);
  expect(updatedAt(app)).toBe('2027-01-07T02:00:00.000Z');
});

test.each([
  ['being offline', 'offline'],
  ['a 500', '500'],
  ['a 404 with a list', async () => new Response(JSON.stringify([MOVED]), { status: 404 })],
  ["a captive portal's page", replying('<!doctype html><title>Sign in to Wi-Fi</title>')],
  ['an object', replying('{"holidays":[]}')],
  ['a reply that was cut short', replying('[{"date":"2027-01-01","name":"New')],
  ['an impossible date', listing(MOVED, { date: '2026-02-30', name: 'Nonsense Day' })],
  ['a blank name', listing(MOVED, { date: '2026-02-11', name: ' ' })],
  ['an empty list', listing()],
])('%s changes nothing', async (_, answer) => {
  const { app, feed } = await launch('list');
  const before = app.store.data();
  feed.answer = answer;
  expect(await refreshHolidays(app)).toEqual({ updated: false });
  expect(app.store.data()).toBe(before);
});

test.each([
  ['a reply', 'timeout'],
  ['a body', async (...request) => ({ ok: true, json: () => FEED_ANSWERS.timeout(...request) })],
])('it gives up on %s after ten seconds, and changes nothing', async (_, answer) => {
  const { app, feed } = await launch('list');
  const before = app.store.data();
  const ended = jest.fn();
  feed.answer = answer;
  refreshHolidays(app).then(ended);

  await jest.advanceTimersByTimeAsync(9999);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalledWith({ updated: false });
  expect(app.store.data()).toBe(before);
});
