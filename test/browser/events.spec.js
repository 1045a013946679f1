import { aBirthday, aCompanyHoliday, aRule, aTodo } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { pendingReminders } from './support/reminders.js';

test('an event is added on Day with a new type, then edited, moved, deleted and brought back', async ({
  user,
}) => {
  await user.open('/day/2027-01-20');
  await user.button('Add event').click();
  await user.button(/^More/).click();
  await user.field('Note').fill('Bring the {{card}}');
  await user.button('Add event type').click();
  await user.field('Name').fill('病院');
  await user.button('Save').dblclick();
  await expect(user.radio('病院')).toBeChecked();
  await expect(user.field('Note')).toHaveValue('Bring the {{card}}');
  await user.button('Save').dblclick();
  await expect(user.button(/^病院/)).toHaveText(/Bring the {{card}}/);
  expect(await user.stored('eventTypes')).toMatchObject([{ mark: '病' }]);

  await user.button(/^病院/).click();
  await user.field('Title').fill('内科');
  await user.field('Note').fill('Test results');
  await user.button(/^Date/).click();
  await user.pickDate('2027-01-21');
  await user.button('Save').click();
  await expect(user.toast).toContainText('The event is on Thu, Jan 21, 2027');
  await expect(user.button('Add event')).toBeVisible();
  await expect(user.button(/^内科/)).toHaveCount(0);

  await user.button('Next day').click();
  await user.button('内科 Test results').click();
  await user.button('Delete').dblclick();
  await expect(user.button('Add event')).toBeVisible();
  expect(await user.stored('events')).toEqual([]);
  await user.button('Undo').click();
  await expect(user.button('内科 Test results')).toBeVisible();
});

test('a repeat is refused without a day, and from one day it asks which visits', async ({
  user,
  page,
}) => {
  const days = (...numbers) => numbers.map((day) => new RegExp(`^${day}`));
  const openVisit = async (date) => {
    await user.day(date).click();
    await user.panel.getByRole('button', { name: /^(Piano|Violin)/ }).click();
    await user.button('Edit event').click();
  };
  await user.open('/event/form?date=2027-01-13');
  await user.field('Title').fill('Piano');
  await user.button(/^Repeat/).click();
  await user.radio(/^Custom/).click();
  await user.checkbox('Wed').click();
  await user.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one');
  for (const weekday of ['Wed', 'Sat']) await user.checkbox(weekday).click();
  await user.button('Save').click();

  await openVisit('2027-01-16');
  await user.button(/^All/).click();
  await user.field('Note').fill('Recital');
  await user.button(/^Visits to change/).click();
  await user.radio(/^This one/).click();
  await user.button('Save').click();
  await expect(user.button(/January.*Recital/)).toHaveText(days(16));

  await openVisit('2027-01-23');
  await user.button(/^This and later/).click();
  await user.field('Title').fill('Violin');
  await user.button('Save').click();

  await openVisit('2027-01-27');
  await user.button('Delete').click();
  await user.button('This one').click();
  await expect(user.button(/January.*Violin/)).toHaveText(days(23, 30));
  await user.button('Undo').click();
  await expect(user.button(/January.*Violin/)).toHaveText(days(23, 27, 30));
  await expect(user.button(/January.*Piano/)).toHaveText(days(13, 16, 20));
});

test('Acceptance check 12: deleting a type removes its markers and pending notifications', async ({
  user,
  page,
}) => {
  const marked = user.button(/January.*Hospital/);
  const openTypes = async () => {
    await user.openFromMenu('Settings');
    await user.button(/^Custom event types/).click();
  };
  const backToMonth = async () => {
    await expect(
      page.getByRole('heading', { name: 'Custom event types', exact: true }),
    ).toBeVisible();
    await user.button('Back').click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await user.button('Back').click();
  };

  await user.open();
  await openTypes();
  await expect(user.text('No event types yet')).toBeVisible();
  await user.button('Add event type').click();
  await user.field('Name').fill('Hospital');
  await user.field('Mark').fill('Doc');
  await user.radio('Day before').click();
  await user.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Use at most 2 characters/);
  await user.field('Mark').fill('Dr');
  await user.button('Save').click();
  await backToMonth();

  for (const date of ['2027-01-20', '2027-01-28']) {
    await user.day(date).click();
    await user.button('Add to this day').click();
    await user.radio('Hospital').click();
    await user.button('Save').click();
  }
  await expect(marked).toHaveText([/20.*Dr/, /28.*Dr/]);
  await expect
    .poll(() => pendingReminders(page))
    .toEqual(['2027-01-19 20:00 Tomorrow: Hospital', '2027-01-27 20:00 Tomorrow: Hospital']);

  await openTypes();
  await user.button(/^Hospital/).click();
  await user.button('Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Its 2 events and any reminders go with it');
  await user.button('Delete type').click();
  await expect(user.text('No event types yet')).toBeVisible();
  await backToMonth();
  await expect(user.day('2027-01-20')).toBeVisible();
  await expect(marked).toHaveCount(0);
  await expect.poll(() => pendingReminders(page)).toEqual([]);
});

test('Day names its holidays and plans, and each plan opens where it is edited', async ({
  user,
  page,
}) => {
  const date = '2028-01-10';
  const [rule, todo] = [aRule(), aTodo({ due: date })];
  const birthday = aBirthday({ day: 10, year: 1994, relation: 'friend' });
  const companyHolidays = [aCompanyHoliday({ date, name: 'Founding day' })];
  await user.openWith(
    { rules: [rule], todos: [todo], birthdays: [birthday], companyHolidays },
    `/day/${date}`,
  );
  await expect(user.text(/^2028/)).toBeVisible();
  await expect(user.text('Coming of Age Day · Founding day (self-set)')).toBeVisible();

  for (const [names, path] of [
    [['Burnable Every Mon, Thu', /^Edit/], `/rule/form?id=${rule.id}`],
    [['Hana friend · turns 34'], `/birthday/form?id=${birthday.id}`],
    [[/^Renew pass/], `/todo?id=${todo.id}`],
  ]) {
    for (const name of names) await user.button(name).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }
});

test('a bad date or id is not found', async ({ user }) => {
  await user.open('/event-type');
  for (const path of [
    '/day/2027-02-30',
    '/event/form?date=soon',
    '/event/form?id=gone',
    '/event-type/form?id=gone',
  ]) {
    await user.goTo(path, 'Not found');
    await user.goTo('/event-type', 'Custom event types');
  }
});
