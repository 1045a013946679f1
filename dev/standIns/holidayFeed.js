import { bundledHolidays } from '../../src/calendar/holidays/bundledHolidays.js';
import { createHolidayFeed } from '../../src/device/holidayFeed.js';

export const STAND_IN_ADDRESS = 'https://feed.invalid';

// Each stands in for `fetch`, so the app's real client runs on top of it.
export const FEED_ANSWERS = {
  async list(url) {
    const years = new URL(url).searchParams.get('years').split(',');
    return new Response(JSON.stringify(years.flatMap((year) => bundledHolidays(Number(year)))));
  },
  timeout: (url, { signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The request was cancelled')));
    }),
  500: async () => new Response('Internal Server Error', { status: 500 }),
  offline: () => Promise.reject(new TypeError('Network request failed')),
};

// A browser's offline switch counts as airplane mode. A computer that never had a network does not.
const startedOnline = globalThis.navigator?.onLine;
const wentOffline = () => startedOnline && !globalThis.navigator.onLine;

export const createStandInFeed = (answer) =>
  createHolidayFeed(STAND_IN_ADDRESS, (url, options) =>
    FEED_ANSWERS[wentOffline() ? 'offline' : answer()](url, options),
  );
