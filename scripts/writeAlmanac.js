// Writes the tables in src/calendar/almanac/ from the places of the sun and the moon.

import { SearchMoonPhase, SearchSunLongitude } from 'astronomy-engine';
import { writeFile } from 'node:fs/promises';
import { range } from '../src/utils/collections.js';
import { addDays, daysApart, dayOf, FIRST_YEAR, LAST_YEAR, yearOf } from '../src/utils/dates.js';

const JAPAN_AHEAD_MS = 9 * 3_600_000;
const WINTER_SOLSTICE = 23;

// The same moon can fall on another date in China, so Chinese calendars will not do.
const dateInJapan = ({ date }) => new Date(+date + JAPAN_AHEAD_MS).toISOString().slice(0, 10);

const sunAt = (degrees, year, month) =>
  dateInJapan(SearchSunLongitude(degrees, new Date(Date.UTC(year, month - 1)), 28));

// Two to a month, from 小寒 at 285 degrees. The second of each month is a principal term.
const termsOf = (year) =>
  range(0, 23).map((index) => sunAt((285 + 15 * index) % 360, year, Math.floor(index / 2) + 1));

const summerDoyoOf = (year) => sunAt(117, year, 7);

const newMoonAfter = (date) => dateInJapan(SearchMoonPhase(0, new Date(addDays(date, 2)), 32));

// The first days of the months that hold those two dates, and of all between.
function newMoonsFor(from, to) {
  const moons = [newMoonAfter(addDays(from, -34))];
  while (moons.at(-1) <= to) moons.push(newMoonAfter(moons.at(-1)));
  return moons.slice(
    moons.findLastIndex((moon) => moon <= from),
    -1,
  );
}

// The month of the winter solstice is the 11th. When there are thirteen months before the next
// 11th, the first with no principal term is a leap month, which also settles 2033.
function monthsAfterSolsticeOf(year) {
  const terms = [termsOf(year)[WINTER_SOLSTICE], ...termsOf(year + 1)];
  const principal = terms.filter((_, index) => index % 2 === 0);
  const moons = newMoonsFor(terms[0], terms.at(-1));
  const months = moons.slice(1).map((next, index) => ({ first: moons[index], next }));
  const hasTerm = ({ first, next }) => principal.some((date) => date >= first && date < next);
  const leap = months.length === 13 && months.find((month) => !hasTerm(month));
  let number = 10;
  return months.map((month) => {
    if (month !== leap) number = (number % 12) + 1;
    const letter = daysApart(month.first, month.next) === 30 ? 'L' : 'S';
    return {
      first: month.first,
      startsYear: number === 1 && month !== leap,
      letter: month === leap ? letter.toLowerCase() : letter,
    };
  });
}

// January 1900 belongs to the old year 1899.
function oldYears() {
  const years = [];
  for (const month of range(FIRST_YEAR - 2, LAST_YEAR).flatMap(monthsAfterSolsticeOf)) {
    if (month.startsYear) years.push(`${month.first} `);
    if (years.length > 0) years[years.length - 1] += month.letter;
  }
  return years.filter((year) => yearOf(year) <= LAST_YEAR);
}

const termDays = (year) =>
  [...termsOf(year), summerDoyoOf(year)].map((date) => dayOf(date).toString(36)).join('');

const write = (name, comment, lines) =>
  writeFile(
    `src/calendar/almanac/${name}.js`,
    `// Written by \`npm run almanac\`.\n${comment.map((line) => `// ${line}\n`).join('')}` +
      `export default [\n${lines.map((line) => `  '${line}',\n`).join('')}];\n`,
  );

await write(
  'oldYears',
  [
    "Each year of the old calendar: its New Year's Day, then a letter for each month.",
    'L has 30 days and S has 29. A leap month is in lower case.',
  ],
  oldYears(),
);
await write(
  'termDays',
  [
    `Each year from ${FIRST_YEAR}: its 24 solar terms and then the start of summer's 土用,`,
    'each as its day of the month in base 36.',
  ],
  range(FIRST_YEAR, LAST_YEAR).map(termDays),
);
