import { joinDetails } from '../../i18n/sentences.js';
import { groupInto } from '../../utils/collections.js';
import { addDays, localDate } from '../../utils/dates.js';
import { searchable } from '../../utils/searchText.js';
import { closuresFor } from '../holidays/holidays.js';
import { rotaDays, turnKey } from '../rota/turns.js';
import { linkToDay } from './parts.js';
import { datesAround } from './searchParts.js';

// How far to look for a rota's turns, and for days that were given to a rule from before it was made.
const REACH_DAYS = 400;

const namesOfKind = ({ kind, garbageType, mark }, t) =>
  kind === 'duty'
    ? [t('items.duty'), mark]
    : [
        t('items.kinds.garbage'),
        t(`items.garbage.${garbageType}`),
        t(`items.garbageShort.${garbageType}`),
      ];

// Whatever else the app calls it, such as 可燃 in a cell, opens the second line.
function noteBelow(title, record, t) {
  const others = namesOfKind(record, t).filter(
    (name, index, names) => ![title, ...names.slice(0, index)].some((said) => said.includes(name)),
  );
  return joinDetails([...others, record.note], t);
}

function nearestDays(series, data, today) {
  const { kind, record } = series;
  const since = addDays(localDate(new Date(record.createdAt)), -REACH_DAYS);
  const closures = closuresFor(data, kind, record);
  const { last, next } = datesAround(record.schedule, { today, since, closures });
  return [last, next].filter(Boolean).map((date) => ({ ...series, date }));
}

// The first day of each name's last turn and of their next.
function nearestTurns({ record }, data, today) {
  const days = rotaDays(record, data, addDays(today, -REACH_DAYS), addDays(today, REACH_DAYS));
  const starts = days
    .filter(({ turn }) => turn)
    .filter(
      ({ turn }, index, named) => index === 0 || turnKey(turn) !== turnKey(named[index - 1].turn),
    );
  return [...groupInto(starts, ({ turn }) => turn.name).values()]
    .flatMap((own) => [
      own.findLast(({ date }) => date <= today),
      own.find(({ date }) => date > today),
    ])
    .filter(Boolean);
}

export const ruleEntries = (series, { data, today, t, title: titleOf }) =>
  (series.record.rota ? nearestTurns : nearestDays)(series, data, today).map((item) => {
    const title = titleOf(item, t);
    const note = noteBelow(title, item.record, t);
    return { ...item, link: linkToDay(item), title: searchable(title), note: searchable(note) };
  });
