import CRC32 from 'crc-32';
import { Deflate, Zip } from 'fflate';
import { DEFLATED, STORED } from './zipMethods.js';

// The usual 6 can spend a tenth of a second on one piece of repetitive text.
const DEFLATE_LEVEL = 3;
// Header, data descriptor and directory record. The name is in two of them.
const ENTRY_OVERHEAD_BYTES = 30 + 16 + 46;
const END_RECORD_BYTES = 22;

// The size of a zip of these `{ name, size }` entries, when none of them is compressed.
export const zipSizeOf = (entries) =>
  entries.reduce(
    (total, { name, size }) => total + ENTRY_OVERHEAD_BYTES + 2 * name.length + size,
    END_RECORD_BYTES,
  );

// Hands each piece to `file.write` as soon as it is made, and awaits `advance(byteCount)` after it.
export function createZipWriter(file, advance) {
  const made = [];
  const zip = new Zip((error, bytes) => made.push({ error, bytes }));

  async function drain() {
    for (const { error, bytes } of made.splice(0)) {
      if (error) throw error;
      if (bytes.length > 0) await file.write(bytes);
    }
  }

  return {
    async add(name, bytes, { compress = false } = {}) {
      const { number, pieceBytes } = compress ? DEFLATED : STORED;
      // fflate's ready-made entries work out their own CRC, several times more slowly on Hermes.
      const entry = { filename: name, size: bytes.length, crc: 0, compression: number };
      zip.add(entry);
      const passOn = (packed, isLast) => entry.ondata(null, packed, isLast);
      const packer = compress ? new Deflate({ level: DEFLATE_LEVEL }, passOn) : { push: passOn };
      let offset = 0;
      do {
        const piece = bytes.subarray(offset, offset + pieceBytes);
        offset += piece.length;
        entry.crc = CRC32.buf(piece, entry.crc);
        packer.push(piece, offset === bytes.length);
        await drain();
        await advance(piece.length);
      } while (offset < bytes.length);
    },

    async end() {
      zip.end();
      await drain();
    },
  };
}
