const TIMEOUT_MS = 10_000;

// Offline, a cached reply would pass for a refresh. A phone's fetch knows only the header.
const FROM_THE_FEED_ITSELF = globalThis.document
  ? { cache: 'no-cache' }
  : { headers: { 'Cache-Control': 'no-cache' } };

// `address` is where the feed is hosted, with or without the closing /holidays.
export function createHolidayFeed(address, request = fetch) {
  return {
    hasAddress: Boolean(address),

    // Resolves to the reply's JSON, unchecked. The time limit covers reading the body too.
    async fetchYears(years) {
      const host = address.replace(/\/(holidays\/?)?$/, '');
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const response = await request(`${host}/holidays?years=${years.join(',')}`, {
          ...FROM_THE_FEED_ITSELF,
          credentials: 'omit',
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`The holiday feed answered ${response.status}`);
        return await response.json();
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
