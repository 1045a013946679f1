// What the descriptions of several kinds are made from.

import { formatDate } from '../../i18n/formatDate.js';
import { searchable } from '../../utils/searchText.js';
import { closuresFor } from '../holidays/holidays.js';
import { occurrences } from '../schedule/recurrence.js';

// One item for each record that the table has filed under those months.
export const datedItems = (kind, table, { months }) =>
  months
    .flatMap((month) => table.group(month))
    .map((record) => ({ kind, date: record.date, record }));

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

const NO_TEXT = searchable('');

// Records never change in place, so each is folded once for as long as it lives.
export function foldedOnce(textOf) {
  const kept = new WeakMap();
  return (record) => {
    if (!kept.has(record)) kept.set(record, searchable(textOf(record)));
    return kept.get(record);
  };
}

export const searchEntry = (fields) => ({ title: NO_TEXT, note: NO_TEXT, ...fields });
