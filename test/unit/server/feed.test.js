import { createFeed } from '../../../server/feed.js';
import { bundledHolidays } from '../../../src/calendar/holidays/bundledHolidays.js';
import { range } from '../../../src/utils/collections.js';

const feed = createFeed();

test("it answers the app's own holidays, once each and in order", async () => {
  const holidays = await (await feed.request('/holidays?years=2026, 2025&years=2026')).json();
  expect(holidays).toEqual([2025, 2026].flatMap(bundledHolidays));
  expect(holidays[1]).toEqual({
    date: '2025-01-13',
    name: 'Coming of Age Day',
    nameJa: '成人の日',
  });
});

test('any origin may read and cache it, and revalidate for free', async () => {
  const first = await feed.request('/holidays?years=2027');
  const again = await feed.request('/holidays?years=2027', {
    headers: { 'If-None-Match': first.headers.get('ETag') },
  });
  expect([first.status, again.status]).toEqual([200, 304]);
  for (const { headers } of [first, again]) {
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(headers.get('Cache-Control')).toBe('public, max-age=3600');
  }
});

test.each([
  ['/holidays', 400, 'The years parameter is required'],
  ['/holidays?years=', 400, 'The years parameter is required'],
  ['/holidays?years=2025,next', 400, '"next" is not a year'],
  ['/holidays?years=2025,', 400, '"" is not a year'],
  ['/holidays?years=2e3', 400, '"2e3" is not a year'],
  ['/holidays?years=2100', 400, '"2100" is not a year from 1949 to 2099'],
  [`/holidays?years=${range(2020, 2030)}`, 400, 'at most 10 years'],
  ['/', 404, 'Try /holidays?years='],
])('%s gets a %i that says why', async (path, status, reason) => {
  const response = await feed.request(path);
  expect(response.status).toBe(status);
  expect(response.headers.get('Cache-Control')).toBeNull();
  expect((await response.json()).error).toContain(reason);
});
