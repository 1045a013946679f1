import { shallow } from 'zustand/vanilla/shallow';
import { openTheApp, timelineSources, widgetTimeline } from '../calendar/widgetTimeline.js';
import { translatorOf } from './settings.js';
import { readSurroundings, surroundingsOf } from './surroundings.js';

// Lets a tap be drawn first, and a burst of edits end.
const SETTLE_MS = 1000;

const timelineOf = (state, count) =>
  widgetTimeline(state.data, state.today, translatorOf(state), count);

const sourcesOf = (state) => [...timelineSources(state.data), ...surroundingsOf(state)];

// Keeps the widget's timeline equal to the agenda. A browser has no widget.
export function followWidget({ store, device: { widget, lifecycle }, report }) {
  if (!widget) return () => {};
  let shownSources = null;
  let timer = null;

  async function showIfStale() {
    clearTimeout(timer);
    timer = null;
    const sources = sourcesOf(store.getState());
    if (shallow(sources, shownSources)) return;
    shownSources = sources;
    try {
      await widget.show(timelineOf(store.getState()));
    } catch (error) {
      shownSources = null;
      report(error);
    }
  }

  function showSoon() {
    timer ??= setTimeout(showIfStale, SETTLE_MS);
  }

  // The home screen comes into view before any timer would fire.
  const stops = [store.subscribe(showSoon), lifecycle.onBackground(showIfStale)];
  showSoon();
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

// For an update that the system asks for, often with no screen. It starts and writes nothing.
export async function entryForNow({ store, device, report }) {
  const data = await store.peek().catch(report);
  const state = { ...readSurroundings(device), data: data ?? store.data() };
  return data ? timelineOf(state, 1)[0] : openTheApp(state.today, translatorOf(state));
}
