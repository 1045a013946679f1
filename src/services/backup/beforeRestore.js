// What a restore replaced is kept, with its photos' files, until the user next changes something.

import { setting } from '../../store/changes.js';
import { EMPTY_DATA, hasUserChanged } from '../../store/data.js';
import { migrated } from '../../store/migrations/index.js';
import { FORMAT } from '../../store/schemas/index.js';
import { removeStrayPhotoFiles } from '../photos/strayPhotoFiles.js';
import { runBackupJob } from './backupJob.js';
import { changesToRestore, recordsToBackUp } from './backupRecords.js';

const NOTHING_KEPT = setting('beforeRestore', null);

const fileNamesOf = (photos) => photos.map(({ fileName }) => fileName);

export const hasAnythingToLose = (data) => hasUserChanged(EMPTY_DATA, data);

// Someone who tries one backup after another has each in its file, but their own records only here.
export function keepingForUndo(data) {
  const { lastBackupAt, beforeRestore } = data.settings;
  // A copy, or `followRestores` would take this restore for the user's next change.
  if (beforeRestore) return setting('beforeRestore', { ...beforeRestore });
  if (!hasAnythingToLose(data)) return NOTHING_KEPT;
  return setting('beforeRestore', { format: FORMAT, lastBackupAt, records: recordsToBackUp(data) });
}

// Gives `{ undone }`.
export const undoRestore = (app) =>
  runBackupJob(app, {}, 'backup.failures.undo', async () => {
    const { store } = app;
    const replaced = await store.exclusively(async () => {
      const data = store.data();
      const kept = data.settings.beforeRestore;
      if (!kept) return null;
      const contents = { records: migrated(kept.records, kept.format), withPhotos: true };
      await store.commitDurably([
        ...changesToRestore(data, contents),
        // Neither the restored backup nor one made since holds these records.
        setting('lastBackupAt', kept.lastBackupAt),
        NOTHING_KEPT,
      ]);
      return data;
    });
    if (!replaced) return {};
    await removeStrayPhotoFiles(app, fileNamesOf(replaced.photos.all()));
    return { undone: true };
  });

export const followRestores = (app) =>
  app.store.subscribe(({ data }, previous) => {
    const kept = data.settings.beforeRestore;
    if (!kept || kept !== previous.data.settings.beforeRestore) return;
    const wasDamageFound = data.setAside !== previous.data.setAside;
    if (wasDamageFound || !hasUserChanged(previous.data, data)) return;
    app.store.commit([NOTHING_KEPT]);
    removeStrayPhotoFiles(app, fileNamesOf(kept.records.photos));
  });
