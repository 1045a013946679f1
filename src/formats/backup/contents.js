// The JSON inside a backup, and the names of its entries.

import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { Refusal, refuseUnless } from './refusal.js';

const APP = 'tsukimekuri';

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

export const encodeContents = (contents) => strToU8(JSON.stringify({ app: APP, ...contents }));

function parseJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new Refusal('damaged');
  }
}

export function decodeContents(bytes, newestFormat) {
  const json = parseJson(bytes);
  refuseUnless(json?.app === APP, 'foreign');
  // Before the shape is checked, as a newer format may have another.
  if (typeof json.format === 'number') refuseUnless(json.format <= newestFormat, 'newer');
  const { success, output } = v.safeParse(schema, json, { abortEarly: true });
  refuseUnless(success, 'damaged');
  return output;
}
