import { createHolidayFeed } from '../../../src/device/holidayFeed.js';

test.each(['', '/', '/holidays', '/holidays/'])(
  'an address that ends in "%s" is asked for the years past any cache, and sent nothing else',
  async (ending) => {
    const request = jest.fn(async () => new Response('[]'));
    await createHolidayFeed(`https://feed.invalid${ending}`, request).fetchYears([2026, 2027]);
    expect(request.mock.calls).toEqual([
      [
        'https://feed.invalid/holidays?years=2026,2027',
        {
          headers: { 'Cache-Control': 'no-cache' },
          credentials: 'omit',
          signal: expect.any(AbortSignal),
        },
      ],
    ]);
  },
);
