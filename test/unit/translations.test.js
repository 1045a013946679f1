import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { translatorFor } from '../../src/i18n/index.js';
import { textsIn } from '../../src/i18n/locales/index.js';

const [en, ja] = ['en', 'ja'].map(textsIn);

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
const withoutPlural = (key) => key.replace(/(_ordinal)?_(zero|one|two|few|other)$/, '');
const keysOf = (tree) => [...new Set(entriesOf(tree).map(([key]) => withoutPlural(key)))].sort();

const source = ['app', 'src']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  )
  .filter((file) => file.endsWith('.js') && !file.includes('locales'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const KEY_START = `(?:${Object.keys(en).join('|')})\\.[\\w.]*`;
const found = (pattern) => [...source.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
const wholeKeys = found(`'(${KEY_START})'`);
const keyPrefixes = found(`\`(${KEY_START})\\$\\{`);

test('Japanese has every key that English has, and no other', () => {
  expect(keysOf(ja)).toEqual(keysOf(en));
});

test('both languages fill in the same values', () => {
  // English may write "1" out, so a plural is judged by its general form.
  const valuesOf = (tree) =>
    Object.fromEntries(
      entriesOf(tree)
        .filter(([key]) => key === withoutPlural(key) || key.endsWith('_other'))
        .map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
    );
  expect(valuesOf(ja)).toEqual(valuesOf(en));
});

test('Japanese keeps to one word for each thing', () => {
  const otherWords =
    /ゴミ|有休|残り日数|リマインダー|イベント|タスク|ルール|インポート|エクスポート|(?<!その)他の|ファイルを選ぶ$|下さい/;
  expect(entriesOf(ja).filter(([, text]) => otherWords.test(text))).toEqual([]);
});

test('every key that the code names exists', () => {
  const keys = keysOf(en);
  expect(wholeKeys.length).toBeGreaterThan(50);
  expect(wholeKeys.filter((key) => !keys.includes(key) && !key.endsWith('.json'))).toEqual([]);
});

test('every key is used', () => {
  const mentions = (word) => new RegExp(`\\b${word}\\b`).test(source);
  const isUsed = (key) =>
    wholeKeys.includes(key) ||
    keyPrefixes.some(
      (prefix) => key.startsWith(prefix) && key.slice(prefix.length).split('.').every(mentions),
    );
  expect(keysOf(en).filter((key) => !isUsed(key))).toEqual([]);
});

test("a user's text goes into a sentence unchanged", () => {
  const piece = fc.constantFrom(
    '{{sameDay}}',
    '{{',
    '}}',
    '$t(common.save)',
    '$&',
    '<b>',
    '"',
    '\0',
    '\uE000',
    '0',
    '👨‍👩‍👧',
  );
  const text = fc.array(piece).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(text, text, (dayBefore, sameDay) => {
      expect(translatorFor('ja')('items.reminder.both', { dayBefore, sameDay })).toBe(
        `前日 ${dayBefore} と当日 ${sameDay} に通知`,
      );
    }),
  );
});
