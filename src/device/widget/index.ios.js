import { createWidget as registerLayout } from 'expo-widgets';
import { IosDays } from './IosDays.js';

export function createWidget() {
  let registered;
  return {
    async show(timeline) {
      registered ??= registerLayout('Days', IosDays);
      registered.updateTimeline(
        timeline.map(({ at, ...props }) => ({ date: new Date(at), props })),
      );
    },
    // iOS only rereads the entries that it holds, and never asks the app.
    onUpdate() {},
  };
}
