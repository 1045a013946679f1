import { sumOf } from '../../utils/collections.js';
import { CONTENTS_ENTRY, encodeContents, photoEntryName } from './contents.js';
import { MAX_ENTRIES, MAX_ENTRY_BYTES, MAX_ZIP_BYTES } from './limits.js';
import { refuseUnless } from './refusal.js';
import { createZipWriter, zipSizeOf } from './zipWriter.js';

const fitInOneZip = (entries) =>
  entries.length <= MAX_ENTRIES &&
  zipSizeOf(entries) <= MAX_ZIP_BYTES &&
  entries.every(({ size }) => size <= MAX_ENTRY_BYTES);

// `photos` are `{ fileName, size, read() }`, and only one is in memory at a time.
// What could not be read back is refused before the first byte is written.
export async function writeBackup(file, contents, photos, progress) {
  const json = await encodeContents(contents, progress);
  await progress.advance(0);
  const entries = [
    { name: CONTENTS_ENTRY, size: json.length, read: () => json, compress: true },
    ...photos.map(({ fileName, size, read }) => ({ name: photoEntryName(fileName), size, read })),
  ];
  refuseUnless(json.length <= MAX_ENTRY_BYTES, 'tooMuchText');
  refuseUnless(fitInOneZip(entries), 'tooManyPhotos');

  progress.expect(sumOf(entries, 'size'));
  const zip = createZipWriter(file, progress.advance);
  for (const { name, read, compress } of entries) await zip.add(name, await read(), { compress });
  await progress.beforeLongStep();
  await zip.end();
}
