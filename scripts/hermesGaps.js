// What Node and browsers have, but Hermes lacks. ESLint bans it in the app's code, and the unit
// tests run without it, which covers the libraries too.
export const MISSING_GLOBALS = ['crypto', 'Iterator'];

export const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

export const MISSING_METHODS = {
  Array: ['toSorted'],
  Set: [
    'difference',
    'intersection',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
    'union',
  ],
  String: ['isWellFormed', 'toWellFormed'],
};

export const MISSING_ITERATOR_HELPERS = [
  'drop',
  'every',
  'filter',
  'find',
  'flatMap',
  'forEach',
  'map',
  'reduce',
  'some',
  'take',
  'toArray',
];
