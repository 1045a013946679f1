import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { everyKind } from './everyKind.js';
import { aTracking, weekly } from './records.js';

const records = everyKind({ text: '病院', schedule: scheduleOf([weekly(1, 4)]), photoCount: 2 });

// Gives every route something to show in January 2027, and crowds Monday the 18th.
export const ROUTE_RECORDS = {
  ...records,
  photos: records.photos.map((photo) => ({ ...photo, date: '2027-01-18' })),
  settings: {
    leaveTracking: aTracking({ hiredOn: '2024-04-01' }),
  },
};

// Each file in app/, an address that opens it, its heading, and any text that loads afterwards.
export const ROUTES = [
  ['index', '/', 'January 2027'],
  ['+not-found', '/nowhere', 'Not found'],
  ['birthday/index', '/birthday', 'Birthdays'],
  ['birthday/form', `/birthday/form?id=${records.birthdays[0].id}`, 'Edit memorial day'],
  ['day/[date]', '/day/2027-01-18', 'January 18'],
  ['event/form', `/event/form?id=${records.events[1].id}`, 'Edit event'],
  ['event-type/index', '/event-type', 'Custom event types'],
  ['event-type/form', '/event-type/form', 'New event type'],
  ['leave/index', '/leave', 'Leave summary'],
  ['leave/form', '/leave/form', 'New grant'],
  ['leave/tracking', '/leave/tracking', 'Paid leave set-up'],
  ['memo/index', '/memo?page=2', 'Memo'],
  ['photo/[id]', `/photo/${records.photos[0].id}`, 'Jan 18, 2027'],
  ['print/index', '/print', 'Print', 'One A4 page'],
  ['rule/index', '/rule', 'Fixed events'],
  ['rule/form', '/rule/form', 'New rule'],
  ['rule/duty', '/rule/duty', 'Shifts and duty'],
  ['rule/rota', `/rule/rota?id=${records.rules[2].id}`, 'Edit rota'],
  ['rule/roster', '/rule/roster', 'Shift roster'],
  ['rule/shift', `/rule/shift?id=${records.rules[3].id}`, 'Edit shift'],
  ['rule/rotation', '/rule/rotation', 'Fixed rotation'],
  ['rule/garbage', '/rule/garbage', 'Garbage days'],
  ['search/index', '/search', 'Search'],
  ['settings/index', '/settings', 'Settings'],
  ['settings/about', '/settings/about', 'About'],
  ['settings/backup', '/settings/backup', 'Backup and restore'],
  ['settings/company-holidays/index', '/settings/company-holidays', 'Company holidays'],
  ['settings/company-holidays/form', '/settings/company-holidays/form', 'New company holiday'],
  ['settings/export', '/settings/export', 'Export'],
  ['settings/import', '/settings/import', 'Import'],
  ['settings/licences', '/settings/licences', 'Open-source licences', '@babel/runtime'],
  ['settings/reminders', '/settings/reminders', 'Reminders'],
  ['todo/index', '/todo', 'To-do'],
].map(([file, path, heading, lateText]) => ({ file, path, heading, lateText }));
