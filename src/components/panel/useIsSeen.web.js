import { useEffect, useRef, useState } from 'react';

// Gives a view's ref, and whether that view has been on screen with this `topic`.
export function useIsSeen(topic) {
  const ref = useRef(null);
  const [seenTopic, setSeenTopic] = useState(null);

  useEffect(() => {
    const observer = new IntersectionObserver((changes) => {
      if (changes.some(({ isIntersecting }) => isIntersecting)) setSeenTopic(topic);
    });
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [topic]);

  return [ref, seenTopic === topic];
}
