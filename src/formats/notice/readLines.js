// Reads the lines of a notice, a letter or a loose list, and those around a table.

import { periodIn } from '../dates/findDates.js';
import { EXCEL_DAY_NUMBER, plainLetters } from '../dates/spellings.js';
import { namesWork } from '../titles/companyDays.js';
import { dutyNamedBy, fitsRoster } from '../titles/dutyNames.js';
import { namesGarbage } from '../titles/garbageNames.js';
import { isBare, withLetterDates } from './lineTypes.js';
import {
  isLabelOnly,
  isLetterhead,
  meaningInSentence,
  nameIn,
  pointsBelow,
  setsAside,
} from './wording.js';

const MISTYPED_DATE = /^(19|20)(\d{3,7}|\d{1,3}[-/.]\d+[-/.]\d+)(?=$|[ ,])/;
const AROUND_TOPIC =
  /^(?:subject|件名) ?[:：]\s*|(?:の|に関する)?(?:お知らせ|ご?案内|について|の件|一覧).*$/gi;

const YEAR_IN_NAME = /(?:令和|R)?[\d０-９]+年度?の?|\b20\d\d\b/;

const withoutYear = (name) => nameIn(name.replace(YEAR_IN_NAME, ''));

const withoutFaults = (spans) => spans.map(({ from, to }) => ({ from, to }));

const isWords = (name) => !isLabelOnly(name);

// A later date with no name before it is a remark on the first: 8/11〜16（13日を除く）.
function remarkIn({ runs, gaps, names }, index) {
  const [before, after] = [names[index], names[index + 1]];
  const spans = withoutFaults(runs[index].spans);
  if (/except|excluding/i.test(before) || /^[をは]?(除[くき]|以外)/.test(after))
    return { title: '', spans, omits: true };
  const isRemark =
    !isWords(before) && isWords(after) && (/[(（※]/.test(gaps[index]) || /^は/.test(after));
  return isRemark && { title: after.replace(/^[はも]/, ''), spans, isAside: !namesWork(after) };
}

function itemsIn(line) {
  const { runs, gaps, names } = line;
  const namesLead = isWords(names[0]);
  return runs.map(({ spans, start }, index) => {
    const remark = index > 0 && remarkIn(line, index);
    if (remark) return remark;
    const candidates = namesLead ? names.slice(0, index + 1).reverse() : names.slice(index + 1);
    const title = candidates.find(isWords) ?? names.find(isWords) ?? '';
    const note = runs.length === 1 && names.every(isWords) ? names[1] : '';
    const [{ from, to, reason }] = spans;
    // 合計 10日 counts days.
    const mayBeCount =
      namesLead &&
      spans.length === 1 &&
      !to &&
      !from.month &&
      !from.readings &&
      from.weekday === undefined;
    return {
      title,
      note,
      spans,
      isInOrder: start < 2,
      isAside:
        setsAside(gaps[index]) ||
        (reason === 'openRange' && namesWork(title)) ||
        (mayBeCount && !namesGarbage(title) && !dutyNamedBy(title)),
    };
  });
}

// A few days in a title may be the very thing, so the user is left to choose.
function asidesInTitle(line) {
  const isShort = ({ spans: [{ from, to = from }] }) =>
    [0, 1, -11].includes((to.month ?? from.month) - from.month);
  const items = line.names.some(isLetterhead) ? [] : itemsIn(line).filter(isShort);
  return items.map((item) => ({ ...item, isAside: true }));
}

function factsInSentence({ runs, gaps }) {
  return runs.map(({ spans }, index) => {
    const before = index === 0 ? gaps[0] : gaps[index].replace(/^.*[^は]、/, '');
    const meaning = meaningInSentence(before, gaps[index + 1]);
    return { ...meaning, spans: meaning.context === '休業' ? spans : withoutFaults(spans) };
  });
}

function faultIn({ text }) {
  const plain = plainLetters(text);
  if (EXCEL_DAY_NUMBER.test(plain)) return [{ title: '', reason: 'dayNumber' }];
  return MISTYPED_DATE.test(plain) ? [{ title: '', reason: 'noDate' }] : [];
}

// The date of a letter and the period in its title are no entries, but they place the others.
function periodOf({ type, text, runs = [], gaps }) {
  const { year, month } = runs[0]?.spans[0].from ?? {};
  if (runs.length === 0) {
    const period = periodIn(text);
    if (type === 'sentence') return period?.year && { ...period, month: undefined };
    return /吉日/.test(text) ? { ...period, isFirstMonth: true, isOfLetter: true } : period;
  }
  const isRange = Boolean(runs[0].spans[0].to);
  if (year && ['title', 'letterhead'].includes(type)) {
    return { year, month, isFirstMonth: true, isOfLetter: !isRange };
  }
  const beside = periodIn(gaps[0]);
  return /年/.test(gaps[0]) && beside?.year && { ...beside, month: undefined };
}

// `described` come from `describeLine`. Gives their facts, in order.
export function readLines(described) {
  const lines = withLetterDates(described);
  const bare = lines.flatMap((line, at) => (isBare(line) ? at : []));
  const isNameAt = (at) => lines[at]?.type === 'name';
  const namesFollow = !isNameAt(bare[0] - 1) && bare.every((at) => isNameAt(at + 1));
  let [topic, label, context] = ['', '', ''];

  function datedFacts(line, at) {
    const { type, text, runs, gaps, names, repeat } = line;
    if (type === 'title')
      topic = nameIn((names.find(isWords) ?? (label || topic)).replace(AROUND_TOPIC, ''));
    if (type === 'name') [label, context] = [names[0], names[0]];
    if (type === 'title' || type === 'letterhead') [label, context] = ['', ''];
    if (type === 'sentence' && pointsBelow(text)) [label, context] = ['', text];

    if (type === 'repeat') return [{ ...repeat, title: repeat.title || label }];
    if (runs.length === 0) return [{ heading: text }, ...faultIn(line)];
    if (type === 'title') return [{ heading: names.join(' ') }, ...asidesInTitle(line)];
    if (type === 'sentence') return factsInSentence(line);
    if (type === 'item') return itemsIn(line).map((item) => ({ ...item, context }));
    if (!isBare(line)) return [];
    const title = namesFollow ? lines[at + 1].names[0] : withoutYear(label || topic);
    return runs.map(({ spans }, index) => ({
      title: title || (names.find(fitsRoster) ?? ''),
      spans,
      isAside: setsAside(gaps[index]),
      context: namesFollow ? '' : `${context} ${names[0]}`,
    }));
  }

  return lines.flatMap((line, at) => {
    const period = periodOf(line);
    return [...(period ? [{ period }] : []), ...datedFacts(line, at)].map((fact) => ({
      ...fact,
      line: line.line,
      text: line.text,
    }));
  });
}
