// What the descriptions of several kinds are made from.

import { formatDate } from '../../i18n/formatDate.js';
import { closuresFor } from '../holidays/holidays.js';
import { occurrences } from '../schedule/recurrence.js';

const datedItem = (kind) => (record) => ({ kind, date: record.date, record });

export const allDatedItems = (kind, table) => table.all().map(datedItem(kind));

// One item for each record that the table has filed under those months.
export const datedItems = (kind, table, { months }) =>
  months.flatMap((month) => table.group(month)).map(datedItem(kind));

// One item for each day that the schedule of `series.record` gives.
export const repeatedItems = (series, data, { from, to }) =>
  occurrences(series.record.schedule, from, to, closuresFor(data, series.kind)).map(
    (occurrence) => ({ ...series, ...occurrence }),
  );

export const movedFromText = ({ movedFrom }, t) =>
  movedFrom && t('items.movedFrom', { date: formatDate(movedFrom, 'short', t) });

export const linkToDay = ({ date }) => `/day/${date}`;

export const linkToRecord =
  (pathname) =>
  ({ record }) => ({ pathname, params: { id: record.id } });
