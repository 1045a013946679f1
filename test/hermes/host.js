// What a phone adds to Hermes, and its command-line program lacks. An entry imports this first.
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import './intl.js';
import '../../src/i18n/pluralRules.js';

const writeLine = globalThis.print ?? console.log;
let hasAnswered = false;

globalThis.TextDecoder = TextDecoder;

// The program's own timers ignore their delay.
globalThis.setTimeout = (task, delay = 0) => {
  const timer = { dueAt: Date.now() + delay, isCleared: false };
  function poll() {
    if (timer.isCleared || hasAnswered) return;
    if (Date.now() >= timer.dueAt) task();
    else setImmediate(poll);
  }
  setImmediate(poll);
  return timer;
};

globalThis.clearTimeout = (timer) => {
  if (timer) timer.isCleared = true;
};

globalThis.performance ??= { now: () => Date.now() };

export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

// Hands what the task resolves to back to the process that started this one.
export async function answer(task) {
  try {
    writeLine(JSON.stringify({ result: await task() }));
  } catch (error) {
    writeLine(JSON.stringify({ error: error.stack }));
  }
  hasAnswered = true;
}
