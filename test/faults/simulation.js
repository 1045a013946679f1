import fc from 'fast-check';
import { backUp, restore } from './backupActions.js';
import { createDice } from './dice.js';
import { IMPORT_ACTIONS } from './importActions.js';
import { answerSlowCalls, PHONE_EVENTS } from './phoneEvents.js';
import { installFormat1, upgradeUnderKills } from './upgrade.js';
import { USER_ACTIONS } from './userActions.js';
import { createWorld } from './world.js';

// The year-end break and a clock change in New York both lie ahead.
const FIRST_LAUNCH = new Date('2026-12-20T19:58:00+09:00');
const LONGEST_LIFE = 500;

const USER_STEPS = {
  ...USER_ACTIONS,
  ...IMPORT_ACTIONS,
  backUp: [2, backUp],
  restore: [2, restore],
};

const anyStep = fc.tuple(
  fc.constantFrom(
    ...Object.entries({ ...PHONE_EVENTS, ...USER_STEPS }).flatMap(([name, [weight]]) =>
      Array(weight).fill(name),
    ),
  ),
  fc.integer(),
);

async function takeStep(world, [name, seed]) {
  const [, step] = PHONE_EVENTS[name] ?? USER_STEPS[name];
  world.dice = createDice(seed);
  if (name in PHONE_EVENTS) await step(world);
  else if (!world.canAct()) await answerSlowCalls(world);
  else if (world.act(step)) world.count(name);
  await world.wait(0);
  world.count('steps');
}

// From a fresh install, or an update from the first release, to one last restart.
async function live(steps, count, isUpdate) {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: FIRST_LAUNCH });
  const world = await createWorld(count, isUpdate ? installFormat1 : null);
  try {
    if (isUpdate) await upgradeUnderKills(world);
    for (const step of steps) await takeStep(world, step);
    await takeStep(world, ['restartAndCheck', 0]);
  } finally {
    await world.phone.switchOff();
  }
}

// Runs random lives of a phone until they add up to `steps`, and gives a tally of what happened.
// A failure is shrunk to the few steps that cause it.
export async function simulate({ steps, seed }) {
  const tally = { steps: 0 };
  const count = (name) => {
    tally[name] = (tally[name] ?? 0) + 1;
  };
  for (let life = 0; tally.steps < steps; life += 1) {
    const maxLength = Math.min(LONGEST_LIFE, steps - tally.steps - 1);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.noShrink(anyStep), { maxLength, size: 'max' }), (each) =>
        live(each, count, life % 2 === 1),
      ),
      { seed: seed + life, numRuns: 1, unbiased: true, includeErrorInReport: true },
    );
  }
  return tally;
}
