import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

function focusHeading(screen) {
  const heading = screen.querySelector('h1');
  if (!heading) return;
  // It is a place to start from and no control, so it gets neither a tab stop nor a ring.
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus();
}

// A browser drops the focus when its screen is hidden. This gives it to the screen that comes
// on show: to where it last was, or else to the heading. Returns props for the screen's view.
export function useScreenFocus() {
  const ref = useRef(null);
  const lastFocused = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const screen = ref.current;
      const hasFocus = () => screen.contains(document.activeElement);
      function takeFocus() {
        if (!hasFocus()) lastFocused.current?.focus({ preventScroll: true });
        if (!hasFocus()) focusHeading(screen);
      }
      takeFocus();
      // A route with several steps swaps one screen for another.
      const swaps = new MutationObserver(takeFocus);
      swaps.observe(screen, { childList: true });
      return () => swaps.disconnect();
    }, []),
  );

  // A sheet's events bubble here too.
  function onFocus({ target }) {
    if (ref.current?.contains(target)) lastFocused.current = target;
  }

  return { ref, onFocus };
}
