import {
  aLeaveDay,
  anEvent,
  anEventType,
  aPhoto,
  aRule,
  aTodo,
  weekly,
} from '../support/records.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { expect, test } from './support/fixtures.js';

const hospital = anEventType();
const visit = anEvent({ typeId: hospital.id, date: '2027-01-20', note: 'Bring the card' });

test('an irregular roster is stamped with one tap a day', async ({ page, user }) => {
  await user.open();
  await user.button('Stamp mode').click();
  await user.button('New duty').click();
  await user.button('Save').click();
  await expect(user.radio('Duty')).toBeChecked();

  for (const day of ['07', '11', '12', '23', '12']) await user.day(`2027-01-${day}`).click();
  await user.radio('Company holiday').click();
  await user.day('2027-01-15').click();
  await user.button('Done').click();
  await user.day('2027-01-19').click();

  await user.restart();
  await expect(page.getByLabel(/, Duty$/)).toHaveText([/^7/, /^11/, /^23/]);
  await expect(page.getByLabel(/self-set$/)).toHaveText(['15self-set']);
});

test('a stamp that takes a note with it offers Undo', async ({ user }) => {
  await user.openWith({ eventTypes: [hospital], events: [visit] });
  await user.button('Stamp mode').click();
  await user.day('2027-01-20').click();
  await expect(user.day('2027-01-20')).toHaveText('20');
  await user.button('Undo').click();
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/Hospital · Bring the card/);
});

test('leave stamped on a weekend counts, with a warning', async ({ user }) => {
  await user.open();
  await user.button('Stamp mode').click();
  await user.radio('Paid leave').click();
  await user.day('2027-01-09').click();
  await expect(user.toast).toContainText('This is a weekend. The leave still counts.');
  await expect(user.day('2027-01-09')).toHaveAccessibleName(/Paid leave/);
});

test('the panel suggests the year-end break on a garbage day at New Year', async ({ user }) => {
  await user.openWith({ rules: [aRule({ schedule: scheduleOf([weekly(2, 5)]) })] });
  await user.day('2027-01-05').click();
  await expect(user.panel).toHaveText(/January 5.*Burnable$/);
  await user.day('2027-01-01').click();
  await user.button(/Set the year-end break/).click();
  await user.turnWheels({});
  await expect(user.day('2027-01-01')).not.toHaveAccessibleName(/Burnable/);
  await expect(user.day('2027-01-05')).toHaveAccessibleName(/Burnable/);
});

test('the journal tells the month with notes, photos and finished to-dos, and can hide garbage', async ({
  page,
  user,
}) => {
  const entry = (day) => page.getByTestId(`journal-2027-01-${day}`);
  await user.openWith({
    rules: [aRule()],
    eventTypes: [hospital],
    events: [visit],
    leave: [aLeaveDay({ date: '2027-01-18', note: 'Ski trip' })],
    photos: [aPhoto({ caption: 'First sunrise' })],
    todos: [aTodo({ done: true, doneAt: '2027-01-05T03:00:00.000Z', doneOn: '2027-01-05' })],
  });
  await user.day('2027-01-05').click();
  await expect(user.day('2027-01-05')).toHaveText('5');
  await expect(user.panel).toContainText('Renew passDone');

  await user.button('Menu').click();
  await user.radio('Journal').click();
  await expect(entry('02').getByRole('button', { name: 'Photo · First sunrise' })).toBeVisible();
  await expect(entry('04')).toContainText('Burnable');
  await expect(entry('05')).toContainText('Renew passDone');

  await user.checkbox('Garbage days').click();
  await expect(entry('04')).toHaveCount(0);
  await expect(entry('18')).toHaveText('18Mon有Paid leaveFull day · Ski trip');
  await user.button(/Bring the card/).click();
  await expect(page).toHaveURL('/day/2027-01-20');
});
