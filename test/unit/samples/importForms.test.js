import {
  chooseFile,
  importFile,
  importSource,
  shownBy,
  startAppWith,
} from '../../support/importing.js';
import { describeWithSamples, readSample } from '../../support/samples.js';

const FEBRUARY = { span: ['2027-02-01', '2027-02-28'] };
const OBON = '08-13 08-14 08-15 08-16';
const NEW_YEAR = '12-29 12-30 12-31 2028-01-01 2028-01-02 2028-01-03 2028-01-04';

// The files to import in turn, and all that the calendar then shows.
const CASES = [
  ['date-by-area.csv', { 'garbage 可燃': '02-01', 'garbage 不燃': '02-02' }, { area: '東地区' }],
  ['row-per-date.csv', { 'garbage 可燃ごみ': '02-01', 'garbage 古紙': '02-03' }, { area: '東町' }],
  [
    'ward-table.csv',
    {
      'garbage 燃やすごみ': '02-01 02-04 02-08 02-11 02-15 02-18 02-22 02-25',
      'garbage 金属ごみ': '02-03 02-17',
    },
    { ...FEBRUARY, area: '東町' },
  ],
  [
    'leaflet-forms.csv',
    {
      'garbage 不燃ごみ': '02-03 02-17',
      'garbage 古紙': '02-11 02-25',
      'garbage びん': '02-03 02-10 02-17',
    },
    FEBRUARY,
  ],
  [
    'fortnight.csv',
    { 'garbage 燃やすごみ': '01-12 01-15 01-19', 'garbage 燃やさないごみ': '01-20' },
    { span: ['2027-01-11', '2027-01-21'], answers: { fortnight: '2027-01-20' } },
  ],
  [
    'text-calendar.txt',
    { 'garbage 可燃ごみ': '02-01', 'garbage 缶': '02-01', 'garbage 古紙': '02-03' },
  ],
  ['roster.csv', { 'duty 早番': '02-01', 'duty 夜勤': '02-02' }],
  ['google-calendar.csv', { 'event 参観日': '02-16', 'event 遠足': '03-04' }],
  ['working-saturday.csv', { workday: '02-06', 'holiday 創立記念日': '02-12' }],
  [
    'working-saturday.csv',
    { workday: '02-06', 'holiday 創立記念日': '02-12', 'holiday 夏休み': '08-13' },
    { answers: { year: '2027-08-13' } },
  ],
  ['year-month-day.csv', { 'holiday 夏季休暇': '08-13', 'holiday 創立記念日': '10-01' }],
  [
    'notice-no-years.txt',
    { 'holiday GW休業': '04-30', 'holiday 夏季休暇': OBON, 'holiday 年末年始休暇': NEW_YEAR },
  ],
  [
    'notice-with-other-dates.txt',
    { 'holiday 夏季休業': `08-11 08-12 ${OBON}`, 'holiday 年末年始休業': NEW_YEAR },
  ],
  [
    'notice-english.txt',
    { 'holiday Golden Week': '04-30 05-01 05-02', 'holiday Summer break': OBON },
  ],
  ['contact.vcf', { 'birthday 月見 花子': '1985-02-10' }, { span: ['1984-01-01', '1985-12-31'] }],
  [
    'school-1.ics school-2.ics',
    { 'event 授業参観': '02-12', 'event 保護者会': '02-19', 'event 卒業式': '02-26' },
    { notes: ['Gym'] },
  ],
  ['roster-1.ics roster-2.ics', { 'duty 夜勤': '02-01 02-03', 'duty 早番': '02-02' }],
  ['skips-1.ics skips-2.ics', { 'garbage 燃えるごみ': '02-01 02-08 02-24' }, FEBRUARY],
  [
    'shifts-december.ics shifts-january.ics',
    { 'duty 夜勤': '2026-12-03 2026-12-10 2026-12-20 01-02 01-05 01-12 01-20' },
  ],
  ['shift-24h.ics', { 'duty 当直': '02-01 02-03 02-05' }],
  ['shift-titles.ics', { 'duty 夜勤': '02-01 02-03 02-11 02-13', 'duty 早番': '02-02 02-12' }],
  ['dated-titles.ics', { 'duty 早番': '02-01 02-02' }],
  ['emoji-title.ics', { 'garbage びん、缶': '02-03 02-10' }],
  [
    'joined-titles.ics',
    { 'garbage 可燃': '02-01 02-04 02-08 02-11', 'garbage 古紙': '02-04 02-11' },
  ],
  ['no-collection.ics', { 'garbage 可燃ごみ': '02-08' }],
  ['quoted-printable.ics', { 'event 歯医者': '02-10' }],
  ['birthday-1604.ics', { 'event 太郎の誕生日': '2026-12-24 12-24 2028-12-24' }],
  ['leap-birthday.ics', { 'event 花子の誕生日': '2026-02-28 02-28 2028-02-29' }],
  ['bad-dtend.ics', { 'garbage 可燃ごみ': '03-29 03-31' }],
  ['exdate-other-zone.ics', { 'event 点検': '02-01 02-03 02-04' }],
  ['mixed-dtend.ics', { 'event 研修': '02-02' }],
].map(([files, shown, options]) => ({ files, shown, ...options }));

describeWithSamples('files in the forms that real ones have', () => {
  test.each(CASES)(
    '$files',
    async ({ files, shown, span = ['2026-01-01'], notes = [], ...choices }) => {
      const app = await startAppWith();
      const importing = (name) =>
        importFile(app, readSample('imports', name), { name, ...choices });
      for (const name of files.split(' ')) {
        expect((await importing(name)).problems).toEqual([]);
        expect((await importing(name)).undo).toBeUndefined();
      }
      expect(shownBy(app, ...span)).toEqual(shown);
      expect(
        app.store
          .data()
          .events.all()
          .flatMap(({ note }) => note || []),
      ).toEqual(notes);
    },
  );

  test.each([
    ['bank-statement.csv', 'accounts'],
    ['sorting-dictionary.csv', 'nothingFound'],
  ])('%s is refused', async (name, refusal) => {
    expect(await chooseFile(await startAppWith(), readSample('imports', name))).toMatchObject({
      refusal,
    });
  });

  test('each contact gives its birthday, or none', async () => {
    const app = await startAppWith();
    for (const { name, text, expected } of JSON.parse(readSample('imports', 'vcard-cases.json'))) {
      const { undo } = await importSource(app, (await chooseFile(app, text)).source);
      const found = app.store
        .data()
        .birthdays.all()
        .map((each) => [each.name, [each.year, each.month, each.day]]);
      expect([name, found]).toEqual([name, expected[1] ? [expected] : []]);
      undo?.();
    }
  });
});
