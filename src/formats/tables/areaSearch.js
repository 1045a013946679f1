import { range } from '../../utils/collections.js';
import { fold, wordsOf } from '../../utils/searchText.js';

const KANJI_DIGITS = '一二三四五六七八九';
const LONGEST_RUN = 200;
const UNIT = '丁目|番地?|[区条]';
const SEVERAL_BLOCKS = new RegExp(
  `([^\\s、,・;()【】]{1,20}?) ?(\\d+(?:(?:${UNIT})?[・、,;.~-]\\d+)+)(${UNIT})?`,
  'g',
);
const LAST_NUMBER = new RegExp(`[-の ]?\\d+(?:${UNIT}|号)?\\s*$`);

const digitOf = (kanji) => KANJI_DIGITS.indexOf(kanji) + 1;

// Addresses are written both ways: 十三丁目 and 13丁目, 緑ケ丘 and 緑が丘.
const asAddress = (text) =>
  fold(text)
    .replace(/[一二三四五六七八九]/g, digitOf)
    .replace(/(\d?)十(\d?)/g, (_, tens, ones) => `${tens || 1}${ones || 0}`)
    .replace(/[ゖが]/g, 'け')
    .replace(/〜|から/g, '~');

const numbersIn = (list) =>
  list.split(/[・、,;.]/).flatMap((part) => {
    const [first, last = first] = part.match(/\d+/g).map(Number);
    return range(first, Math.min(last, first + LONGEST_RUN));
  });

// 暁町1〜3丁目 is also found as 暁町2丁目.
const withEveryBlock = (text) =>
  [
    text,
    ...[...text.matchAll(SEVERAL_BLOCKS)].flatMap(([, town, list, unit = '丁目']) =>
      numbersIn(list).map((number) => town + number + unit),
    ),
    text.replace(/ (?=\d)/g, ''),
  ].join('\n');

// Gives a function from a query to the areas that have all its words. An address that is more
// exact than the table's loses its numbers one by one.
export function areaSearch(areas) {
  const texts = areas.map(({ name, detail, reading }) =>
    withEveryBlock(asAddress(`${detail}${name}\n${name}\n${reading}`)),
  );
  function find(query) {
    const words = wordsOf(query);
    const found = areas.filter((_, index) => words.every((word) => texts[index].includes(word)));
    const wider = query.replace(LAST_NUMBER, '');
    return found.length > 0 || wider === query || wider === '' ? found : find(wider);
  }
  return (query) => find(asAddress(query));
}
