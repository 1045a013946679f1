import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { toDate } from '../../src/utils/dates.js';
import { aDuty, aRule, changesOf, weekly } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import {
  allowReminders,
  deliveredReminder,
  pendingReminders,
  skipTo,
} from './support/reminders.js';

const EVENING = { dayBefore: '20:00', sameDay: null };

// The day numbers of the month on show whose cells name the item.
function expectDays(page, month, name) {
  const cells = page.getByTestId(new RegExp(`^day-${month}`)).and(page.getByLabel(name));
  return expect.poll(() =>
    cells.evaluateAll((all) => all.map((cell) => Number(cell.dataset.testid.slice(-2)))),
  );
}

const expectSoonest = (page, reminders) =>
  expect
    .poll(async () => (await pendingReminders(page)).slice(0, reminders.length))
    .toEqual(reminders);

async function tick(within, ...names) {
  for (const name of names) await within.getByRole('checkbox', { name, exact: true }).click();
}

test('Acceptance check 2: burnable on Mon and Thu shows, and rings at 20:00 the day before', async ({
  page,
  user,
}) => {
  await user.open('/rule/form');
  await tick(page, 'Mon', 'Thu');
  await expect(page.getByTestId('next-dates')).toHaveText('Next Jan 7 · 11 · 14 · 18 · 21');
  await user.radio('Day before').click();
  await user.button('Save').dblclick();
  await expectDays(page, '2027-01', 'Burnable').toEqual([4, 7, 11, 14, 18, 21, 25, 28]);

  await user.restart('/');
  expect(await user.stored('rules')).toHaveLength(1);
  await expectDays(page, '2027-01', 'Burnable').toEqual([4, 7, 11, 14, 18, 21, 25, 28]);
  await expectSoonest(page, [
    '2027-01-10 20:00 Tomorrow: Burnable',
    '2027-01-13 20:00 Tomorrow: Burnable',
  ]);
  await expect(deliveredReminder(page)).toBeHidden();
  await skipTo(page, '2027-01-10T20:00:00+09:00');
  await expect(deliveredReminder(page)).toContainText(/Monday, January 11.*Tomorrow: Burnable/);
  await skipTo(page, '2027-01-13T20:00:00+09:00');
  await expect(deliveredReminder(page)).toContainText(/Thursday, January 14.*Tomorrow: Burnable/);
});

test('Acceptance check 3: same day at 07:00 replaces the evening reminders', async ({
  page,
  user,
}) => {
  await user.openWith({ rules: [aRule({ notify: EVENING })] }, '/rule');
  await allowReminders(page);
  await expectSoonest(page, ['2027-01-10 20:00 Tomorrow: Burnable']);

  await user.button(/^Burnable/).click();
  await user.radio('Same day').click();
  await user.button('Save').click();
  await expectSoonest(page, [
    '2027-01-11 07:00 Today: Burnable',
    '2027-01-14 07:00 Today: Burnable',
  ]);
  expect((await pendingReminders(page)).join()).not.toContain('20:00');

  await user.restart('/');
  await expectSoonest(page, ['2027-01-11 07:00 Today: Burnable']);
  await skipTo(page, '2027-01-11T07:00:00+09:00');
  await expect(deliveredReminder(page)).toContainText('Today: Burnable');
  await expect(user.text('Tomorrow: Burnable')).toHaveCount(0);
});

test('the year-end break takes New Year’s Day and its reminder away, unless it is kept', async ({
  page,
  user,
}) => {
  await skipTo(page, '2026-12-30T10:00:00+09:00');
  const rules = [aRule({ schedule: scheduleOf([weekly(2, 5)]), notify: EVENING })];
  await user.openWith({ rules }, '/rule');
  await allowReminders(page);
  await expectSoonest(page, ['2026-12-31 20:00 Tomorrow: Burnable']);

  await user.button(/^Year-end break/).click();
  await user.button('Done').click();
  await expect(user.button(/^Year-end break/)).toContainText('No collection from Dec 31 to Jan 3');
  await expect(user.button(/^Burnable/)).toContainText('Next: Tue, Jan 5, 2027');
  await expectSoonest(page, ['2027-01-04 20:00 Tomorrow: Burnable']);

  await user.goTo('/day/2027-01-01', /January 1/);
  await user.button(/^Burnable.*Off for the year-end break/).click();
  await user.button('Keep it on this day').click();
  await expectSoonest(page, ['2026-12-31 20:00 Tomorrow: Burnable']);
});

