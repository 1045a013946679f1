import { formatDate } from '../../i18n/formatDate.js';
import { clipped, joinDetails, listSome } from '../../i18n/sentences.js';
import { sortedBy } from '../../utils/collections.js';
import { dayOf } from '../../utils/dates.js';
import { rokuyoOn } from '../almanac/rokuyo.js';
import { dayNames, holidayNames } from '../holidays/holidayText.js';
import { itemDetail, itemTitle, kindOf } from '../items.js';
import { dayColour } from './monthGrid.js';

const MARKERS_SHOWN = 3;
const ITEMS_SPOKEN = 20;
const DETAIL_SPOKEN = 200;

// The days of one thing have the same `band.key`.
export function markerOf(item, context) {
  const { kind, record, span } = item;
  const band = span ? { ...span, key: `${kind}:${record.id}:${span.first}` } : null;
  return { ...kindOf(item).marker(item, context), kind, band };
}

// Each kind gets one place before any gets a second. The day's shift and bands choose first.
function pickMarkers(markers) {
  const inOrder = sortedBy(markers, ({ leads, band }) => (leads ? 0 : band ? 1 : 2));
  if (inOrder.length <= MARKERS_SHOWN) return inOrder;
  const counts = {};
  const ranked = inOrder.map((marker, place) => {
    counts[marker.kind] = (counts[marker.kind] ?? 0) + 1;
    return { place, rank: counts[marker.kind] };
  });
  const chosen = sortedBy(ranked, ({ rank }) => rank).slice(0, MARKERS_SHOWN);
  return sortedBy(chosen, ({ place }) => place).map(({ place }) => inOrder[place]);
}

function spokenLabel(day, isToday, rokuyo, t) {
  const spokenItem = (item) =>
    joinDetails([itemTitle(item, t), clipped(itemDetail(item, t), DETAIL_SPOKEN)], t);
  return [
    formatDate(day.date, 'longFull', t),
    isToday && t('dates.today'),
    ...holidayNames(day, t),
    rokuyo,
    listSome(day.items, ITEMS_SPOKEN, spokenItem, t),
  ]
    .filter(Boolean)
    .join(t('common.comma'));
}

// All that a grid cell shows and says, whatever its size.
export function dayCell(day, { today, t, showsRokuyo }) {
  const { date, items } = day;
  const isToday = date === today;
  const rokuyo = showsRokuyo ? rokuyoOn(date) : null;
  const all = items
    .filter((item) => kindOf(item).marker)
    .map((item) => markerOf(item, { today, t }));
  const lines = all.filter(({ style }) => style !== 'corner');
  const markers = pickMarkers(lines);
  return {
    date,
    number: dayOf(date),
    colour: dayColour(day),
    isToday,
    rokuyo,
    names: dayNames(day, t),
    markers,
    hiddenCount: lines.length - markers.length,
    corner: all.find(({ style }) => style === 'corner') ?? null,
    tint: all.find(({ tintsDay }) => tintsDay)?.colour ?? null,
    label: spokenLabel(day, isToday, rokuyo, t),
  };
}
