import { remembering } from '../../utils/remembering.js';
import { findDates, HOURS } from '../dates/findDates.js';
import { MONTH_NAME, plainLetters, WEEKDAY_KANJI, WEEKDAY_NAME } from '../dates/spellings.js';
import { oneLine } from '../plainText.js';
import { namesHoliday, namesWork } from '../titles/companyDays.js';
import { dutyNamedBy, fitsRoster } from '../titles/dutyNames.js';
import { namesGarbage } from '../titles/garbageNames.js';
import { isCode } from '../titles/plainTitle.js';
import { NOTHING, readCell } from './readCell.js';

const whole = (source) => new RegExp(`^(?:${source})$`);

const KINDS_KEPT = 2000;
const MARK = /^[○◯〇●◎✓✔☑レ]$/;
const SIMPLE_KINDS = Object.entries({
  other: whole('true|false|https?:.*|\\S+@\\S+'),
  weekday: whole(`\\(?(?:[${WEEKDAY_KANJI}](?:曜日?)?(?:[・(]?祝日?)?|祝|${WEEKDAY_NAME})\\)?`),
  month: whole(`(?:\\S{2,5}年 ?)?\\d\\d?月|${MONTH_NAME}(?: \\d{4})?`),
  time: whole(HOURS),
  days: whole('\\d{8}(?: \\d{7,8}){2,}'),
});
const AROUND_DATE = whole(`[ ※*]*(?:${HOURS}|\\([^)]*\\))?[ ※*]*`);
const NUMBER = whole('[¥￥$+-]?[\\d,.]+(?:e\\+\\d+|[円年%])?');

function readKind(cell) {
  const text = plainLetters(cell);
  if (NOTHING.test(text)) return 'blank';
  const [kind] = SIMPLE_KINDS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (kind) return kind;
  const { runs, gaps } = findDates(text);
  if (runs.length === 1 && gaps.every((gap) => AROUND_DATE.test(gap))) return 'date';
  if (NUMBER.test(text)) return 'number';
  return readCell(cell).patterns?.length > 0 || /^\(?隔|隔週\)?$/.test(text) ? 'days' : 'text';
}

// What a cell holds: 'blank', 'date', 'month', 'weekday', 'days' that repeat, 'time', 'number',
// 'text', or 'other' for what no calendar shows.
export const kindOfCell = remembering(readKind, KINDS_KEPT, String);

export const isKind = (kind) => (cell) => kindOfCell(cell) === kind;

export const placesOf = (cells, test) =>
  cells.flatMap((cell, index) => (cell && test(cell) ? index : []));

export const nameBefore = (cells, index) => cells.slice(0, index).filter(isKind('text')).join(' ');

export const isBlank = (cell = '') => NOTHING.test(plainLetters(cell));

export const dayNumberIn = (cell = '') =>
  Number(/^(0?[1-9]|[12]\d|3[01])(?:\.0)?日?$/.exec(plainLetters(cell))?.[1]) || null;

// A date's text with the weekday of a cell beside it, by which it is then checked.
export function withWeekday(date, cell = '') {
  const [weekday] = plainLetters(cell).match(`[${WEEKDAY_KANJI}]|[a-z]+`) ?? [];
  const isOneBareDay = /^[^~(、,・]*$/.test(plainLetters(date));
  return weekday && isOneBareDay && kindOfCell(cell) === 'weekday' ? `${date}(${weekday})` : date;
}

export const isRoutine = (text) =>
  namesGarbage(text) ||
  Boolean(dutyNamedBy(text)) ||
  fitsRoster(text) ||
  namesHoliday(text) ||
  namesWork(text);

// What a cell says where a name crosses a date, as `{ title, area }`. The name may be an area or a
// person, or else the thing itself, with a mark or people's names in the cell.
export function factsWhereCrossing(heading, cell) {
  if (isBlank(cell)) return [];
  const name = oneLine(heading);
  const namesThing = isRoutine(name);
  if (namesThing && (MARK.test(cell) || cell === '1')) return [{ title: name }];
  if (namesThing && cell === '0') return [];
  if (!namesThing || namesGarbage(name) || isRoutine(cell) || isCode(cell)) {
    return [{ title: cell, area: namesThing ? undefined : { name } }];
  }
  return cell
    .split(/\s*[、,・/／\n]\s*/)
    .map((person) => ({ title: name, area: { name: person } }));
}
