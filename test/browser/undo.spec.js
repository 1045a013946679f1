import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { aCompanyHoliday, anEvent, anEventType, aRule, weekly } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const companyHolidays = ['Spring', 'Summer', 'Autumn'].map((name, at) =>
  aCompanyHoliday({
    date: `2027-0${3 * at + 3}-02`,
    name,
  }),
);

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a double tap on a bin deletes one row', async ({ page, user }) => {
    await user.openWith({ companyHolidays }, '/settings/company-holidays');
    const { x, y } = await user
      .button(/^Delete/)
      .first()
      .boundingBox();
    await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
    await page.touchscreen.tap(x + 20, y + 20);
    await expect(user.text('Spring')).toBeHidden();
    await page.touchscreen.tap(x + 24, y + 22);
    await page.clock.runFor(1000);
    await expect(user.button(/^Delete/)).toHaveCount(2);
  });

  test('a double tap removes one of a rule’s patterns', async ({ page, user }) => {
    const patterns = [1, 2, 3].map((number) => ({ ...weekly(number), months: [number] }));
    const rule = aRule({ schedule: scheduleOf(patterns) });
    const removers = user.button('Remove pattern');
    await user.openWith({ rules: [rule] }, `/rule/form?id=${rule.id}`);
    await removers.first().scrollIntoViewIfNeeded();
    const { x, y } = await removers.first().boundingBox();
    await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
    await page.touchscreen.tap(x + 20, y + 20);
    await expect(removers).toHaveCount(2);
    await page.touchscreen.tap(x + 20, y + 20);
    await page.clock.runFor(1000);
    await expect(removers).toHaveCount(2);
    expect(await removers.first().boundingBox()).toMatchObject({ x, y });
  });
});

test('three deletions in a row are undone one by one', async ({ user }) => {
  const bins = user.button(/^Delete/);
  await user.openWith({ companyHolidays }, '/settings/company-holidays');
  for (const left of [2, 1, 0]) {
    await bins.last().click();
    await expect(bins).toHaveCount(left);
  }
  for (const back of [1, 2, 3]) {
    await user.button('Undo').click();
    await expect(bins).toHaveCount(back);
  }
  await expect(user.toast).toBeEmpty();
});

test('a deleted rule comes back with Undo', async ({ user }) => {
  const rule = aRule();
  await user.openWith({ rules: [rule] }, `/rule/form?id=${rule.id}`);
  await user.button('Delete').click();
  await user.button('Delete rule').click();
  await expect(user.day('2027-01-14')).not.toHaveAccessibleName(/Burnable/);
  await user.button('Undo').click();
  await expect(user.day('2027-01-14')).toHaveAccessibleName(/Burnable/);
});

test('Undo is withdrawn while it cannot work, and a type comes back with its events', async ({
  page,
  user,
  otherTab,
}) => {
  const type = anEventType();
  const events = [anEvent({ typeId: type.id }), anEvent({ typeId: type.id })];
  await user.openWith({ eventTypes: [type], events }, `/event/form?id=${events[0].id}`);
  await otherTab.open(`/event-type/form?id=${type.id}`);
  await otherTab.button('Delete').click();
  await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
  await user.button('Delete').dispatchEvent('click');
  await expect(user.button('Undo')).toBeVisible();

  await expect.poll(() => otherTab.stored('events')).toHaveLength(1);
  await otherTab.button('Delete type').dispatchEvent('click');
  await expect(user.button('Undo')).toBeHidden();
  // With the clock stopped, a second click on the same spot would count as a double tap.
  await otherTab.button('Undo').dispatchEvent('click', { clientX: 100 });
  await user.button('Undo').dispatchEvent('click', { clientX: 100 });
  await expect.poll(() => user.stored('events')).toHaveLength(2);
});
