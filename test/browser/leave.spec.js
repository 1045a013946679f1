import { datesBetween } from '../../src/utils/dates.js';
import { aLeaveDay, aTracking } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const RED_ON_SUMMARY = 'rgb(255, 156, 156)';

// Six days in the first year of a job begun on 2025-04-01, and three in the second.
const leave = [
  ...datesBetween('2026-05-11', '2026-05-16'),
  ...datesBetween('2026-12-01', '2026-12-03'),
].map((date) => aLeaveDay({ date }));

// The figure beneath a label.
const figure = (page, label) =>
  page
    .getByText(label, { exact: true })
    .locator('..')
    .getByText(/^-?[\d.]+( days?)?( \d hours?)?$/);

test('Acceptance check 7: leave on either side of 1 April falls in two fiscal years', async ({
  user,
  page,
}) => {
  await user.open('/day/2025-03-31');
  await user.radio('Full day').click();
  await user.button('Next day').click();
  await expect(user.heading('April 1')).toBeVisible();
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
  await user.day('2027-01-11').click();
  await user.radio('Half day').click();
  await expect(page.getByRole('alert')).toContainText('This day is a holiday');
  await user.radio('Afternoon').click();
  await user.field('Leave note').fill('Ceremony');
  await user.radio('None').click();
  await expect(user.field('Leave note')).toBeHidden();
  await user.button('Undo').click();
  await expect(user.field('Leave note')).toHaveValue('Ceremony');
  for (const choice of ['None', 'Half day', 'Afternoon']) await user.radio(choice).click();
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
  await user.button(/^Annual allowance/).click();
  await enterAllowance('12.3');
  await expect(page.getByRole('alert')).toContainText('Use whole or half days');
  await enterAllowance('１２．５');
  await expect(figure(page, 'Remaining')).toHaveText('2.5');
  await expect(user.text('9 taken · 1 planned')).toBeVisible();

  await user.button(/^Allowance/).click();
  await user.field('Days a year').fill('8');
  await page.keyboard.press('Enter');
  await expect(figure(page, 'Remaining')).toHaveText('-2');
  await expect(figure(page, 'Remaining')).toHaveCSS('color', RED_ON_SUMMARY);
  await user.button('Previous fiscal year').click();
  await expect(figure(page, 'Allowance')).toHaveText('12.5');
});

test('grants are set up from a hire date, edited, and put under the employer’s rules', async ({
  user,
  page,
}) => {
  await user.openWith({ leave }, '/leave');
  await expect(user.button(/^Set up paid leave/)).toBeInViewport();
  await user.button(/^Set up paid leave/).click();
  await user.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose your hire date');
  await user.button(/^Hire date/).click();
  await user.pickDate('2025-04-01');
  await user.button('Save').click();

  await expect(figure(page, 'Balance today')).toHaveText('12 days');
  await expect(figure(page, 'Carried over')).toHaveText('4 days');
  await expect(user.text('Take 2 more days by Sep 30, 2027')).toBeVisible();
  await expect(user.text('1 day lapses on Oct 1, 2027')).toBeVisible();

  await user.button(/^Oct 1, 2026/).click();
  await user.field('Days granted').fill('15');
  await user.button('Save').click();
  await expect(figure(page, 'Balance today')).toHaveText('16 days');

  // The toast would lie over the form's last row.
  await page.clock.fastForward('00:15');
  await user.button('Paid leave set-up').click();
  await user.button(/^My employer’s own rules/).click();
  await user.button(/^Common grant date/).click();
  await user.turnWheels({ Month: 'May' });
  await user.button(/^Spent first/).click();
  await user.radio('Newest grant').click();
  await user.button('Save').click();
  await expect(user.text('10 days lapse on Oct 1, 2027')).toBeVisible();
  await user.button(/^May 1, 2026/).click();
  await user.button('Use the legal minimum').click();
  await expect(figure(page, 'Balance today')).toHaveText('12 days');

  await page.getByRole('tab', { name: 'Fiscal year' }).click();
  await expect(figure(page, 'Total')).toHaveText('9');
  await expect(user.text('Not set')).toBeHidden();
});

test('a long-serving worker starts from a payslip in hours, plans too much and switches all off', async ({
  user,
  page,
}) => {
  const toggle = (name) => page.getByRole('switch', { name }).click();
  const planned = datesBetween('2027-02-01', '2027-02-04').map((date) => aLeaveDay({ date }));
  const leaveTracking = aTracking({ hiredOn: '2010-04-01' });
  await user.openWith({ leave: [...leave, ...planned], settings: { leaveTracking } }, '/leave');
  await expect(figure(page, 'Total')).toHaveText('13');
  await user.button(/^Balance: 37 days/).click();
  await user.button('Start from my payslip').click();
  await expect(user.button(/^Balance as of/)).toBeInViewport({ ratio: 1 });
  await toggle('Leave by the hour');
  await user.field('Hours in a working day').fill('7.5');
  await user.field('Days left on the payslip').fill('３');
  await user.field('And hours').fill('3');
  await user.radio('3').click();
  await expect(user.radio('Future grants')).toBeChecked();
  await user.button('Save').click();

  await expect(figure(page, 'Balance today')).toHaveText('3 days 3 hours');
  await expect(user.text('5 hours short')).toHaveCSS('color', RED_ON_SUMMARY);
  await expect(user.text('You have taken the five days')).toBeVisible();
  await expect(user.button(/^Oct 1, 2026/)).toContainText('20 days');
  await expect(user.button(/^Oct 1, 2027/)).toContainText('11 days');

  await user.goTo('/day/2027-01-07', 'January 7');
  await user.radio('Hours').click();
  await user.radio('5h').click();
  await expect(user.text('2 days 6 hours left after it')).toBeVisible();
  await user.radio('Half day').click();
  await user.radio('2h').click();

  await user.goTo('/leave', 'Leave summary');
  await user.button('Paid leave set-up').click();
  await user.field('Hours in a working day').fill('6');
  await expect(user.radio('From today on')).toBeChecked();
  await toggle('Leave by the hour');
  await toggle('Track grants');
  await user.button('Save').click();
  await expect(user.button(/^January 2027/)).toContainText('0.5d 2h');
  await user.button('Undo').click();
  await page.getByRole('tab', { name: 'Balance' }).click();
  await expect(figure(page, 'Balance today')).toHaveText('2 days 5 hours');
});
