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

// Reads the contents now and each photo on request. Other entries are never unpacked. The work
// that `progress` is told to expect includes `recordBytes` more, for checking the records.
export async function openBackup(file, newestFormat, progress) {
  const entries = await readZipDirectory(file, progress);
  const folder = folderOfBackup(entries);
  const contentsEntry = entries.get(folder + CONTENTS_ENTRY);
  const photoFolder = folder + photoEntryName('');
  const photos = [...entries.values()].filter(({ name }) => name.startsWith(photoFolder));
  const [recordBytes, photoBytes] = [contentsEntry.size, sumOf(photos, 'size')];
  progress.expect(2 * recordBytes + photoBytes);
  const json = await readZipEntry(file, contentsEntry, progress.advance);

  function photoEntry(fileName) {
    const entry = entries.get(photoFolder + fileName);
    refuseUnless(entry, 'damaged');
    return entry;
  }

  return {
    contents: await decodeContents(json, newestFormat, progress),
    recordBytes,
    photoBytes,

    // Awaits `onPhoto(fileName, bytes)` for one photo at a time.
    async readPhotos(fileNames, { advance }, onPhoto) {
      const total = sumOf(fileNames.map(photoEntry), 'size');
      refuseUnless(total <= maxPhotoBytesIn(file.size), 'tooLarge');
      for (const fileName of fileNames) {
        const bytes = await readZipEntry(file, photoEntry(fileName), advance);
        await onPhoto?.(fileName, bytes);
      }
    },
  };
}
