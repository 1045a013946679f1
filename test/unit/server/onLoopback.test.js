// The real server process, and the app's real client.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nationalHolidayOn } from '../../../src/calendar/holidays/holidays.js';
import { createHolidayFeed } from '../../../src/device/holidayFeed.js';
import { refreshHolidays } from '../../../src/services/holidays/holidayRefresh.js';
import { startTestApp } from '../../support/testApp.js';

const YEAR = new Date().getFullYear();
const folder = mkdtempSync(path.join(tmpdir(), 'holiday-feed-'));
let server;
let address;

const runFeed = (file, PORT = '0') =>
  spawn(process.execPath, ['server/index.js', path.join(folder, file)], {
    env: { ...process.env, HOST: '127.0.0.1', PORT },
  });

beforeAll(async () => {
  const rows = ['1/1,元日', '6/10,時の記念日', '11/23,勤労感謝の日'].map((row) => `${YEAR}/${row}`);
  writeFileSync(path.join(folder, 'new-law.csv'), rows.join('\n'));
  server = runFeed('new-law.csv');
  [address] = String(await once(server.stdout, 'data')).match(/http:\S+/);
});

afterAll(async () => {
  server.kill();
  await once(server, 'exit');
  rmSync(folder, { recursive: true });
});

test('a change in the law reaches the app with no release', async () => {
  const app = await startTestApp({ holidayFeed: createHolidayFeed(address) });
  expect(await refreshHolidays(app)).toEqual({ updated: true });

  const nameOn = (date) => nationalHolidayOn(app.store.data(), date)?.nameJa;
  expect(nameOn(`${YEAR}-06-10`)).toBe('時の記念日');
  expect(nameOn(`${YEAR}-02-11`)).toBeUndefined();
  expect(nameOn(`${YEAR + 1}-02-11`)).toBe('建国記念の日');
});

test.each(['/', '/holidays', '/holidays/'])('the address may end in %s', async (ending) => {
  expect(await createHolidayFeed(address + ending).fetchYears([YEAR])).toHaveLength(3);
});

test("the client takes the server's refusal as a failure", async () => {
  await expect(createHolidayFeed(address).fetchYears([12])).rejects.toThrow('answered 400');
});

test.each([
  ['missing.csv', '0', /^Cannot serve .*missing\.csv.*no such file/],
  ['new-law.csv', 'eighty', /^PORT must be a number/],
])('with %s on port %s it stops and says why', async (file, port, message) => {
  const refused = runFeed(file, port);
  const [[said], [code]] = await Promise.all([once(refused.stderr, 'data'), once(refused, 'exit')]);
  expect(String(said)).toMatch(message);
  expect(code).toBe(1);
});
