import { useEffect, useState } from 'react';
import { useApp, useAppState } from '../../hooks/useApp.js';
import { pendingReminders } from '../../services/reminders/reminders.js';

const LONGEST_WAIT_MS = 60_000;

// What the scheduler really holds, read again after each rebuild and as reminders ring.
// Null until it has answered.
export function usePendingReminders() {
  const app = useApp();
  const lastRebuild = useAppState((state) => state.lastRebuild);
  const [pending, setPending] = useState(null);

  useEffect(() => {
    let current = true;
    let timer;
    async function read() {
      const found = (await pendingReminders(app).catch(app.report)) ?? null;
      if (!current) return;
      setPending(found);
      const untilNext = (found?.[0]?.at ?? Infinity) - Date.now();
      timer = setTimeout(read, Math.min(untilNext, LONGEST_WAIT_MS));
    }
    if (lastRebuild) read();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [app, lastRebuild]);

  return pending;
}
