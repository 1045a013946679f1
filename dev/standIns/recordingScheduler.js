import { createStore } from 'zustand/vanilla';
import { sortedBy } from '../../src/utils/collections.js';

const without = (reminders, id) => reminders.filter((reminder) => reminder.id !== id);

// A phone's notification centre, the size of an iPhone's. It throws wherever a phone would refuse
// or silently lose a reminder. `answer()` is what the user says to the permission prompt.
export function createRecordingScheduler({
  permission = 'undetermined',
  answer = () => 'granted',
  capacity = 64,
}) {
  const phone = createStore(() => ({ permission, channel: null, pending: [], delivered: [] }));
  const calls = [];
  const tapListeners = new Set();
  let unheardTap = null;

  function assertShowable({ id, title, body }) {
    if (![id, title, body].every((text) => typeof text === 'string' && text !== '')) {
      throw new TypeError('A notification needs an id, a title and a body');
    }
    if (phone.getState().permission !== 'granted') throw new Error('Notifications are not allowed');
    if (phone.getState().channel === null) throw new Error('The channel does not exist');
  }

  const deliver = (reminder) =>
    phone.setState(({ pending, delivered }) => ({
      pending: without(pending, reminder.id),
      delivered: [...without(delivered, reminder.id), reminder],
    }));

  const methods = {
    permission: () => phone.getState().permission,

    askPermission() {
      if (phone.getState().permission === 'undetermined') phone.setState({ permission: answer() });
    },

    nameChannel: (channel) => phone.setState({ channel }),

    schedule(reminder) {
      assertShowable(reminder);
      if (!Number.isInteger(reminder.at) || reminder.at <= Date.now()) {
        throw new RangeError('The time must be in the future');
      }
      const others = without(phone.getState().pending, reminder.id);
      if (others.length >= capacity) throw new RangeError('Too many pending notifications');
      phone.setState({ pending: sortedBy([...others, reminder], ({ at }) => at) });
    },

    showNow(reminder) {
      assertShowable(reminder);
      deliver(reminder);
    },

    cancelAll: () => phone.setState({ pending: [] }),
    pending: () => phone.getState().pending,
  };

  const recorded = Object.entries(methods).map(([name, method]) => [
    name,
    async (argument) => {
      calls.push({ name, argument });
      // A native call never lands in the turn that made it.
      await Promise.resolve();
      return method(argument);
    },
  ]);

  const dismiss = (id) =>
    phone.setState(({ delivered }) => ({ delivered: without(delivered, id) }));

  return {
    ...Object.fromEntries(recorded),
    capacity,

    onTap(listener) {
      tapListeners.add(listener);
      if (unheardTap) listener(unheardTap);
      unheardTap = null;
      return () => tapListeners.delete(listener);
    },

    // The rest is the phone's own side, for the dev panel and tests.
    phone,
    calls,
    dismiss,

    deliverDue() {
      for (const reminder of phone.getState().pending) {
        if (reminder.at <= Date.now()) deliver(reminder);
      }
    },

    tap(reminder) {
      dismiss(reminder.id);
      if (tapListeners.size === 0) unheardTap = reminder;
      tapListeners.forEach((listener) => listener(reminder));
    },
  };
}
