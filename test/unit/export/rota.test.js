import ICAL from 'ical.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import { giveTurn } from '../../../src/services/rota/handovers.js';
import { app, create, id, startEditing } from '../../support/rotaEditing.js';

beforeEach(startEditing);

test('a calendar file has each turn under its name', async () => {
  create({ changes: 'week', days: null, label: 'Cleaning' });
  giveTurn(app, id, '2027-01-20', 'Z');
  await exportCalendar(app, ['duty']);
  const file = Buffer.from(app.device.files.shared.at(-1).bytes).toString();
  const turns = ICAL.Component.fromString(file)
    .getAllSubcomponents('vevent')
    .map((event) =>
      ['dtstart', 'dtend', 'summary'].map((name) => event.getFirstPropertyValue(name)).join(' '),
    );
  expect([...turns.slice(0, 3), turns.at(-1)]).toEqual([
    '2027-01-04 2027-01-11 Cleaning (A)',
    '2027-01-11 2027-01-18 Cleaning (B)',
    '2027-01-18 2027-01-25 Cleaning (Z)',
    '2032-12-27 2033-01-03 Cleaning (A)',
  ]);
});