test('glass goes out fortnightly, or rather on the 1st Wednesday but the 2nd in two months', async ({
  page,
  user,
}) => {
  await user.open('/rule');
  await user.button('Add rule').click();
  await user.button('More types').click();
  await user.radio('Glass bottles').click();
  await tick(page, 'Fri');
  await user.button('More options').click();
  await user.button(/^Repeat type/).click();
  await user.radio(/^Every few weeks/).click();
  await expect(page.getByTestId('next-dates')).toContainText('Next Jan 8 · 22');
  await user.radio('Fri, Jan 15').click();
  await expect(page.getByTestId('next-dates')).toContainText('Next Jan 15 · 29');
  await user.button(/^Starting/).click();
  await user.pickDate('2027-01-13');
  await expect(page.getByTestId('next-dates')).toContainText('Next Jan 13 · 27');

  await user.button(/^Repeat type/).click();
  await user.radio(/^Nth weekday/).click();
  await tick(page, '1st');
  await user.button(/^Months/).click();
  await user.button('Select all').click();
  await tick(page, 'Jan', 'May');
  await user.button('Done').click();

  await user.button('Add another pattern').click();
  const second = page.getByRole('group', { name: 'Pattern 2' });
  await tick(second, '2nd');
  await user.button('Save').click();
  await expect(second.getByRole('alert')).toContainText('Choose at least one day of the week.');
  await tick(second, 'Wed');
  await second.getByRole('button', { name: /^Months/ }).click();
  await tick(page, 'Jan', 'May');
  await user.button('Done').click();
  await expect(page.getByTestId('next-dates')).toHaveText(
    'Next Jan 13 · Feb 3 · Mar 3 · Apr 7 · May 12',
  );
  await user.button('Save').click();
  await expect(user.button(/^Glass bottles/)).toContainText('Next: Wed, Jan 13');
});

test('at the largest text, the garbage week opens at weekdays that have grown and still fit', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const rules = ['burnable', 'cans', 'paper', 'landfill'].map((garbageType) =>
    aRule({ garbageType }),
  );
  await user.openWith({ rules, settings: { textSize: 'largest' } }, '/rule/garbage');
  const toggle = user.checkbox('Wed').first();
  const label = toggle.getByText('Wed');
  await expect(toggle).toBeInViewport({ ratio: 1 });
  await expect(label).toHaveCSS('font-size', '21px');
  const [around, inside] = await Promise.all([toggle.boundingBox(), label.boundingBox()]);
  expect(around.width - inside.width).toBeGreaterThanOrEqual(12);
});

test('a duty takes a mark and tapped dates', async ({ page, user }) => {
  await user.open('/rule/form?kind=duty');
  await user.field('Label').fill('Night shift');
  await user.field('Mark').fill('夜勤務');
  await tick(page, 'Friday, January 8, 2027', 'Monday, January 11, 2027');
  await user.radio('Weekly').click();
  await user.radio('Dates').click();
  await user.button('Save').click();
  await expect(user.text('Use at most 2 characters.')).toBeInViewport();
  await user.field('Mark').fill('夜');
  await user.button('Save').click();
  await expectDays(page, '2027-01', 'Night shift').toEqual([8, 11]);
  await expect(user.day('2027-01-08')).toContainText('夜');
});

