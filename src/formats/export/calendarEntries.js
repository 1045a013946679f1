import { closuresFor } from '../../calendar/holidays/holidays.js';
import { itemDetail, itemTitle, kindOf } from '../../calendar/items.js';
import { daysApart, toDate, yearOf } from '../../utils/dates.js';
import { scheduleSeries, YEARS_AHEAD } from './scheduleSeries.js';

// An item with a date of its own, such as one turn of a rota, is not its record's whole schedule.
function partsOf({ kind, record, date, span }, data, today) {
  if (!record.schedule) return [{}];
  if (date) return [{ part: date, days: daysApart(date, span?.last ?? date) + 1 }];
  return scheduleSeries(record, today, closuresFor(data, kind, record));
}

function piecesOf(item, data, today) {
  const until = toDate(yearOf(today) + YEARS_AHEAD, 12, 31);
  return kindOf(item).exported.split?.(item, data, until) ?? item;
}

// Turns the items that kinds export into the entries that `writeIcs` takes.
export const calendarEntries = (items, { data, today, t }) =>
  items
    .flatMap((item) => piecesOf(item, data, today))
    .flatMap((item) => {
      const { kind, record } = item;
      const entry = {
        title: itemTitle(item, t),
        detail: itemDetail(item, t),
        start: item.date ?? record.date,
        mark: record.mark,
        ...kindOf(item).exported.entry?.(item, { today, t }),
      };
      return partsOf(item, data, today).map(({ part, ...series }) => ({
        id: [kind, record.id ?? record.date, part].filter(Boolean).join('-'),
        ...entry,
        ...series,
      }));
    });
