import { useEffect, useRef } from 'react';
import { SLOP } from './swipeRules.js';

// The velocity is that of the drag's last moments.
const RECENT_MS = 100;

function velocityOf(trail) {
  const last = trail.at(-1);
  const first = trail.find(({ time }) => last.time - time <= RECENT_MS);
  return first.time === last.time
    ? 0
    : (1000 * (last.along - first.along)) / (last.time - first.time);
}

// Gives the `onPointerDown` of a view that can be dragged along one `axis`, 'x' or 'y'. It calls
// `onBegin()`, `onMove(distance)` and `onEnd(distance, velocity)`. A cancelled drag ends at 0.
export function useDrag(axis, listeners) {
  const latest = useRef(null);
  useEffect(() => {
    latest.current = listeners;
    return () => {
      latest.current = {};
    };
  });

  return ({ nativeEvent: down, target, currentTarget }) => {
    // A sheet's events bubble here too, and a drag in a field selects its text.
    const isOurs = currentTarget.contains(target) && !target.matches('input, textarea');
    if (!isOurs || !down.isPrimary || down.button !== 0) return;
    target.setPointerCapture(down.pointerId);
    const pressed = new AbortController();
    const trail = [];
    let hasBegun = false;

    function on(type, listener) {
      function follow({ pointerId, clientX, clientY, timeStamp }) {
        if (pointerId !== down.pointerId) return;
        const moved = [clientX - down.clientX, clientY - down.clientY];
        const [along, across] = axis === 'x' ? moved : moved.reverse();
        trail.push({ along, time: timeStamp });
        listener(along, across);
      }
      document.addEventListener(type, follow, { signal: pressed.signal });
    }

    function end(distance, velocity) {
      pressed.abort();
      if (hasBegun) latest.current.onEnd?.(distance, velocity);
    }

    on('pointermove', (along, across) => {
      if (!hasBegun) {
        if (Math.abs(across) > 2 * SLOP) return pressed.abort();
        if (Math.abs(along) <= SLOP) return;
        hasBegun = true;
        latest.current.onBegin?.();
      }
      latest.current.onMove?.(along);
    });
    on('pointerup', (along) => end(along, velocityOf(trail)));
    on('pointercancel', () => end(0, 0));
  };
}
