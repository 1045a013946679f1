import { localDate } from '../utils/dates.js';
import { translatorOf } from './settings.js';

const MINUTE_MS = 60_000;

export const readSurroundings = (device) => ({
  today: localDate(),
  utcOffset: new Date().getTimezoneOffset(),
  deviceLanguage: device.language(),
});

// What is handed to the phone ahead of time must be made again when any of these changes.
export const surroundingsOf = (state) => [state.today, state.utcOffset, translatorOf(state)];

// Checks on every full minute rather than at midnight, as the clock or the zone may be changed.
export function followSurroundings({ store, device }) {
  let timer;
  function check() {
    const seen = readSurroundings(device);
    const known = store.getState();
    if (Object.keys(seen).some((name) => seen[name] !== known[name])) store.setState(seen);
    clearTimeout(timer);
    timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  check();
  const stopListening = device.lifecycle.onForeground(check);
  return () => {
    stopListening();
    clearTimeout(timer);
  };
}
