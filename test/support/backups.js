import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash, randomUUID } from 'node:crypto';
import { createBackup } from '../../src/services/backup/backup.js';
import { chooseBackup, restoreBackup } from '../../src/services/backup/restore.js';
import { keyOf, TABLES } from '../../src/store/schemas/index.js';
import { sortedBy } from '../../src/utils/collections.js';
import { addDays } from '../../src/utils/dates.js';
import { aPhoto, aRule, aTodo, changesOf } from './records.js';
import { startTestApp } from './testApp.js';

// Bytes that compress as badly as a photo's do, and are the same for the same seed.
export const noise = (length, seed = '') =>
  new Uint8Array(createHash('shake256', { outputLength: length }).update(seed).digest());

// Three a day, each with a file name of its own.
export const manyPhotos = (count, prefix = 'photo') =>
  Array.from({ length: count }, (_, index) =>
    aPhoto({
      id: `${prefix}-${index}`,
      fileName: `${prefix}-${index}.jpg`,
      date: addDays('2020-01-01', Math.floor(index / 3)),
    }),
  );

export async function startAppWith(contents, pictureOf = ({ id }) => noise(2000, id)) {
  const app = await startTestApp({ newId: randomUUID });
  for (const [index, photo] of (contents.photos ?? []).entries()) {
    await app.device.photoFiles.write(photo.fileName, pictureOf(photo, index));
  }
  await app.store.commitDurably(changesOf(contents));
  return app;
}

export const startHousehold = (name) =>
  startAppWith({
    rules: [aRule({ label: name })],
    todos: [aTodo({ text: name })],
    photos: manyPhotos(3, name),
  });

export async function backUp(app, options) {
  const { errors } = await createBackup(app, options);
  if (errors) throw new Error(errors.general.key);
  return app.device.files.shared.at(-1).bytes;
}

export function choose(app, bytes, watcher) {
  app.device.files.choose('backup.zip', bytes);
  return chooseBackup(app, watcher);
}

export async function restore(app, bytes, watcher) {
  const { backup, ...refusal } = await choose(app, bytes);
  return backup ? restoreBackup(app, backup, watcher).finally(backup.close) : refusal;
}

export const refused = (reason) => ({ errors: { general: { key: `backup.refusals.${reason}` } } });
export const failed = (step) => ({ errors: { general: { key: `backup.failures.${step}` } } });

export const tablesOf = (data) =>
  Object.fromEntries(
    Object.keys(TABLES).map((kind) => [
      kind,
      sortedBy(data[kind].all(), (each) => keyOf(kind, each)),
    ]),
  );

const isNamedIn = (photos, name) => photos.some(({ fileName }) => fileName === name);

// All that a user has, with each photo's bytes in the place of its file name and source.
export function belongingsOf({ store, device }) {
  const data = store.data();
  const { preferences, photos, ...tables } = tablesOf(data);
  const { lastBackupAt, notBackedUp, beforeRestore, ...settings } = data.settings;
  const pictureIn = (bytes) => bytes && Buffer.from(bytes).toString('base64');
  return {
    ...tables,
    settings,
    photos: photos.map(({ fileName, source, ...photo }) => ({
      ...photo,
      picture: pictureIn(device.photoFiles.files.get(fileName)),
    })),
    // Those that wait for a restore to be undone are not counted.
    fileCount: [...device.photoFiles.files.keys()].filter(
      (name) => isNamedIn(photos, name) || !isNamedIn(beforeRestore?.records.photos ?? [], name),
    ).length,
  };
}

// Zips a backup again after `edit(contents, entries)` has changed its JSON or its other entries.
export function edited(backup, edit) {
  const { 'tsukimekuri.json': json, ...entries } = unzipSync(backup);
  const contents = JSON.parse(strFromU8(json));
  edit(contents, entries);
  return zipSync({ 'tsukimekuri.json': strToU8(JSON.stringify(contents)), ...entries });
}
