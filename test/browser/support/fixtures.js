import { test as base, expect } from '@playwright/test';
import { changesOf } from '../../support/records.js';

// A Thursday morning.
const DEFAULT_NOW = '2027-01-07T10:00:00+09:00';

function userOf(page) {
  const ready = () => page.getByRole('main').waitFor();
  const named = (role) => (name) => page.getByRole(role, { name, exact: typeof name === 'string' });

  const user = {
    button: named('button'),
    radio: named('radio'),
    checkbox: named('checkbox'),
    field: named('textbox'),
    day: (date) => page.getByTestId(`day-${date}`),
    panel: page.getByTestId('panel'),
    toast: page.getByRole('status'),
    // Screens beneath the top one stay in the page, hidden.
    text: (text) => page.getByText(text).filter({ visible: true }),

    async open(path = '/') {
      await page.goto(path);
      await ready();
    },

    async restart(path) {
      await page.evaluate(() => globalThis.dev.app.store.flush());
      await user.open(path ?? page.url());
    },

    // Stores records, as in `{ rules: [aRule()], settings: { weekStart: 1 } }`, then opens the path.
    async openWith(contents, path = '/') {
      await user.open();
      await page.evaluate(
        (changes) => void globalThis.dev.app.store.commit(changes),
        changesOf(contents),
      );
      if (path !== '/') await user.restart(path);
    },

    async openFromMenu(name) {
      await user.button('Menu').click();
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    },

    // Sets the wheels of the open sheet, as in `{ Hour: '07', Minute: '00' }`, and confirms.
    async turnWheels(values) {
      for (const [name, label] of Object.entries(values)) {
        const wheel = page.getByRole('slider', { name, exact: true });
        await wheel.getByText(label, { exact: true }).click();
        await expect(wheel).toHaveAttribute('aria-valuetext', label);
      }
      await page.getByRole('dialog').getByRole('button', { name: 'Done', exact: true }).click();
    },

    async swipe(target, distance) {
      const { x, y, width, height } = await target.boundingBox();
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },

    setAnswers: (chosen) => page.evaluate((each) => globalThis.dev.answers.setState(each), chosen),
    stored: (kind) => page.evaluate((each) => globalThis.dev.app.store.data()[each].all(), kind),
  };
  return user;
}

export const test = base.extend({
  now: [DEFAULT_NOW, { option: true }],

  // Every test fails on an error or a warning in the console.
  user: async ({ page, now }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    await page.clock.install({ time: new Date(now) });
    await provide(userOf(page));
    expect(complaints).toEqual([]);
  },

  otherTab: async ({ context }, provide) => provide(userOf(await context.newPage())),
});

export { expect };
