import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

// What the stand-ins can be told to answer. The first of each is the default.
export const POSSIBLE_ANSWERS = {
  notifications: ['granted', 'denied'],
  camera: ['granted', 'denied'],
  cameraRoll: ['granted', 'denied'],
  feed: ['list', 'timeout', '500'],
};

// A browser keeps them over a reload, as a phone keeps its permissions.
export const answers = createStore(
  persist(
    () =>
      Object.fromEntries(Object.entries(POSSIBLE_ANSWERS).map(([name, [first]]) => [name, first])),
    { name: 'tsukimekuri-dev-answers' },
  ),
);
