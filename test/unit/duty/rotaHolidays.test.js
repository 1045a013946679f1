import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { refreshHolidays } from '../../../src/services/holidays/holidayRefresh.js';
import { removeImport } from '../../../src/services/import/imports.js';
import { createFakeHolidayFeed } from '../../fakes/holidayFeed.js';
import { namesByDate } from '../../support/dutyApp.js';
import { importFile, moveToDay, startAppWith } from '../../support/importing.js';
import { aLineup, aRota, weekly } from '../../support/records.js';

const MONDAYS = aRota({
  schedule: scheduleOf([weekly(1)], { onHolidays: 'skip' }),
  rota: {
    lineups: [aLineup({ from: '2027-01-04', changes: 'occurrence', names: ['A', 'B', 'C'] })],
  },
});

function refreshWith(app, holidays) {
  app.device.holidayFeed = createFakeHolidayFeed(async () => Response.json(holidays));
  return refreshHolidays(app);
}

test.each([
  ['an import', (app) => importFile(app, '2027/2/1 臨時休業', { replaces: false })],
  ['removing an import', (app) => removeImport(app, app.store.data().imports.all()[0].id)],
  ['the feed', (app) => refreshWith(app, [{ date: '2027-01-01', name: '元日' }])],
])('a past holiday that comes or goes by %s changes no other day’s name', async (_, act) => {
  const app = await startAppWith({ rules: [MONDAYS] });
  await importFile(app, '2027/1/18 創立記念日');
  moveToDay(app, '2027-02-24');
  const names = () => namesByDate(app.store.data(), '2027-01-04', '2027-03-08');
  const before = names();

  await act(app);
  const after = names();
  expect(Object.keys(after)).not.toEqual(Object.keys(before));
  const isRenamed = (date) => date in before && after[date] !== before[date];
  expect(Object.keys(after).filter(isRenamed)).toEqual([]);
});
