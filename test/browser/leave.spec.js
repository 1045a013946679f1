import { datesBetween } from '../../src/utils/dates.js';
import { aLeaveDay } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const RED_ON_SUMMARY = 'rgb(255, 156, 156)';

// Six days in the first year of a job begun on 2025-04-01, and three in the second.
const leave = [
  ...datesBetween('2026-05-11', '2026-05-16'),
  ...datesBetween('2026-12-01', '2026-12-03'),
].map((date) => aLeaveDay({ date }));

// The number beneath a label of the summary card.
const figure = (page, label) =>
  page
    .getByText(label, { exact: true })
    .locator('..')
    .getByText(/^-?[\d.]+$/);

test('Acceptance check 7: leave on either side of 1 April falls in two fiscal years', async ({
  user,
  page,
}) => {
  await user.open('/day/2025-03-31');
  await user.radio('Full day').click();
  await user.restart('/day/2025-04-01');
  await user.radio('Half day').click();
  await user.button('Back').click();
  await user.openFromMenu('Leave summary');

  await user.button(/^FY2026/).click();
  await user.turnWheels({ Year: '2024' });
  await expect(user.button(/^FY2024/)).toContainText('Apr 2024 – Mar 2025');
  await expect(figure(page, 'Total')).toHaveText('1');

  await user.button('Next fiscal year').click();
  await expect(figure(page, 'Total')).toHaveText('0.5');
  await expect(user.button(/^April 2025/)).toContainText('0.5');
  await user.button(/^April 2025/).click();
  await user.button(/^Tue, Apr 1/).click();
  await expect(user.radio('Half day')).toBeChecked();
});

test('leave on a holiday warns, and its note survives None, Undo and leaving at once', async ({
  user,
  page,
}) => {
  await user.open('/?date=2027-01-11');
  await user.button('Add to this day').click();
  await user.radio('Half day').click();
  await expect(page.getByRole('alert')).toContainText('This day is a holiday');
  await user.radio('Afternoon').click();
  await user.field('Leave note').fill('Ceremony');
  await user.radio('None').click();
  await expect(user.field('Leave note')).toBeHidden();
  await user.button('Undo').click();
  await expect(user.field('Leave note')).toHaveValue('Ceremony');

  await user.field('Leave note').fill('Ceremony at two');
  await page.goBack();
  await expect(user.panel).toContainText('Afternoon off · Ceremony at two');
});

test('the first allowance serves every year, and a change applies from the year on show', async ({
  user,
  page,
}) => {
  async function enterAllowance(text) {
    await user.field('Days a year').fill(text);
    await user.button('Save').click();
  }

  await user.openWith({ leave: [...leave, aLeaveDay({ date: '2027-01-18' })] }, '/leave');
  await expect(user.text('9 taken · 1 planned')).toBeVisible();
  await user.button(/^Allowance/).click();
  await enterAllowance('12.3');
  await expect(page.getByRole('alert')).toContainText('Use whole or half days');
  await enterAllowance('１２．５');
  await expect(figure(page, 'Remaining')).toHaveText('2.5');

  await user.button(/^Allowance/).click();
  await user.field('Days a year').fill('8');
  await page.keyboard.press('Enter');
  await expect(figure(page, 'Remaining')).toHaveText('-2');
  await expect(figure(page, 'Remaining')).toHaveCSS('color', RED_ON_SUMMARY);
  await user.button('Previous fiscal year').click();
  await expect(figure(page, 'Allowance')).toHaveText('12.5');
});

test('grants are set up from a hire date, and one is edited', async ({ user, page }) => {
  await user.openWith({ leave }, '/leave');
  await user.button(/^Track grants/).click();
  await user.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose your hire date');
  await user.button(/^Hire date/).click();
  await user.pickDate('2025-04-01');
  await user.button('Save').click();

  await expect(figure(page, 'Balance today')).toHaveText('12');
  await expect(figure(page, 'Carried over')).toHaveText('4');
  await expect(user.text('Take 2 more days by Sep 30, 2027')).toBeVisible();
  await expect(user.text('1 day lapses on Oct 1, 2027')).toBeVisible();
  await expect(user.text('The oldest grant is spent first')).toBeVisible();

  await user.button(/^Oct 1, 2026/).click();
  await user.field('Days granted').fill('15');
  await user.button('Save').click();
  await expect(figure(page, 'Balance today')).toHaveText('16');
  await user.button(/^Oct 1, 2026/).click();
  await user.button('Use the legal minimum').click();

  await page.clock.setSystemTime(new Date('2027-10-01T08:00:00+09:00'));
  await user.restart('/leave');
  await expect(figure(page, 'Balance today')).toHaveText('23');
});

test('a long-serving worker starts from a payslip, goes part time and stops tracking', async ({
  user,
  page,
}) => {
  const leaveTracking = {
    hiredOn: '2010-04-01',
    workWeeks: [{ from: null, days: 5 }],
    payslip: null,
  };
  await user.openWith({ leave, settings: { leaveTracking } }, '/leave');
  await user.button('Start from my payslip').click();
  await user.field('Days left on the payslip').fill('２６．５');
  await user.button(/^Balance as of/).click();
  await user.pickDate('2026-11-30');
  await user.radio('3').click();
  await expect(user.radio('Future grants')).toBeChecked();
  await user.button('Save').click();

  await expect(figure(page, 'Balance today')).toHaveText('23.5');
  await expect(user.text('3.5 days lapse on Oct 1, 2027')).toBeVisible();
  await expect(user.button(/^Oct 1, 2026/)).toContainText('20 days');
  await expect(user.button(/^Oct 1, 2027/)).toContainText('11 days');

  await user.button(/^Hire date/).click();
  await user.button('Stop tracking grants').click();
  await user.button('Stop tracking').click();
  await expect(user.button(/^Track grants/)).toBeVisible();
  await expect(figure(page, 'Total')).toHaveText('9');
});
