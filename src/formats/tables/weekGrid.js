import { WEEKDAY_KANJI, weekdayIn } from '../dates/spellings.js';
import { oneLine } from '../plainText.js';
import { dayNumberIn, factsWhereCrossing, isBlank, isKind, nameBefore, placesOf } from './cells.js';

const BETWEEN_CATEGORIES = /\s*[/／\n]\s*(?![(（])|(?<=[)）])[、,・\s]+/;
const WEEKS_IN_CELL =
  /[(（]?(?:隔週|第?[1-5１-５](?:[・,、，･]第?[1-5１-５])*(?:週目?|回目)?)[)）]?/;
const DAY_AND_WORDS = /^([\d０-９]{1,2})日?(?:\s+|$|(?=[^\d０-９:：・,、年時組/]))([^]*)$/;
const NOTE_OR_MONTH = /^[※*]|^\S*\d月$/;

const everyWeek = (name, weekday, cell = '') =>
  cell.split(BETWEEN_CATEGORIES).flatMap((part) => {
    const [weeks = ''] = part.match(WEEKS_IN_CELL) ?? [];
    const days = `${weeks.replace(/[()（）]/g, '')}${weekday}曜`;
    const rest = oneLine(part.replace(weeks, '')) || (weeks && '○');
    return factsWhereCrossing(name, rest).map((fact) => ({ ...fact, days }));
  });

// Reads the rows below a header of weekdays: a wall calendar, or a row for each area or category.
// Null when this is no such header.
export function weekdaysAcross(header) {
  const places = placesOf(header, isKind('weekday'));
  const weekdays = places.map((index) => weekdayIn(header[index]));
  const isWeek = weekdays.every((weekday, at) => weekday === (weekdays[0] + at) % 7);
  if (places.length < 5 || places.length > 7 || !isWeek) return null;
  const kanji = weekdays.map((weekday) => WEEKDAY_KANJI[weekday]);

  let week = null;
  // The first and last weeks may be filled up with days of the neighbouring months.
  function beginWeek(days) {
    const turn = days.indexOf(1);
    const isOwn = (day, at) =>
      week ? day > Math.max(...week, 0) && week.some(Boolean) : at >= turn;
    week = days.map((day, at) => (isOwn(day, at) ? day : null));
  }

  return (cells) => {
    const name = nameBefore(cells, places[0]);
    const numbered = places.map((index) => DAY_AND_WORDS.exec(cells[index] ?? ''));
    if (NOTE_OR_MONTH.test(cells.find(Boolean)) || (cells.length <= places[1] && !numbered[0]))
      return null;
    if ((week || !name) && numbered.some(Boolean))
      beginWeek(numbered.map((found) => dayNumberIn(found?.[1])));
    return places.flatMap((index, at) => {
      if (!week) return everyWeek(name, kanji[at], cells[index]);
      const title = numbered[at]?.[2] ?? cells[index];
      return week[at] && !isBlank(title)
        ? { title, dates: `${week[at]}日(${kanji[at]})`, monthsOn: 0 }
        : [];
    });
  };
}
