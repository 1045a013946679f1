// fflate lists a zip only when all of it is in memory. Its streaming reader instead looks for
// the signature that ends an entry, which a photo can hold by chance. So the list is read here.

import { strFromU8 } from 'fflate';
import { MAX_DIRECTORY_BYTES, MAX_ENTRIES, MAX_ZIP_BYTES } from './limits.js';
import { Refusal, refuseUnless } from './refusal.js';

const HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;

// Readers for the numbers of the record at `at`, or null when no such record is there.
function recordAt(bytes, at, { signature, length }) {
  if (at + length > bytes.length) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset + at, length);
  if (view.getUint32(0, true) !== signature) return null;
  return {
    uint16: (offset) => view.getUint16(offset, true),
    uint32: (offset) => view.getUint32(offset, true),
  };
}

const headerAt = async (file, offset) =>
  recordAt(await file.read(offset, HEADER.length), 0, HEADER);

async function findEndRecord(file) {
  const length = Math.min(file.size, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await file.read(file.size - length, length);
  for (let at = tail.length - END_RECORD.length; at >= 0; at -= 1) {
    const end = recordAt(tail, at, END_RECORD);
    if (end) return { count: end.uint16(10), size: end.uint32(12), offset: end.uint32(16) };
  }
  throw new Refusal((await headerAt(file, 0)) ? 'cutOff' : 'foreign');
}

// `file` is `{ size, read(offset, length) }`. Gives its entries by name.
export async function readZipDirectory(file, progress) {
  refuseUnless(file.size <= MAX_ZIP_BYTES, 'tooLarge');
  const { count, size, offset } = await findEndRecord(file);
  refuseUnless(count <= MAX_ENTRIES && size <= MAX_DIRECTORY_BYTES, 'tooLarge');

  const bytes = await file.read(offset, size);
  const entries = new Map();
  for (let at = 0; entries.size < count;) {
    const record = recordAt(bytes, at, DIRECTORY_RECORD);
    refuseUnless(record, 'damaged');
    const nameStart = at + DIRECTORY_RECORD.length;
    const nameEnd = nameStart + record.uint16(28);
    // Some Windows tools write backslashes.
    const name = strFromU8(bytes.subarray(nameStart, nameEnd), true).replaceAll('\\', '/');
    refuseUnless(!entries.has(name), 'damaged');
    entries.set(name, {
      name,
      isEncrypted: record.uint16(8) % 2 === 1,
      method: record.uint16(10),
      crc: record.uint32(16),
      packedSize: record.uint32(20),
      size: record.uint32(24),
      headerOffset: record.uint32(42),
    });
    at = nameEnd + record.uint16(30) + record.uint16(32);
    await progress.advance(0);
  }
  return entries;
}

// An entry's bytes follow its header, its name and its extra field.
export async function dataOffsetOf(file, { headerOffset }) {
  const header = await headerAt(file, headerOffset);
  refuseUnless(header, 'damaged');
  return headerOffset + HEADER.length + header.uint16(26) + header.uint16(28);
}
