import { range } from '../../src/utils/collections.js';
import { aBirthday } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

async function fill(user, values) {
  for (const [name, text] of Object.entries(values)) await user.field(name).fill(text);
}

test('Acceptance check 6: a birthday shows B on its day, and its name and relationship in the panel', async ({
  user,
}) => {
  await user.open('/?date=2027-03-01');
  await user.openFromMenu('Birthdays');
  await user.button('Add birthday').click();
  await fill(user, { Name: 'Hana', Month: '3', Day: '15', Relationship: 'friend' });
  await user.button('Save').click();
  await expect(user.button(/Hana/)).toContainText('Mar 15');

  await user.button('Back').click();
  await expect(user.day('2027-03-15').getByText('B', { exact: true })).toBeVisible();
  await user.day('2027-03-15').click();
  await expect(user.panel).toContainText('Hana');
  await expect(user.panel).toContainText('friend');
  await expect(user.panel).not.toContainText('turns');
});

test('an empty form is refused, an era year is read, and the banner names who is next', async ({
  user,
  page,
}) => {
  await user.open('/birthday');
  await user.button('Add birthday').click();
  await user.button('Save').click();
  await expect(page.getByRole('alert')).toContainText(['Fill this in', 'Enter a month']);

  expect(await user.stored('birthdays')).toEqual([]);

  await fill(user, { Name: 'Mum', Month: '3', Day: '5', 'Year (optional)': '昭和38' });
  await expect(user.text('That year is 1963.')).toBeVisible();
  await user.button('Save').click();
  await expect(user.button(/Mum/)).toContainText('turns 64');

  await user.button('Add birthday').click();
  await user.radio('Memorial').click();
  await fill(user, { Name: 'Grandad', Month: '1', Day: '29', 'Year (optional)': '2021' });
  await expect(user.button(/^Reminder/)).toContainText('Off');
  await user.button('Save').click();
  await expect(page.getByTestId('next-birthday')).toContainText(/In 22 days.*Grandad.*七回忌/);
});

test('one of 300 birthdays is edited, deleted and brought back', async ({ user }) => {
  const others = range(1, 299).map((number) => aBirthday({ name: `Person ${number}`, month: 6 }));
  await user.openWith({ birthdays: [...others, aBirthday()] }, '/birthday');
  await expect(user.text(/^(Hana|Person)/).first()).toContainText('Hana');
  expect(await user.text('Person').count()).toBeLessThan(100);

  await user.button(/Hana/).click();
  await user.field('Memo').fill('Likes tea');
  await user.button('Save').click();
  await user.text('Likes tea').click();
  await user.button('Delete').click();
  await expect(user.text(/^(Hana|Person)/).first()).toContainText('Person');
  await user.button('Undo').click();
  await expect(user.text('Likes tea')).toBeVisible();
});
