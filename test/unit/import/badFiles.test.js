import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { IMPORT_LIMITS } from '../../../src/formats/importLimits.js';
import messages from '../../../src/i18n/locales/en/importing.js';
import { readChosenFile } from '../../../src/services/import/sources.js';
import { addDays } from '../../../src/utils/dates.js';
import { allDay, calendarOf, WEST_COAST_ZONE } from '../../support/calendarFiles.js';
import { chooseFile, importFile, importSource, startAppWith } from '../../support/importing.js';

const zipOf = (name) => zipSync({ [name]: strToU8('{}') });
const manyEvents = (count, ...lines) =>
  calendarOf(Array(count).fill(allDay('a', '1900-01-01', ...lines)));

test.each([
  ['zip', () => zipOf('backup.json')],
  ['workbook', () => zipOf('[Content_Types].xml')],
  ['workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['picture', () => '%PDF-1.7 2027/8/13'],
  ['webPage', () => '<!DOCTYPE html><p>2027/8/13'],
  ['nothingFound', () => ''],
  ['nothingFound', () => 'Dear all,\nsee you soon'],
  ['noEvents', () => calendarOf([])],
  ['cutOff', () => manyEvents(2).slice(0, -30)],
  ['tooLarge', () => Buffer.alloc(IMPORT_LIMITS.megabytes * 2 ** 20 + 1)],
  ['tooManyRows', () => '2027/8/13\n'.repeat(IMPORT_LIMITS.rows + 1)],
  ['longLine', () => 'a,'.repeat(IMPORT_LIMITS.charactersInRow)],
  ['tooManyCategories', () => `地名,${',可燃'.repeat(51)}\n本町,${',月'.repeat(51)}`],
  ['tooManyEvents', () => calendarOf(Array(IMPORT_LIMITS.events + 1).fill([]))],
  ['tooManyDates', () => '2027/1/1〜12/31\n'.repeat(300)],
  ['tooManyDates', () => manyEvents(300, 'DURATION:P365D')],
  ['tooMuchText', () => manyEvents(1, 'DURATION:P365D', `DESCRIPTION:${'a'.repeat(50_000)}`)],
  ['garbled', () => '2027/8/13,夏季休暇\0'],
  ['tooManyRepeats', () => manyEvents(1000, 'RRULE:FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30')],
])('a file is refused as %s, and let go of', async (refusal, content) => {
  const app = await startAppWith();
  expect(await chooseFile(app, content())).toMatchObject({ refusal });
  expect(messages.refusals).toHaveProperty(refusal);
  expect(app.device.files.openCount).toBe(0);
});

test('a cancelled picker says nothing, and a failed one says so', async () => {
  const app = await startAppWith();
  expect(await readChosenFile(app)).toBeNull();
  app.device.files.failsToPick = true;
  expect(await readChosenFile(app)).toEqual({ refusal: 'unreadable' });
});

test('10,000 events of 2,000 titles make a short preview, and all arrive', async () => {
  const app = await startAppWith();
  const events = Array.from({ length: 10_000 }, (_, index) =>
    allDay(`Meeting ${index % 2000}`, addDays('2020-01-01', index % 3001)),
  );
  const { items } = await importFile(app, calendarOf(events));
  expect([items.length, app.store.data().events.size]).toEqual([31, 10_000]);
});

const SOUND_FILES = {
  table:
    '地名,センター,可燃,びん,紙,缶\n本町,東,月 木,"第1,3水曜日",隔金20270108,水1:4 6; 火2:5\n栄町,,20270301 20270308,毎月10日,月〜金,\n',
  list: '日付,名称\n2027/8/13〜16,夏季休暇\n令和9年12月29日(水),"年末"\n20280104,年始\n',
  calendar: calendarOf(
    [
      [
        'UID:a',
        'SUMMARY:夜勤',
        'DTSTART;TZID=West Coast:20270301T190000',
        'DURATION:PT30H',
        'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20270916T020000Z',
        'EXDATE:20270316T020000Z',
      ],
      allDay('夜勤', '2027-03-05', 'UID:a', 'RECURRENCE-ID:20270305T030000Z'),
      allDay(
        '可燃ごみ',
        '2099-11-02',
        'DTEND:20991104',
        'RRULE:FREQ=MONTHLY;BYMONTHDAY=2,16;COUNT=9',
        'RDATE:20991231',
      ),
      ['SUMMARY:Club', 'DTSTART:19000101T200000Z', 'RRULE:FREQ=DAILY;INTERVAL=36;COUNT=3'],
      allDay('休業日', '2027-01-29', 'RRULE:FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1;WKST=SU'),
    ],
    WEST_COAST_ZONE.map((line) => line.replace('1601', '2020')),
  ),
};
const PIECES = [
  '',
  '0',
  '9',
  '99',
  '-',
  ',',
  ';',
  ':',
  '=',
  '"',
  '\n',
  ' ',
  '\0',
  'Z',
  'T',
  '〜',
  '月',
  '第',
  ';VALUE=PERIOD',
  ';VALUE=INTEGER',
  ';TZID=x',
  '\nEND:VEVENT\n',
  '\nBEGIN:VEVENT\n',
];
const edits = fc.array(
  fc.tuple(
    fc.noBias(fc.nat(9999)),
    fc.nat(3),
    fc.oneof({ arbitrary: fc.constantFrom(...PIECES), weight: 9 }, fc.uint8Array({ maxLength: 2 })),
  ),
  { minLength: 1, maxLength: 4 },
);

function withEdit(bytes, [place, removed, inserted]) {
  const at = place % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, at),
    Buffer.from(inserted),
    bytes.subarray(at + removed),
  ]);
}

test.each(Object.keys(SOUND_FILES))(
  'a mutated %s is explained or imported, and reading changes nothing',
  async (kind) => {
    const app = await startAppWith();
    const explanations = Object.keys(messages.refusals).filter((name) => name !== 'unreadable');
    await fc.assert(
      fc.asyncProperty(edits, async (chosen) => {
        const before = app.store.data();
        const source = await chooseFile(
          app,
          chosen.reduce(withEdit, Buffer.from(SOUND_FILES[kind])),
        );
        expect(app.store.data()).toBe(before);
        if (source.refusal) return expect(explanations).toContain(source.refusal);

        const { problems, undo } = importSource(app, source);
        for (const { reason } of problems) expect(messages.reasons).toHaveProperty(reason);
        expect(importSource(app, source).undo).toBeUndefined();
        undo?.();
      }),
      { numRuns: 150 },
    );
  },
);
