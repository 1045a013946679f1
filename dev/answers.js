import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

// What the stand-ins can be told to answer. The first of each is the default.
export const POSSIBLE_ANSWERS = {
  notifications: ['granted', 'denied'],
  camera: ['granted', 'denied'],
  cameraRoll: ['granted', 'denied'],
  feed: ['list', 'timeout', '500', 'offline'],
};

const defaults = () =>
  Object.fromEntries(Object.entries(POSSIBLE_ANSWERS).map(([name, [first]]) => [name, first]));

// A browser keeps them over a reload, as a phone keeps its permissions. A phone has no
// localStorage, and of the stand-ins only the feed.
export const answers = createStore(
  globalThis.window?.localStorage
    ? persist(defaults, { name: 'tsukimekuri-dev-answers' })
    : defaults,
);
