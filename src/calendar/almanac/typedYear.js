import { yearOf } from '../../utils/dates.js';
import { inUsualWidth } from '../../utils/typedText.js';
import { ERAS } from './era.js';

const KANJI = { reiwa: '令和', heisei: '平成', showa: '昭和', taisho: '大正', meiji: '明治' };

const spellingsOf = (name) => [name, name[0], KANJI[name], KANJI[name][0]];

// Reads 1957, 1957年, 昭和32, 平成元年, S32 or Showa 32. Null for a year that its era never reached.
export function readYear(text) {
  const plain = inUsualWidth(text).toLowerCase().trim();
  const [, era, digits] = /^([^\d\s.元]*)[\s.]*(\d+|元)\s*年?$/.exec(plain) ?? [];
  if (!era) return Number(digits) || null;

  const index = ERAS.findIndex(({ name }) => spellingsOf(name).includes(era));
  const count = digits === '元' ? 1 : Number(digits);
  if (index < 0 || count === 0) return null;
  const year = yearOf(ERAS[index].from) + count - 1;
  return index === 0 || year <= yearOf(ERAS[index - 1].from) ? year : null;
}
