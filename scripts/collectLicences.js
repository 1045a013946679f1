import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { groupInto, sortedBy } from '../src/utils/collections.js';
import { shippedPackages } from './shippedPackages.js';

const LICENCE_FILE = /^(licen[cs]e|notice|copying)/i;

// Line breaks within a paragraph are dropped, so that it flows to a phone's width.
const paragraphsIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map(({ name }) => name)
    .sort()
    .flatMap((name) => readFileSync(path.join(folder, name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

function noticeOf([folder, { license, author }]) {
  const paragraphs = paragraphsIn(folder);
  if (paragraphs.length > 0) return paragraphs;
  const by = author ? ` by ${author.name ?? author.split(' <')[0]}` : '';
  return [`Published${by} under the ${license} licence.`];
}

// Most licences share their paragraphs, so a package lists its `parts` as places in `texts`.
export function collectLicences() {
  const texts = [];
  const placeOf = (text) => (texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1);
  const nameOf = ([, manifest]) => manifest.name;
  const versionsByName = groupInto(sortedBy(shippedPackages(), nameOf), nameOf);
  const packages = [...versionsByName].map(([name, versions]) => ({
    name,
    licence: versions[0][1].license,
    parts: [...new Set(versions.flatMap(noticeOf))].map(placeOf),
  }));
  return { packages, texts };
}
