import { aPhoto } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const DAY = '/day/2027-01-07';

// A JPEG of a sun over a hill, as a file for the chooser.
async function aPicture(page, hue, width = 600) {
  const base64 = await page.evaluate(
    ([shade, size]) => {
      const canvas = document.createElement('canvas');
      const pen = Object.assign(canvas, { width: size, height: size * 0.75 }).getContext('2d');
      const disc = (colour, x, y, radius) => {
        pen.fillStyle = colour;
        pen.beginPath();
        pen.arc(x * size, y * size, radius * size, 0, 2 * Math.PI);
        pen.fill();
      };
      disc(`hsl(${shade} 60% 78%)`, 0, 0, 2);
      disc('#FFF4D6', 0.65, 0.25, 0.1);
      disc(`hsl(${shade} 30% 35%)`, 0.3, 1.25, 0.8);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [hue, width],
  );
  return { name: 'shot.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

async function openChooser(user, press = 'click', name = 'Take photo') {
  const button = user.button(name);
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button[press]()]);
  return chooser;
}

// A photo shows first, and for a moment after that it has both its original and a small copy.
const untilSaved = (user) => expect(user.toast.page().locator('[aria-busy=true]')).toHaveCount(0);

async function takePhoto(user, number, width) {
  const chooser = await openChooser(user);
  await chooser.setFiles(await aPicture(chooser.page(), number * 110, width));
  await expect(user.text(`Photos · ${number} of 3`)).toBeVisible();
  await untilSaved(user);
}

const cameraRollIds = (page) =>
  page.evaluate(() => globalThis.dev.app.device.cameraRoll.assets.map(({ id }) => id));

const fileNames = (page) => page.evaluate(() => globalThis.dev.app.device.photoFiles.list());

const thumbnails = (user) => user.button(/^Photo/);

test('Acceptance check 4: three photos disable the camera and are all in the photo library', async ({
  user,
  page,
}) => {
  await user.open(DAY);
  await takePhoto(user, 1, 2400);
  await takePhoto(user, 2);
  await takePhoto(user, 3);

  await expect(user.button('3 photos max per day')).toBeDisabled();
  await expect(user.button('Take photo')).toHaveCount(0);
  const storedIds = (await user.stored('photos')).map(({ cameraRollId }) => cameraRollId);
  expect(storedIds).toHaveLength(3);
  expect(await cameraRollIds(page)).toEqual(storedIds.sort());

  await user.restart();
  await expect(thumbnails(user)).toHaveCount(3);
  await expect(thumbnails(user).first().locator('img')).toHaveJSProperty('naturalWidth', 2048);
  await user.button('Back').click();
  await expect(user.day('2027-01-07')).toHaveAccessibleName(/Photo/);
});

test('the viewer pages, zooms and keeps captions, and both it and Day delete', async ({
  user,
  page,
}) => {
  const position = (text) => expect(user.text(new RegExp(`^${text}$`))).toBeVisible();
  await user.open(DAY);
  const library = await openChooser(user, 'click', 'Choose photo');
  await library.setFiles(await aPicture(page, 20));
  await expect(thumbnails(user)).toHaveCount(1);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  expect(await cameraRollIds(page)).toEqual([]);
  for (const number of [2, 3]) await takePhoto(user, number);

  await thumbnails(user).nth(1).click();
  await position('2 of 3');
  await user.field('Caption').fill('初日の出 {{sunrise}}');
  const named = { name: /^(Photo|初日の出)/ };
  const stage = page.getByRole('img', named).or(page.getByRole('group', named));
  await expect(stage.locator('img')).toHaveCount(3);
  const { width, height } = await stage.boundingBox();
  await stage.dragTo(stage, {
    sourcePosition: { x: width - 20, y: height / 2 },
    targetPosition: { x: 20, y: height / 2 },
    steps: 10,
  });
  await position('3 of 3');
  await expect(user.field('Caption')).toHaveValue('');
  await user.field('Caption').fill('Photo caption, saved by the first tap');
  await stage.dblclick();
  const shownWidth = async () => (await stage.locator('img').last().boundingBox()).width;
  await expect.poll(shownWidth).toBeCloseTo(4 * width);
  await user.button('Zoom in').press('Enter');
  await expect.poll(shownWidth).toBeCloseTo(3 * width);
  const leftEdge = async () => (await stage.locator('img').boundingBox()).x;
  await expect.poll(leftEdge).toBe(-width);
  for (const key of ['Tab', 'ArrowRight']) await page.keyboard.press(key);
  await expect.poll(leftEdge).toBeLessThan(-width);
  await expect(user.button('Next photo')).toBeDisabled();
  await user.field('Caption').fill('Typed just before leaving');
  await user.button('Back').click();

  await user.text('Typed just before leaving').click();
  await user.button('Previous photo').click();
  await expect(user.field('Caption')).toHaveValue('初日の出 {{sunrise}}');
  await user.button('Delete').click();
  await expect(page.getByRole('dialog')).toContainText('The camera roll copy stays.');
  await user.button('Delete photo').dblclick();
  await position('2 of 2');
  await expect.poll(() => fileNames(page)).toHaveLength(2);
  expect(await cameraRollIds(page)).toHaveLength(2);

  await user.button('Back').click();
  await expect(thumbnails(user)).toHaveCount(2);
  await user.button('Delete photo 1').click();
  await expect(page.getByRole('dialog')).toContainText('The original that you chose stays.');
  await user.button('Delete photo').click();
  await expect(thumbnails(user)).toHaveCount(1);
  await expect(thumbnails(user)).toHaveAccessibleName('Photo · Typed just before leaving');
});

test('a reload shows the photo that took a deleted one’s place', async ({ user, page }) => {
  const photos = ['a', 'b'].map((id) =>
    aPhoto({ id, fileName: `${id}.jpg`, caption: `Shot ${id}` }),
  );
  await user.openWith({ photos }, '/photo/a');
  await user.button('Delete').click();
  await user.button('Delete photo').click();
  await expect(page).toHaveURL('/photo/b');
  await page.reload();
  await expect(user.field('Caption')).toHaveValue('Shot b');
});

test('a denied camera links to settings, and a denied library keeps the only copy', async ({
  user,
  page,
}) => {
  await user.open(DAY);
  await user.setAnswers({ camera: 'denied', cameraRoll: 'denied' });
  await user.button('Take photo').click();
  await expect(page.getByRole('alert')).toContainText('Camera access is off');

  await user.button('Open system settings').click();
  await page.getByRole('radiogroup', { name: 'Camera permission' }).getByText('granted').click();
  await user.button('Close').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await takePhoto(user, 1, 2400);
  await expect(page.getByRole('alert')).toContainText('Saved in this app only');
  expect(await user.stored('photos')).toMatchObject([{ cameraRollId: null }]);
  await expect(thumbnails(user).locator('img')).toHaveJSProperty('naturalWidth', 2400);

  await thumbnails(user).click();
  await user.button('Delete').click();
  await expect(page.getByRole('dialog')).toContainText('this is the only copy');
  await user.button('Delete photo').click();
  await expect(user.button('Take photo')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect.poll(() => fileNames(page)).toEqual([]);
});

test('a double tap opens one chooser, and a file that is no picture is refused', async ({
  user,
  page,
}) => {
  const buffer = Buffer.from('not a picture');
  await user.open(DAY);

  for (const mimeType of ['text/plain', 'image/jpeg']) {
    const chooser = await openChooser(user, 'dblclick');
    await expect(page.locator('input[type=file]')).toHaveCount(1);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await chooser.setFiles({ name: 'notes', mimeType, buffer });
    await expect(page.getByRole('alert')).toContainText('That file is not a photo');
  }
  expect([await user.stored('photos'), await fileNames(page)]).toEqual([[], []]);
});

test('two tabs do not make a fourth photo', async ({ user, otherTab, page }) => {
  await user.open(DAY);
  await takePhoto(user, 1);
  await takePhoto(user, 2);
  await otherTab.open(DAY);

  const picture = await aPicture(page, 40);
  const choosers = [await openChooser(user), await openChooser(otherTab)];
  await Promise.all(choosers.map((chooser) => chooser.setFiles(picture)));

  const refusals = (tab) => tab.text('This day already has three photos').count();
  await expect.poll(async () => (await refusals(user)) + (await refusals(otherTab))).toBe(1);
  for (const tab of [user, otherTab]) await expect(thumbnails(tab)).toHaveCount(3);
  for (const tab of [user, otherTab]) await untilSaved(tab);
  expect(await fileNames(page)).toHaveLength(3);
});

test('a photo whose file has gone says so, and an unknown one is not found', async ({ user }) => {
  const photo = aPhoto();
  await user.openWith({ photos: [photo] }, `/photo/${photo.id}`);
  await expect(user.text('This photo’s file could not be opened.')).toBeVisible();
  await user.goTo('/photo/unknown', 'Not found');
});

test('a caption follows another tab, so that typing here does not erase it', async ({
  user,
  otherTab,
}) => {
  await user.openWith({ photos: [aPhoto({ id: 'shrine' })] }, '/photo/shrine');
  await otherTab.open('/photo/shrine');
  await otherTab.field('Caption').fill('First visit');
  await otherTab.field('Caption').blur();
  await expect(user.field('Caption')).toHaveValue('First visit');
});
