import fc from 'fast-check';
import { GARBAGE_TYPES } from '../../../src/calendar/rules/garbageTypes.js';
import { layWeek } from '../../../src/components/month/layout/layWeek.js';
import { cellMetrics, leastCellHeight } from '../../../src/components/month/layout/metrics.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { TARGET, TEXT_SCALES } from '../../../src/theme/tokens.js';
import { datesBetween, dayOf } from '../../../src/utils/dates.js';

const DATES = datesBetween('2027-01-17', '2027-01-23');
// A cell at 390 by 844.
const PHONE = { width: 368 / 7, height: 76, textScale: 1, signsOnly: false };
const LOWEST = leastCellHeight(PHONE.width);

const aCell = (date, fields) => ({
  date,
  number: dayOf(date),
  inMonth: true,
  names: [],
  markers: [],
  hiddenCount: 0,
  ...fields,
});
const aMarker = (fields) => ({ words: '', colour: 'blue', style: 'tinted', band: null, ...fields });
const aBand = (words, first, last) =>
  aMarker({ words, style: 'solid', band: { key: words, first, last } });
const BURNABLE = aMarker({ icon: 'flame', words: '燃やせるごみ', shorter: '可燃', style: 'quiet' });

const isOn = (date) => (marker) => marker.band.first <= date && date <= marker.band.last;
const textOf = ({ icon, mark, words }) => [icon ?? mark, words].filter(Boolean).join(' ');

// All but the date.
const shown = (fields, size) =>
  layWeek([aCell(DATES[0], fields)], cellMetrics({ ...PHONE, ...size }))[0]
    .pieces.slice(1)
    .map(textOf);

test.each([
  ['授業参観', '授業参観'],
  ['保護者会の準備', '保護者会'],
  ['歯医者 10:30', '歯医者'],
  ['電気代を払う', '電気代'],
  ['結婚記念日', '結婚記念..'],
  ['スイミング', 'スイミン..'],
  ['Hospital', 'Hospital'],
  ['Dentist 10:30', 'Dentist'],
  ['Graduation', 'Gradua…'],
  ['👨‍👩‍👧🎂🎉🎈🎁', '👨‍👩‍👧🎂🎉'],
])('on a phone, %s shows as %s', (words, expected) => {
  expect(shown({ markers: [aMarker({ words })] })).toEqual([expected]);
});

test("a town's long label gives way to the short name, until there is room for it", () => {
  expect(shown({ markers: [BURNABLE] })).toEqual(['flame 可燃']);
  expect(shown({ markers: [BURNABLE] }, { width: 120 })).toEqual(['flame 燃やせるごみ']);
});

test.each(['en', 'ja'])('every short name in %s fits beside its icon', (language) => {
  for (const [type, { icon }] of Object.entries(GARBAGE_TYPES)) {
    const shorter = translatorFor(language)(`items.garbageShort.${type}`);
    expect(shown({ markers: [{ ...BURNABLE, icon, shorter }] })).toEqual([`${icon} ${shorter}`]);
  }
});

test('with signs alone, what has no sign shows two characters', () => {
  const markers = [BURNABLE, aMarker({ words: '山田さん' }), aMarker({ words: '山本さん' })];
  expect(shown({ markers }, { signsOnly: true })).toEqual(['flame', '山田', '山本']);
});

test('in a low cell, signs share a row so that a title keeps its words', () => {
  const markers = [
    BURNABLE,
    aMarker({ words: '歯医者' }),
    aMarker({ mark: 'B', words: '花子さん' }),
  ];
  expect(shown({ markers }, { height: LOWEST })).toEqual(['flame', 'B 花子..', '歯医者']);
});

test('"self-set" always shows, and its own name only where there is room', () => {
  const names = [{ words: 'self-set', more: 'Obon' }];
  expect(shown({ names })).toEqual(['self-set', 'Obon']);
  expect(shown({ names, markers: [BURNABLE] }, { height: LOWEST, textScale: 1.3 })).toEqual([
    'self-set',
    'flame 可燃',
  ]);
});

test('at the largest text size, dates are 22 and markers 14, however low the grid is', () => {
  const size = { ...PHONE, height: LOWEST, textScale: TEXT_SCALES.largest };
  expect(cellMetrics(size)).toMatchObject({ date: { size: 22 }, marker: { size: 14 } });
});

