import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { constants, deflateRawSync } from 'node:zlib';
import { chooseBackup } from '../../../src/services/backup/restore.js';
import {
  backUp,
  belongingsOf,
  edited,
  noise,
  refused,
  restore,
  startHousehold,
} from '../../support/backups.js';

const MB = 1024 ** 2;
const CONTENTS = 'tsukimekuri.json';
const PHOTO = 'photos/2020-01-01_3.jpg';
const DIRECTORY_FIELDS = { flags: [8, 2], method: [10, 2], size: [24, 4] };

let source;
let good;

beforeEach(async () => {
  source = await startHousehold('old');
  good = await backUp(source);
});

// Changes what the zip's directory says about an entry.
function claiming(zip, name, claims) {
  const bytes = Buffer.from(zip);
  const record = bytes.lastIndexOf(name) - 46;
  for (const [field, value] of Object.entries(claims)) {
    const [offset, length] = DIRECTORY_FIELDS[field];
    bytes.writeUIntLE(value, record + offset, length);
  }
  return bytes;
}

const withDeflated = (packed, size) =>
  claiming(zipSync({ [CONTENTS]: new Uint8Array(packed) }, { level: 0 }), CONTENTS, {
    method: 8,
    size,
  });

const flipped = (bytes, at, mask = 1) => bytes.with(at, bytes[at] ^ mask);
const withContents = (fields) => edited(good, (contents) => Object.assign(contents, fields));
const withRecords = (edit) => edited(good, ({ records }, entries) => edit(records, entries));

const BAD_FILES = {
  foreign: {
    'an empty file': () => new Uint8Array(0),
    'a text file': () => strToU8('date,name\n2027-08-13,Obon\n'),
    "another app's zip": () => zipSync({ 'word/document.xml': noise(10) }),
    "another app's JSON": () => withContents({ app: 'other' }),
    'two backups in one zip': () =>
      withRecords((_, entries) => (entries[`b/${CONTENTS}`] = noise(1))),
  },
  cutOff: {
    'half a backup': () => good.slice(0, good.length / 2),
    'all but the last byte': () => good.slice(0, -1),
  },
  newer: { 'a later format': () => withContents({ format: 3, records: 'elsewhere' }) },
  repacked: {
    'a password': () => claiming(good, CONTENTS, { flags: 1 }),
    'another compression': () => claiming(good, PHOTO, { method: 14 }),
  },
  tooLarge: {
    'contents of 65 MB': () => claiming(good, CONTENTS, { size: 65 * MB }),
    'a photo of 3 GB': () => claiming(good, PHOTO, { size: 3072 * MB }),
    'photos far larger than their zip': () =>
      claiming(claiming(good, PHOTO, { size: 60 * MB }), PHOTO.replace('_3', '_2'), {
        size: 60 * MB,
      }),
  },
  damaged: {
    'one wrong bit in a photo': () => flipped(good, Buffer.from(good).indexOf(PHOTO) + 1000),
    'one wrong bit in the JSON': () => flipped(good, 200),
    'junk after the compressed data': () =>
      withDeflated(Buffer.concat([deflateRawSync('{}'), Buffer.alloc(8 * MB)]), 2),
    'JSON that does not parse': () => zipSync({ [CONTENTS]: strToU8('{"app":') }),
    'an impossible time': () => withContents({ createdAt: '2027-02-31T00:00:00.000Z' }),
    'photos that it says it lacks': () => withContents({ withPhotos: false }),
    'a photo without its entry': () => withRecords((_, entries) => delete entries[PHOTO]),
    'a missing kind': () => withRecords((records) => delete records.todos),
    'an unknown kind': () => withRecords((records) => (records.recipes = [])),
    'an impossible date': () => withRecords(({ todos }) => (todos[0].due = '2027-02-30')),
    'one id twice': () => withRecords(({ todos }) => todos.push(todos[0])),
    'one file for two photos': () =>
      withRecords(({ photos }) => (photos[0].fileName = photos[1].fileName)),
    'a fourth photo on a day': () =>
      withRecords(({ photos }, entries) => {
        photos.push({ ...photos[0], id: 'fourth', fileName: 'fourth.jpg' });
        entries['photos/fourth.jpg'] = noise(10);
      }),
    'a file name that climbs out of the folder': () =>
      withRecords(({ photos }, entries) => {
        photos[0].fileName = '../SQLite/tsukimekuri.db';
        entries['photos/../SQLite/tsukimekuri.db'] = noise(10);
      }),
  },
};

