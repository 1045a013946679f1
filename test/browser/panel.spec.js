import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { range } from '../../src/utils/collections.js';
import { aLeaveDay, aPhoto, aRule, aTitledEvent, aTodo, weekly } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { pendingReminders, skipTo } from './support/reminders.js';
import { countTaps } from './support/taps.js';

const TODAY = '2027-01-07';

test('from first launch, five types of garbage with reminders take 12 taps', async ({
  page,
  user,
}) => {
  const line = (name) => page.getByRole('group', { name, exact: true });
  const weekday = (type, name) => line(type).getByRole('checkbox', { name });
  const often = (type) => line(type).getByRole('button', { name: 'Every week' });
  const controls = [
    user.button('Add garbage days'),
    weekday('Burnable', 'Mon'),
    weekday('Burnable', 'Thu'),
    weekday('Non-burnable', 'Fri'),
    often('Non-burnable'),
    user.radio('2nd and 4th'),
    weekday('Recyclables', 'Tue'),
    weekday('Plastic bottles', 'Sat'),
    weekday('Glass bottles', 'Wed'),
    often('Glass bottles'),
    user.radio('1st and 3rd'),
    user.button('Save'),
  ];
  await user.open();
  for (const shown of [user.day('2027-01-31'), user.button('Add to this day'), controls[0]]) {
    await expect(shown).toBeInViewport({ ratio: 0.99 });
  }
  const taps = await countTaps(page, async () => {
    for (const control of controls) await control.click();
  });
  expect(taps).toBe(12);

  await expect
    .poll(async () => (await pendingReminders(page)).slice(0, 6))
    .toEqual([
      '2027-01-07 20:00 Tomorrow: Non-burnable',
      '2027-01-08 20:00 Tomorrow: Plastic bottles',
      '2027-01-10 20:00 Tomorrow: Burnable',
      '2027-01-11 20:00 Tomorrow: Recyclables',
      '2027-01-13 20:00 Tomorrow: Burnable',
      '2027-01-15 20:00 Tomorrow: Plastic bottles',
    ]);
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/Glass bottles/);
  await expect(user.button(/^Tomorrow Non-burnable/)).toBeInViewport();
  await expect(user.button('Add garbage days')).toBeHidden();
  await expect(user.button('Shifts and duty')).toBeVisible();

  await user.button('Dismiss the welcome').click();
  await user.restart();
  await expect(user.panel).toContainText('Burnable');
  await expect(user.button('Shifts and duty')).toBeHidden();
  await user.button('Menu').click();
  await expect(user.button('Fixed events')).toHaveAccessibleDescription('5 garbage');
  await user.button('Fixed events').click();
  await expect(user.button(/Reminder the day before, 20:00/)).toHaveCount(5);
});

test("today's panel tells tomorrow, ticks what is overdue, opens each item and folds", async ({
  page,
  user,
}) => {
  const cellHeight = async () => (await user.day(TODAY).boundingBox()).height;
  await user.openWith({
    rules: [aRule({ garbageType: 'cans', note: 'Out by 8:00', schedule: scheduleOf([weekly(5)]) })],
    events: [aTitledEvent({ id: 'visit', title: 'Dentist', date: TODAY })],
    todos: [aTodo({ due: '2026-12-20' })],
    photos: [aPhoto({ id: 'shot', date: TODAY })],
  });
  await expect(user.button('Tomorrow Cans Out by 8:00')).toBeInViewport();
  await user.button(/^Dentist/).click();
  await expect(page).toHaveURL(/event\/form\?id=visit/);
  await user.button('Back').click();
  await user.button('Photo').click();
  await expect(page).toHaveURL('/photo/shot');
  await user.button('Back').click();

  await user.checkbox('Done: Renew pass').click();
  await expect(user.button(/^1 to-do done/)).toBeVisible();
  expect(await user.stored('todos')).toMatchObject([{ done: true, doneOn: TODAY }]);

  const unfolded = await cellHeight();
  await user.button('Fold the panel').click();
  await expect.poll(cellHeight).toBeGreaterThan(1.3 * unfolded);
  await expect(user.panel).toContainText('TomorrowCans');
  await user.button('Unfold the panel').click();

  await expect(user.heading('More to set up')).toBeVisible();
  await skipTo(page, '2027-04-07T10:00:00+09:00');
  await user.button(/^Time for a backup.*since Jan 7, 2027/).click();
  await expect(user.heading('Backup and restore')).toBeVisible();
  await user.button('Back').click();
  await expect(user.heading('Wednesday, April 7')).toBeVisible();
  await expect(user.panel).not.toContainText(/backup|More to set up/);
});

