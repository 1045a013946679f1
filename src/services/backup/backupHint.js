// Notes the day of the first change that no backup holds, so that the panel can say so, once.

import { EMPTY_DATA, hasUserChanged } from '../../store/data.js';
import { daysApart } from '../../utils/dates.js';
import { changeSetting } from '../settings.js';

const DAYS_BEFORE_HINT = 90;

// A note counts only until the next backup.
const noteIn = ({ notBackedUp, lastBackupAt }) =>
  notBackedUp?.afterBackup === lastBackupAt ? notBackedUp : null;

// The day since which changes have waited, if it is time to say so. Otherwise null.
export function backupHintOf({ data, today }) {
  const note = noteIn(data.settings);
  const isDue = note && !note.wasSaid && daysApart(note.since, today) >= DAYS_BEFORE_HINT;
  return isDue ? note.since : null;
}

export function dismissBackupHint(app) {
  const note = noteIn(app.store.data().settings);
  return note ? changeSetting(app, 'notBackedUp', { ...note, wasSaid: true }) : {};
}

export function followUnbackedChanges(app) {
  function noteAnyChange(before) {
    const { data, today, status } = app.store.getState();
    const { lastBackupAt } = data.settings;
    const isInBackup = lastBackupAt !== before.settings.lastBackupAt;
    if (status !== 'ready' || isInBackup) return;
    if (noteIn(data.settings) || !hasUserChanged(before, data)) return;
    changeSetting(app, 'notBackedUp', { since: today, afterBackup: lastBackupAt, wasSaid: false });
  }
  const stops = [
    app.store.subscribe((_, previous) => noteAnyChange(previous.data)),
    // Records from a release that kept no note count from the end of their first visit.
    app.device.lifecycle.onBackground(() => noteAnyChange(EMPTY_DATA)),
  ];
  return () => stops.forEach((stop) => stop());
}
