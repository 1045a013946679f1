import { anEventType, aRule } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { pendingReminders } from './support/reminders.js';
import { countTaps } from './support/taps.js';

const EVENING = { dayBefore: '20:00', sameDay: null };

test('a first event takes three taps, a recent one too, and a trip or a repeat seven', async ({
  user,
  page,
}) => {
  const add = () => user.button('Add to this day').click();
  const save = () => user.button('Save').click();
  const addWithMore = async (date, title) => {
    await user.day(date).click();
    await add();
    await user.field('Title').fill(title);
    await user.button(/^More/).click();
  };
  await user.open();

  const first = await countTaps(page, async () => {
    await add();
    await expect(user.field('Title')).toBeFocused();
    await page.keyboard.type('Dentist');
    await save();
  });
  await expect(user.day('2027-01-07')).toContainText('Dentist');

  const recent = await countTaps(page, async () => {
    await add();
    await page.getByRole('group', { name: 'Recent' }).getByText('Dentist').click();
    await save();
  });
  await expect(user.panel.getByText('Dentist')).toHaveCount(2);
  await user.button('Undo').click();
  await expect(user.panel.getByText('Dentist')).toHaveCount(1);

  const trip = await countTaps(page, async () => {
    await addWithMore('2027-01-22', 'Hakone trip');
    await user.button(/^Last day/).click();
    await user.pickDate('2027-01-24');
    await save();
  });
  await expect(user.day('2027-01-24')).toHaveAccessibleName(/Hakone trip · Day 3 of 3/);
  await expect(user.panel).toContainText('Day 1 of 3');

  const repeat = await countTaps(page, async () => {
    await addWithMore('2027-01-01', 'Book club');
    await user.button(/^Repeat/).click();
    await user.radio('Every month on the 1st Friday').click();
    await save();
  });
  await expect(user.day('2027-02-05')).toHaveAccessibleName(/Book club/);
  expect({ first, recent, trip, repeat }).toEqual({ first: 3, recent: 3, trip: 7, repeat: 7 });
});

test('the sheet keeps typed text, starts with the last reminder, and adds each kind', async ({
  user,
  page,
}) => {
  const tab = (name) => page.getByRole('tab', { name }).click();
  const add = () => user.button('Add to this day').click();
  const eventTypes = [anEventType({ notify: EVENING })];
  await user.openWith({ rules: [aRule({ notify: EVENING })], eventTypes }, '/?date=2027-01-14');

  await add();
  await user.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Give it a title');
  await user.field('Title').fill('Dentist 10:30');
  await page.keyboard.press('Escape');
  await user.button('Keep editing').click();
  await user.button('Reminder Off').click();
  await user.radio('Day before').click();
  await user.button('Done').click();
  await user.button(/^More/).click();
  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Save').click();

  await add();
  await expect(user.button('Reminder Day before, 20:00')).toBeVisible();
  await user.radio('Hospital').click();
  await user.button('Save').dblclick();
  await expect
    .poll(() => pendingReminders(page))
    .toContain('2027-01-13 20:00 Tomorrow: Burnable, Dentist 10:30, Hospital');

  await add();
  await user.field('Title').fill('Gas bill');
  const tabsPlace = await page.getByRole('tablist').boundingBox();
  await tab('To-do');
  await expect(user.button(/^Due/)).toBeVisible();
  expect(await page.getByRole('tablist').boundingBox()).toEqual(tabsPlace);
  await user.button(/^Repeat/).click();
  await user.radio('Every month on the 14th').click();
  await user.field('Title').press('Enter');

  await add();
  await user.field('Title').fill('Day off');
  await tab('Leave');
  await user.radio('Half day').click();
  await user.button('Done').click();
  await user.button('Discard').click();

  await add();
  await tab('Photo');
  const chooser = page.waitForEvent('filechooser');
  await user.button('Choose photo').click();
  await (await chooser).setFiles('test/fixtures/format-1/photos/sunrise.jpg');
  await expect(user.toast).toContainText('Photo added');
  await expect(user.day('2027-01-14')).toHaveAccessibleName(
    /Half day.*Dentist.*Gas bill.*Every month.*Photo/,
  );
  expect(await user.stored('events')).toHaveLength(2);
});

test('the date of leave can change only while none has been entered', async ({ page, user }) => {
  await user.open();
  await user.button('Add to this day').click();
  await page.getByRole('tab', { name: 'Leave' }).click();
  await user.radio('Half day').click();
  await expect(user.button(/^Date/)).toBeHidden();

  await user.radio('None').click();
  await user.button(/^Date/).click();
  await user.pickDate('2027-01-12');
  await user.radio('Half day').click();
  expect(await user.stored('leave')).toMatchObject([{ date: '2027-01-12', amount: 0.5 }]);
});
