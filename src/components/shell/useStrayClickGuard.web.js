import { useEffect } from 'react';

const SWIPE_FROM = 10;

// Stops the clicks that a browser makes and nobody meant: the one that ends a swipe, and
// a double click's second half when it lands on what the first half uncovered or opened.
export function useStrayClickGuard() {
  useEffect(() => {
    const mounted = new AbortController();
    const on = (type, listener) =>
      document.addEventListener(type, listener, { capture: true, signal: mounted.signal });
    let pressedAtX;
    let hasSwiped;
    let firstControl;

    on('pointerdown', ({ clientX }) => {
      pressedAtX = clientX;
      hasSwiped = false;
    });
    // Only what can be swiped captures the mouse, so an unsteady click elsewhere still counts.
    on('pointermove', ({ clientX, pointerId, target }) => {
      hasSwiped ||=
        Math.abs(clientX - pressedAtX) > SWIPE_FROM && target.hasPointerCapture?.(pointerId);
    });
    on('click', (event) => {
      // A key or a screen reader made it.
      if (event.detail === 0) return;
      const control = event.target.closest('[role]');
      if (event.detail === 1) firstControl = control;
      if (hasSwiped || control !== firstControl) event.stopPropagation();
      hasSwiped = false;
    });
    return () => mounted.abort();
  }, []);
}
