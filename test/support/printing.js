import { layPage, readMonth } from '../../src/formats/print/index.js';
import { translatorFor } from '../../src/i18n/index.js';
import { dataOf } from './records.js';

export function monthToPrint(records, { month = '2027-01', language = 'en' } = {}) {
  const data = dataOf(records);
  return readMonth(data, month, data.settings, translatorFor(language));
}

export const pageOf = (records, { topics = [], withNotes = false, ...which } = {}) =>
  layPage(monthToPrint(records, which), {
    topics,
    withNotes,
    today: '2027-01-07',
    t: translatorFor(which.language),
  });

export const textsOn = ({ pieces }) => pieces.filter(({ type }) => type === 'text');

export const wordsOn = (page) => textsOn(page).map(({ text }) => text);
