import { aRule, aTodo } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const RED = 'rgb(185, 53, 53)';
const cells = (page) => page.getByTestId(/^day-/);

test('Acceptance check 1: a fresh install shows this month with red holidays, no markers and no to-dos', async ({
  page,
  user,
}) => {
  await user.open();
  await expect(user.button('January 2027')).toBeVisible();
  await expect(cells(page)).toHaveCount(42);
  await expect(user.day('2027-01-11').getByText('11')).toHaveCSS('color', RED);
  await expect(user.day('2027-01-12').getByText('12')).not.toHaveCSS('color', RED);
  await expect(cells(page).filter({ hasText: /\D/ })).toHaveText([
    "1New Year's Day",
    '11Coming of Age Day',
  ]);
  await expect(user.button(/Add garbage days/)).toBeVisible();

  await user.openFromMenu('To-do');
  await expect(user.text('Nothing to do')).toBeVisible();
});

test('arrows, a swipe, the title and Today all change the month', async ({ page, user }) => {
  await user.open();
  await user.button('Previous month').click();
  await expect(user.button('December 2026')).toBeVisible();
  await expect(cells(page)).toHaveCount(42);

  const cell = user.day('2026-12-18');
  const before = await cell.boundingBox();
  await cell.hover();
  await page.mouse.down();
  await page.mouse.move(before.x - 200, before.y + before.height / 2, { steps: 10 });
  await expect.poll(async () => (await cell.boundingBox()).x).toBeLessThan(before.x - 150);
  await expect(user.text('Coming of Age Day')).toBeInViewport();
  await page.mouse.up();
  await expect(user.button('January 2027')).toBeVisible();
  await expect(user.day('2027-01-07')).toBeInViewport({ ratio: 1 });
  await expect(user.panel).toContainText('Thursday, January 7');

  await user.button('January 2027').click();
  await user.turnWheels({ Year: '2032', Month: 'Sep' });
  await expect(user.day('2032-09-21')).toContainText("Citizens' Holiday");

  await user.button('Today').click();
  await expect(user.day('2027-01-07')).toHaveAttribute('aria-pressed', 'true');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, contextOptions: { reducedMotion: 'no-preference' } });

  test('two swipes in a row turn two months, and one turns a day that scrolls', async ({
    page,
    user,
  }) => {
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function swipeLeft() {
      await touch('touchStart', { x: 300, y: 150 });
      for (const x of [260, 220, 160, 100]) await touch('touchMove', { x, y: 150 });
      await touch('touchEnd');
    }

    await user.open();
    await swipeLeft();
    await swipeLeft();
    await expect(user.day('2027-03-15')).toBeInViewport({ ratio: 1 });
    await user.goTo('/day/2027-03-15', 'March 15');
    await swipeLeft();
    await expect(user.heading('March 16')).toBeVisible();
  });
});

test('a tap selects a day, and a second tap opens it', async ({ page, user }) => {
  await user.openWith({ rules: [aRule({ notify: { dayBefore: '20:00', sameDay: null } })] });
  await user.day('2027-01-14').click();
  await expect(user.panel).toContainText(
    /Thursday, January 14In 7 days.*BurnableReminder the day before, 20:00/,
  );
  await user.day('2027-01-14').click();
  await expect(page).toHaveURL('/day/2027-01-14');
  await user.button('Back').click();
  await expect(user.day('2027-01-14')).toHaveAttribute('aria-pressed', 'true');
});

test('a link selects its day, Back from a linked screen goes to Month, and bad links say so', async ({
  user,
}) => {
  await user.open('/?date=2027-05-03');
  await expect(user.panel).toContainText('Constitution Memorial Day');
  await user.open('/settings/backup');
  await user.button('Back').click();
  await expect(user.button('January 2027')).toBeVisible();

  for (const path of ['/day/2027-02-30', '/?date=soon', '/photo/none', '/nowhere']) {
    await user.open(path);
    await user.button(path.includes('da') ? 'Back' : 'Go to the calendar').click();
    await expect(user.button('January 2027')).toBeVisible();
  }
});

test.describe('opened at 23:59 on 31 March', () => {
  test.use({ now: '2027-03-31T23:59:00+09:00' });

  test('two minutes later, today is 1 April', async ({ page, user }) => {
    await user.open();
    await expect(user.day('2027-03-31')).toHaveAccessibleName(/Today/);
    await page.clock.fastForward('02:00');
    await expect(user.day('2027-04-01')).toHaveAccessibleName(/Today/);
    await expect(user.day('2027-03-31')).not.toHaveAccessibleName(/Today/);
    await expect(user.button('April 2027')).toBeVisible();
  });
});

test("two tabs show and keep each other's records", async ({ user, otherTab }) => {
  await user.open();
  await otherTab.openWith({ todos: [aTodo({ text: 'From the other tab', due: '2027-01-20' })] });
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/From the other tab/);

  await user.button('Stamp').click();
  await user.radio('Paid leave').click();
  await user.day('2027-01-20').click();
  await expect(otherTab.day('2027-01-20')).toHaveAccessibleName(/Paid leave/);
  await user.restart();
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/Paid leave.*From the other tab/);
});
