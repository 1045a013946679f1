import ICAL from 'ical.js';
import { groupInto } from '../utils/collections.js';
import { A_LEAP_YEAR, FIRST_YEAR, isDate, toDate, yearOf } from '../utils/dates.js';
import { wordsOf } from '../utils/searchText.js';
import { eachContentLine } from './contentLines.js';
import { oneLine } from './plainText.js';

// ical.js refuses the bare parameters of vCard 2.1, so it is given only a name and a value.
const WANTED_LINE = /^(?:\w+\.)?(begin|fn|n|bday)((?:;[^:]*)?):(.*)$/i;
const BIRTH_DATE = /^(\d{4}|-)[-/.]?(\d\d|\d(?=\D))[-/.]?(\d\d?)(?:$|[T ])/;

const valueOf = (name, text) => ICAL.parse.property(`${name}:${text}`, ICAL.design.vcard)[3];

function nameOf({ fn = '', n = '' }) {
  const [family = '', given = ''] = [valueOf('n', n)].flat().map(String);
  const parts = /[^\0-\u024F]/.test(family + given) ? [family, given] : [given, family];
  return oneLine(valueOf('fn', fn)) || oneLine(parts.join(' '));
}

// Phones write 1604 or 0000 for a year that they do not know.
function birthOf({ bday, omitsYear }, today) {
  const [year, month, day] = BIRTH_DATE.exec(bday)?.slice(1).map(Number) ?? [];
  if (month === undefined) return { reason: 'noBirthDay' };
  const isKnown = year >= FIRST_YEAR && !omitsYear;
  const date = toDate(isKnown ? year : A_LEAP_YEAR, month, day);
  if (!isDate(date)) return { reason: 'impossibleDate' };
  return { date: isKnown && date <= today ? date : toDate('0000', month, day) };
}

// Gives `{ entries, problems }` for the contacts that have a birthday.
export async function readContacts(text, { today, progress }) {
  const cards = [];
  function add(content, line) {
    const [, name, parameters, value] = WANTED_LINE.exec(content) ?? [];
    const field = name?.toLowerCase();
    if (field === 'begin') cards.push({ line });
    else if (field && cards.length > 0) {
      cards.at(-1)[field] ??= value.trim();
      cards.at(-1).omitsYear ||= /omit-year/i.test(parameters);
    }
  }
  await eachContentLine(text, add, progress, 1);

  const entries = [];
  const problems = [];
  await progress.each(
    cards.filter(({ bday }) => bday),
    (card) => {
      const title = nameOf(card);
      const { date, reason } = title ? birthOf(card, today) : { reason: 'noName' };
      if (date) entries.push({ title, dates: [date], days: 1, isBirth: true });
      else problems.push({ line: card.line, title, text: card.bday, reason });
    },
  );
  // A contact may be in the file twice, and only once with a year.
  const alike = groupInto(
    entries,
    ({ title, dates }) => wordsOf(title).join('') + dates[0].slice(4),
  );
  const fullest = (each) => each.find(({ dates }) => yearOf(dates[0])) ?? each[0];
  return { entries: [...alike.values()].map(fullest), problems };
}
