// Which records go into a backup, which may come out of one, and what a restore changes.

import { drop, put, setting } from '../../store/changes.js';
import { tablesOfFormat } from '../../store/migrations/index.js';
import { checksOf, keyOf, SETTINGS, TABLES } from '../../store/schemas/index.js';
import { groupInto, sortedBy } from '../../utils/collections.js';

const belongsToDevice = (kind, record) => kind === 'preferences' && SETTINGS[record.name]?.ofDevice;

const daysOf = (photos) => [...groupInto(photos, ({ date }) => date).values()];

export const renamedFile = (fileName, stem) => `${stem}.${fileName.split('.')[1]}`;

// Each photo with its file's name in the backup, which tells its day to someone who unzips it.
export const photosToBackUp = (data) =>
  daysOf(data.photos.all()).flatMap((day) =>
    sortedBy(day, ({ takenAt }) => takenAt).map((photo, index) => ({
      photo,
      fileName: renamedFile(photo.fileName, `${photo.date}_${index + 1}`),
    })),
  );

export const recordsToBackUp = (data) =>
  Object.fromEntries(
    Object.keys(TABLES).map((kind) => [
      kind,
      data[kind].all().filter((record) => !belongsToDevice(kind, record)),
    ]),
  );

export function checksOfContents({ records, withPhotos, format }) {
  const tables = tablesOfFormat(format);
  return [
    () => Object.keys(tables).every((kind) => kind in records || tables[kind].since > format),
    ...checksOf(records, tables),
    () => withPhotos || records.photos.length === 0,
    () => TABLES.photos.goTogether(records.photos),
  ];
}

function replacementOf(kind, present, restored) {
  const isReplaced = (record) => !belongsToDevice(kind, record);
  const puts = restored.filter(isReplaced).map((record) => put(kind, record));
  const restoredKeys = new Set(puts.map(({ key }) => key));
  const drops = present.filter(isReplaced).map((record) => drop(kind, keyOf(kind, record)));
  return [...drops.filter(({ key }) => !restoredKeys.has(key)), ...puts];
}

export function changesToRestore(data, { records, withPhotos, createdAt }) {
  // Text that was set aside here may be in no backup at all.
  const keptKinds = withPhotos ? ['setAside'] : ['setAside', 'photos'];
  const { reportErrors, lastBackupAt } = data.settings;
  return [
    ...Object.keys(TABLES).flatMap((kind) =>
      replacementOf(kind, keptKinds.includes(kind) ? [] : data[kind].all(), records[kind]),
    ),
    ...(reportErrors ? [] : [setting('reportErrors', false)]),
    ...(createdAt > (lastBackupAt ?? '') ? [setting('lastBackupAt', createdAt)] : []),
  ];
}
