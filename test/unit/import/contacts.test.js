import { importFile, startAppWith } from '../../support/importing.js';
import { aBirthday } from '../../support/records.js';

const cards = (...contacts) =>
  contacts.map((lines) => `BEGIN:VCARD\r\nVERSION:3.0\r\n${lines}\r\nEND:VCARD\r\n`).join('');

const birthdaysOf = (app) =>
  app.store
    .data()
    .birthdays.all()
    .map(({ name, year, month, day }) => `${name} ${year} ${month} ${day}`)
    .sort();

test.each([
  ['FN:Sato\\, Ken\r\nBDAY:19900503', 'Sato, Ken 1990 5 3'],
  ['N:Sato;Ken;;;\r\nTEL;CELL:090\r\nBDAY:--05-03', 'Ken Sato null 5 3'],
  ['N:佐藤;健;;;\r\nBDAY;X-APPLE-OMIT-YEAR=1604:1604-02-29', '佐藤 健 null 2 29'],
  [
    'FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=94\\=\r\n=93o\r\nBDAY:1990-05-03T00:00:00Z',
    '能登 1990 5 3',
  ],
])('%j is a birthday', async (lines, birthday) => {
  const app = await startAppWith();
  await importFile(app, cards(lines, 'FN:No birthday'));
  expect(birthdaysOf(app)).toEqual([birthday]);
});

test('nobody comes twice, one who is unticked stays out, and a bad date is named', async () => {
  const app = await startAppWith({
    birthdays: [
      aBirthday({ name: '花子', month: 2, day: 10 }),
      aBirthday({ name: 'Ken', month: 5, day: 3, occasion: 'anniversary' }),
    ],
  });
  const file = cards(
    'FN:月見 花子\r\nBDAY:1985-02-10',
    'FN:Ken\r\nBDAY:--0503',
    'FN:Ken\r\nBDAY:1990-05-03',
    'FN:Boss\r\nBDAY:1960-01-01',
    'FN:Odd\r\nBDAY:1985-02-30',
  );
  const { problems } = await importFile(app, file, { roles: { Boss: 'leftOut' } });
  expect(birthdaysOf(app)).toEqual(['Ken 1990 5 3', 'Ken null 5 3', '花子 null 2 10']);
  expect(problems).toMatchObject([{ title: 'Odd', reason: 'impossibleDate' }]);
  expect((await importFile(app, file)).hasEffect).toBe(false);

  const partners = cards('FN:Yui\r\nBDAY:1990-05-03', 'FN:Ken\r\nBDAY:1990-05-03');
  expect((await importFile(app, partners, { name: 'partner.vcf' })).choices.replaces).toBe(false);
  expect(birthdaysOf(app)).toHaveLength(4);
});
