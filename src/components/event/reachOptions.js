import { formatDate } from '../../i18n/formatDate.js';
import { REACHES } from '../../services/events/visitEdits.js';

const ICONS = { one: 'today-outline', later: 'arrow-forward', all: 'repeat' };

// This one, this and later, or all, for the visit that begins on `date`.
export const reachOptions = (date, t) =>
  REACHES.map((value) => ({
    value,
    label: t(`event.reach.names.${value}`),
    detail: t(`event.reach.details.${value}`, { date: formatDate(date, 'shortWithWeekday', t) }),
    look: { icon: ICONS[value] },
  }));
