import { aPhoto } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('a mouse swipe on Month clicks no day, whether or not it turns the page', async ({
  page,
  user,
}) => {
  await user.open();
  await user.button('Stamp').click();
  await user.radio('Paid leave').click();

  // Out and back again, so that the button comes up on the cell where it went down.
  const cell = user.day('2027-01-13');
  const { x, y, width, height } = await cell.boundingBox();
  await cell.hover();
  await page.mouse.down();
  for (const distance of [60, 0, 1, 0]) {
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  }
  await page.mouse.up();
  await user.day('2027-01-20').click();

  await user.swipe(user.day('2027-01-15'), -200);
  await expect(user.heading('February 2027')).toBeVisible();
  expect(await user.stored('leave')).toMatchObject([{ date: '2027-01-20' }]);
});

test('a mouse swipe in the viewer that ends on a button does not press it', async ({
  page,
  user,
}) => {
  const photos = ['a', 'b'].map((id) =>
    aPhoto({ id, fileName: `${id}.jpg`, caption: `Shot ${id}` }),
  );
  await user.openWith({ photos }, '/photo/a');
  const stage = page.getByRole('img', { name: 'Shot a' });
  // These photos have no files, which the gallery says once it is there to be swiped.
  await expect(stage).not.toBeEmpty();
  const { x, y, width, height } = await stage.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + height / 2, { steps: 8 });
  await user.button('Back').hover({ force: true });
  await page.mouse.up();
  await expect(user.field('Caption')).toHaveValue('Shot b');
  await expect(page).toHaveURL('/photo/b');
});

test('a double click opens a sheet and changes nothing in it; a click outside closes it', async ({
  page,
  user,
}) => {
  const sheet = page.getByRole('dialog');
  await user.open();
  // The second click lands outside this sheet, and inside the next two.
  await user.button('January 2027').dblclick({ delay: 40 });
  await expect(sheet).toBeVisible();
  await page.mouse.click(20, 20);
  await expect(sheet).toBeHidden();

  await user.goTo('/rule/form', 'New rule');
  await user.button(/^Colour/).dblclick({ delay: 40 });
  await expect(user.radio('Orange')).toBeChecked();
  await user.button('Close').click();

  await user.radio('Day before').click();
  await user.button(/20:00/).dblclick({ delay: 40, position: { x: 100, y: 10 } });
  await user.button('Done').click();
  await expect(user.button(/20:00/)).toBeVisible();
});
