import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { range } from '../../src/utils/collections.js';
import {
  anEventType,
  aPhoto,
  aRule,
  aShift,
  aTitledEvent,
  changesOf,
  weekly,
} from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const TODAY = '2027-01-07';
const WHOLE = { ratio: 0.99 };

const BUSY_DAY = {
  rules: [aRule({ garbageType: 'nonBurnable', schedule: scheduleOf([weekly(5)]) })],
  events: range(1, 4).map(() => aTitledEvent({ date: TODAY })),
};

const isCut = (text) =>
  text.evaluate(
    (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 2,
  );

async function gapBetween(upper, lower) {
  const { y, height } = await upper.boundingBox();
  return (await lower.boundingBox()).y - y - height;
}

const DEV_STRIP_HEIGHT = 24;
test.use({ viewport: { width: 320, height: 568 + DEV_STRIP_HEIGHT } });

test('a low panel tells tomorrow first, and no toast covers an add button', async ({
  page,
  user,
}) => {
  const add = user.button('Add to this day');
  await user.openWith(BUSY_DAY);
  await expect(user.button('Tomorrow Non-burnable')).toBeInViewport(WHOLE);

  await add.click();
  await user.field('Title').fill('PTA');
  await user.button('Save').click();
  expect(await gapBetween(add, user.toast)).toBeGreaterThan(0);
  await user.openFromMenu('To-do');
  await user.field('New to-do').fill('Milk');
  await user.button('Add').click();
  expect(await gapBetween(user.toast, user.button('Add'))).toBeGreaterThan(0);

  await user.button('Back').click();
  await page.setViewportSize({ width: 640, height: 400 });
  await user.day(TODAY).hover();
  await page.mouse.wheel(0, 400);
  await expect(user.button('Tomorrow Non-burnable')).toBeInViewport(WHOLE);
});

test("at the largest text, tomorrow's garbage is whole, folded or not", async ({ user }) => {
  await user.openWith({ ...BUSY_DAY, settings: { textSize: 'largest' } });
  expect(await isCut(user.panel.getByText('Non-burnable'))).toBe(false);
  await user.button('Unfold the panel').click();
  await expect(user.heading('Thu, Jan 7')).toBeInViewport(WHOLE);
  await expect(user.button('Tomorrow Non-burnable')).toBeInViewport(WHOLE);
});

test('a panel that keeps its height makes way for larger text, and Done stays in reach', async ({
  page,
  user,
}) => {
  await user.openWith({ ...BUSY_DAY, settings: { panelFolded: false } });
  // The strip would grow with the text, and so have the panel measured again.
  await user.button('Dev panel').evaluate((strip) => (strip.style.maxHeight = 0));
  await page.evaluate(
    (changes) => void globalThis.dev.app.store.commit(changes),
    changesOf({ settings: { textSize: 'largest' } }),
  );
  await user
    .button(/^Dentist/)
    .last()
    .scrollIntoViewIfNeeded();
  await expect(user.heading('Thu, Jan 7')).not.toBeInViewport();

  await user.button('Stamp').click();
  await user.radio('Paid leave').click();
  await user.day('2027-01-09').click();
  await expect(user.toast).toContainText('This is a weekend');
  expect(await gapBetween(user.button('Done'), user.toast)).toBeGreaterThan(0);
});

test('at the largest text, a dialog, a toast and a caption are whole', async ({ user }) => {
  await user.openWith(
    {
      eventTypes: [anEventType({ id: 'type', name: '子どもの矯正歯科と耳鼻咽喉科の定期通院日' })],
      photos: ['車窓から見えた富士山', '', ''].map((caption) => aPhoto({ date: TODAY, caption })),
      settings: { textSize: 'largest', language: 'ja', monthView: 'journal' },
    },
    '/event-type/form?id=type',
  );
  await user.button('削除').click();
  await expect(user.heading(/削除しますか/)).toBeInViewport(WHOLE);
  await expect(user.button('キャンセル')).toBeInViewport(WHOLE);
  await user.button('削除する').click();
  expect(await isCut(user.toast.getByText('予定の種類を削除しました'))).toBe(false);
  expect(await isCut(user.text('車窓から見えた富士山'))).toBe(false);
});

test("at the largest text, a roster's keys have their whole names", async ({ user }) => {
  const rules = ['Day', 'Evening', 'Night', 'Off'].map((label, place) => aShift({ label, place }));
  await user.openWith({ rules, settings: { textSize: 'largest', panelFolded: false } });
  await user.button('Stamp').click();
  await expect.poll(() => isCut(user.panel.getByText('Evening'))).toBe(false);
});
