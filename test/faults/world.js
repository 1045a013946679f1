import { setImmediate as promisesToSettle } from 'node:timers/promises';
import { createApp } from '../../src/services/app.js';
import { recoverPhoto } from '../../src/services/photos/photoRecovery.js';
import { createDice } from './dice.js';
import {
  expectEveryPhotoFile,
  expectPendingToEqualPlan,
  expectWholeRecords,
} from './invariants.js';
import { createModel } from './model.js';
import { createPhone } from './phone.js';

// Longer than any of the app's retries, and then a moment for what those set off.
const QUIET_SPELLS_MS = [61_000, 1000, 1000];

const isOpen = (app) => app.store.getState().status === 'ready';

// One phone, the app that is running on it, and the model of what it should hold.
// `count(name)` tallies what has happened. After `install(phone)`, the first launch is slow.
export async function createWorld(count, install) {
  const phone = await createPhone({ chance: (rate) => world.dice.chance(rate), count });
  const model = createModel(await install?.(phone));
  if (install) phone.slow = ['database'];
  // Kept and thrown later, since the app would catch what is thrown inside it.
  const failures = [];
  let jobs = new Set();
  let isActing = false;
  let plannedAt;

  function watchedDevice() {
    const device = phone.connect();
    const { storage, scheduler } = device;
    async function apply(rows) {
      const moment = model.now();
      await storage.apply(rows);
      model.accept(moment, rows);
    }
    async function permission() {
      const answer = await scheduler.permission();
      plannedAt = Date.now();
      return answer;
    }
    return { ...device, storage: { ...storage, apply }, scheduler: { ...scheduler, permission } };
  }

  function watchSlowWork({ data }, previous) {
    if (isActing || previous.status !== 'ready' || data === previous.data) return;
    try {
      model.afterSlowWork(data);
    } catch (error) {
      failures.push(error);
    }
  }

  async function launch() {
    const app = createApp(watchedDevice());
    Object.assign(world, { app, undo: null });
    jobs = new Set();
    plannedAt = undefined;
    app.store.subscribe(watchSlowWork);
    // As if the user pressed "Try again" after each failed read.
    while (!isOpen(app)) await app.start();

    count('restarts checked');
    if (model.afterRestart(world.data())) count('restarts that lost only unaccepted actions');
    expectWholeRecords(world.data());
    expectEveryPhotoFile(world.data(), phone);
    await recoverPhoto(app);
  }

  const world = {
    phone,
    model,
    count,
    dice: createDice(0),
    backups: [],
    data: () => world.app.store.data(),
    // A user can only wait while the app loads or restores.
    canAct: () => isOpen(world.app) && model.restoring === null && model.importing === null,

    // Work that goes on while later steps are taken.
    start(job) {
      const ofThisRun = jobs.add(job);
      job.catch((error) => failures.push(error)).then(() => ofThisRun.delete(job));
    },

    // Gives whether the action changed the data there and then.
    act(action) {
      const before = world.data();
      isActing = true;
      const result = action(world);
      isActing = false;
      model.afterAction(world.data());
      if (result?.then) world.start(result);
      if (result?.undo) world.undo = result.undo;
      return world.data() !== before;
    },

    async wait(ms) {
      jest.advanceTimersByTime(ms);
      phone.scheduler.deliverDue();
      await promisesToSettle();
      if (failures.length > 0) throw failures[0];
    },

    async restart() {
      for (const part of phone.bridge.waitingParts()) count(`kills during ${part} calls`);
      if (model.restoring) count('kills during a restore');
      await phone.killApp();
      world.start(launch());
    },

    // Suspends the faults until the app has nothing left to do, and checks all that it must hold.
    async catchUp() {
      const { slow, failing } = phone;
      Object.assign(phone, { slow: [], failing: [] });
      do {
        phone.bridge.waitingParts().forEach(phone.bridge.letThrough);
        await world.wait(0);
      } while (phone.bridge.waitingParts().length > 0);
      for (const ms of QUIET_SPELLS_MS) await world.wait(ms);

      expect({ unfinishedJobs: jobs.size }).toEqual({ unfinishedJobs: 0 });
      model.expectAllStored(await phone.storedRows());
      expectWholeRecords(world.data());
      expectEveryPhotoFile(world.data(), phone);
      expectPendingToEqualPlan(world.app.store.getState(), phone, plannedAt);
      if (phone.scheduler.phone.getState().pending.length > 0) count('plans compared');
      Object.assign(phone, { slow, failing });
    },
  };

  world.start(launch());
  await world.wait(0);
  return world;
}
