import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { aCompanyHoliday, aDuty, aTodo, changesOf } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

// Runs in the page. It keeps hold of the connections, and can refuse writes as a full disk does.
function tapStorage() {
  const tap = (globalThis.tap = { connections: new Set(), isFull: false, persistCalls: 0 });
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (stores, mode) {
    tap.connections.add(this);
    if (tap.isFull && mode === 'readwrite') throw new DOMException('Full', 'QuotaExceededError');
    return transaction.call(this, stores, mode);
  };
  navigator.storage.persist = async () => ++tap.persistCalls > 0;
}

const fillDisk = (page, isFull) =>
  page.evaluate((full) => Object.assign(globalThis.tap, { isFull: full }).isFull, isFull);

const asksBeforeClosing = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

test.beforeEach(({ page }) => page.addInitScript(tapStorage));

test('with storage full a memo is "Not saved yet", and closing asks, until a retry works', async ({
  page,
  user,
}) => {
  await user.open('/memo');
  await fillDisk(page, true);
  await user.field('Memo text').fill('Milk');
  await expect.poll(() => user.stored('memos')).toHaveLength(1);
  await expect(user.text('Not saved yet')).toBeVisible();
  expect(await asksBeforeClosing(page)).toBe(true);

  await fillDisk(page, false);
  await page.clock.fastForward(5000);
  await expect(user.text(/^Edited/)).toBeVisible();
  expect(await asksBeforeClosing(page)).toBe(false);
  expect(await page.evaluate(() => globalThis.tap.persistCalls)).toBe(1);
  await page.reload();
  await expect(user.field('Memo text')).toHaveValue('Milk');
});

test('with storage full a form’s toast does not say "saved"', async ({ page, user }) => {
  await user.open('/rule/form');
  await fillDisk(page, true);
  await user.checkbox('Mon').click();
  await user.button('Save').click();
  await expect(user.toast).toHaveText(/^Not saved yet/);
});

const MISHAPS = {
  'its connection is closed': (page) =>
    page.evaluate(() => globalThis.tap.connections.forEach((connection) => connection.close())),
  async 'the database is cleared beneath it'(page) {
    const browser = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  },
};

for (const [name, mishap] of Object.entries(MISHAPS)) {
  test(`a tab goes on saving everything after ${name}`, async ({ page, user }) => {
    await user.openWith({ todos: [aTodo()] }, '/memo');
    await mishap(page);
    await user.field('Memo text').fill('Milk');
    await expect(user.text(/^Edited/)).toBeVisible();
    await page.reload();
    await expect(user.field('Memo text')).toHaveValue('Milk');
    expect(await user.stored('todos')).toHaveLength(1);
  });
}

test('steady typing is saved every five seconds', async ({ page, user }) => {
  await user.open('/memo');
  await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
  for (const key of 'abcdefghijklm') {
    await user.field('Memo text').press(key);
    await page.clock.runFor(900);
  }
  expect(await user.stored('memos')).toMatchObject([{ body: 'abcdefghijkl' }]);
});

test('a form left open saves its own change, and keeps a day stamped in another tab', async ({
  user,
  otherTab,
}) => {
  const duty = aDuty({ label: 'Night', schedule: scheduleOf([{ type: 'dates', dates: [] }]) });
  await user.openWith({ rules: [duty] }, `/rule/form?id=${duty.id}`);
  await otherTab.open('/?date=2027-01-07');
  await otherTab.button(/^Stamp/).click();
  await otherTab.day('2027-01-20').click();
  await expect.poll(() => user.stored('rules')).not.toEqual([duty]);

  await user.button(/^Colour/).click();
  await user.radio('Teal').click();
  await user.button('Save').click();
  await expect(user.day('2027-01-20')).toHaveAccessibleName(/Night/);
  expect(await user.stored('rules')).toMatchObject([{ colour: 'teal' }]);
});

test('a break that grew while its form was open is renamed whole', async ({ page, user }) => {
  const days = ['2027-08-13', '2027-08-14'].map((date) => aCompanyHoliday({ date, name: 'Obon' }));
  const path = `/settings/company-holidays/form?id=${days[0].id}`;
  await user.openWith({ companyHolidays: [days[0]] }, path);
  await user.field('Name (optional)').fill('Summer');
  const growth = changesOf({ companyHolidays: [days[1]] });
  await page.evaluate((changes) => globalThis.dev.app.store.commit(changes), growth);
  await user.button('Save').click();
  const names = async () => (await user.stored('companyHolidays')).map(({ name }) => name);
  await expect.poll(names).toEqual(['Summer', 'Summer']);
});
