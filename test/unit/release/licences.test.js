import licences from '../../../assets/licences.json';
import { dependencies } from '../../../package.json';
import { collectLicences } from '../../../scripts/collectLicences.js';

test('the licences in the app are current; if not, run `npm run licences`', () => {
  expect(licences).toEqual(collectLicences());
});

test("they cover every dependency but the feed server's, and the typeface", () => {
  const listed = licences.packages.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listed.includes(name))).toEqual([
    '@hono/node-server',
    'hono',
  ]);
  expect(licences.texts.join()).toContain('SIL OPEN FONT LICENSE');
});

test('each licence allows a closed app in the stores', () => {
  const allowed = /^(MIT|ISC|0BSD|BSD-[23]-Clause|Apache-2\.0|MPL-2\.0|OFL-1\.1)$/;
  const isAllowed = ({ licence }) => licence.split(' AND ').every((id) => allowed.test(id));
  expect(licences.packages.filter((each) => !isAllowed(each))).toEqual([]);
});
