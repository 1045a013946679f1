import * as v from 'valibot';
import { translatorFor } from '../../../src/i18n/index.js';

test('unit tests fail on a built-in that Hermes lacks, inside a library too', () => {
  expect(() => [].toSorted()).toThrow('not a function');
  expect(() => crypto.randomUUID()).toThrow('not defined');
  expect(() => new TextDecoder('shift_jis')).toThrow('Unknown encoding');
  expect(() => v.parse(v.pipe(v.string(), v.maxGraphemes(1)), '月')).toThrow('Segmenter');
});

test('plurals come from the polyfill', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
  const daysIn = (language) =>
    [1, 2].map((count) => translatorFor(language)('dates.days', { count }));
  expect(daysIn('en')).toEqual(['1 day', '2 days']);
  expect(daysIn('ja')).toEqual(['1日', '2日']);
});
