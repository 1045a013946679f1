import { useRef } from 'react';
import { SETTLE_MS } from './swipeRules.js';
import { useReducedMotion } from './useReducedMotion.web.js';

const shifted = (x) => (x === 0 ? 'none' : `translateX(${x}px)`);

// Gives a view's ref, and the means to move that view sideways without rendering it again.
export function useOffset() {
  const view = useRef(null);
  const duration = useReducedMotion() ? 0 : SETTLE_MS;

  function moveTo(x) {
    for (const glide of view.current.getAnimations()) glide.finish();
    view.current.style.transform = shifted(x);
  }

  // Resolves to whether the view is still there.
  async function glideTo(x) {
    const transform = [view.current.style.transform || 'none', shifted(x)];
    moveTo(x);
    await view.current.animate({ transform }, { duration, easing: 'ease-out' }).finished;
    return view.current !== null;
  }

  return [view, { moveTo, glideTo }];
}