test('new days begin on a date, are changed and withdrawn, and the rule ends', async ({
  page,
  user,
}) => {
  const rule = user.button(/^Burnable/);
  const coming = user.button(/Coming · From Feb 1, 2027/);
  await user.openWith({ rules: [aRule()] }, '/rule');
  await rule.click();
  await tick(page, 'Mon', 'Thu', 'Tue', 'Fri');
  await expect(user.radio('From today on')).toBeChecked();
  await expect(page.getByTestId('next-dates')).toHaveText('Next Jan 8 · 12 · 15 · 19 · 22');
  await user.button('Save').click();
  await user.button('From a date').click();
  await user.pickDate('2027-02-01');
  await expect(page.getByTestId('next-dates')).toHaveText('Next Jan 7 · 11 · 14 · 18 · 21');
  await expect(page.getByTestId('changed-dates')).toContainText('Feb 2 · 5 · 9');
  await user.button('Save').click();
  await expect(user.button('Undo')).toBeVisible();
  await expect(rule).toContainText('From Feb 1, 2027: Every Tue, Fri');

  await rule.click();
  await coming.click();
  await tick(page.getByRole('dialog'), 'Fri', 'Sat');
  await user.button('Done').click();
  await user.button('Save').click();
  await rule.click();
  await expect(coming).toContainText('Every Tue, Sat');
  await coming.click();
  await user.button('Withdraw').click();
  await user.button('Save').click();
  await expect.poll(() => user.stored('rules')).toMatchObject([{ schedule: aRule().schedule }]);

  await rule.click();
  await user.button('Delete').click();
  await user.button('End it today').click();
  await expect(rule).toContainText('until Jan 7, 2027');
  await user.button('Back').click();
  await expectDays(page, '2027-01', 'Burnable').toEqual([4, 7]);
});

test('stamps, even those made while the form is open, outlast a new repeat', async ({
  page,
  user,
}) => {
  const stampedOn = (...days) => {
    const dates = days.map((day) => toDate(2027, 1, day));
    return { rules: [aDuty({ id: 'duty', schedule: scheduleOf([{ type: 'dates', dates }]) })] };
  };
  await user.openWith(stampedOn(5, 12), '/rule/form?id=duty');
  await user.radio('Weekly').click();
  await tick(page, 'Fri');

  await page.evaluate(
    (changes) => {
      globalThis.dev.app.store.commit(changes);
    },
    changesOf(stampedOn(5, 12, 13)),
  );

  const dropping = page.getByRole('switch', { name: /^Remove them too/ });
  await expect(dropping).toContainText('Jan 12 · 13');
  await dropping.click();
  await expect(page.getByTestId('next-dates')).toContainText('Next Jan 8 · 15 · 22');
  await dropping.click();
  await user.button('Save').click();
  await user.button('From today on').click();
  await expectDays(page, '2027-01', 'Duty').toEqual([5, 8, 12, 13, 15, 22, 29]);
});

test('a day is skipped, put back, moved and moved back from Day', async ({ page, user }) => {
  await skipTo(page, '2027-01-25T10:00:00+09:00');
  const rules = [aRule({ schedule: scheduleOf([weekly(5)]), notify: EVENING })];
  await user.openWith({ rules }, '/day/2027-01-29');
  await allowReminders(page);
  await user.button(/^Burnable/).click();
  await expect(page.getByRole('dialog')).toContainText('Fri, Jan 29 · Every Fri');
  await user.button('Skip this one').click();
  await expectSoonest(page, ['2027-02-04 20:00 Tomorrow: Burnable']);
  await user.button('Put back Burnable').click();

  await user.button(/^Burnable/).click();
  await user.button('Move to another date').click();
  await user.button('Next month').click();
  await user.radio('Friday, February 5, 2027').click();
  await user.button('Move to Fri, Feb 5').click();
  await expect(user.text('It is already on that day.')).toBeVisible();
  await user.radio('Tuesday, February 2, 2027').click();
  await user.button('Move to Tue, Feb 2').click();
  await expect(page.getByRole('main')).toContainText('Moved to Tue, Feb 2');
  await expectSoonest(page, ['2027-02-01 20:00 Tomorrow: Burnable']);

  await user.goTo('/day/2027-02-02', /February 2/);
  await user.button(/^Burnable/).click();
  await user.button('Move back to Fri, Jan 29').click();
  await expect(user.button(/^Burnable/)).toBeHidden();
  await expectSoonest(page, ['2027-01-28 20:00 Tomorrow: Burnable']);
});
