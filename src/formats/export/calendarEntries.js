import { closuresFor } from '../../calendar/holidays/holidays.js';
import { itemDetail, itemTitle, kindOf } from '../../calendar/items.js';
import { scheduleSeries } from './scheduleSeries.js';

// Turns the items that kinds export into the entries that `writeIcs` takes.
export const calendarEntries = (items, { data, today, t }) =>
  items.flatMap((item) => {
    const { kind, record } = item;
    const entry = {
      title: itemTitle(item, t),
      detail: itemDetail(item, t),
      start: item.date ?? record.date,
      ...kindOf(item).exported.entry?.(item, { today, t }),
    };
    const parts = record.schedule ? scheduleSeries(record, today, closuresFor(data, kind)) : [{}];
    return parts.map(({ part, ...series }) => ({
      id: [kind, record.id ?? record.date, part].filter(Boolean).join('-'),
      ...entry,
      ...series,
    }));
  });
