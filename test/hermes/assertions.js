// Jest's `expect` needs Node.

import { sortedBy } from '../../src/utils/collections.js';

const withSortedFields = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(sortedBy(Object.entries(value), ([field]) => field))
    : value;

export function assertEqual(actual, expected) {
  const [found, wanted] = [actual, expected].map((each) => JSON.stringify(each, withSortedFields));
  if (found !== wanted) throw new Error(`Expected ${wanted}\nbut found ${found}`);
}
