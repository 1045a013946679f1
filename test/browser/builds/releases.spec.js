// Production builds, the real feed and a mock Sentry, all on loopback.

import { serve } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import sirv from 'sirv';
import { createFeed } from '../../../server/feed.js';
import { ROUTES } from '../../support/routes.js';
import { expect, test as base } from '../support/fixtures.js';
import { FEED_PORT, RELEASES, RELEASES_PORT, SENTRY_PORT } from '../support/sites.js';

async function stop(server) {
  if (!server.listening) return;
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

const test = base.extend({
  // Going offline stops the servers, as the browser's own switch does not reach a service worker.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  hosts: async ({}, provide) => {
    const reports = [];
    let files;
    const servers = [
      createServer((request, response) => files(request, response)).listen(
        RELEASES_PORT,
        'localhost',
      ),
      serve({ fetch: createFeed().fetch, port: FEED_PORT, hostname: 'localhost' }),
      createServer(async (request, response) => {
        reports.push(await text(request));
        response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
      }).listen(SENTRY_PORT, 'localhost'),
    ];
    await Promise.all(servers.map((server) => once(server, 'listening')));
    const goOffline = () => Promise.all(servers.map(stop));
    function publish({ folder }) {
      files = sirv(folder, { single: true, maxAge: 0 });
    }
    await provide({ reports, publish, goOffline });
    await goOffline();
  },
});

test.describe.configure({ mode: 'default' });
test.use({ expectedComplaint: /ERR_CONNECTION_REFUSED|Hanako/ });

const untilKeptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const ROUTES_WITHOUT_RECORDS = ROUTES.filter(
  ({ path }) => !/id=|^\/(photo|leave\/form|rule\/rotation)/.test(path),
);
const REFRESH = /^Refresh holiday data/;

test('it can be installed, and offline it reloads, opens any route and makes a backup', async ({
  hosts,
  page,
  user,
}) => {
  hosts.publish(RELEASES.plain);
  await user.open('/memo');
  await user.field('Memo text').fill('Milk');
  await expect(user.text(/^Edited/)).toBeVisible();
  await untilKeptOffline(page);
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await browser.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    data: expect.stringContaining('"display":"standalone"'),
  });

  await hosts.goOffline();
  await page.reload();
  await expect(user.field('Memo text')).toHaveValue('Milk');
  for (const route of ROUTES_WITHOUT_RECORDS) await user.visit(route);
  await user.open('/settings/backup');
  const download = page.waitForEvent('download');
  await user.button('Create backup').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});

// Runs in the page, and leaves out the scripts that the page itself names.
const countFetchedScripts = () =>
  new Promise((resolve) => {
    new PerformanceObserver((list) => {
      const scripts = list.getEntries().filter(({ name }) => name.endsWith('.js'));
      resolve(scripts.length - document.querySelectorAll('script[src]').length);
    }).observe({ type: 'resource', buffered: true });
  });

test.describe('before there is a service worker', () => {
  test.use({ serviceWorkers: 'block', expectedComplaint: /REFUSED|registration blocked/ });

  test('the other screens follow Month, and then open offline', async ({ hosts, page, user }) => {
    hosts.publish(RELEASES.plain);
    await user.open();
    // Each file in a folder of app/ has a script of its own.
    const laterCount = ROUTES.filter(({ file }) => file.includes('/')).length;
    await expect.poll(() => page.evaluate(countFetchedScripts)).toBe(laterCount);
    await hosts.goOffline();
    for (const route of ROUTES_WITHOUT_RECORDS) await user.goTo(route.path, route.heading);
  });

  test('a screen that did not arrive says so, and opens on "Try again"', async ({
    hosts,
    page,
    user,
  }) => {
    hosts.publish(RELEASES.plain);
    await page.route('**/garbage-*.js', (route) => route.abort('connectionrefused'));
    await user.open();
    await user.button(/Add garbage days/).click();
    await expect(user.heading('No connection')).toBeFocused();
    await page.unrouteAll();
    await user.button('Try again').click();
    await expect(user.heading('Garbage days')).toBeFocused();
  });
});

