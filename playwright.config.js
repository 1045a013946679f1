import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium.js';

// APP_URL points the tests at an app that is already running, such as `npm run dev`.
const APP_URL = process.env.APP_URL;
const PORT = 8790;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    launchOptions,
  },
  webServer: APP_URL
    ? undefined
    : {
        command: `npm run -s build:dev && npx sirv dev/dist --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 300_000,
      },
});
