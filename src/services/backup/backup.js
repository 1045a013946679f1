import { setting } from '../../store/changes.js';
import { FORMAT } from '../../store/schemas/index.js';
import { localDate, localTime } from '../../utils/dates.js';
import { shareFile } from '../shareFile.js';
import { loadBackupFormat, runBackupJob } from './backupJob.js';
import { checksOfContents, photosToBackUp, recordsToBackUp } from './backupRecords.js';

// The time and the suffix keep one backup from being saved over a fuller one.
function backupName(now, withPhotos) {
  const time = localTime(now).replace(':', '');
  return `tsukimekuri-${localDate(now)}-${time}${withPhotos ? '' : '-no-photos'}.zip`;
}

async function findPhotoFiles({ photoFiles }, photos, progress) {
  const found = [];
  const missing = [];
  for (const { photo, fileName } of photos) {
    const size = await photoFiles.size(photo.fileName);
    if (size === null) missing.push(fileName);
    else found.push({ fileName, size, read: () => photoFiles.read(photo.fileName) });
    await progress.advance(0);
  }
  return { found, missing };
}

async function fillBackup({ store, device }, file, { createdAt, withPhotos }, progress) {
  const { writeBackup } = await loadBackupFormat();
  await store.checkAll(progress);
  await progress.beforeLongStep();
  const data = store.data();
  const photos = withPhotos ? photosToBackUp(data) : [];
  const { found, missing } = await findPhotoFiles(device, photos, progress);
  await progress.beforeLongStep();
  const records = {
    ...recordsToBackUp(data),
    photos: photos.map(({ photo, fileName }) => ({ ...photo, fileName })),
  };
  const contents = { format: FORMAT, createdAt, withPhotos, missingPhotos: missing, records };
  await progress.each(checksOfContents(contents), (passes) => {
    if (!passes()) throw new Error('These records could not be restored');
  });

  await writeBackup(file, contents, found, progress);
  return { missingPhotoCount: missing.length };
}

// Gives `{ name, missingPhotoCount }`. The share sheet does not say whether the file was kept.
export const createBackup = (app, { withPhotos = true, toFolder = false } = {}, watcher) =>
  runBackupJob(app, watcher, 'backup.failures.create', async (progress) => {
    const folder = toFolder && (await app.device.files.pickFolder());
    if (folder === null) return { cancelled: true };
    const now = new Date();
    const createdAt = now.toISOString();
    const name = backupName(now, withPhotos);
    const fill = (file) =>
      app.store.exclusively(() => fillBackup(app, file, { createdAt, withPhotos }, progress));
    const result = await shareFile(app, name, 'application/zip', fill, folder);
    app.store.commit([setting('lastBackupAt', createdAt)]);
    return { name, ...result };
  });
