import fc from 'fast-check';
import { GRID_TOP } from '../../../src/formats/print/heading.js';
import { MARGIN } from '../../../src/formats/print/pieces.js';
import { textEms } from '../../../src/theme/textWidth.js';
import { range } from '../../../src/utils/collections.js';
import { toDate } from '../../../src/utils/dates.js';
import { pageOf, textsOn, wordsOn } from '../../support/printing.js';
import { aRule, aTitledEvent, aTodo } from '../../support/records.js';

const RUNS = { seed: 18, numRuns: 25 };
const TITLES = [
  '',
  ' Piano',
  ' Dinner with Yamada at Shinjuku',
  ' 保護者会と個人面談',
  ` ${'長'.repeat(50)}`,
];

const someEvents = (days) =>
  fc
    .array(fc.tuple(fc.constantFrom(...TITLES), fc.integer({ min: 1, max: 31 }), days), {
      maxLength: 260,
      size: 'max',
    })
    .map((all) =>
      all.map(([title, day, length], at) =>
        aTitledEvent({ title: `#${at}#${title}`, date: toDate(2027, 1, day), days: length }),
      ),
    );

function areaOf({ text, x, y, size, align }) {
  const width = textEms(text) * size;
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[align];
  return { text, left, right: left + width - 0.1, top: y - size / 2, bottom: y + size / 2 };
}

test('every event is on the page, or is counted as left out', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(someEvents(fc.constant(1)), (events) => {
      const page = pageOf({ events });
      const printed = wordsOn(page).join('').replaceAll(' ', '');
      const missing = events.filter(({ title }) => !printed.includes(title.replaceAll(' ', '')));
      expect(missing).toHaveLength(page.leftOut);
      expect(wordsOn(page).includes(`${page.leftOut} more in the app`)).toBe(page.leftOut > 0);
      outcomes.add(page.leftOut > 0);
    }),
    RUNS,
  );
  expect(outcomes.size).toBe(2);
});

test('however full the month, no words overlap, leave the margins or fall below 6 points', () => {
  const someRules = fc
    .nat(14)
    .map((count) => range(1, count).map(() => aRule({ note: TITLES[4] })));
  fc.assert(
    fc.property(someEvents(fc.constantFrom(1, 1, 2, 9)), someRules, (events, rules) => {
      const page = pageOf({ events, rules, settings: { showsRokuyo: true } });
      const texts = textsOn(page).filter(({ y }) => y > GRID_TOP);
      const areas = texts.map(areaOf);
      const isOutside = ({ left, right, bottom }) =>
        left < MARGIN || right > page.width - MARGIN || bottom > page.height - MARGIN;
      const meet = (a, b) =>
        a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      expect(areas.filter(isOutside)).toEqual([]);
      expect(areas.filter((a) => areas.some((b) => meet(a, b)))).toEqual([]);
      expect(texts.filter(({ size }) => !(size >= 6))).toEqual([]);
    }),
    RUNS,
  );
});

test('one busy day takes room from the other weeks before anything leaves its cell', () => {
  const events = range(1, 15).map((number) => aTitledEvent({ title: `Visit ${number}` }));
  const visits = textsOn(pageOf({ events })).filter(({ text }) => text.startsWith('Visit'));
  expect(visits).toHaveLength(15);
  expect(new Set(visits.map(({ x }) => x)).size).toBe(1);
});

test('a label that is too long for a cell is given whole below the grid', () => {
  const text = 'Call the ward office about the new card, and ask which papers to bring along';
  const words = wordsOn(pageOf({ todos: [aTodo({ text, due: '2027-01-20' })] }));
  expect(words.filter((each) => each.endsWith('…'))).toHaveLength(1);
  expect(words.join('|')).toContain(`Jan 20|${text}`);
});
