import { sumOf } from '../../utils/collections.js';
import { CONTENTS_ENTRY, decodeContents, photoEntryName } from './contents.js';
import { maxPhotoBytesIn } from './limits.js';
import { refuseUnless } from './refusal.js';
import { readZipDirectory } from './zipDirectory.js';
import { readZipEntry } from './zipEntry.js';

// A backup that was unzipped and zipped again often sits inside a folder.
function folderOfBackup(entries) {
  const found = [...entries.keys()].filter((name) => `/${name}`.endsWith(`/${CONTENTS_ENTRY}`));
  refuseUnless(found.length === 1, 'foreign');
  return found[0].slice(0, -CONTENTS_ENTRY.length);
}

// Reads the contents now and each photo on request. Other entries are never unpacked.
export async function openBackup(file, newestFormat, progress) {
  const entries = await readZipDirectory(file);
  const folder = folderOfBackup(entries);
  const json = await readZipEntry(file, entries.get(folder + CONTENTS_ENTRY), progress.advance);

  function photoEntry(fileName) {
    const entry = entries.get(folder + photoEntryName(fileName));
    refuseUnless(entry, 'damaged');
    return entry;
  }

  return {
    contents: decodeContents(json, newestFormat),

    // Awaits `onPhoto(fileName, bytes)` for one photo at a time.
    async readPhotos(fileNames, { expect, advance }, onPhoto) {
      const total = sumOf(fileNames.map(photoEntry), 'size');
      refuseUnless(total <= maxPhotoBytesIn(file.size), 'tooLarge');
      expect(total);
      for (const fileName of fileNames) {
        const bytes = await readZipEntry(file, photoEntry(fileName), advance);
        await onPhoto?.(fileName, bytes);
      }
    },
  };
}
