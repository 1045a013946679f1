import { useEffect, useRef, useState } from 'react';

// Runs one long job at a time, and cancels it when the screen is left. `running` is null or
// `{ name, fraction, cancel }`. `run(name, work)` hands `work` a `{ signal, onProgress }`.
export function useJob() {
  const [running, setRunning] = useState(null);
  const current = useRef(null);

  useEffect(() => () => current.current?.abort(), []);

  async function run(name, work) {
    if (current.current) return { cancelled: true };
    const controller = new AbortController();
    const onProgress = (fraction) =>
      setRunning({ name, fraction, cancel: () => controller.abort() });
    current.current = controller;
    onProgress(0);
    try {
      return await work({ signal: controller.signal, onProgress });
    } finally {
      current.current = null;
      setRunning(null);
    }
  }

  return { running, run };
}
