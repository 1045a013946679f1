import { fold, wordsOf } from '../../utils/searchText.js';

const KANJI_DIGITS = '一二三四五六七八九';

// Addresses are written both ways: 三丁目 and 3丁目, 緑ケ丘 and 緑が丘.
const asAddress = (text) =>
  fold(text)
    .replace(/[一二三四五六七八九]/g, (digit) => KANJI_DIGITS.indexOf(digit) + 1)
    .replace(/[ゖが]/g, 'け');

// Gives a function from a query to the areas that have all its words.
export function areaSearch(areas) {
  const texts = areas.map(({ name, depot }) => asAddress(`${name} ${depot}`));
  return (query) => {
    const words = wordsOf(asAddress(query));
    return areas.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
