import { range } from '../../src/utils/collections.js';
import { aTodo } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { startComposing } from './support/ime.js';

const listed = (page) =>
  page
    .getByRole('checkbox', { name: /^Done: / })
    .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel.replace('Done: ', '')));

test('Acceptance check 8: an important to-do is at the top, and a done one at the bottom, struck through', async ({
  page,
  user,
}) => {
  await user.open();
  await user.openFromMenu('To-do');
  await expect(user.text('Nothing to do')).toBeVisible();

  await user.field('New to-do').click();
  for (const text of ['Pay the bill', 'Buy bags', 'Renew pass']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
    await expect(user.button(text)).toBeVisible();
  }
  await expect(user.field('New to-do')).toBeFocused();

  await user.checkbox('Important: Renew pass').check();
  await user.checkbox('Done: Pay the bill').check();
  await expect.poll(() => listed(page)).toEqual(['Renew pass', 'Buy bags', 'Pay the bill']);
  await expect(user.text('Pay the bill')).toHaveCSS('text-decoration-line', 'line-through');
});

test('the Enter that confirms Japanese composition adds nothing, and unsent text is not lost', async ({
  page,
  user,
}) => {
  await user.open('/todo');
  await user.field('New to-do').click();
  const confirm = await startComposing(page, 'びょういん');
  await confirm('病院');
  expect(await user.stored('todos')).toEqual([]);

  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Add').dblclick();
  await expect.poll(() => listed(page)).toEqual(['病院']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a to-do is edited in its row, and refused text loses nothing', async ({ page, user }) => {
  await user.openWith({ todos: [aTodo(), aTodo({ text: 'Buy bags' })] }, '/todo');
  const field = user.field('To-do text');
  await user.button('Renew pass').click();
  await page.keyboard.type('port');
  await page.keyboard.press('Enter');

  await user.button('Renew passport').click();
  await field.fill('');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Write what needs doing.');
  await user.button('Cancel').click();

  await user.button('Renew passport').click();
  await field.fill('あ'.repeat(201));
  await user.button('Buy bags').click();
  await user.button('Finish editing').click();
  await expect(page.getByRole('alert')).toContainText('Use at most 200 characters.');
  await expect(field).toHaveValue('あ'.repeat(201));
  await field.press('Backspace');
  await user.button('Finish editing').click();
  await expect(user.button('あ'.repeat(200))).toBeVisible();
});

test('a to-do is deleted both ways and brought back, and its due date shows as ✓ until it is done', async ({
  user,
}) => {
  const todo = aTodo({ important: true });
  await user.openWith({ todos: [todo] }, '/todo');
  await user.swipe(user.checkbox('Important: Renew pass'), -20);
  await user.swipe(user.button('Renew pass'), -160);
  await expect(user.text('Nothing to do')).toBeVisible();
  await user.button('Undo').click();

  await user.button('Renew pass').click();
  await user.button('Delete').click();
  await expect(user.text('Nothing to do')).toBeVisible();
  await user.button('Undo').click();
  await expect(user.button('Renew pass')).toBeVisible();
  expect(await user.stored('todos')).toEqual([todo]);

  await user.button('Renew pass').click();
  await user.button('Due date').click();
  await user.pickDate('2027-01-06');
  await user.button('Finish editing').click();
  await expect(user.text('Overdue, was due Jan 6')).toBeVisible();
  await user.button('Back').click();
  await expect(user.day('2027-01-06')).toContainText('✓');

  await user.openFromMenu('To-do');
  await user.checkbox('Done: Renew pass').check();
  await user.button('Back').click();
  await expect(user.day('2027-01-06')).not.toContainText('✓');
});

test('a new to-do scrolls into view, repeats at the month’s end, and is cleared when done', async ({
  user,
}) => {
  const todos = range(1, 16).map((number) => aTodo({ text: `Errand ${number}` }));
  await user.openWith({ todos }, '/todo');
  await user.field('New to-do').fill('Rent');
  await user.button('Add').click();
  await expect(user.button('Rent')).toBeInViewport();

  await user.button('Rent').click();
  await user.button('Due date').click();
  await user.pickDate('2027-01-31');
  await user.button('Repeat').click();
  await user.radio('Every month on the last day').click();
  await expect(user.button(/^Reminder/)).toContainText('Off');
  await user.button('Finish editing').click();
  await user.checkbox('Done: Rent').click();
  await expect(user.text('Due Feb 28 · Every month')).toBeVisible();

  await user.button('Clear finished').click();
  await expect(user.text('Done Jan 7')).toHaveCount(0);
  await user.button('Undo').click();
  await user.checkbox('Done: Rent').last().click();
  await expect(user.button(/^Rent/)).toHaveText(['RentDue Jan 31 · Every month']);
});

test('among 3,000 to-dos, a linked one and a new one show in their places, without all above', async ({
  page,
  user,
}) => {
  const todos = range(1, 3000).map((number) =>
    aTodo({ text: `Errand ${number}`, createdAt: new Date(number).toISOString() }),
  );
  await user.openWith({ todos }, `/todo?id=${todos[2899].id}`);
  await expect(user.button('Errand 2900')).toBeInViewport();
  await user.field('New to-do').fill('One more');
  await user.button('Add').click();
  await expect(user.button('One more')).toBeInViewport();
  expect(await listed(page)).toEqual(['Errand 2998', 'Errand 2999', 'Errand 3000', 'One more']);
  await user.button('Show the 2997 above').click();
  await expect(user.button('Errand 1')).toBeInViewport();
  expect((await listed(page)).length).toBeLessThan(50);
});
