// A drag begins once it has gone this far, unless it has first gone twice as far across.
export const SLOP = 12;
export const SETTLE_MS = 160;

// A flick counts as far as it would travel in this time.
const FLICK_SECONDS = 0.15;

// The pages that a swipe turns: -1, 0 or 1. `velocity` is in points a second.
export function pagesTurned(distance, velocity, { width, hasPrevious, hasNext }) {
  'worklet';
  const pages = -(distance + velocity * FLICK_SECONDS) / width;
  return Math.abs(pages) > 0.25 && (pages > 0 ? hasNext : hasPrevious) ? Math.sign(pages) : 0;
}
