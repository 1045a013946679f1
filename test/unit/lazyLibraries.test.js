import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

const HEAVY = ['crc-32', 'encoding-japanese', 'fflate', 'ical.js', 'papaparse'];

test('the file libraries load with the two lazy entries, and with no service', async () => {
  const loaded = [];
  for (const name of HEAVY) jest.doMock(name, () => loaded.push(name));

  const files = readdirSync('src/services', { recursive: true });
  for (const file of files.filter((name) => name.endsWith('.js'))) {
    await import(resolve('src/services', file));
  }
  expect(loaded).toEqual([]);

  await import('../../src/formats/textFormats.js');
  await import('../../src/formats/backup/index.js');
  expect(loaded.sort()).toEqual(HEAVY);
});
