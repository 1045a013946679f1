import { test as base, expect } from '@playwright/test';
import { FIRST_YEAR } from '../../../src/utils/dates.js';
import { changesOf } from '../../support/records.js';

// A Thursday morning.
const DEFAULT_NOW = '2027-01-07T10:00:00+09:00';

// Runs in the page. The changes go in as the store opens, before any screen has read it.
function commitOnOpening(changes) {
  Object.defineProperty(globalThis, 'dev', {
    configurable: true,
    set(dev) {
      Object.defineProperty(globalThis, 'dev', { value: dev });
      const stop = dev.app.store.subscribe(({ status }) => {
        if (status !== 'ready') return;
        stop();
        dev.app.store.commit(changes);
      });
    },
  });
}

function userOf(page) {
  const ready = () => page.getByRole('main').waitFor();
  const flush = () => page.evaluate(() => globalThis.dev.app.store.flush());
  const named = (role) => (name) => page.getByRole(role, { name, exact: typeof name === 'string' });

  const user = {
    button: named('button'),
    radio: named('radio'),
    checkbox: named('checkbox'),
    field: named('textbox'),
    heading: named('heading'),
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
      await flush();
      await user.open(path ?? page.url());
    },

    // Opens the path with records stored, as in `{ rules: [aRule()], settings: { weekStart: 1 } }`.
    async openWith(contents, path = '/') {
      const seeding = await page.addInitScript(commitOnOpening, changesOf(contents));
      await user.open(path);
      await seeding.dispose();
      await flush();
    },

    // Changes the address without loading the page again, as the browser's history does.
    async goTo(path, heading) {
      await page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
      await expect(user.heading(heading)).toBeVisible();
    },

    // Goes to one of ROUTES, and waits for all of it.
    async visit({ path, heading, lateText }) {
      await user.goTo(path, heading);
      if (lateText) await expect(user.text(lateText)).toBeVisible();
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

    // Picks a day in the open date sheet, in either language. Another month is reached by its wheels.
    async pickDate(date) {
      const sheet = page.getByRole('dialog').last();
      const day = sheet.getByTestId(`pick-${date}`);
      await sheet
        .getByTestId(/^pick-/)
        .first()
        .waitFor();
      if (!(await day.isVisible())) {
        const [year, month] = date.split('-').map(Number);
        await sheet.getByRole('button', { name: /\d{4}/ }).click();
        for (const [column, row] of [year - FIRST_YEAR, month - 1].entries()) {
          const wheel = sheet.getByRole('slider').nth(column);
          await wheel.getByText(/./).nth(row).click();
          await expect(wheel).toHaveAttribute('aria-valuenow', String(row));
        }
        await sheet.getByRole('button').last().click();
      }
      await day.click();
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
  expectedComplaint: [null, { option: true }],

  // Every test fails on any other error or warning in the console.
  user: async ({ page, now, expectedComplaint }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    await page.clock.install({ time: new Date(now) });
    await provide(userOf(page));
    expect(complaints.filter((each) => !expectedComplaint?.test(each))).toEqual([]);
  },

  otherTab: async ({ context }, provide) => provide(userOf(await context.newPage())),
});

export { expect };
