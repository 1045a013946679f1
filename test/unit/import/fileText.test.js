import Encoding from 'encoding-japanese';
import { cleanText, decodeFile } from '../../../src/formats/fileText.js';
import { createProgress } from '../../../src/utils/progress.js';

// 上 holds the byte of a line feed in UTF-16.
const LONG_TABLE = '上町,燃えるごみ,月・木曜日\r\n'.repeat(4000);

test.each(['UTF8', 'SJIS', 'UTF16', 'EUCJP'])('a long file in %s is read whole', async (to) => {
  const codes = Encoding.convert(LONG_TABLE, { to, from: 'UNICODE', type: 'array', bom: 'LE' });
  const text = await decodeFile(Uint8Array.from(codes), createProgress());
  expect(await cleanText(text, createProgress())).toBe(LONG_TABLE);
});

test('a long calendar is not cut at a fold inside a character', async () => {
  const [first, ...rest] = Buffer.from('燃');
  const line = [...Buffer.from('SUMMARY:'), first, ...Buffer.from('\n '), ...rest, 0x0a];
  const bytes = Uint8Array.from([
    ...Buffer.from('BEGIN:VCALENDAR\n'),
    ...Array(9000).fill(line).flat(),
  ]);
  expect(await decodeFile(bytes, createProgress())).toBe(
    `BEGIN:VCALENDAR\n${'SUMMARY:燃\n\n'.repeat(9000)}`,
  );
});
