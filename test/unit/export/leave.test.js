import Papa from 'papaparse';
import { exportLeave } from '../../../src/services/exporting.js';
import { startAppWith } from '../../support/backups.js';
import { aLeaveDay } from '../../support/records.js';

const leave = [
  aLeaveDay({ date: '2026-03-31', note: '帰省' }),
  aLeaveDay({ date: '2025-04-01', amount: 0.5, half: 'afternoon' }),
  aLeaveDay({ date: '2025-03-31' }),
  aLeaveDay({ date: '2026-04-01' }),
];

async function exported(contents) {
  const app = await startAppWith(contents);
  expect(await exportLeave(app, 2025)).toEqual({ name: 'tsukimekuri-leave-FY2025.csv' });
  return Buffer.from(app.device.files.shared[0].bytes).toString();
}

const rowsIn = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

it('writes a fiscal year in order, with the mark and line ends that Excel needs', async () => {
  expect(await exported({ leave, settings: { language: 'ja' } })).toBe(
    '\uFEFF日付,曜日,区分,日数,メモ\r\n2025-04-01,火,午後半休,0.5,\r\n2026-03-31,火,全休,1,帰省\r\n',
  );
});

it('follows the month in which the fiscal year starts', async () => {
  const rows = rowsIn(await exported({ leave, settings: { fiscalStartMonth: 1 } }));
  expect(rows.map((row) => row.Date)).toEqual(['2025-03-31', '2025-04-01']);
});

describe('a note', () => {
  const noteIn = async (note) =>
    rowsIn(await exported({ leave: [aLeaveDay({ date: '2025-05-01', note })] }))[0].Note;

  it.each(['=1+1', '+81 3', '-2', '@home', '＝SUM(A1)', '=1+1\nsecond line', '\t=1', ' =1'])(
    'like %j does not become a formula',
    async (note) => expect(await noteIn(note)).toBe(`'${note}`),
  );

  it.each(['a,"b"', 'two\nlines', '👨‍👩‍👧 {{x}} <b>', '1=1'])(
    'like %j comes back unchanged',
    async (note) => expect(await noteIn(note)).toBe(note),
  );
});
