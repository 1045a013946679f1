import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium.js';
import {
  DEV_SERVER,
  PRODUCTION_BUILD,
  RELEASES_PORT,
  STAND_IN_BUILD,
} from './test/browser/support/sites.js';

// APP_URL points the tests at an app that is already running, such as `npm run dev`.
// Nothing is built or started then.
const APP_URL = process.env.APP_URL;

const production = { name: 'production', ...PRODUCTION_BUILD, testMatch: 'production.spec.js' };
const devServer = { name: 'dev server', ...DEV_SERVER, testMatch: 'devServer.spec.js' };
const releases = {
  name: 'releases',
  origin: `http://localhost:${RELEASES_PORT}`,
  testMatch: 'releases.spec.js',
};
const app = { name: 'app', ...STAND_IN_BUILD, testIgnore: 'builds/*' };

function chooseSites() {
  if (APP_URL) return [devServer, app];
  // These compile the whole app once more, so each runs only when asked for, and then alone.
  if (process.env.TEST_SITE) return [{ production, devServer, releases }[process.env.TEST_SITE]];
  return [app];
}
const sites = chooseSites();

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    // Nothing slides, so no test can race it. Those that are about motion turn it back on.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-gpu'] },
  },
  projects: sites.map(({ name, origin, testMatch, testIgnore }) => ({
    name,
    testMatch,
    testIgnore,
    use: { baseURL: APP_URL ?? origin },
  })),
  webServer: APP_URL
    ? []
    : sites.flatMap(({ server }) => (server ? { ...server, timeout: 400_000 } : [])),
});
