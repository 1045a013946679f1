import * as v from 'valibot';
import { namedInBothLanguages } from '../../calendar/holidays/bothLanguages.js';
import { nationalHolidaysOf } from '../../calendar/holidays/holidays.js';
import { putsOf, setting } from '../../store/changes.js';
import { date } from '../../store/schemas/fields.js';
import { groupInto, range, sortedBy } from '../../utils/collections.js';
import { yearOf } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { keepingTurns } from '../rota/closedDays.js';

const YEARS_EITHER_SIDE = 2;
const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

const trimmed = v.pipe(v.string(), v.trim());
const REPLY = v.array(
  v.object({ date, name: v.pipe(trimmed, v.nonEmpty()), nameJa: v.nullish(trimmed) }),
);

// A fetch that fails in any way, a single bad record included, gives no holidays.
async function fetchHolidays({ store, device, report }) {
  const year = yearOf(store.getState().today);
  const years = range(year - YEARS_EITHER_SIDE, year + YEARS_EITHER_SIDE);
  // eslint-disable-next-line no-restricted-syntax -- Being offline is no fault of the app's.
  const fetched = await device.holidayFeed.fetchYears(years).catch(() => []);
  const reply = v.safeParse(REPLY, fetched);
  if (reply.success) return reply.output.map(namedInBothLanguages);
  report(new Error('The holiday feed gave something other than holidays'));
  return [];
}

// Nearly every refresh brings what is already shown, and that should redraw nothing.
function changedYears(data, fetched) {
  const inOrder = sortedBy(fetched, (holiday) => holiday.date);
  return [...groupInto(inOrder, (holiday) => yearOf(holiday.date))]
    .map(([year, holidays]) => ({ year, holidays }))
    .filter(({ year, holidays }) => !isSame(holidays, nationalHolidaysOf(data, year)));
}

// Replaces the years that the feed covers. Unless `updated` is true, nothing has changed.
export async function refreshHolidays(app) {
  const { store, device } = app;
  const fetched = device.holidayFeed.hasAddress ? await fetchHolidays(app) : [];
  if (fetched.length === 0 || store.getState().status !== 'ready') return { updated: false };
  const years = putsOf({ holidayYears: changedYears(store.data(), fetched) });
  store.commit([
    ...keepingTurns(store.getState(), years),
    setting('holidaysUpdatedAt', new Date().toISOString()),
  ]);
  return { updated: true };
}

// In either direction, so that a clock which once ran ahead cannot stop refreshes for good.
const isWithin = (span, instant) =>
  instant !== null && Math.abs(Date.now() - new Date(instant)) < span;

// Refreshes weekly. After a failure it tries again at the next launch, or an hour later.
export function followHolidayFeed(app) {
  let triedAt = null;
  function refreshIfDue() {
    const { holidaysUpdatedAt } = app.store.data().settings;
    if (isWithin(WEEK_MS, holidaysUpdatedAt) || isWithin(HOUR_MS, triedAt)) return;
    triedAt = Date.now();
    refreshHolidays(app);
  }
  refreshIfDue();
  return app.device.lifecycle.onForeground(refreshIfDue);
}
