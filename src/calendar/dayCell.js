import { formatDate } from '../i18n/formatDate.js';
import { joinDetails } from '../i18n/sentences.js';
import { dayOf } from '../utils/dates.js';
import { dayNames } from './holidays/dayNames.js';
import { holidayNames } from './holidays/holidays.js';
import { itemDetail, itemLook, itemTitle } from './items.js';
import { dayColour, pickMarkers } from './monthGrid.js';

// All that a grid cell shows and says, worked out apart from drawing it.
export function dayCell(day, today, t) {
  const { date, items } = day;
  const { shown, hiddenCount } = pickMarkers(items);
  const spoken = [
    formatDate(date, 'longFull', t),
    ...(date === today ? [t('dates.today')] : []),
    ...holidayNames(day, t),
    ...items.map((item) => joinDetails([itemTitle(item, t), itemDetail(item, t)], t)),
  ];
  return {
    date,
    number: dayOf(date),
    colour: dayColour(day),
    isToday: date === today,
    names: dayNames(day, t).map(({ words }) => words),
    markers: shown.map((item) => ({ ...itemLook(item), title: itemTitle(item, t) })),
    hiddenCount,
    label: spoken.join(t('common.comma')),
  };
}
