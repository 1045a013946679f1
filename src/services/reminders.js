import { sortedBy } from '../utils/collections.js';
import { isDate } from '../utils/dates.js';
import { syncReminders } from './reminderSync.js';
import { changeSetting, translatorOf } from './settings.js';

const TAPS_REMEMBERED = 50;

// Shows the system's prompt if it may still be shown. Resolves to whether reminders can ring.
export async function askToRemind(app) {
  const { store, device } = app;
  try {
    if ((await device.scheduler.permission()) === 'undetermined') {
      await device.scheduler.nameChannel(translatorOf(store.getState())('reminders.title'));
      await device.scheduler.askPermission();
    }
  } catch {
    // The permission stays as it was, and the banner offers to ask again.
  }
  await syncReminders(app);
  return store.getState().notificationPermission === 'granted';
}

// Shown at once and never pending, so no rebuild cancels it and it takes no reminder's place.
// Resolves to 'sent', 'notAllowed' or 'failed'.
export async function sendTestReminder(app) {
  if (!(await askToRemind(app))) return 'notAllowed';
  const state = app.store.getState();
  const t = translatorOf(state);
  try {
    await app.device.scheduler.showNow({
      id: `test-${app.device.newId()}`,
      date: state.today,
      title: t('reminders.test.title'),
      body: t('reminders.test.body'),
    });
    return 'sent';
  } catch {
    return 'failed';
  }
}

// Soonest first. Android goes on listing a reminder whose alarm it has lost.
export async function pendingReminders({ device }) {
  const toCome = (await device.scheduler.pending()).filter(({ at }) => at > Date.now());
  return sortedBy(toCome, ({ at }) => at);
}

// Calls `openDay` once for each tapped reminder. Android can replay an old tap at a later launch,
// so the ids are stored. Returns a function that stops it.
export const followReminderTaps = (app, openDay) =>
  app.device.scheduler.onTap(({ id, date }) => {
    const { openedReminders } = app.store.data().settings;
    if (!isDate(date) || openedReminders.includes(id)) return;
    changeSetting(app, 'openedReminders', [...openedReminders, id].slice(-TAPS_REMEMBERED));
    openDay(date);
  });
