// Tables that are laid out as a calendar is, with weekdays, days or months for their headings.

import { range } from '../../utils/collections.js';
import { DAYS_IN_EVERY_MONTH } from '../../utils/dates.js';
import { spansIn } from '../dates/findDates.js';
import { plainLetters } from '../dates/spellings.js';
import { oneLine } from '../plainText.js';
import { namesGarbage } from '../titles/garbageNames.js';
import {
  dayNumberIn,
  factsWhereCrossing,
  isKind,
  nameBefore,
  placesOf,
  withWeekday,
} from './cells.js';
import { HEADER_WITHIN_ROWS } from './columns.js';
import { weekdaysAcross } from './weekGrid.js';

const DAY_LIST = /^(\d{1,2}日?(\(.{1,3}\))?([ ,、・~]+|$))+$/;
const ORDERS = ['yearFirst', 'monthFirst', 'dayFirst'];
// Over a Golden Week of ten days.
const LONGEST_STEP = 11;
// Below the half that a list of collection days can have.
const MOST_GAPS = 0.4;
const TALLY_NAME = /[数計]$/;
const TALLY = /^(\d.*|-?)$/;

const isDayList = (cell = '') => DAY_LIST.test(plainLetters(cell));
const onDaysOf = (month, list) =>
  `${month} ${plainLetters(list)
    .replace(/\d+(?![\d日])/g, /月/.test(month) ? '$&日' : '$&')
    .replace(/[ ,、・]+/g, '、')}`;

// `order` is for a date whose numbers can be read in several.
function dayIn(cell, order) {
  if (dayNumberIn(cell)) return dayNumberIn(cell);
  const [{ from }] = spansIn(cell);
  return (from.readings?.[order] ?? from).day;
}

// The fewest days from each to the next, as a month's length is not known here.
const stepsBetween = (days) =>
  days
    .slice(1)
    .map((day, at) =>
      day > days[at] ? day - days[at] : day + Math.max(0, DAYS_IN_EVERY_MONTH - days[at]),
    );

// An office's roster leaves out the days when it is closed.
function followEachOther(days) {
  const steps = stepsBetween(days);
  const gaps = steps.filter((step) => step > 1);
  return gaps.length / steps.length <= MOST_GAPS && gaps.every((step) => step <= LONGEST_STEP);
}

// 日 alone may be the day shift.
function isWeekdayRow(cells = []) {
  const named = cells.filter(isKind('weekday'));
  return new Set(named).size > 2 && 2 * named.length > cells.filter(Boolean).length;
}

const cornerOf = (cells) => [{ heading: cells.find(Boolean), isCorner: true }];

// Each layout takes a row that may be a header, and gives a reader of the rows below it, or null.

// A roster, with a row for each person, or a year with a row for each month.
function daysAcross(header, above) {
  const places = placesOf(header, (cell) => dayNumberIn(cell) ?? isKind('date')(cell));
  if (places.length < 5 || places[0] === 0) return null;
  if (TALLY_NAME.test(nameBefore(header, places[0]))) return null;
  const days = ORDERS.map((order) => places.map((index) => dayIn(header[index], order))).find(
    followEachOther,
  );
  if (!days) return null;

  const beginsMonth = (day, at) => day < days[at - 1];
  let weekdays = isWeekdayRow(above) ? above : [];
  return (cells) => {
    if (isWeekdayRow(cells)) {
      weekdays = cells;
      return cornerOf(cells);
    }
    const month = cells.slice(0, places[0]).find(isKind('month'));
    const name = nameBefore(cells, places[0]);
    if (places.every((index) => !cells[index])) return null;
    // 早番人数 and 合計 hold numbers. 主計 is someone's name.
    const isTally =
      TALLY_NAME.test(name) &&
      places.every((index) => TALLY.test(plainLetters(cells[index] ?? '')));
    if (!(month || name) || isTally) return [];
    return places.flatMap((index, at) => {
      const day = dayNumberIn(header[index]) ? `${month ?? ''}${days[at]}日` : header[index];
      const dates = withWeekday(day, weekdays[index]);
      const monthsOn = days.slice(0, at + 1).filter(beginsMonth).length;
      return factsWhereCrossing(name, cells[index]).map((fact) => ({ ...fact, dates, monthsOn }));
    });
  };
}

// A school's year, with the days down the side, or a category's days listed under each month.
function monthsAcross(header) {
  const places = placesOf(header, isKind('month'));
  if (places.length < 2) return null;
  const width = places[1] - places[0];

  function factsInMonth(cells, index) {
    const name = nameBefore(cells, places[0]);
    if (name)
      return isDayList(cells[index])
        ? { title: name, dates: onDaysOf(header[index], cells[index]) }
        : [];
    const block = range(index, index + width - 1).map((at) => cells[at] ?? '');
    const day = [...block, ...cells.slice(0, places[0])].find(dayNumberIn);
    const title = block.filter(isKind('text')).join(' ');
    if (!day || !title) return [];
    return {
      title,
      dates: withWeekday(onDaysOf(header[index], day), block.find(isKind('weekday'))),
    };
  }
  return (cells) =>
    cells.filter(Boolean).length > 1
      ? places.flatMap((index) =>
          [factsInMonth(cells, index)].flat().map((fact) => ({ ...fact, order: index })),
        )
      : null;
}

// The same lists of days, with the months down the side.
function monthsDown(header, above, below = []) {
  const side = below.findIndex(isKind('month'));
  const hasDayColumn = header.some((cell) => /^(日付?|date|day)$/i.test(cell));
  if (side < 0 || hasDayColumn || isKind('month')(header[side] ?? '')) return null;
  const isCategory = (cell) => isKind('text')(cell) && !/[数計]$|時間/.test(cell);
  const places = placesOf(header, isCategory).filter((index) => index > side);
  if (!places.some((index) => isDayList(below[index]))) return null;
  return (cells) =>
    isKind('month')(cells[side] ?? '')
      ? places
          .filter((index) => isDayList(cells[index]))
          .map((index) => ({
            title: oneLine(header[index]),
            dates: onDaysOf(cells[side], cells[index]),
          }))
      : null;
}

const GRIDS = [monthsDown, weekdaysAcross, daysAcross, monthsAcross];

// Gives `{ factsOf(row) }`, or null when the table is something else. A header may come again,
// as it does for each month of a year.
export function grid(rows) {
  const readerAt = (readerUnder, at) =>
    readerUnder(...[at, at - 1, at + 1].map((each) => rows[each]?.cells));
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  // Below categories, a row of weekdays or of dates is an area's.
  const categories = top.findIndex(({ cells }) => cells.filter(namesGarbage).length > 1);
  const places = range(0, categories < 0 ? top.length - 1 : categories).filter(
    (at) => rows[at + 1],
  );
  const [found] = places.flatMap((at) => GRIDS.filter((each) => readerAt(each, at)));
  if (!found) return null;

  let read = null;
  function factsOf({ cells }, at) {
    const next = readerAt(found, at);
    read = next ?? read;
    const isHeader = next || (!read && isWeekdayRow(cells));
    return isHeader ? cornerOf(cells) : (read?.(cells) ?? null);
  }
  return { factsOf };
}
