import { aBirthday, aRule, aTodo } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import {
  allowReminders,
  deliveredReminder,
  pendingReminders,
  skipTo,
} from './support/reminders.js';

const BURNABLE = aRule({ notify: { dayBefore: '20:00', sameDay: null } });
const FIRST_REMINDER = '2027-01-10 20:00 Tomorrow: Burnable';

test('Acceptance check 11: with notifications denied, a rule saves and the banner shows', async ({
  page,
  user,
}) => {
  await user.open('/rule/form');
  await user.setAnswers({ notifications: 'denied' });
  await user.checkbox('Mon').click();
  await user.radio('Day before').click();
  await user.button('Save').click();
  await expect(user.day('2027-01-11')).toHaveAccessibleName(/Burnable/);

  await user.openFromMenu('Settings');
  const banner = page.getByRole('alert');
  await expect(banner).toContainText('open system settings and allow notifications');
  expect(await pendingReminders(page)).toEqual([]);

  await user.button('Open system settings').click();
  await page
    .getByRole('radiogroup', { name: 'Notification permission' })
    .getByRole('radio', { name: 'granted' })
    .click();
  await user.button('Close').click();
  await expect(banner).toBeHidden();
  await expect.poll(() => pendingReminders(page)).toContain(FIRST_REMINDER);
});

test('a reminder rings when its time comes, also after a restart, and opens its day', async ({
  page,
  user,
}) => {
  await user.openWith({ rules: [BURNABLE] }, '/settings/reminders');
  await expect(page.getByRole('alert')).toContainText('Reminders need your permission');
  await user.button('Allow notifications').click();
  await expect(page.getByRole('main')).toContainText(/Pending17Set throughMar 7/);

  await user.restart();
  await expect(user.text('Sun, Jan 10 · 20:00')).toBeVisible();
  await skipTo(page, '2027-01-10T20:00:00+09:00');
  await expect(deliveredReminder(page)).toContainText('Tomorrow: Burnable');
  await expect(user.text('Sun, Jan 10 · 20:00')).toBeHidden();
  await deliveredReminder(page).click();
  await expect(page).toHaveURL('/day/2027-01-11');
});

test('the tap that starts the app opens its day, with Month beneath', async ({ page, user }) => {
  await page.addInitScript(() =>
    Object.defineProperty(globalThis, 'dev', {
      set: ({ app }) => app.device.scheduler.tap({ id: 'reminder-1', date: '2027-01-11' }),
    }),
  );
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'January 11', exact: true })).toBeVisible();
  await user.button('Back').click();
  await expect(user.day('2027-01-07')).toBeVisible();
});

test('birthdays and due to-dos remind at the times chosen in Settings', async ({ page, user }) => {
  const choose = (group, name) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  await user.openWith(
    {
      birthdays: [aBirthday(), aBirthday({ name: 'Ken', day: 3 })],
      todos: [aTodo({ due: '2027-01-14' })],
    },
    '/settings/reminders',
  );
  await expect(user.text('No reminders are pending')).toBeVisible();

  await choose('Birthdays', 'Both');
  await user.button(/^Time the day before/).click();
  await user.turnWheels({ Hour: '21', Minute: '01' });
  await choose('Birthdays', 'Off');
  await choose('Birthdays', 'Both');
  await choose('To-dos due', 'Same day');
  await expect
    .poll(() => pendingReminders(page))
    .toEqual([
      '2027-01-13 21:01 Tomorrow: Hana’s birthday',
      '2027-01-14 07:00 Today: Hana’s birthday, Renew pass (due)',
      '2028-01-02 21:01 Tomorrow: Ken’s birthday',
      '2028-01-03 07:00 Today: Ken’s birthday',
    ]);
  await expect(user.text('Mon, Jan 3, 2028 · 07:00')).toBeVisible();
});

test('a test notification arrives and leaves the real ones pending', async ({ page, user }) => {
  await user.openWith({ rules: [BURNABLE] }, '/settings/reminders');
  await allowReminders(page);
  await expect.poll(() => pendingReminders(page)).toHaveLength(17);
  await user.button('Send a test notification').click();
  await expect(deliveredReminder(page)).toContainText('Reminders will arrive like this.');
  expect(await pendingReminders(page)).toHaveLength(17);
});
