import { agenda } from '../../calendar/agenda.js';
import { eraYear } from '../../calendar/almanac/era.js';
import { rokuyoOn } from '../../calendar/almanac/rokuyo.js';
import { kindsWith } from '../../calendar/kinds/index.js';
import { dayColour, gridRange } from '../../calendar/month/monthGrid.js';
import { range, sortedBy } from '../../utils/collections.js';
import { addDays, addMonths, daysApart, firstOfMonth, lastOfMonth } from '../../utils/dates.js';
import { labelOf, nameLabels } from './labels.js';

// That a day has photos says nothing on paper.
const PRINTED_KINDS = kindsWith('marker').filter((kind) => kind !== 'photo');

// Only the weeks that the month touches. A day of another month has its date and nothing else.
function weeksOf(data, month, weekStart, kinds, contentsOf) {
  const { from } = gridRange(month, weekStart);
  const lead = daysApart(from, firstOfMonth(month));
  const days = agenda(data, firstOfMonth(month), lastOfMonth(month), kinds).map((day) => ({
    date: day.date,
    inMonth: true,
    colour: dayColour(day),
    isHoliday: Boolean(day.national || day.company),
    ...contentsOf?.(day),
  }));
  const cellAt = (place) => days[place - lead] ?? { date: addDays(from, place), markers: [] };
  return range(1, Math.ceil((lead + days.length) / 7)).map((week) =>
    range(7 * week - 7, 7 * week - 1).map(cellAt),
  );
}

// All that a month's page can show. A cell's `markers` are labels, as labels.js describes them.
// `settings` has `weekStart`, `showsRokuyo` and `showsEra`.
export function readMonth(data, month, settings, t) {
  const { weekStart, showsRokuyo, showsEra } = settings;
  return {
    month,
    era: showsEra && eraYear(month, t),
    weeks: weeksOf(data, month, weekStart, PRINTED_KINDS, (day) => ({
      rokuyo: showsRokuyo && rokuyoOn(day.date),
      markers: [
        ...nameLabels(day, settings, t),
        ...sortedBy(
          day.items.map((item) => labelOf(item, t)),
          ({ leads }) => !leads,
        ),
      ],
    })),
    neighbours: [addMonths(month, -1), addMonths(month, 1)].map((other) => ({
      month: other,
      weeks: weeksOf(data, other, weekStart, []),
    })),
  };
}

export const itemLabelsIn = (weeks) =>
  weeks.flat().flatMap(({ markers }) => markers.filter(({ item }) => item));

// `topics` lists the values that are chosen. With none, everything is.
export const isAmong =
  (topics) =>
  ({ topic }) =>
    !topic || topics.length === 0 || topics.includes(topic.value);

// The topics `onOffer` in those months, in the order that a day lists its kinds, and whether
// anything that is chosen has a note.
export function choicesIn(months, topics) {
  const labels = months.flatMap(({ weeks }) => itemLabelsIn(weeks));
  const oneOfEach = sortedBy(
    new Map(labels.map((label) => [label.topic.value, label])).values(),
    ({ kind }) => PRINTED_KINDS.indexOf(kind),
    ({ topic }) => topic.value,
  );
  return {
    onOffer: oneOfEach.map(({ topic }) => topic),
    hasNotes: labels.filter(isAmong(topics)).some(({ note }) => note),
  };
}
