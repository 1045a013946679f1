import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import {
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aPhoto,
  aRule,
  aTodo,
  weekly,
} from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { skipTo } from './support/reminders.js';

const hospital = anEventType();
const visit = anEvent({ typeId: hospital.id, date: '2027-01-20', note: 'Bring the card' });

test('a new duty is stamped with one tap a day, and a curious tap records nothing', async ({
  page,
  user,
}) => {
  async function addDuty(label) {
    await user.button('New duty').click();
    await user.field('Label').fill(label);
    await user.button('Save').click();
    await expect(user.radio(`${label} 0 days`)).toBeChecked();
  }

  await user.open();
  await user.button('Stamp').click();
  await user.day('2027-01-08').click();
  await expect(user.day('2027-01-08')).toHaveText('8');
  await addDuty('Early');
  await addDuty('Late');

  for (const day of ['07', '11', '12', '23', '12']) await user.day(`2027-01-${day}`).click();
  await expect(user.radio('Late 3 days')).toBeChecked();
  await user.radio('Company holiday').click();
  await user.day('2027-01-15').click();
  await user.radio('Paid leave').click();
  await user.day('2027-01-09').click();
  await expect(user.toast).toContainText('This is a weekend. The leave still counts.');

  await page.setViewportSize({ width: 320, height: 568 });
  await user.button('New duty').scrollIntoViewIfNeeded();
  await expect(user.button('Done')).toBeInViewport({ ratio: 1 });
  await user.restart();
  await expect(page.getByLabel(/, Late$/)).toHaveText([/^7/, /^11/, /^23/]);
  await expect(page.getByLabel(/self-set$/)).toHaveText(['15self-set']);
  await expect(user.day('2027-01-09')).toHaveAccessibleName(/Paid leave/);
});

test('midnight leaves the month that is being stamped on show', async ({ page, user }) => {
  await page.clock.setSystemTime(new Date('2027-01-31T23:00:00+09:00'));
  await user.openWith({ rules: [aDuty({ label: 'Late' })] });
  await user.button('Stamp').click();
  await skipTo(page, '2027-02-01T00:00:30+09:00');
  await expect(user.day('2027-02-01')).toHaveAccessibleName(/Today/);
  await expect(user.heading('January 2027')).toBeVisible();
  await user.button('Done').click();
  await user.day('2027-01-19').click();
  await expect(user.day('2027-01-19')).toHaveText('19');
});

test('a stamp that takes a note with it offers Undo', async ({ user }) => {
  await user.openWith({ eventTypes: [hospital], events: [visit] });
  await user.button('Stamp').click();
  await user.day('2027-01-20').click();
  await expect(user.day('2027-01-20')).toHaveText('20');
  await user.button('Undo').click();
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/Hospital · Bring the card/);
});

test('the panel suggests the year-end break on a garbage day at New Year', async ({ user }) => {
  await user.openWith({ rules: [aRule({ schedule: scheduleOf([weekly(2, 5)]) })] });
  await user.day('2027-01-05').click();
  await expect(user.panel).toHaveText(/January 5.*Burnable/);
  await expect(user.panel).not.toContainText('year-end');
  await user.day('2027-01-01').click();
  await user.button(/Set the year-end break/).click();
  await user.turnWheels({});
  await expect(user.day('2027-01-01')).not.toHaveAccessibleName(/Burnable/);
  await expect(user.day('2027-01-05')).toHaveAccessibleName(/Burnable/);
});

test('with no garbage days, the journal offers no switch for them', async ({ user }) => {
  await user.openWith({ settings: { monthView: 'journal' } });
  await expect(user.button('Calendar')).toBeVisible();
  await expect(user.checkbox('Garbage days')).toBeHidden();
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
  await expect(user.panel).toContainText('1 to-do doneRenew pass');

  await user.openFromMenu('Journal');
  await expect(entry('02').getByRole('button', { name: 'Photo · First sunrise' })).toBeVisible();
  await expect(entry('04')).toContainText('Burnable');
  await expect(entry('05')).toContainText('Renew passDone');

  await user.checkbox('Garbage days').click();
  await expect(entry('04')).toHaveCount(0);
  await expect(entry('18')).toHaveText('18Mon有Paid leaveFull day · Ski trip');
  await user.button(/Bring the card/).click();
  await expect(page).toHaveURL('/day/2027-01-20');
});
