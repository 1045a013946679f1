// What a phone adds to Hermes, and its command-line program lacks. An entry imports this first.
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import './intl.js';
import '../../src/i18n/pluralRules.js';

globalThis.TextDecoder = TextDecoder;

// The program's own timers ignore their delay.
globalThis.setTimeout = (task, delay = 0) => {
  const timer = { dueAt: Date.now() + delay, isCleared: false };
  function poll() {
    if (timer.isCleared) return;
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
