import { createBridge } from '../faults/bridge.js';
import { simulate } from '../faults/simulation.js';
import { USER_ACTIONS } from '../faults/userActions.js';

const steps = Number(process.env.FAULT_STEPS ?? 2000);
const seed = Number(process.env.FAULT_SEED ?? 20270107);
const TIMEOUT_MS = 60_000 + steps * 100;

// A run in which one of these never happened would prove too little.
const MUST_HAPPEN = [
  ...Object.keys(USER_ACTIONS),
  ...['database', 'scheduler', 'photoFiles'].flatMap((part) => [
    `failed ${part} calls`,
    `kills during ${part} calls`,
  ]),
  'restarts that lost only unaccepted actions',
  'imports stored',
  'restores finished',
  'restores undone',
  'kills during an upgrade',
  'kills during a restore',
  'plans compared',
];

test(
  `nothing accepted is lost or half applied in ${steps} random steps with faults (seed ${seed})`,
  async () => {
    const tally = await simulate({ steps, seed });
    if (process.env.FAULT_STEPS) console.table(tally);
    expect(MUST_HAPPEN.filter((name) => !tally[name])).toEqual([]);
  },
  TIMEOUT_MS,
);

test('a killed app’s calls take no effect and get no answer', async () => {
  jest.useFakeTimers();
  const bridge = createBridge({ isSlow: (part) => part === 'database', fails: () => false });
  const happened = [];
  const ask = (part) =>
    bridge.call(part, () => happened.push(part)).then(() => happened.push('answer'));

  await ask('camera');
  ask('database');
  bridge.cut();
  bridge.letThrough('database');
  ask('scheduler');
  await jest.runAllTimersAsync();
  expect(happened).toEqual(['camera', 'answer']);
});
