import { isReminderOn } from '../../calendar/reminders/notify.js';
import { wantsReminders } from '../../calendar/reminders/reminderPlan.js';
import { sortedBy } from '../../utils/collections.js';
import { isDate } from '../../utils/dates.js';
import { failure } from '../results.js';
import { changeSetting, translatorOf } from '../settings.js';
import { syncReminders } from './reminderSync.js';

const TAPS_REMEMBERED = 50;

// Shows the system's prompt if it may still be shown. Gives whether reminders are `allowed`.
export async function askToRemind(app) {
  const { store, device } = app;
  try {
    if ((await device.scheduler.permission()) === 'undetermined') {
      await device.scheduler.nameChannel(translatorOf(store.getState())('reminders.title'));
      await device.scheduler.askPermission();
    }
  } catch (error) {
    // The permission stays as it was, and the banner offers to ask again.
    app.report(error);
  }
  await syncReminders(app);
  return { allowed: store.getState().notificationPermission === 'granted' };
}

// Permission is asked when a reminder is saved, not while the user is still trying choices.
export function askOnceSaved(app, notify) {
  if (notify && isReminderOn(notify) && wantsReminders(app.store.data())) askToRemind(app);
}

// Shown at once and never pending, so no rebuild cancels it and it takes no reminder's place.
export async function sendTestReminder(app) {
  if (!(await askToRemind(app)).allowed) return failure('reminders.test.notAllowed');
  const state = app.store.getState();
  const t = translatorOf(state);
  try {
    await app.device.scheduler.showNow({
      id: `test-${app.device.newId()}`,
      date: state.today,
      title: t('reminders.test.title'),
      body: t('reminders.test.body'),
    });
    return { sent: true };
  } catch (error) {
    app.report(error);
    return failure('reminders.test.failed');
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
