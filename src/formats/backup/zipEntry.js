import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { MAX_ENTRY_BYTES } from './limits.js';
import { Refusal, refuseUnless } from './refusal.js';
import { dataOffsetOf } from './zipDirectory.js';
import { DEFLATED, STORED } from './zipMethods.js';

// A deflate block gives output within 64 KB. Input that gives none is junk, which fflate hoards.
const MAX_BYTES_WITHOUT_OUTPUT = 256 * 1024;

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

// Gives exactly the bytes that the directory promises, and awaits `advance(byteCount)` on the way.
export async function readZipEntry(file, entry, advance) {
  const method = [STORED, DEFLATED].find(({ number }) => number === entry.method);
  refuseUnless(method && !entry.isEncrypted, 'repacked');
  refuseUnless(Math.max(entry.size, entry.packedSize) <= MAX_ENTRY_BYTES, 'tooLarge');
  const start = await dataOffsetOf(file, entry);
  const end = start + entry.packedSize;
  refuseUnless(end <= file.size, 'damaged');

  const { pieceBytes } = method;
  const unpack = method === DEFLATED ? createInflater() : (piece) => piece;
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  let crc = 0;
  let lastOutputAt = start;
  for (let at = start; at < end; at += pieceBytes) {
    const piece = await file.read(at, Math.min(pieceBytes, end - at));
    const output = unpack(piece, at + pieceBytes >= end);
    if (output.length > 0) lastOutputAt = at;
    refuseUnless(at - lastOutputAt <= MAX_BYTES_WITHOUT_OUTPUT, 'damaged');
    refuseUnless(filled + output.length <= entry.size, 'damaged');
    bytes.set(output, filled);
    filled += output.length;
    crc = CRC32.buf(output, crc);
    await advance(output.length);
  }
  refuseUnless(filled === entry.size && crc >>> 0 === entry.crc, 'damaged');
  return bytes;
}
