// Gives a holiday that arrives named in one language its name in the other.

import { yearOf } from '../../utils/dates.js';
import { bundledHolidays, ENGLISH_HOLIDAY_NAMES } from './bundledHolidays.js';

const UNKNOWN = { name: 'National Holiday', nameJa: '祝日' };
const KNOWN = Object.entries(ENGLISH_HOLIDAY_NAMES).map(([nameJa, name]) => ({ name, nameJa }));
const JAPANESE_LETTER = /[\u3041-\u30FF\u4E00-\u9FFF]/;

const bundledOn = (date) => bundledHolidays(yearOf(date)).find((each) => each.date === date);

const lettersOf = (name) => name.toLowerCase().replace(/[^a-z]/g, '');

function fromEnglish(date, name) {
  const known = KNOWN.find((each) => lettersOf(each.name) === lettersOf(name));
  return { date, name, nameJa: (known ?? bundledOn(date) ?? UNKNOWN).nameJa };
}

function fromJapanese(date, nameJa) {
  const bundled = bundledOn(date);
  // The official list shortens some names, such as 振替休日 to 休日, and adds notes to others.
  if (bundled && (bundled.nameJa.includes(nameJa) || nameJa.startsWith(`${bundled.nameJa}（`))) {
    return bundled;
  }
  return { date, name: (KNOWN.find((each) => each.nameJa === nameJa) ?? UNKNOWN).name, nameJa };
}

export function namedInBothLanguages({ date, name, nameJa }) {
  if (nameJa) return { date, name, nameJa };
  return JAPANESE_LETTER.test(name)
    ? fromJapanese(date, name.normalize())
    : fromEnglish(date, name);
}
