import { shallow } from 'zustand/vanilla/shallow';
import { planSources, reminderPlan } from '../../calendar/reminders/reminderPlan.js';
import { oneAtATime } from '../../utils/oneAtATime.js';
import { translatorOf } from '../settings.js';
import { surroundingsOf } from '../surroundings.js';

// Lets a tap be drawn first, and a burst of edits end.
const SETTLE_MS = 300;
const RETRY_MS = 60_000;
// A phone drops or refuses a time that has passed when the call reaches it.
const TOO_CLOSE_MS = 5000;

const syncOfApp = new WeakMap();

const sourcesOf = (state) => [...planSources(state.data), ...surroundingsOf(state)];

// Resolves to whether the scheduler took every reminder.
async function replacePending({ device: { scheduler }, report }, plan) {
  const soonest = Date.now() + TOO_CLOSE_MS;
  const imminent = plan.find(({ at }) => at < soonest);
  // It cannot be set again once cancelled, so it rings a few seconds early instead of never.
  const ringsNow = imminent && (await scheduler.pending()).some(({ id }) => id === imminent.id);

  await scheduler.cancelAll();
  // All calls leave together, in case the app is suspended next.
  const results = await Promise.allSettled([
    ringsNow && scheduler.showNow(imminent),
    ...plan.filter((each) => each !== imminent).map((each) => scheduler.schedule(each)),
  ]);
  const refusals = results.filter(({ status }) => status === 'rejected');
  for (const { reason } of refusals) report(reason);
  return refusals.length === 0;
}

// Keeps the pending reminders equal to the plan. It tells the screens what it finds through
// `notificationPermission` and `lastRebuild` in the store.
export function followReminders(app) {
  const { store, device } = app;
  const { scheduler } = device;
  const inTurn = oneAtATime();
  let sources = sourcesOf(store.getState());
  // What the scheduler is known to hold. Null forces a rebuild.
  let held = null;
  let timer = null;
  let stopped = false;

  async function rebuild() {
    const permission = await scheduler.permission();
    if (stopped) return;
    if (permission !== store.getState().notificationPermission) {
      store.setState({ notificationPermission: permission });
    }

    const t = translatorOf(store.getState());
    const granted = permission === 'granted';
    const plan = granted
      ? reminderPlan(store.data(), { now: Date.now(), capacity: scheduler.capacity, t })
      : [];
    const wanted = JSON.stringify([granted, t.lng, plan]);
    if (wanted === held) return;

    if (granted) {
      await scheduler.nameChannel(t('reminders.title'));
      // Only a bonus, so its failure changes nothing.
      device.backgroundTask.register().catch(app.report);
    }
    finish((await replacePending(app, plan)) ? wanted : null);
  }

  function finish(nowHeld) {
    held = nowHeld;
    store.setState({ lastRebuild: { complete: held !== null } });
    if (held === null && timer === null) syncIn(RETRY_MS);
  }

  function sync({ afresh = false } = {}) {
    clearTimeout(timer);
    timer = null;
    return inTurn(() => {
      if (afresh) held = null;
      return rebuild().catch((error) => {
        app.report(error);
        finish(null);
      });
    });
  }

  function syncIn(delay) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => sync(), delay);
  }

  const stops = [
    store.subscribe((state) => {
      const previous = sources;
      sources = sourcesOf(state);
      if (!shallow(previous, sources)) syncIn(SETTLE_MS);
    }),
    // Android can lose alarms that it still lists as pending.
    device.lifecycle.onForeground(() => sync({ afresh: true })),
    // Timers stand still in the background.
    device.lifecycle.onBackground(() => timer !== null && sync()),
  ];
  syncOfApp.set(app, sync);
  syncIn(SETTLE_MS);

  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

// Reads the permission and catches up without the usual pause. It never rejects.
export const syncReminders = (app) => syncOfApp.get(app)?.();

// For the background task, which may find the data not loaded yet. Resolves to whether it worked.
export async function topUpReminders(app) {
  await app.start();
  if (app.store.getState().status !== 'ready') return false;
  await syncReminders(app);
  return app.store.getState().lastRebuild.complete;
}