test("a long day's photo is read once it is scrolled to, and the next day starts at its top", async ({
  page,
  user,
}) => {
  const daily = scheduleOf([weekly(0, 1, 2, 3, 4, 5, 6)]);
  const filesRead = () => page.evaluate(() => globalThis.filesRead);
  await user.openWith({
    rules: range(1, 8).map((number) =>
      aRule({ id: `${number}`, label: `Bin ${number}`, schedule: daily }),
    ),
    photos: [aPhoto({ date: '2027-01-20', fileName: 'late.jpg' })],
  });
  await page.evaluate(() => {
    const { photoFiles } = globalThis.dev.app.device;
    const { borrow } = photoFiles;
    globalThis.filesRead = [];
    photoFiles.borrow = (name) => globalThis.filesRead.push(name) && borrow(name);
  });

  await user.day('2027-01-20').click();
  await expect(user.button('Photo')).toBeAttached();
  await expect(user.button(/^Bin 1/)).toBeInViewport();
  expect(await filesRead()).toEqual([]);
  await user.button('Photo').scrollIntoViewIfNeeded();
  await expect.poll(filesRead).toEqual(['late.jpg']);
  await expect(user.button(/^Bin 1/)).not.toBeInViewport();

  await user.day('2027-01-21').click();
  await expect(user.button(/^Bin 1/)).toBeInViewport();
});

test('a long list that was opened on one day starts short on the next', async ({ user }) => {
  const todos = [TODAY, '2027-01-08'].flatMap((due) => range(1, 8).map(() => aTodo({ due })));
  await user.openWith({ todos });
  await user.button('and 3 more').click();
  await expect(user.checkbox(/^Done/)).toHaveCount(8);
  await user.day('2027-01-08').click();
  await expect(user.checkbox(/^Done/)).toHaveCount(5);
});

test("a row's sheet closes with its day, and never passes to the row that takes its place", async ({
  page,
  user,
}) => {
  await user.openWith({ rules: [aRule({ schedule: scheduleOf([weekly(4, 5)]) })] });
  await user.button(/^Burnable/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await skipTo(page, '2027-01-08T00:01:00+09:00');
  await expect(page.getByRole('dialog')).toBeHidden();

  await user.day(TODAY).click();
  await expect(user.heading('Thursday, January 7')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Day and the journal turn by swipe, and a huge day lists only its start', async ({
  page,
  user,
}) => {
  const banner = page.getByTestId('banner');
  const note = 'word '.repeat(20_000);
  const drawnLength = async () => (await page.getByRole('main').textContent()).length;
  await user.openWith({
    rules: [aRule({ schedule: scheduleOf([weekly(0, 1, 2, 3, 4, 5, 6)]) })],
    events: [aTitledEvent({ date: TODAY, note })],
    leave: [aLeaveDay({ date: TODAY, note })],
    todos: range(1, 3000).map(() => aTodo({ due: TODAY })),
    settings: { showsRokuyo: true },
  });
  await expect(user.button('and 2995 more')).toBeVisible();
  expect(await drawnLength()).toBeLessThan(5000);

  await user.day(TODAY).click();
  await expect(banner).toContainText('1st ThursdayToday');
  expect(await drawnLength()).toBeLessThan(5000);
  await user.button('and 2995 more').click();
  await expect(user.checkbox(/^Done/)).toHaveCount(55);
  await user.button(/^Leave note/).click();
  await expect(user.field('Leave note')).toHaveValue(note);

  await user.goTo('/day/2027-02-02', 'February 2');
  await banner.hover();
  await page.mouse.down();
  await page.mouse.move(20, 110, { steps: 8 });
  await expect(user.text(/Setsubun/)).toBeInViewport();
  await page.mouse.up();
  await expect(page).toHaveURL('/day/2027-02-03');
  await expect(banner).toContainText(/Setsubun.*Next holiday: National Foundation Day/);
  await user.button('Previous day').click();
  await expect(user.heading('February 2')).toBeVisible();

  await user.goTo('/', 'January 2027');
  await user.openFromMenu('Journal');
  await expect(page.getByTestId('journal-2027-01-05')).not.toBeInViewport();
  await expect(user.button('Thursday, January 7, 2027')).toBeInViewport();
  expect(await drawnLength()).toBeLessThan(5000);
  await user.swipe(page.getByTestId('journal'), -150);
  await expect(page.getByTestId('journal-2027-02-01')).toBeInViewport();
});

test('the date picker names holidays, offers Tomorrow, and stops at the ends of time', async ({
  page,
  user,
}) => {
  const row = user.button(/^Date/);
  await user.open('/event/form?date=2099-12-31');
  await row.click();
  await expect(user.button('Next month')).toBeDisabled();
  await user.pickDate('1900-01-01');
  await row.click();
  await expect(page.getByTestId('pick-1900-01-01')).toBeChecked();
  await expect(user.button('Previous month')).toBeDisabled();
  await user.button('Tomorrow').click();
  await expect(row).toContainText('Fri, Jan 8, 2027');
  await row.click();
  await expect(page.getByRole('dialog')).toContainText('11 Coming of Age Day');
});
