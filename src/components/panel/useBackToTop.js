import { useLayoutEffect, useRef } from 'react';

// Props for a ScrollView that goes back to its top when `topic` changes.
export function useBackToTop(topic) {
  const ref = useRef(null);
  const isScrolled = useRef(false);

  // Asked to scroll, a browser first lays the whole page out.
  useLayoutEffect(() => {
    if (isScrolled.current) ref.current?.scrollTo({ y: 0, animated: false });
  }, [topic]);

  function onScroll({ nativeEvent }) {
    isScrolled.current = nativeEvent.contentOffset.y !== 0;
  }

  return { ref, onScroll, scrollEventThrottle: 16 };
}
