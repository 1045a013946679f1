import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { IMPORT_LIMITS } from '../../../src/formats/importLimits.js';
import messages from '../../../src/i18n/locales/en/importing.js';
import { previewImport } from '../../../src/services/import/preview.js';
import { readChosenFile } from '../../../src/services/import/sources.js';
import { allDay, calendarOf, WEST_COAST_ZONE } from '../../support/calendarFiles.js';
import { chooseFile, importSource, startAppWith } from '../../support/importing.js';

const zipOf = (name) => zipSync({ [name]: strToU8('{}') });
const manyEvents = (count, ...lines) =>
  calendarOf(Array(count).fill(allDay('a', '1900-01-01', ...lines)));

test.each([
  ['zip', () => zipOf('backup.json')],
  ['workbook', () => zipOf('[Content_Types].xml')],
  ['workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['document', () => zipOf('word/document.xml')],
  ['backup', () => '{"app":"tsukimekuri","createdAt":"2027-01-07"}'],
  ['json', () => '[{"date":"2027-01-07"}]'],
  ['accounts', () => '取引日,内容,お引出し,残高\n2027/1/4,休日手数料,220,5000'],
  ['noBirthdays', () => 'BEGIN:VCARD\nFN:A\nEND:VCARD'],
  ['noHeader', () => '本町,,月 木,水1'],
  ['depotFile', () => '名称,休止開始日,休止終了日\n東部,2026/12/31,2027/1/3'],
  ['nothingFound', () => '地名,センター,可燃ごみ'],
  ['nothingFound', () => '品目,分別\nかさ,不燃ごみ\n靴,可燃ごみ'],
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
  ['tooManyDates', () => manyEvents(300, 'DURATION:P365D')],
  [
    'tooMuchText',
    () => manyEvents(1, 'RRULE:FREQ=MONTHLY;BYMONTHDAY=-2', `DESCRIPTION:${'a'.repeat(50_000)}`),
  ],
  ['tooManyRepeats', () => manyEvents(1000, 'RRULE:FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30')],
])('a file is refused as %s, and let go of', async (refusal, content) => {
  const app = await startAppWith();
  expect(await chooseFile(app, content())).toMatchObject({
    errors: { general: { key: `importing.refusals.${refusal}` } },
  });
  expect(messages.refusals).toHaveProperty(refusal);
  expect(app.device.files.openCount).toBe(0);
});

test('a cancelled picker says nothing, and a failed one says so', async () => {
  const app = await startAppWith();
  expect(await readChosenFile(app)).toEqual({ cancelled: true });
  app.device.files.failsToPick = true;
  expect((await readChosenFile(app)).errors.general.key).toBe('importing.refusals.unreadable');
});

test('a list of too many dates is refused once it is read', async () => {
  const app = await startAppWith();
  const { source } = await chooseFile(app, '2027/1/5〜12/31\n'.repeat(300));
  expect(await previewImport(app, source)).toMatchObject({ refusal: 'tooManyDates' });
});

const SOUND_FILES = {
  table:
    '地名,センター,可燃,びん,紙,缶\n本町,東,月 木,"第1,3水曜日",隔金20270108,水1:4 6; 火2:5\n栄町,,20270301 20270308,毎月10日,月〜金,\n',
  list: '日付,名称\n2027/8/13〜16,夏季休暇\n令和9年12月29日(水),"年末"\n20280104,年始\n',
  notice:
    '2026年12月1日\n休業のお知らせ（2027/4/1〜2028/3/31）\n【夏季休業】\n8月11日（祝）〜\n16日(月)\n2/6(土)は出勤日です。',
  roster: '2027年2月\n氏名,1,2,3,4,5\n,月,火,水,木,金\n山田,早番,夜,明,休,A\n',
  wall: '令和9年2月\n日,月,火,水,木,金,土\n,1,2,3,4,5,6\n,可燃,,缶・びん,可燃・缶,,',
  parts: '年,月,日,曜,行事\n2027,4,8,木,始業式\n,,9,金,入学式',
  contacts: 'BEGIN:VCARD\nN;ENCODING=QUOTED-PRINTABLE:=E5=B1=B1;A\nBDAY:1985-02-10\nEND:VCARD\n',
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
        const { source, errors, refusal } = await chooseFile(
          app,
          chosen.reduce(withEdit, Buffer.from(SOUND_FILES[kind])),
        );
        expect(app.store.data()).toBe(before);
        if (errors) return expect(explanations).toContain(refusal);

        const { problems, undo } = await importSource(app, source);
        for (const { reason } of problems) expect(messages.reasons).toHaveProperty(reason);
        expect((await importSource(app, source)).undo).toBeUndefined();
        undo?.();
      }),
      { numRuns: 25 },
    );
  },
);
