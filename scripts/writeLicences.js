import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { collectLicences } from './collectLicences.js';

const filepath = 'assets/licences.json';
const licences = collectLicences();
const style = { ...(await resolveConfig(filepath)), filepath };
await writeFile(filepath, await format(JSON.stringify(licences), style));
console.log(`Wrote the licences of ${licences.packages.length} packages to ${filepath}`);
