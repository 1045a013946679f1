import { FEED_ANSWERS, STAND_IN_ADDRESS } from '../../dev/standIns/holidayFeed.js';
import { createHolidayFeed } from '../../src/device/holidayFeed.js';

// The real client on a fake network. `answer` names one of FEED_ANSWERS or is a `fetch`, and can
// be changed later. Without one, the feed has no address.
export function createFakeHolidayFeed(answer) {
  const feed = {
    answer,
    requests: [],
    ...createHolidayFeed(answer && STAND_IN_ADDRESS, (url, options) => {
      feed.requests.push(url);
      return (FEED_ANSWERS[feed.answer] ?? feed.answer)(url, options);
    }),
  };
  return feed;
}
