import { AxeBuilder } from '@axe-core/playwright';
import { ROUTE_RECORDS, ROUTES } from '../support/routes.js';
import { expect, test } from './support/fixtures.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTRAST = 'color-contrast';

async function expectNoViolations(page, runOnly, place) {
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? '// Loaded.' : undefined;
  const { violations, passes } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe needs no second page to gather them in.
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'] })
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
  expect.soft(found, place).toEqual([]);
  expect(passes.map(({ id }) => id)).toContain(CONTRAST);
}

// Only colours differ between the themes, so the other one needs only the rule about those.
async function checkBothThemes(page, place) {
  await expectNoViolations(page, WCAG_A_AND_AA, place);
  const root = page.locator('html');
  const colorScheme = await root.evaluate(({ style }) =>
    style.colorScheme === 'dark' ? 'light' : 'dark',
  );
  await page.emulateMedia({ colorScheme });
  await expect(root).toHaveCSS('color-scheme', colorScheme);
  await expectNoViolations(page, [CONTRAST], `${place}, ${colorScheme}`);
}

async function check(control, shown) {
  await control.click();
  await expect(shown).toBeVisible();
  await checkBothThemes(shown.page(), String(shown));
}

test.describe('in both themes, axe finds no violation', () => {
  test('on any route', async ({ page, user }) => {
    test.slow();
    await user.openWith(ROUTE_RECORDS);
    for (const route of ROUTES) {
      await user.visit(route);
      await checkBothThemes(page, route.path);
    }
  });

  test('in the welcome, quick add, or a sheet over a sheet', async ({ page, user }) => {
    const tab = (name) => page.getByRole('tab', { name });
    await user.open();
    await checkBothThemes(page, 'the welcome');
    await check(user.button('Add to this day'), user.field('Title'));
    await check(tab('Leave'), user.radio('Half day'));
    await check(user.button(/^Date/), page.getByTestId('pick-2027-01-11'));
    const monthName = page.getByRole('dialog').getByRole('button', { name: 'January 2027' });
    await check(monthName, page.getByRole('slider', { name: 'Year' }));
    await page.keyboard.press('Escape');
    await expect(monthName).toBeFocused();
  });

  test('in stamp mode, the journal, sheets, errors, a dialog or a toast', async ({
    page,
    user,
  }) => {
    await user.openWith(ROUTE_RECORDS);
    await check(user.panel.getByRole('button', { name: /^Cleaning/ }), page.getByRole('dialog'));
    await user.button('Close').click();
    await check(user.button('Stamp'), user.radio('Paid leave'));
    await check(user.button('Menu'), page.getByRole('dialog', { name: 'Menu' }));
    await check(user.button('Journal'), page.getByTestId('journal'));

    await user.openFromMenu('Search');
    await page.getByRole('searchbox').fill('病院');
    await check(page.getByRole('searchbox'), user.text('Coming up'));

    await user.goTo('/memo?page=2', 'Memo');
    await user.button('Clear').click();
    await check(user.button('Clear page'), user.button('Undo'));

    await user.goTo('/birthday/form', 'New birthday');
    await user.field('Relationship').fill('friend');
    await check(user.button('Save'), user.text('Fill this in to save.').first());
    await check(user.button('Back'), page.getByRole('dialog', { name: 'Discard changes?' }));
  });
});
