import { useEffect, useState } from 'react';

// What `load` gives from behind an import(), which can fail in a browser that has gone offline.
export function useLoaded(load) {
  const [{ loaded, failed = false }, setOutcome] = useState({});
  useEffect(() => {
    if (failed) return;
    load().then(
      (result) => setOutcome({ loaded: result }),
      () => setOutcome({ failed: true }),
    );
  }, [load, failed]);
  return { loaded, failed, retry: () => setOutcome({}) };
}