describe.each(Object.entries(BAD_FILES))('refuses as %s', (reason, files) => {
  it.each(Object.entries(files))('%s', async (_, make) => {
    const app = await startHousehold('present');
    const before = belongingsOf(app);
    expect(await restore(app, make())).toEqual(refused(reason));
    expect(belongingsOf(app)).toEqual(before);
    expect(app.device.files.openCount).toBe(0);
  });
});

describe('stops early', () => {
  async function chooseCounting(bytes, size = bytes.length) {
    let bytesRead = 0;
    async function read(offset, length) {
      // The directory is at the end; only the entry's own bytes are of interest.
      if (offset + length < size) bytesRead += length;
      return bytes.subarray(offset, offset + length);
    }
    source.device.files.pick = async () => ({ name: 'a.zip', size, read, close() {} });
    return [await chooseBackup(source), bytesRead];
  }

  it('on a zip that unpacks far larger than it says', async () => {
    const zeros = deflateRawSync(Buffer.alloc(4 * MB), { finishFlush: constants.Z_FULL_FLUSH });
    const gigabyte = Buffer.concat(Array(256).fill(zeros));
    const [result, bytesRead] = await chooseCounting(withDeflated(gigabyte, 1000));
    expect(result).toEqual(refused('damaged'));
    expect(bytesRead).toBeLessThan(gigabyte.length / 50);
  });

  it('on a file of 4 GB', async () => {
    expect(await chooseCounting(good, 2 ** 32)).toEqual([refused('tooLarge'), 0]);
  });
});

it('writes only under names of its own, whatever the entries are called', async () => {
  const hostile = ['../../tsukimekuri.db', '/etc/hosts', 'photos/../x.jpg', 'photos/present-0.jpg'];
  const bytes = withRecords((_, entries) => hostile.forEach((name) => (entries[name] = noise(9))));
  const app = await startHousehold('present');
  const write = jest.spyOn(app.device.photoFiles, 'write');
  await restore(app, bytes);

  const ownName = expect.stringMatching(/^[\da-f-]{36}\.jpg$/);
  expect(write.mock.calls.map(([name]) => name)).toEqual([ownName, ownName, ownName]);
  expect(belongingsOf(app)).toEqual(belongingsOf(source));
});

describe('a mutated backup', () => {
  // Most of the structure is near the two ends.
  const anyPlace = fc.oneof(fc.integer({ min: -350, max: 700 }), fc.nat(7000));
  const anyMutation = fc.tuple(
    fc.constantFrom('flip', 'fill', 'remove', 'insert', 'cut'),
    anyPlace,
    fc.integer({ min: 1, max: 255 }),
  );
  const MUTATIONS = {
    flip: flipped,
    fill: (bytes, at) => bytes.slice().fill(255, at, at + 4),
    remove: (bytes, at, count) => Uint8Array.of(...bytes.slice(0, at), ...bytes.slice(at + count)),
    insert: (bytes, at, count) =>
      Uint8Array.of(...bytes.slice(0, at), ...noise(count), ...bytes.slice(at)),
    cut: (bytes, at) => bytes.slice(0, at),
  };
  const mutate = (bytes, [name, place, amount]) =>
    bytes.length === 0
      ? bytes
      : MUTATIONS[name](bytes, ((place % bytes.length) + bytes.length) % bytes.length, amount);

  it('is refused with nothing changed, or restores exactly what was backed up', () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyMutation, { minLength: 1, maxLength: 2 }), async (mutations) => {
        const app = await startHousehold('present');
        const before = belongingsOf(app);
        const { restored, errors } = await restore(app, mutations.reduce(mutate, good));
        if (!restored) expect(errors.general.key).toMatch(/^backup\.refusals\./);
        expect(belongingsOf(app)).toEqual(restored ? belongingsOf(source) : before);
      }),
      { numRuns: 300 },
    ));

  it('with a sound zip around any JSON value is refused or restored, and never fails', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(), { minLength: 1 }),
        fc.jsonValue(),
        async (turns, value) => {
          const bytes = withRecords((records) => {
            let parent = records;
            for (const [depth, turn] of turns.entries()) {
              const key = Object.keys(parent)[turn % Object.keys(parent).length] ?? 0;
              const isLeaf = typeof parent[key] !== 'object' || parent[key] === null;
              if (isLeaf || depth === turns.length - 1) return void (parent[key] = value);
              parent = parent[key];
            }
          });
          const { restored, errors } = await restore(await startHousehold('present'), bytes);
          expect([true, 'backup.refusals.damaged']).toContain(restored ?? errors.general.key);
        },
      ),
    ));
});
