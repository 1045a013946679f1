import { AxeBuilder } from '@axe-core/playwright';
import { ROUTE_RECORDS, ROUTES } from '../support/routes.js';
import { expect, test } from './support/fixtures.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectNoViolations(page, place) {
  const { violations, passes } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather them in.
    .setLegacyMode()
    .options({ runOnly: WCAG_A_AND_AA, resultTypes: ['violations'] })
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
  expect.soft(found, place).toEqual([]);
  expect(passes.map(({ id }) => id)).toContain('color-contrast');
}

for (const [colorScheme, ink] of [
  ['light', 'rgb(26, 26, 26)'],
  ['dark', 'rgb(240, 241, 242)'],
]) {
  test.describe(`in the ${colorScheme} theme, axe finds no violation`, () => {
    test.use({ colorScheme });

    test.beforeEach(async ({ user }) => {
      await user.openWith(ROUTE_RECORDS);
      await expect(user.heading('Thursday, January 7')).toHaveCSS('color', ink);
    });

    test('on any route', async ({ page, user }) => {
      test.slow();
      for (const route of ROUTES) {
        await user.visit(route);
        await expectNoViolations(page, route.path);
      }
    });

    test('in stamp mode, the journal, sheets, errors, a dialog or a toast', async ({
      page,
      user,
    }) => {
      async function check(control, shown) {
        await control.click();
        await expect(shown).toBeVisible();
        await expectNoViolations(page, String(shown));
      }
      await check(user.button('Stamp'), user.radio('Paid leave'));
      await check(user.button('January 2027'), page.getByRole('slider', { name: 'Year' }));
      await user.button('Close').click();
      await check(user.button('Menu'), page.getByRole('dialog', { name: 'Menu' }));
      await check(user.button('Journal'), page.getByTestId('journal'));

      await user.openFromMenu('Search');
      await page.getByRole('searchbox').fill('病院');
      await check(page.getByRole('searchbox'), user.text('Coming up'));

      await user.goTo('/memo?page=2', 'Memo');
      await check(user.button('Clear'), user.button('Undo'));

      await user.goTo('/birthday/form', 'New birthday');
      await user.field('Relationship').fill('friend');
      await check(user.button('Save'), user.text('Fill this in to save.'));
      await check(user.button('Back'), page.getByRole('dialog', { name: 'Discard changes?' }));
    });
  });
}
