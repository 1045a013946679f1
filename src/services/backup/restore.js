import { refuseUnless } from '../../formats/backup/refusal.js';
import { migratedWithPauses } from '../../store/migrations/index.js';
import { FORMAT } from '../../store/schemas/index.js';
import { removeStrayPhotoFiles } from '../photos/strayPhotoFiles.js';
import { loadBackupFormat, runBackupJob } from './backupJob.js';
import { changesToRestore, checksOfContents, renamedFile } from './backupRecords.js';
import { keepingForUndo } from './beforeRestore.js';

async function check(file, progress) {
  const { openBackup } = await loadBackupFormat();
  const opened = await openBackup(file, FORMAT, progress);
  const asWritten = opened.contents;
  const refuseUnlessSound = (passes) => refuseUnless(passes(), 'damaged');
  await progress.each(checksOfContents(asWritten), refuseUnlessSound, opened.recordBytes);
  const records = await migratedWithPauses(asWritten.records, asWritten.format, progress);
  const contents = { ...asWritten, records };

  const missing = new Set(contents.missingPhotos);
  const fileNames = asWritten.records.photos
    .map(({ fileName }) => fileName)
    .filter((fileName) => !missing.has(fileName));
  await opened.readPhotos(fileNames, progress);
  return { ...opened, name: file.name, close: file.close, contents, fileNames };
}

// Opens the picker and checks every byte of the choice. Gives `{ backup }`, which holds its
// file open until `backup.close()`.
export const chooseBackup = (app, watcher) =>
  runBackupJob(app, watcher, 'backup.failures.read', async (progress) => {
    const file = await app.device.files.pick();
    if (!file) return { cancelled: true };
    try {
      return { backup: await check(file, progress) };
    } catch (error) {
      await file.close();
      throw error;
    }
  });

// Photos go beside the present ones under new names, so the one commit is the only moment at
// which anything changes. `touched` gathers every file that may be left without a record.
async function replaceData({ store, device }, backup, progress, touched) {
  const { contents, fileNames, readPhotos, photoBytes, recordBytes } = backup;
  progress.expect(photoBytes + recordBytes);
  const freshName = (fileName) => renamedFile(fileName, device.newId());
  const written = new Map();
  await readPhotos(fileNames, progress, (fileName, bytes) => {
    written.set(fileName, freshName(fileName));
    touched.push(written.get(fileName));
    return device.photoFiles.write(written.get(fileName), bytes);
  });

  await store.checkAll(progress);
  await progress.beforeLongStep();
  const data = store.data();
  const photos = contents.records.photos.map((photo) => ({
    ...photo,
    // Only a photo that this device had is known to be in its camera roll.
    source: data.photos.get(photo.id)?.source ?? 'backup',
    // This device may still have a file that was missing from the backup.
    fileName:
      written.get(photo.fileName) ??
      data.photos.get(photo.id)?.fileName ??
      freshName(photo.fileName),
  }));
  for (const { fileName } of data.photos.all()) touched.push(fileName);
  const records = { ...contents.records, photos };
  const changes = [...changesToRestore(data, { ...contents, records }), keepingForUndo(data)];
  await store.commitDurably(changes, progress, recordBytes);
}

// All or nothing. Gives `{ restored }`.
export const restoreBackup = (app, backup, watcher) =>
  runBackupJob(app, watcher, 'backup.failures.restore', async (progress) => {
    const touched = [];
    try {
      await app.store.exclusively(() => replaceData(app, backup, progress, touched));
      return { restored: true };
    } finally {
      await removeStrayPhotoFiles(app, touched);
    }
  });
