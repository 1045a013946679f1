import { askToRemind } from '../../src/services/reminders/reminders.js';
import { restore, restoreAndUndo } from './backupActions.js';
import { PARTS } from './phone.js';
import { USER_ACTIONS } from './userActions.js';

const HOUR_MS = 3_600_000;
const ZONES = ['Asia/Tokyo', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'America/New_York'];

const actionNamed = (name) => USER_ACTIONS[name][1];

const someParts = (dice) => PARTS.filter((part) => dice.chance(part === 'database' ? 0.5 : 0.25));

// The user leaves the app, changes something in the system's settings, and comes back.
const inSystemSettings = (change) => async (world) => {
  const { lifecycle } = world.app.device;
  lifecycle.goToBackground();
  await world.wait(0);
  change(world);
  lifecycle.comeToForeground();
};

export async function answerSlowCalls(
  { phone: { bridge }, dice, wait },
  turns = dice.pick([1, 3, 10, 40]),
) {
  for (let left = turns; left > 0; left -= 1) {
    const part = dice.pick(bridge.waitingParts());
    if (!part) return;
    bridge.letThrough(part);
    await wait(0);
  }
}

function flipPermissions({ phone, dice }) {
  const permission = dice.pick(['granted', 'granted', 'granted', 'denied', 'undetermined']);
  phone.scheduler.phone.setState({ permission });
  phone.cameraRoll.answer = dice.pick(['granted', 'denied', 'failed']);
  phone.camera.answer = dice.chance(0.7) ? 'granted' : dice.pick(['denied', 'cancelled', 'failed']);
}

async function restartAndCheck(world) {
  await world.restart();
  await world.catchUp();
}

// Chance alone seldom lands a kill inside the actions that take many calls.
async function killMidway(world) {
  const { phone, dice } = world;
  const { slow } = phone;
  const action = dice.chance(0.5)
    ? restore
    : actionNamed(dice.pick(['takePhoto', 'deletePhoto', 'deleteType']));
  phone.slow = ['database', 'photoFiles'];
  if (world.canAct()) world.act(action);
  await world.wait(0);
  await answerSlowCalls(world, dice.between(0, 16));
  await restartAndCheck(world);
  phone.slow = slow;
}

// Android ends the app behind the camera, and the shot stays in the cache for the next launch.
async function killBehindCamera(world) {
  const { camera } = world.phone;
  const { answer } = camera;
  camera.answer = 'never';
  if (world.canAct()) world.act(actionNamed('takePhoto'));
  await world.wait(0);
  await world.restart();
  camera.answer = answer;
  await world.catchUp();
}

// What happens to the app. The number is its weight.
export const PHONE_EVENTS = {
  wait: [6, ({ wait, dice }) => wait(dice.pick([100, 400, 6000, 61_000]))],
  answerSlowCalls: [12, answerSlowCalls],
  slowDown: [3, ({ phone, dice }) => Object.assign(phone, { slow: someParts(dice) })],
  breakDown: [3, ({ phone, dice }) => Object.assign(phone, { failing: someParts(dice) })],
  fillDisk: [
    1,
    ({ phone, dice }) => Object.assign(phone.photoFiles, { isDiskFull: dice.chance(0.2) }),
  ],
  flipPermissions: [2, inSystemSettings(flipPermissions)],
  promptForReminders: [1, ({ app, canAct, start }) => canAct() && start(askToRemind(app))],
  setClock: [
    2,
    inSystemSettings(({ dice }) =>
      jest.setSystemTime(Date.now() + dice.between(-200, 600) * HOUR_MS),
    ),
  ],
  setLanguage: [
    1,
    inSystemSettings(({ phone, dice }) =>
      Object.assign(phone, { language: dice.pick(['en', 'ja']) }),
    ),
  ],
  changeZone: [1, ({ dice }) => setTimeZone(dice.pick(ZONES))],
  wakeInBackground: [
    1,
    ({ phone: { backgroundTask }, start }) =>
      backgroundTask.isRegistered && start(backgroundTask.wake()),
  ],
  catchUp: [3, ({ catchUp }) => catchUp()],
  restartAndCheck: [4, restartAndCheck],
  restoreAndUndo: [1, restoreAndUndo],
  killMidway: [3, killMidway],
  killBehindCamera: [1, killBehindCamera],
  // The faults go on through this launch, so it can itself fail or be cut off. The data is checked
  // once it has loaded, and the reminders when the scheduler next works.
  restartUnderFaults: [2, ({ restart }) => restart()],
};
