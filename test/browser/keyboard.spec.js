import { ROUTE_RECORDS, ROUTES } from '../support/routes.js';
import { expect, test } from './support/fixtures.js';
import { focusStops, tabTo } from './support/focus.js';

test("arrow keys cross the grid and a month's edge, and Enter opens the day", async ({
  page,
  user,
}) => {
  await user.open();
  await tabTo(user.day('2027-01-07'));
  for (const [key, date, month] of [
    ['ArrowUp', '2026-12-31', 'December 2026'],
    ['ArrowRight', '2027-01-01', 'January 2027'],
    ['ArrowDown', '2027-01-08', 'January 2027'],
    ['ArrowDown', '2027-01-15', 'January 2027'],
    ['ArrowLeft', '2027-01-14', 'January 2027'],
  ]) {
    await page.keyboard.press(key);
    await expect(user.day(date)).toBeFocused();
    await expect(user.heading(month)).toBeVisible();
  }
  await page.keyboard.press('Enter');
  await expect(user.heading('January 14')).toBeFocused();

  await tabTo(user.button('Back'), 'Enter');
  await expect(user.day('2027-01-14')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(user.panel.locator(':focus')).toBeVisible();
});

test('a whole rule is entered without a mouse, its time on the wheels', async ({ page, user }) => {
  const wheel = (name) => page.getByRole('slider', { name });
  await user.open('/rule/form');
  await tabTo(user.radio('Duty'), 'Space');
  await tabTo(user.field('Label'), ...'Night');
  await tabTo(user.radio('Weekly'), 'Space');
  await tabTo(user.checkbox('Tue'), 'Space');
  await tabTo(user.checkbox('Fri'), 'Enter');
  await tabTo(user.radio('Day before'), 'Space');
  await tabTo(user.button(/20:00/), 'Enter');
  await tabTo(wheel('Hour'), 'End', 'ArrowDown', 'ArrowUp', 'ArrowUp');
  await tabTo(wheel('Minute'), 'PageDown', 'PageDown', 'ArrowDown');
  await tabTo(user.button('Done'), 'Enter');
  await expect(user.button(/21:21/)).toBeFocused();
  await tabTo(user.button(/^Colour/), 'Space');
  await tabTo(user.radio('Teal'), 'Space');
  await tabTo(user.button('Save'), 'Enter');

  await expect(user.heading('January 2027')).toBeFocused();
  expect(await user.stored('rules')).toMatchObject([
    {
      kind: 'duty',
      label: 'Night',
      colour: 'teal',
      notify: { dayBefore: '21:21', sameDay: null },
    },
  ]);
  await expect(user.day('2027-01-12')).toHaveAccessibleName(/Night/);
  await expect(user.day('2027-01-15')).toHaveAccessibleName(/Night/);
});

test('a sheet holds the focus, closes on Escape and gives the focus back', async ({
  page,
  user,
}) => {
  await user.open();
  await tabTo(user.button('Menu'), 'Enter');
  await expect(user.button('Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(user.button('Settings')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(user.button('Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(user.button('Menu')).toBeFocused();

  await page.keyboard.press('Enter');
  await tabTo(user.button('Leave summary'), 'Enter');
  await expect(user.heading('Leave summary')).toBeFocused();
  const allowance = user.button(/allowance/i);
  await tabTo(allowance, 'Enter');
  await expect(user.field('Days a year')).toBeFocused();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(allowance).toBeFocused();

  await page.goBack();
  await expect(user.button('Menu')).toBeFocused();
  await page.keyboard.press('Enter');
  await tabTo(user.button('Search'), 'Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a toast waits while its Undo has the focus', async ({ page, user }) => {
  await user.openWith(ROUTE_RECORDS, '/memo?page=2');
  await tabTo(user.button('Clear'), 'Enter');
  await tabTo(user.button('Clear page'), 'Enter');
  await expect(user.field('Memo text')).toBeEmpty();
  await tabTo(user.button('Undo'));
  await page.clock.fastForward('01:00');
  await expect(user.button('Undo')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(user.field('Memo text')).toHaveValue(ROUTE_RECORDS.memos[0].body);
});

test('every route takes the focus, and each stop shows it uncut', async ({ page, user }) => {
  test.slow();
  async function expectRings(role, place) {
    const stops = await focusStops(page.getByRole(role));
    expect.soft(stops, place).not.toEqual([]);
    expect
      .soft(
        stops.filter(({ isShown }) => !isShown),
        place,
      )
      .toEqual([]);
  }
  await user.openWith(ROUTE_RECORDS);
  for (const route of ROUTES) {
    await user.visit(route);
    await expect(page.getByRole('main').locator(':focus')).toBeVisible();
    await expectRings('main', route.path);
  }
  await user.button('Back').click();
  await user.button('Menu').click();
  await expect(user.button('Close')).toBeFocused();
  await expectRings('dialog', 'the menu');
});
