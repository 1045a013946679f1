import { Inflate, ZipPassThrough } from 'fflate';
import { MAX_ENTRY_BYTES } from './limits.js';
import { Refusal, refuseUnless } from './refusal.js';
import { dataOffsetOf } from './zipDirectory.js';

const KB = 1024;
// A deflate block gives output within 64 KB. Input that gives none is junk, which fflate hoards.
const MAX_BYTES_WITHOUT_OUTPUT = 256 * KB;

function createInflater() {
  let output;
  const inflate = new Inflate((bytes) => {
    output = bytes;
  });
  return (piece, isLast) => {
    try {
      inflate.push(piece, isLast);
      return output;
    } catch {
      throw new Refusal('damaged');
    }
  };
}

// By zip's method number. Deflate can grow a thousandfold, so it is fed in small pieces.
const METHODS = {
  0: { pieceBytes: 256 * KB, createUnpacker: () => (piece) => piece },
  8: { pieceBytes: 16 * KB, createUnpacker: createInflater },
};

// fflate checks no CRC when it reads, and offers its own only on an entry that is being written.
function createChecksum() {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  return {
    add: (bytes) => entry.push(bytes),
    finish() {
      entry.push(new Uint8Array(0), true);
      return entry.crc >>> 0;
    },
  };
}

// Gives exactly the bytes that the directory promises, and awaits `advance(byteCount)` on the way.
export async function readZipEntry(file, entry, advance) {
  refuseUnless(entry.method in METHODS && !entry.isEncrypted, 'repacked');
  refuseUnless(Math.max(entry.size, entry.packedSize) <= MAX_ENTRY_BYTES, 'tooLarge');
  const start = await dataOffsetOf(file, entry);
  const end = start + entry.packedSize;
  refuseUnless(end <= file.size, 'damaged');

  const { pieceBytes, createUnpacker } = METHODS[entry.method];
  const unpack = createUnpacker();
  const checksum = createChecksum();
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  let lastOutputAt = start;
  for (let at = start; at < end; at += pieceBytes) {
    const piece = await file.read(at, Math.min(pieceBytes, end - at));
    const output = unpack(piece, at + pieceBytes >= end);
    if (output.length > 0) lastOutputAt = at;
    refuseUnless(at - lastOutputAt <= MAX_BYTES_WITHOUT_OUTPUT, 'damaged');
    refuseUnless(filled + output.length <= entry.size, 'damaged');
    bytes.set(output, filled);
    filled += output.length;
    checksum.add(output);
    await advance(output.length);
  }
  refuseUnless(filled === entry.size && checksum.finish() === entry.crc, 'damaged');
  return bytes;
}
