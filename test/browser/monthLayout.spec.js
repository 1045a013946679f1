import { GARBAGE_TYPES } from '../../src/calendar/rules/garbageTypes.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { TEXT_SCALES } from '../../src/theme/tokens.js';
import { range } from '../../src/utils/collections.js';
import { toDate } from '../../src/utils/dates.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aPhoto,
  aRule,
  aShift,
  aTitledEvent,
  aTodo,
  changesOf,
} from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const SCREENS = [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

const january = (day) => toDate(2027, 1, day);
const on = (...days) => scheduleOf([{ type: 'dates', dates: days.map(january) }]);

const CROWDED = {
  rules: [
    ...Object.keys(GARBAGE_TYPES).map((garbageType, index) =>
      aRule({ garbageType, schedule: on(11, 12 + index) }),
    ),
    aRule({ label: 'その他プラスチック製容器包装', schedule: on(2, 5) }),
    aShift({ label: '準夜勤', mark: '🌙🌙', schedule: on(15, 27) }),
    aShift({ label: 'Day off', mark: '休み', isOff: true, schedule: on(4, 28) }),
    aDuty({ mark: '夜勤', schedule: on(5, 11, 12, 14) }),
    aDuty({ label: 'Night watch', mark: 'WW', schedule: on(6, 13, 14) }),
  ],
  eventTypes: [anEventType({ id: 'type', mark: '🏥💊' })],
  events: [
    ...[5, 8, 11, 12, 22].map((day) => anEvent({ typeId: 'type', date: january(day) })),
    aTitledEvent({ title: '箱根旅行 with everyone', date: january(22), days: 4 }),
    aTitledEvent({ title: 'Wimbledon', date: january(21), days: 2 }),
    aTitledEvent({ title: '授業参観と保護者会', date: january(19) }),
  ],
  leave: [aLeaveDay({ date: january(19), amount: 0.5, half: 'afternoon' })],
  birthdays: [aBirthday({ name: 'Émilie-Anaïs', day: 6 })],
  todos: [3, 6, ...range(1, 120).fill(14)].map((day) => aTodo({ due: january(day) })),
  photos: [2, 11, 14].map((day) => aPhoto({ date: january(day) })),
  companyHolidays: [4, 11, 22].map((day) =>
    aCompanyHoliday({ date: january(day), name: '創立記念日の振替休日' }),
  ),
};

// Runs in the page. A holiday's name may end in an ellipsis, but no other text may be cut.
function faultsIn(cells) {
  const SLACK = 0.75;
  const spills = (inner, outer) =>
    inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
  return cells.flatMap((cell) =>
    [...cell.children].flatMap((piece) => {
      const [box, outer] = [piece, cell].map((element) => element.getBoundingClientRect());
      const text = document.createRange();
      text.selectNodeContents(piece);
      const isName = piece.matches('[class^=name]') && !/self-set|自設定/.test(piece.textContent);
      const fault =
        (box.bottom > outer.bottom + SLACK && 'below') ||
        (piece.dataset.testid !== 'band' && spills(box, outer) && 'outside') ||
        (piece.textContent && !isName && spills(text.getBoundingClientRect(), box) && 'cut');
      return fault ? `${cell.dataset.testid}: ${piece.textContent} is ${fault}` : [];
    }),
  );
}

const choose = (page, settings) =>
  page.evaluate(
    (changes) => void globalThis.dev.app.store.commit(changes),
    changesOf({ settings }),
  );

const fontSizeOf = (text) =>
  text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

test('only bands leave a cell, and nothing is cut, at every width, language and text size', async ({
  page,
  user,
}) => {
  await user.openWith(CROWDED);
  const cells = page.getByTestId(/^day-/);
  // A band ends with its last day only once the grid has been laid out for this width.
  async function bandShortBy() {
    const band = await user.day(january(24)).getByTestId('band').boundingBox();
    const last = await user.day(january(25)).boundingBox();
    return Math.abs(last.x + last.width - band.x - band.width);
  }

  for (const screen of SCREENS) {
    await page.setViewportSize(screen);
    await choose(page, { textSize: 'system', signsOnly: false });
    await expect.poll(bandShortBy).toBeLessThan(5);
    for (const textSize of Object.keys(TEXT_SCALES)) {
      for (const language of ['en', 'ja']) {
        for (const signsOnly of [false, true]) {
          await choose(page, { language, textSize, signsOnly, showsRokuyo: language === 'ja' });
          const place = JSON.stringify({ ...screen, language, textSize, signsOnly });
          // The largest size folds the panel, and the grid follows once it has been measured.
          await expect.poll(() => cells.evaluateAll(faultsIn), place).toEqual([]);
          await expect(user.day(january(11))).toContainText(
            language === 'ja' ? '自設定' : 'self-set',
          );
        }
      }
    }
  }
});

test('a tap on a band selects the day beneath it, and a wide screen has whole labels', async ({
  page,
  user,
}) => {
  await user.openWith(CROWDED);
  const band = await user.day(january(24)).getByTestId('band').boundingBox();
  await page.mouse.click(band.x + band.width - 10, band.y + band.height / 2);
  await expect(user.day(january(25))).toHaveAttribute('aria-pressed', 'true');
  // The last column has no line on its right for the ring to lie on.
  await user.day(january(16)).click();
  expect(await user.day(january(16)).evaluateAll(faultsIn)).toEqual([]);

  await expect(user.day(january(17))).toContainText('PET');
  await page.setViewportSize(SCREENS.at(-1));
  await expect(user.day(january(17))).toContainText('Plastic bottles');
  const saturday = await user.day(january(16)).boundingBox();
  expect((await user.panel.boundingBox()).x).toBeGreaterThan(saturday.x + saturday.width);
});

test('Settings adds 六曜 and the era year, and makes all text larger', async ({ user }) => {
  await user.openWith({ rules: [aRule()], settings: { language: 'ja' } }, '/settings');
  await user.text(/^六曜$/).click();
  await user.text(/^和暦$/).click();
  await user.button(/^文字の大きさ/).click();
  await user.radio('最大').click();
  await user.button('戻る').click();

  await expect(user.heading('2027年1月')).toHaveText('2027年1月');
  await expect(user.text('令和9年')).toBeVisible();
  const cell = user.day(january(14));
  await expect(cell).toHaveAccessibleName('2027年1月14日 木曜日、赤口、燃えるごみ');
  await expect(cell).toContainText('赤口');
  expect(await fontSizeOf(cell.getByText('14'))).toBeGreaterThanOrEqual(22);
  expect(await fontSizeOf(cell.getByText('可燃'))).toBeGreaterThanOrEqual(14);

  await user.goTo('/memo', 'メモ');
  await expect(user.field(/本文/)).toHaveCSS('font-size', '24px');
});

test("the month follows the browser's own font size", async ({ page, user }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await user.open();
  await expect(user.day(january(14)).getByText('14')).toHaveCSS('font-size', '22px');
});
