import { createRecordingScheduler } from './recordingScheduler.js';

const DECIDED_KEY = 'tsukimekuri-dev-notifications-decided';
const TICK_MS = 1000;

// The dev panel's answer is both the reply to the prompt and the switch in the system's settings.
// As on a phone, a permission that has been decided stays so over a restart.
export function createBrowserScheduler(answer) {
  const scheduler = createRecordingScheduler({ answer });
  setInterval(scheduler.deliverDue, TICK_MS);

  return {
    ...scheduler,

    permission() {
      const wasPrompted = scheduler.phone.getState().permission !== 'undetermined';
      if (wasPrompted || answer() === 'denied') localStorage.setItem(DECIDED_KEY, 'yes');
      if (localStorage.getItem(DECIDED_KEY)) scheduler.phone.setState({ permission: answer() });
      return scheduler.permission();
    },
  };
}
