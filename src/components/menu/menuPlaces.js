import { KINDS, kindsWith } from '../../calendar/kinds/index.js';
import { formatDate } from '../../i18n/formatDate.js';
import { daysApart, localDate } from '../../utils/dates.js';

const LEADING_KINDS = ['todo', 'memo', 'birthday', 'leave'];
// Beyond this, a date without its year could mislead.
const RECENT_DAYS = 300;

const kindPlaces = (data, context) =>
  [...new Set([...LEADING_KINDS, ...kindsWith('home')])].map((kind) => {
    const { home, look } = KINDS[kind];
    return { ...home, look, caption: home.caption(data, context) };
  });

// Leads to whichever view of the month is not on show.
function otherView({ photos, settings }, { month, t }) {
  const name = formatDate(month, 'month', t);
  if (settings.monthView === 'journal') {
    const look = { icon: 'calendar', colour: 'violet' };
    return { view: 'grid', label: 'journal.calendar', look, caption: [name] };
  }
  const count = photos.group(month).length;
  return {
    view: 'journal',
    label: 'journal.title',
    look: { icon: 'book', colour: 'violet' },
    caption: [count > 0 ? t('menu.photos', { count }) : t('menu.dayByDay')],
  };
}

const printPlace = ({ month, t }) => ({
  href: { pathname: '/print', params: { month } },
  label: 'print.title',
  look: { icon: 'print', colour: 'teal' },
  caption: [t('print.caption', { month: formatDate(month, 'month', t) })],
});

function backupCaption({ lastBackupAt }, { today, t }) {
  if (!lastBackupAt) return t('menu.noBackup');
  const day = localDate(new Date(lastBackupAt));
  const style = daysApart(day, today) < RECENT_DAYS ? 'compact' : 'compactWithYear';
  return t('menu.backedUp', { date: formatDate(day, style, t) });
}

// The menu's tiles, as `{ label, look, caption }` with an `href` or a `view` of the month.
export const menuPlaces = (data, context) => [
  ...kindPlaces(data, context),
  otherView(data, context),
  printPlace(context),
  {
    href: '/settings',
    label: 'settings.title',
    look: { icon: 'settings', colour: 'grey' },
    caption: [backupCaption(data.settings, context)],
  },
];