test('a new release shows at the next load, and the old one never comes back', async ({
  hosts,
  page,
  user,
}) => {
  hosts.publish(RELEASES.plain);
  await user.open('/settings');
  await expect(user.text(/^Built into the app/)).toBeVisible();
  await untilKeptOffline(page);

  hosts.publish(RELEASES.connected);
  await user.open('/');
  await user.goTo('/settings', 'Settings');
  await expect(user.button(REFRESH)).toBeVisible();
  await hosts.goOffline();
  await user.open('/settings');
  await expect(user.button(REFRESH)).toBeVisible();
});

// Runs in the page.
async function markDataAs(format) {
  const opening = indexedDB.open('tsukimekuri');
  await new Promise((opened) => opening.addEventListener('success', opened));
  const transaction = opening.result.transaction('recent', 'readwrite');
  const header = { kind: 'stamp', key: 'stamp', json: JSON.stringify({ format }) };
  transaction.objectStore('recent').put(header, 'stamp/stamp');
  await new Promise((done) => transaction.addEventListener('complete', done));
}

test('an old release that meets newer data fetches the new one on "Try again"', async ({
  hosts,
  page,
  user,
}) => {
  hosts.publish(RELEASES.plain);
  await user.open('/settings');
  await untilKeptOffline(page);
  await page.evaluate(markDataAs, 99);
  await page.reload();
  await expect(user.heading('Your data is from a newer version')).toBeVisible();

  hosts.publish(RELEASES.connected);
  // Both builds have one format, so the data is put back to one that the second can open.
  await page.evaluate(markDataAs, 1);
  await user.button('Try again').click();
  await expect(user.button(REFRESH)).toBeVisible();
});

test('Acceptance check 10 with the real feed: no cache answers for it offline', async ({
  hosts,
  page,
  user,
}) => {
  hosts.publish(RELEASES.connected);
  await user.open('/settings');
  const refresh = user.button(REFRESH);
  await expect(refresh).toContainText('Last updated: Jan 7, 2027');
  await page.clock.setSystemTime(new Date('2027-01-08T10:00:00+09:00'));
  await refresh.click();
  await expect(refresh).toContainText('Last updated: Jan 8, 2027');

  await untilKeptOffline(page);
  await hosts.goOffline();
  await page.clock.setSystemTime(new Date('2027-01-09T10:00:00+09:00'));
  const refused = page.waitForEvent('requestfailed', (each) => each.url().includes('/holidays'));
  await refresh.click();
  await refused;
  await expect(refresh).toHaveAttribute('aria-busy', 'false');
  await expect(refresh).toContainText('Last updated: Jan 8, 2027');
});

test('Sentry gets caught and uncaught errors without their text, and nothing after an opt-out', async ({
  hosts,
  page,
  user,
}) => {
  const reportedTypes = () =>
    hosts.reports.map((body) => JSON.parse(body.split('\n')[2]).exception.values[0].type);
  const throwUncaught = (type) =>
    page.addScriptTag({
      content: `{
        const error = new ${type}('memo:\\n at Hanako:10:30\\nHanako@example:1');
        error.stack;
        error.message = 'Hanako, rewritten';
        throw error;
      }
      //# sourceURL=${new URL('/screen.js', page.url())}`,
    });
  const reporting = page.getByRole('switch', { name: /^Error reporting/ });

  hosts.publish(RELEASES.connected);
  await user.open('/settings');
  await page.waitForFunction(() => globalThis.__SENTRY__);
  await reporting.click();
  await throwUncaught('RangeError');
  await reporting.click();
  await throwUncaught('URIError');
  await expect.poll(reportedTypes).toEqual(['URIError']);

  await page.evaluate(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('Hanako', 'QuotaExceededError');
    };
  });
  await user.goTo('/memo', 'Memo');
  await user.field('Memo text').fill('Hanako');
  await expect.poll(reportedTypes).toEqual(['URIError', 'QuotaExceededError']);
  expect(hosts.reports.join()).not.toContain('Hanako');
});
