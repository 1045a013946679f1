import { closuresFor } from '../../calendar/holidays/holidays.js';
import { itemDetail, itemTitle, kindOf } from '../../calendar/items.js';
import { daysApart, yearOf } from '../../utils/dates.js';
import { scheduleSeries, YEARS_AHEAD } from './scheduleSeries.js';

// An item with a date of its own, such as one turn of a rota, is not its record's whole schedule.
function partsOf({ kind, record, date, span }, data, today) {
  if (!record.schedule) return [{}];
  if (date) return [{ part: date, days: daysApart(date, span?.last ?? date) + 1 }];
  return scheduleSeries(record, today, closuresFor(data, kind, record));
}

function entriesOf(item, { data, today, t }) {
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
}

// Turns the items that kinds export into the entries that `writeIcs` takes.
// It advances `progress` by 1 in all.
export async function calendarEntries(items, context, progress) {
  const lastYear = yearOf(context.today) + YEARS_AHEAD;
  const lists = [];
  const add = (item) => lists.push(entriesOf(item, context));
  const oneOffs = items.filter(({ record }) => !record.schedule);
  const repeats = items.filter(({ record }) => record.schedule);

  await progress.each(oneOffs, add);
  for (const item of repeats) {
    await progress.beforeLongStep();
    for (const pieces of kindOf(item).exported.split?.(item, context.data, lastYear) ?? [[item]]) {
      await progress.each(pieces, add);
    }
    await progress.advance(1 / repeats.length);
  }
  return lists.flat();
}
