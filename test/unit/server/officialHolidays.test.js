import Encoding from 'encoding-japanese';
import { readOfficialHolidays } from '../../../server/officialHolidays.js';

const HEADER = '国民の祝日・休日月日,国民の祝日・休日名称';
const ROWS = ['2027/1/1,元日', '2027/3/22,休日', '2027/6/10,時の記念日', '2027/11/23,勤労感謝の日'];
const csvOf = (rows) => [HEADER, ...rows, ''].join('\r\n');
const CSV = csvOf(ROWS);

test.each([
  ['as published', Buffer.from(Encoding.convert(CSV, { to: 'SJIS', type: 'array' }))],
  ['as UTF-8 from Excel', Buffer.from(`\uFEFF${CSV}`)],
  ['as Unicode text from Excel', Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le')],
  ['out of order, with blank rows and no header', Buffer.from(ROWS.toReversed().join('\n\n'))],
])('the file reads %s', (_, bytes) => {
  expect(Object.fromEntries(readOfficialHolidays(bytes))).toEqual({
    2027: [
      { date: '2027-01-01', name: "New Year's Day", nameJa: '元日' },
      { date: '2027-03-22', name: 'Substitute Holiday', nameJa: '振替休日' },
      { date: '2027-06-10', name: 'National Holiday', nameJa: '時の記念日' },
      { date: '2027-11-23', name: 'Labour Thanksgiving Day', nameJa: '勤労感謝の日' },
    ],
  });
});

test.each([
  [csvOf([...ROWS, '2027/2/30,休日']), 'Line 6 has no clear date: "2027/2/30 休日"'],
  [csvOf([...ROWS, '03/04/2027,休日']), 'Line 6 has no clear date'],
  [csvOf(['2027/12/1,"休日', ...ROWS]), 'A quotation mark on line 2 is never closed'],
  [csvOf([...ROWS, '2027/12/1,']), '2027-12-01 has no name'],
  [csvOf([...ROWS, '2028/1/1,元日']), 'only part of 2028'],
  ['<html><body>Not Found</body></html>', 'It has no rows'],
  ['', 'It has no rows'],
])('a doubtful file is refused with its cause (%#)', (text, cause) => {
  expect(() => readOfficialHolidays(Buffer.from(text))).toThrow(cause);
});
