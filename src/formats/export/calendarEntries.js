import { birthdayIn } from '../../calendar/birthdays.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { itemDetail, itemTitle } from '../../calendar/itemText.js';
import { LAST } from '../../calendar/schedule/patterns.js';
import { yearOf } from '../../utils/dates.js';
import { scheduleSeries } from './scheduleSeries.js';

function birthdaySeries(birthday, today) {
  const { date } = birthdayIn(birthday, birthday.year ?? yearOf(today) - 1);
  // A plain yearly rule would skip three years in four.
  const isLeapDay = birthday.month === 2 && birthday.day > 28;
  const rule = { freq: 'YEARLY', ...(isLeapDay && { bymonth: [2], bymonthday: [LAST] }) };
  return { start: date, rule };
}

function seriesOf({ kind, record }, data, today) {
  if (record.schedule) return scheduleSeries(record, today, closuresFor(data, kind));
  if (kind === 'birthday') return [birthdaySeries(record, today)];
  return [{ start: record.date ?? record.due }];
}

// Another calendar shows no markers, so a title has to say what a bare name would not.
function wordsOf(item, t) {
  const { kind, record } = item;
  if (kind === 'companyHoliday') {
    const holiday = t('exporting.companyHoliday');
    return { title: record.name || holiday, detail: record.name && holiday };
  }
  if (kind === 'birthday') {
    return { title: t('exporting.birthdayOf', { name: record.name }), detail: record.relation };
  }
  return { title: itemTitle(item, t), detail: itemDetail(item, t) };
}

// Turns `{ kind, record, type }` items into the entries that `writeIcs` takes.
export const calendarEntries = (items, { data, today, t }) =>
  items.flatMap((item) => {
    const { kind, record } = item;
    const words = wordsOf(item, t);
    return seriesOf(item, data, today).map(({ part, ...series }) => ({
      id: [kind, record.id ?? record.date, part].filter(Boolean).join('-'),
      ...words,
      ...series,
    }));
  });
