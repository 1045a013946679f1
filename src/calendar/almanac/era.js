import { yearOf } from '../../utils/dates.js';

// Newest first. Meiji was counted back to the start of its year.
export const ERAS = [
  { name: 'reiwa', from: '2019-05-01' },
  { name: 'heisei', from: '1989-01-08' },
  { name: 'showa', from: '1926-12-25' },
  { name: 'taisho', from: '1912-07-30' },
  { name: 'meiji', from: '1868-01-25' },
];

// 令和9年 for a date or a month. A month in which an era began belongs to the new one.
export function eraYear(date, t) {
  const { name, from } = ERAS.find((era) => era.from.slice(0, date.length) <= date);
  const era = t(`almanac.eras.${name}`);
  const year = yearOf(date) - yearOf(from) + 1;
  return year === 1 ? t('almanac.firstEraYear', { era }) : t('almanac.eraYear', { era, year });
}
