import fc from 'fast-check';
import { excerpt } from '../../../src/calendar/search/excerpt.js';
import { passagesOf } from '../../../src/calendar/search/passages.js';
import { foldLoosely, searchable, wordsOf } from '../../../src/utils/searchText.js';
import { inUsualWidth } from '../../../src/utils/typedText.js';

function markedLines(text, query, count) {
  const words = wordsOf(query);
  return passagesOf(searchable(text), words, count).map((passage) =>
    excerpt(passage, words)
      .map((run) => (run.matched ? `[${run.text}]` : run.text))
      .join(''),
  );
}

const marked = (text, query) => markedLines(text, query, 1)[0];

function selected(text, query) {
  const [{ match }] = passagesOf(searchable(text), wordsOf(query));
  return text.slice(match.start, match.end);
}

// Each of these changes its length when folded, or takes several code units.
const awkwardText = fc
  .array(
    fc.constantFrom('ｶﾞ', '㍿', 'İ', 'ﬁ', 'e\u0301', 'か\u3099', '𠮷', '😀', 'Σ', ' ', '\n', 'x'),
    {
      maxLength: 500,
      size: 'max',
    },
  )
  .map((parts) => parts.join(''));

test.each([
  ['ﾊﾟｽ', 'ぱす', 'パス', 'ハ\u309Aス'],
  ['ＰＡＳＳ１２', 'Pass12', 'pass①②'],
  ['Café', 'cafe\u0301', 'CAFE'],
  ['Mum’s', "Mum's", 'Ｍｕｍ＇ｓ'],
  ['ｳﾞｧｰ', 'ヴァー', 'ゔぁー'],
])('%s, %s and %s fold alike', (...forms) => {
  expect(new Set(forms.map(foldLoosely)).size).toBe(1);
});

test('voicing still tells words apart', () => {
  expect(new Set(['ﾊｽ', 'ﾊﾞｽ', 'ﾊﾟｽ'].map(foldLoosely)).size).toBe(3);
});

test('a query splits at spaces of either width', () => {
  expect(wordsOf(' 歯医者　Check ')).toEqual(['歯医者', 'check']);
});

test('a long text folded in pieces equals the text folded whole', () => {
  fc.assert(fc.property(awkwardText, (text) => searchable(text).folded === foldLoosely(text)));
});

test.each([
  ['ｶﾞｽ代とﾊﾟｽﾎﾟｰﾄ', 'ぱす', 'ｶﾞｽ代と[ﾊﾟｽ]ﾎﾟｰﾄ'],
  ['㍿さくらのパス', 'ﾊﾟｽ', '㍿さくらの[パス]'],
  ['㍿さくら', '会社', '[㍿]さくら'],
  ['👨‍👩‍👧 İzmir Trip', 'TRIP', '👨‍👩‍👧 İzmir [Trip]'],
  ['Pass, bus\tpass', 'pass bus', '[Pass], [bus] [pass]'],
  ['a.*b (c', '.* (', 'a[.*]b [(]c'],
  ['Mum’s café', "mum's cafe", '[Mum’s] [café]'],
  ['No match here', 'dentist', 'No match here'],
  ['Remember to bring the blue insurance card', 'card', '…the blue insurance [card]'],
  [`${'あ'.repeat(40)}歯医者`, '歯', `…${'あ'.repeat(12)}[歯]医者`],
])('%j searched for %j shows %j', (text, query, shown) => {
  expect(marked(text, query)).toBe(shown);
});

test('the highlight lands on the original characters, wherever they stand', () => {
  const form = fc.constantFrom('ﾊﾟｽ', 'ぱす', 'パス', 'は\u309Aｽ');
  fc.assert(
    fc.property(awkwardText, form, awkwardText, form, (before, written, after, query) => {
      const text = before + written + after;
      const shown = marked(text, query);
      expect(shown.match(/\[.*\]/)[0]).toBe(`[${written}]`);
      expect(text.replace(/\s+/g, ' ')).toContain(shown.replace(/[[\]…]/g, ''));
      expect(selected(text, query)).toBe(written);
      expect(shown).not.toMatch(/\p{Surrogate}/u);
    }),
  );
});

describe('the best lines', () => {
  const memo = (...last) =>
    ['Errands', 'Pump up the bike tyres', ...Array(42).fill('Miso and ｶﾞｽ'), ...last].join('\r\n');

  test('have all the words, in the typed order first', () => {
    const text = memo('Code for the old bike’s lock', 'Bike lock code: 4821');
    expect(markedLines(text, 'bike lock code', 3)).toEqual([
      '[Bike] [lock] [code]: 4821',
      '[Code] for the old [bike]’s [lock]',
    ]);
    expect(selected(text, 'bike lock code')).toBe('Bike lock code');
  });

  test('show every word between them when no line has all', () => {
    expect(markedLines(memo('Lock code 4821', 'Sell the bike'), 'bike lock code', 3)).toEqual([
      '[Lock] [code] 4821',
      'Pump up the [bike] tyres',
    ]);
  });

  test('are searched within, when the text is one long paragraph', () => {
    const text = memo('The lock code of my bike').replaceAll('\r\n', '. ');
    expect(selected(text, 'bike lock code')).toBe('lock code of my bike');
  });
});

test('a match deep in a huge text gives a short excerpt', () => {
  const shown = marked(`${'ｶﾞ'.repeat(100_000)}歯医者${'x'.repeat(100_000)}`, '歯医者');
  expect(shown).toBe(`…${'ｶﾞ'.repeat(12)}[歯医者]${'x'.repeat(85)}…`);
});

test('half-width kana match where NFKC leaves their marks apart, as on iOS', () => {
  const { normalize } = String.prototype;
  const likeIos = jest.spyOn(String.prototype, 'normalize').mockImplementation(function (form) {
    return normalize.call(this, form === 'NFKC' ? 'NFKD' : form);
  });
  expect(inUsualWidth('ﾍﾟｯﾄﾎﾞﾄﾙ')).toBe('ペットボトル');
  likeIos.mockRestore();
});
