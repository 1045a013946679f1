// The type of a line is one of these:
//
//   item        A name with its dates
//   dates       Dates alone, and `loneDate` if that is one with its year
//   repeat      A name with weekdays
//   name        A name alone, or a section's heading
//   period      A year or a month alone
//   sentence, title, letterhead, other

import { findDates, periodIn } from '../dates/findDates.js';
import { plainLetters } from '../dates/spellings.js';
import { kindOfCell } from '../tables/cells.js';
import { namesGarbage } from '../titles/garbageNames.js';
import { isLabelOnly, isLetterhead, isSentence, isTitle, nameIn, namesSender } from './wording.js';

const LONGEST_NAME = 40;
const NAME_AND_DAYS =
  /^(.{1,40}?)(?:[\s:：…]+|は|(?=毎[週月]))([毎第隔月火水木金土日(（\d１-５].*)$/;
const DAYS_AND_NAME = /^(.{1,40}曜日?)[\s:：…]+(.{1,40})$/;
const BEFORE_REMARK = /(?<=\S)\s*※|[(（](?:予備日|雨天)[^)）]*$/;
const ONLY_PERIOD = /^[^\d]{0,3}(?:(?:\d{1,4}|元) ?年度? ?)?(?:\d\d? ?月)?$|^[a-z]+(?: \d{4})?$/;

// A leaflet's line, such as 燃やすごみ：毎週月・木曜日 or 火曜日 プラスチック.
function repeatIn(line) {
  const text = line.replace(/です。?$/, '');
  if (kindOfCell(text) === 'days') return { title: '', days: text };
  const [, name = '', days = text] = NAME_AND_DAYS.exec(text) ?? [];
  const [, daysFirst = '', nameLast = ''] = DAYS_AND_NAME.exec(nameIn(text)) ?? [];
  return [
    { title: nameIn(name), days },
    { title: nameIn(nameLast), days: daysFirst },
  ].find((repeat) => {
    const kind = kindOfCell(repeat.days);
    const saysEvery = /^[毎第隔]/.test(repeat.days) && kind === 'days' && !isSentence(repeat.title);
    return saysEvery || (['days', 'weekday'].includes(kind) && namesGarbage(repeat.title));
  });
}

// A year or half a year to the day is what a list covers, and not one of its entries.
function isWholeTerm(from, to) {
  const endsMonth = from?.day === 1 && to?.day >= 28;
  const months = to?.month - from?.month + Number(endsMonth);
  return (endsMonth || to?.day === from?.day - 1) && months % 6 === 0;
}

function typeOf({ text, runs, names }) {
  if (isSentence(text)) return 'sentence';
  const words = names.filter(Boolean);
  const [{ from, to } = {}, ...more] = runs.flatMap(({ spans }) => spans);
  const isOneFullDate = Boolean(from?.year ?? from?.readings) && !to && more.length === 0;
  if (words.some(isTitle) && (!from || names[0])) return 'title';
  if (isWholeTerm(from, to)) return 'title';
  const isOfLetter = (word) => isLetterhead(word) || namesSender(word);
  if (words.some(isOfLetter) && (!from || isOneFullDate)) return 'letterhead';
  if (from) return words.every(isLabelOnly) ? (isOneFullDate ? 'loneDate' : 'dates') : 'item';
  if (periodIn(text) && ONLY_PERIOD.test(plainLetters(names[0]))) return 'period';
  const isName =
    !isLabelOnly(names[0]) && names[0].length <= LONGEST_NAME && !/[:：]/.test(names[0]);
  return isName ? 'name' : 'other';
}

export function describeLine({ line, text }) {
  const repeat = /[毎第隔曜]|[・、][月火水木金土]/.test(text) && repeatIn(text);
  if (repeat) return { line, text, type: 'repeat', repeat };
  const { runs, gaps } = findDates(text);
  const names = gaps.map((gap) => nameIn(gap.split(BEFORE_REMARK)[0]));
  const described = { line, text, runs, gaps, names };
  return { ...described, type: typeOf(described) };
}

export const isBare = (line) => ['dates', 'loneDate'].includes(line?.type);

// In a letter, a lone date is the letter's own unless a name or other dates stand with it.
export function withLetterDates(lines) {
  const has = (...types) => lines.some(({ type }) => types.includes(type));
  const opensWithDate = lines[0]?.type === 'loneDate' && lines[1]?.type === 'name' && has('item');
  const isLetter = opensWithDate || has('title', 'letterhead', 'sentence');
  const dated = lines.filter(({ runs }) => runs?.length > 0);
  if (!isLetter || dated.length < 2) return lines;
  const titleAt = lines.findIndex(({ type }) => type === 'title');
  const namesFollow = lines.every(
    (line, at) => !line.runs?.length || (isBare(line) && lines[at + 1]?.type === 'name'),
  );

  function isEntry(line, at) {
    const [above, below] = [lines[at - 1], lines[at + 1]];
    if (line === dated[0] && at < titleAt) return false;
    const followsDates = (isBare(above) || above?.type === 'item') && above.line === line.line - 1;
    return (
      above?.type === 'name' ||
      /[時程期]|when/i.test(line.text) ||
      namesFollow ||
      followsDates ||
      isBare(below)
    );
  }
  return lines.map((line, at) =>
    line.type === 'loneDate' && !isEntry(line, at) ? { ...line, type: 'letterhead' } : line,
  );
}
