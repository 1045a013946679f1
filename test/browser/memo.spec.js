import { expect, test } from './support/fixtures.js';
import { startComposing } from './support/ime.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const SHOPPING = {
  index: 0,
  title: 'Shopping',
  body: 'Milk',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

async function paste(page, field, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await field.click();
  await page.evaluate((each) => navigator.clipboard.writeText(each), text);
  await page.keyboard.press('ControlOrMeta+V');
}

test('Acceptance check 9: a renamed page 2 with 50,000 characters survives a restart', async ({
  page,
  user,
}) => {
  const text = '買い物 list.\n'.repeat(5000);
  await user.open('/memo');
  await tab(page, 'Memo 2').click();
  await user.field('Title').fill('Recipes');
  await paste(page, user.field('Memo text'), text);
  await expect.poll(async () => (await user.stored('memos'))[0].body.length).toBe(50_000);

  await user.restart('/memo');
  await expect(user.field('Memo text')).toBeEmpty();
  await tab(page, 'Recipes').click();
  await expect(user.field('Title')).toHaveValue('Recipes');
  await expect(user.field('Memo text')).toHaveValue(text);
});

test('a 3 MB page survives leaving at once and a restart', async ({ page, user }) => {
  const text = 'one paragraph. '.repeat(200_000);
  await user.open('/memo?page=3');
  await paste(page, user.field('Memo text'), text);
  await user.button('Back').click();
  await user.restart('/memo?page=3');
  expect((await user.field('Memo text').inputValue()) === text).toBe(true);
  await expect(user.field('Memo text')).toHaveAttribute('dir', 'ltr');
});

test('typing saves after a second, and at once on a page switch, on leaving and on a reload', async ({
  page,
  user,
}) => {
  const body = user.field('Memo text');
  const stored = async () => (await user.stored('memos')).map((memo) => memo.body);
  await user.open('/memo');
  await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
  await body.fill('M');
  await page.clock.runFor(900);
  await body.fill('Milk');
  await page.clock.runFor(900);
  expect(await stored()).toEqual([]);
  await page.clock.runFor(100);
  expect(await stored()).toEqual(['Milk']);

  await body.fill('Eggs');
  await tab(page, 'Memo 2').dispatchEvent('click');
  await expect.poll(stored).toEqual(['Eggs']);
  await body.fill('Rice');
  await user.button('Back').dispatchEvent('click');
  await expect.poll(stored).toEqual(['Eggs', 'Rice']);

  await page.clock.resume();
  await user.openFromMenu('Memo');
  await body.fill('Tofu');
  await page.reload();
  await expect(body).toHaveValue('Tofu');
});

test('a save in the middle of Japanese composition does not disturb it', async ({ page, user }) => {
  await user.open('/memo');
  await user.field('Memo text').click();
  const confirm = await startComposing(page, 'びょういん');
  await expect(user.text(/^Edited/)).toBeVisible();
  await confirm('病院');
  await expect(user.field('Memo text')).toHaveValue('病院');
});

test('a page is cleared with Undo, and an emptied title reverts', async ({ page, user }) => {
  await user.openWith({ memos: [SHOPPING] }, '/memo');
  await user.field('Memo text').fill('Milk and eggs');
  await user.button('Clear').dblclick();
  await user.button('Clear page').click();
  await expect(user.field('Memo text')).toHaveValue('');
  await user.button('Undo').click();
  await expect(user.field('Memo text')).toHaveValue('Milk and eggs');

  await user.button('Clear').click();
  await user.button('Clear page').click();
  await tab(page, 'Memo 2').click();
  await tab(page, 'Shopping').click();
  await user.field('Memo text').fill('Rice');
  // As on a phone, where a tap leaves the focus in the field.
  await user.button('Undo').dispatchEvent('click');
  await expect(user.field('Memo text')).toHaveValue('Milk and eggs\nRice');

  await user.field('Title').fill('');
  await expect(tab(page, 'Memo 1')).toHaveAttribute('aria-selected', 'true');
});

test('an untouched editor follows another tab and never overwrites it', async ({
  user,
  otherTab,
}) => {
  await user.openWith({ memos: [SHOPPING] }, '/memo');
  await user.field('Memo text').click();
  await otherTab.open('/memo');
  await otherTab.field('Memo text').fill('Milk and eggs');
  await expect(user.field('Memo text')).toHaveValue('Milk and eggs');

  await user.field('Title').fill('Groceries');
  await user.button('Back').click();
  await expect(otherTab.field('Title')).toHaveValue('Groceries');
  await expect(otherTab.field('Memo text')).toHaveValue('Milk and eggs');
});
