import { createStore } from '../store/store.js';
import { followUnbackedChanges } from './backup/backupHint.js';
import { followRestores } from './backup/beforeRestore.js';
import { createErrorReporting } from './errorReporting.js';
import { followHolidayFeed } from './holidays/holidayRefresh.js';
import { sweepAfterStart } from './photos/strayPhotoFiles.js';
import { followReminders, topUpReminders } from './reminders/reminderSync.js';
import { followSurroundings, readSurroundings } from './surroundings.js';
import { entryForNow, followWidget } from './widgetSync.js';

const saveOnBackground = ({ store, device }) => device.lifecycle.onBackground(store.flush);

// Each starts once the data has loaded, and returns a function that stops it.
const FOLLOWERS = [
  followSurroundings,
  saveOnBackground,
  followReminders,
  followWidget,
  followHolidayFeed,
  sweepAfterStart,
  followRestores,
  followUnbackedChanges,
];

// The running app, which every service takes as its first argument.
export function createApp(device) {
  const store = createStore(device.storage, readSurroundings(device), (error) => app.report(error));
  let starting = null;
  let stops = [];

  async function load() {
    await store.open();
    if (store.getState().status === 'ready') stops = FOLLOWERS.map((follow) => follow(app));
    else starting = null;
  }

  const app = {
    device,
    store,
    report: createErrorReporting(store, device.errorReporter),
    // Loads once, however often it is called. After a failed read it tries again.
    start: () => (starting ??= load()),
    stop() {
      stops.splice(0).forEach((stop) => stop());
      store.close();
    },
  };
  device.backgroundTask.onWake(() => topUpReminders(app));
  device.widget?.onUpdate(() => entryForNow(app));
  return app;
}