test('at the largest text size a cell is centred, and its 六曜 gives way to two markers', () => {
  const size = { textScale: TEXT_SCALES.largest };
  const fields = { rokuyo: '大安', markers: [BURNABLE] };
  const metrics = cellMetrics({ ...PHONE, ...size });
  for (const { x, width, isCentred } of layWeek([aCell(DATES[0], fields)], metrics)[0].pieces) {
    expect(isCentred && x + width / 2).toBeCloseTo(metrics.width / 2);
  }
  expect(shown(fields, size)).toEqual(['大安', 'flame 可燃']);
  const markers = [BURNABLE, aMarker({ words: '歯医者' })];
  expect(shown({ ...fields, markers }, size)).toEqual(['flame 可燃', '歯医者']);
});

test('bands lie in lanes, drawn once from their first cell, and are square where they go on', () => {
  const bands = [aBand('Fair', DATES[4], DATES[5]), aBand('Hakone trip', DATES[3], '2027-01-25')];
  const cells = DATES.map((date) => aCell(date, { markers: bands.filter(isOn(date)) }));
  const week = layWeek(cells, cellMetrics(PHONE)).map(({ pieces }) => pieces.slice(1));
  expect(week.map((pieces) => pieces.length)).toEqual([0, 0, 0, 1, 1, 0, 0]);
  const [trip, fair] = week.flat();
  expect(trip).toMatchObject({ words: 'Hakone trip', isOpenBefore: false, isOpenAfter: true });
  expect([trip, fair].map(({ width }) => Math.round(width / PHONE.width))).toEqual([4, 2]);
  expect(fair.y).toBeGreaterThan(trip.y + trip.height);
});

describe('in any week at any size', () => {
  const marker = fc.constantFrom(
    BURNABLE,
    aMarker({ mark: '🏥💊', words: 'Hospital' }),
    aMarker({ words: '夜勤', style: 'solid', leads: true }),
    aMarker({ mark: '✓', words: 'Pay the bill', style: 'outlined' }),
    aMarker({ words: 'WWWWWWWWWW' }),
  );
  const fields = fc.record({
    markers: fc.array(marker.map(aMarker), { maxLength: 3 }),
    names: fc.array(fc.constant({ words: 'Coming of Age Day', more: 'Obon' }), { maxLength: 3 }),
    hiddenCount: fc.constantFrom(0, 0, 2),
    rokuyo: fc.constantFrom(null, '大安'),
    corner: fc.constantFrom(null, { icon: 'camera' }),
  });
  const ends = fc.tuple(fc.constantFrom(...DATES), fc.constantFrom(...DATES));
  const size = fc.record({
    width: fc.oneof(fc.integer({ min: 42, max: 60 }), fc.integer({ min: 60, max: 180 })),
    height: fc.integer({ min: TARGET, max: 130 }),
    textScale: fc.constantFrom(0.8, ...Object.values(TEXT_SCALES), 2),
    signsOnly: fc.boolean(),
  });
  const weeks = fc
    .tuple(fc.tuple(...DATES.map(() => fields)), fc.array(ends, { maxLength: 4 }), size)
    .map(([days, spans, chosen]) => {
      const bands = spans.map((span, index) => aBand(`Trip ${index}`, ...[...span].sort()));
      const cells = DATES.map((date, column) => {
        const markers = [...bands.filter(isOn(date)), ...days[column].markers].slice(0, 3);
        return aCell(date, { ...days[column], markers });
      });
      const metrics = cellMetrics(chosen);
      const pieces = layWeek(cells, metrics).flatMap((cell, column) =>
        cell.pieces.map((piece) => ({ ...piece, left: column * chosen.width + piece.x })),
      );
      return { cells, pieces, metrics, pitch: chosen.width };
    });
  const always = (check) => fc.assert(fc.property(weeks, check), { seed: 13, numRuns: 400 });
  const SLACK = 0.01;

  test('only bands leave their cell, and nothing lies on anything else', () => {
    always(({ pieces, metrics }) => {
      const isOutside = ({ x, y, width, height, isBand }) =>
        x < 0 || y + height > metrics.height || (!isBand && x + width > metrics.width + SLACK);
      const isBefore = (a, b) => a.left + a.width <= b.left + SLACK || a.y + a.height <= b.y;
      const overlaps = (a) => pieces.some((b) => a !== b && !isBefore(a, b) && !isBefore(b, a));
      expect(pieces.filter(isOutside)).toEqual([]);
      expect(pieces.filter(overlaps)).toEqual([]);
    });
  });

  test('every marker is either drawn or counted', () => {
    always(({ cells, pieces, pitch }) => {
      cells.forEach(({ markers, hiddenCount }, column) => {
        const here = pieces.filter(
          ({ left, width }) => left < (column + 1) * pitch && left + width > column * pitch,
        );
        const counted = Number(here.find(({ words }) => words?.startsWith('+'))?.words ?? 0);
        const drawn = here.filter(({ colour }) => colour === 'blue').length;
        expect(drawn + counted).toBe(markers.length + hiddenCount);
      });
    });
  });
});
