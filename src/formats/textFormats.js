// One entry for `import()`. The web build loads whatever two lazy entries share at start,
// which would be ical.js and Papa Parse.
export { writeIcs } from './export/writeIcs.js';
export { writeLeaveCsv } from './export/writeLeaveCsv.js';
export * from './readImport.js';
