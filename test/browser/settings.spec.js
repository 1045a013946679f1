import { COLOURS } from '../../src/theme/colours.js';
import { expect, test } from './support/fixtures.js';

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

async function choose(user, row, option) {
  await user.button(row).click();
  await user.radio(option).click();
}

test('Acceptance check 5: a company holiday turns its date red, with "self-set"', async ({
  user,
}) => {
  await user.open('/?date=2025-08-01');
  const numeral = user.day('2025-08-13').getByText('13', { exact: true });
  await expect(numeral).toHaveCSS('color', rgb(COLOURS.light.ink));

  await user.openFromMenu('Settings');
  await user.button('Company holidays').click();
  await user.button('Add company holiday').click();
  await user.button(/^Date/).click();
  await user.pickDate('2025-08-13');
  await user.button('Save').click();
  await expect(user.button('Wed, Aug 13')).toBeVisible();

  await user.restart('/?date=2025-08-01');
  await expect(numeral).toHaveCSS('color', rgb(COLOURS.light.red));
  await expect(user.day('2025-08-13')).toContainText('self-set');
});

test('a named range is added, edited, deleted and brought back', async ({ user, page }) => {
  await user.open('/settings/company-holidays');
  await user.button('Add company holiday').click();
  await user.radio('Several days').click();
  await user.field('Name (optional)').fill('Stocktaking');
  await user.button(/^Last day/).click();
  await expect(page.getByTestId('pick-2027-01-06')).toBeDisabled();
  await user.pickDate('2027-01-08');
  await user.button('Save').click();
  await user.button(/^Stocktaking.*2 days/).click();
  await user.button(/^Last day/).click();
  await user.pickDate('2027-01-11');
  await user.button('Save').click();

  await user.button('Delete Jan 7 – Jan 11').click();
  await expect(user.text('None in 2027')).toBeVisible();
  await user.button('Undo').click();
  await user.button(/^Stocktaking/).click();
  await user.button('Delete').click();
  await expect(user.text('None in 2027')).toBeVisible();
  await user.button('Undo').click();
  await user.restart('/');
  await expect(user.day('2027-01-11')).toHaveAccessibleName(
    /Coming of Age Day, Stocktaking \(self-set\)/,
  );
});

test.describe(() => {
  // The other screens' code may still be on its way when the network goes.
  test.use({ expectedComplaint: /ERR_INTERNET_DISCONNECTED/ });

  test('Acceptance check 10: a refresh in airplane mode keeps the holidays and their date', async ({
    user,
    page,
    context,
  }) => {
    await user.open('/settings');
    const refresh = user.button(/^Refresh holiday data/);
    await expect(refresh).toContainText('Last updated: Jan 7, 2027');

    await page.clock.setSystemTime(new Date('2027-01-09T10:00:00+09:00'));
    await context.setOffline(true);
    await user.setAnswers({ feed: 'offline' });
    await refresh.click();
    await expect(refresh).toHaveAttribute('aria-busy', 'false');
    await expect(refresh).toContainText('Last updated: Jan 7, 2027');
    await expect(user.toast).toBeEmpty();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await context.setOffline(false);
    await user.setAnswers({ feed: 'list' });
    await user.button('Back').click();
    await expect(user.day('2027-01-11')).toContainText('Coming of Age Day');

    await user.openFromMenu('Settings');
    await refresh.click();
    await expect(refresh).toContainText('Last updated: Jan 9, 2027');
  });
});

test('week start, theme, error reporting and language change at once and persist', async ({
  user,
  page,
}) => {
  await user.open('/settings');
  await choose(user, /^Week start/, 'Monday');
  await choose(user, /^Theme/, 'Dark');
  await page.getByRole('switch', { name: /^Error reporting/, checked: true }).click();
  await choose(user, /^Language/, '日本語');
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  await user.restart();
  await expect(page.getByRole('main')).toHaveCSS('background-color', rgb(COLOURS.dark.page));
  await expect(page.getByRole('switch', { name: /^エラーレポート/ })).not.toBeChecked();
  await expect(user.text('この端末への最終保存：2027年1月7日')).toBeVisible();
  await user.button('戻る').click();
  await expect(page.getByTestId(/^day-/).first()).toHaveAttribute('data-testid', 'day-2026-12-28');
  await expect(user.day('2027-01-11')).toContainText('成人の日');
});

test('About gives the version, what a report holds, and each licence', async ({ user, page }) => {
  await user.open('/settings');
  await user.button('About').click();
  await expect(user.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(user.text('What an error report holds')).toBeVisible();
  await user.button('Open-source licences').click();
  await user.button(/^@expo-google-fonts\/work-sans/).click();
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
