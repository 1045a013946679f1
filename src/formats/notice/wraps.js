import { isSame } from '../../utils/merging.js';
import { findDates, HOURS, spansIn } from '../dates/findDates.js';
import { plainLetters } from '../dates/spellings.js';
import { isSentence } from './wording.js';

const ENDS_WITHIN_DATE = /([\d年月日火水木金土曜祝和()~/・-]|か?ら|か|より|\b(to|through))$/;
const OPENS_WITHIN_DATE = /^([\d年月日火水木金土曜祝令()~/・-]|か?ら|より|至|終了|[a-z])/;
const OPENS_AN_ITEM = /^(- |・\d|\(?\d{1,2}[.)](?!\d))/;
const OPEN_HOURS = new RegExp(`${HOURS} ?[-~]$`);
const ENDS_WITHIN_SENTENCE = /(まで|[はをにと、])$/;

function splitsRange(upper, lower) {
  const [end, start] = [upper, lower.trim()].map(plainLetters);
  if (!ENDS_WITHIN_DATE.test(end) || !OPENS_WITHIN_DATE.test(start)) return false;
  if (OPENS_AN_ITEM.test(start) && (OPENS_AN_ITEM.test(end) || !start.startsWith('-')))
    return false;
  const splitsNumber =
    /^\d{1,3}年/.test(start) || (/[~年月]\d$/.test(end) && /^\d[月日]/.test(start));
  if ((/\d$/.test(end) && /^\d/.test(start) && !splitsNumber) || OPEN_HOURS.test(end)) return false;

  const crosses = (run) => run.start < upper.length && run.end > upper.length;
  if (!findDates(upper + lower).runs.some(crosses)) return false;
  const rangesIn = (text) => spansIn(text).filter(({ to }) => to);
  const joined = rangesIn(upper + lower);
  return (
    joined.length > 0 &&
    (splitsNumber || !isSame(joined, [upper, lower].flatMap(rangesIn)) || /^[年)]/.test(start))
  );
}

const splitsSentence = (upper, lower) =>
  ENDS_WITHIN_SENTENCE.test(upper) && isSentence(lower) && !/^[※*・(（]|^なお/.test(lower);

// Puts together the rows that are one line, wrapped within a range of dates or a sentence.
export async function unwrapped(rows, progress) {
  const joined = [];
  let lastLine = 0;
  await progress.each(rows, ({ line, cells }) => {
    const above = joined.at(-1);
    const [upper, lower] = [above?.cells ?? [], cells].map((each) => each.filter(Boolean));
    const isNext = above && line === lastLine + 1 && Math.min(upper.length, lower.length) === 1;
    const space = isNext && /[a-z]/i.test(upper.at(-1).at(-1) + lower[0][0]);
    const [end, start] = [upper.at(-1), `${space ? ' ' : ''}${lower[0]}`];
    lastLine = line;
    if (isNext && (splitsRange(end, start) || splitsSentence(end, start))) {
      above.cells = [...upper.slice(0, -1), end + start, ...lower.slice(1)];
    } else joined.push({ line, cells });
  });
  return joined;
}
