// The JSON inside a backup, and the names of its entries.

import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { Refusal, refuseUnless } from './refusal.js';

const APP = 'tsukimekuri';
const PIECE_BYTES = 64 * 1024;

export const CONTENTS_ENTRY = 'tsukimekuri.json';

export const photoEntryName = (fileName) => `photos/${fileName}`;

const schema = v.strictObject({
  app: v.literal(APP),
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  createdAt: v.pipe(
    v.string(),
    v.check((text) => new Date(text).toJSON() === text),
  ),
  withPhotos: v.boolean(),
  missingPhotos: v.array(v.string()),
  records: v.record(v.string(), v.array(v.unknown())),
});

export async function encodeContents(contents, progress) {
  await progress.beforeLongStep();
  const text = JSON.stringify({ app: APP, ...contents });
  await progress.beforeLongStep();
  return strToU8(text);
}

// A phone's TextDecoder is written in JavaScript, and is too slow to be given all at once.
async function textOf(bytes, progress) {
  const decoder = new TextDecoder();
  const pieces = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    await progress.advance(0);
  }
  return pieces.join('');
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('damaged');
  }
}

export async function decodeContents(bytes, newestFormat, progress) {
  const text = await textOf(bytes, progress);
  await progress.beforeLongStep();
  const json = parseJson(text);
  refuseUnless(json?.app === APP, 'foreign');
  // Before the shape is checked, as a newer format may have another.
  if (typeof json.format === 'number') refuseUnless(json.format <= newestFormat, 'newer');
  const { success, output } = v.safeParse(schema, json, { abortEarly: true });
  refuseUnless(success, 'damaged');
  return output;
}
