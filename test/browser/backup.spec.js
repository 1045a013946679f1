import { readFile } from 'node:fs/promises';
import { addDays } from '../../src/utils/dates.js';
import { aBirthday, aLeaveDay, aPhoto, aRule, aTodo } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const BACKUP = '/settings/backup';
const DAY = '/day/2027-01-07';
const FORMAT_1 = 'test/fixtures/format-1';

const pressFor = async (event, button) =>
  (await Promise.all([button.page().waitForEvent(event), button.click()]))[0];

const giveFile = async (button, file) => (await pressFor('filechooser', button)).setFiles(file);

async function download(button) {
  const file = await pressFor('download', button);
  return { name: file.suggestedFilename(), buffer: await readFile(await file.path()) };
}

const asZip = (buffer) => ({ name: 'backup.zip', mimeType: 'application/zip', buffer });

async function clearSiteData(page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
}

test('backs up, wipes and restores, photo and all', async ({ user, page }) => {
  await user.openWith({ rules: [aRule()] }, DAY);
  await giveFile(user.button('Take photo'), `${FORMAT_1}/photos/sunrise.jpg`);
  await expect(user.text('Photos · 1 of 3')).toBeVisible();

  await user.restart(BACKUP);
  await expect(user.text('None yet')).toBeVisible();
  const { name, buffer } = await download(user.button('Create backup'));
  await expect(user.text(`Check that ${name} arrived`)).toBeVisible();
  await expect(user.text(/^Today$/)).toBeVisible();

  await clearSiteData(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await user.open(BACKUP);
  await expect(user.button('Choose file')).toBeInViewport({ ratio: 1 });
  await giveFile(user.button('Choose file'), asZip(buffer));
  await expect(page.getByLabel('Fixed events: 0 now, 1 in the backup')).toBeVisible();
  await expect(page.getByLabel('Photos: 0 now, 1 in the backup')).toBeVisible();
  await expect(user.text('Working days')).toBeHidden();
  await user.button('Restore').click();
  await expect(user.toast).toHaveText('Backup restored');

  await user.open(DAY);
  await expect(user.text('Burnable')).toBeVisible();
  await expect(page.locator('img:visible')).toHaveJSProperty('naturalWidth', 48);
});

test('refuses a cut-off file, and replaces nothing until asked to', async ({ user, page }) => {
  const whole = await readFile(`${FORMAT_1}/backup.zip`);
  await user.openWith({ todos: [aTodo({ text: 'Mine' })] }, BACKUP);
  await giveFile(user.button('Choose file'), asZip(whole.subarray(0, 1000)));
  await expect(page.getByRole('alert')).toContainText('This file is incomplete');

  await giveFile(user.button('Choose file'), asZip(whole));
  await expect(page.getByLabel('To-dos: 1 now, 2 in the backup')).toBeVisible();
  await user.button('Cancel').click();
  await giveFile(user.button('Choose file'), asZip(whole));
  await expect(user.heading('Restore a backup')).toBeVisible();
  await user.button('Back').click();
  expect(await user.stored('todos')).toMatchObject([{ text: 'Mine' }]);

  await giveFile(user.button('Choose file'), asZip(whole));
  await user.button('Restore').dblclick();
  await expect(user.toast).toHaveText('復元しました');
  await user.open('/todo');
  await expect(page.getByRole('checkbox', { name: /Renew pass/ }).first()).toBeVisible();
  expect(await user.stored('todos')).toHaveLength(2);
});

test('a restore over records offers a backup first, and can be undone later', async ({ user }) => {
  await user.openWith({ todos: [aTodo({ text: 'Mine' })] }, DAY);
  await giveFile(user.button('Take photo'), `${FORMAT_1}/photos/sunrise.jpg`);
  await expect.poll(() => user.stored('photos')).toHaveLength(1);
  await user.restart(BACKUP);
  await giveFile(user.button('Choose file'), `${FORMAT_1}/backup.zip`);
  expect((await download(user.button('Create backup'))).name).toMatch(/\.zip$/);
  await user.button('Restore').click();
  await expect(user.toast).toHaveText('復元しました');

  await user.restart();
  await user.button('元に戻す').click();
  await expect(user.toast).toHaveText('Restore undone');
  await user.open(DAY);
  expect(await user.stored('todos')).toMatchObject([{ text: 'Mine' }]);
  await expect(user.toast.page().locator('img:visible')).toHaveJSProperty('naturalWidth', 48);
});

test('shows progress and takes Cancel while photos are being read', async ({ user, page }) => {
  const photos = Array.from({ length: 1500 }, (_, day) =>
    aPhoto({ date: addDays('2020-01-01', day) }),
  );
  await user.openWith({ photos }, BACKUP);
  // Like a phone's file calls, these keep the thread and never let the page run.
  await page.evaluate(() => {
    const { photoFiles } = globalThis.dev.app.device;
    photoFiles.size = async () => 1000;
    photoFiles.read = async () => {
      for (const start = Date.now(); Date.now() - start < 20;);
      return new Uint8Array(1000);
    };
  });

  await user.button('Create backup').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await user.button('Cancel').click();
  await expect(user.button('Create backup')).toBeVisible();
  await expect(user.text('None yet')).toBeVisible();

  await page.getByRole('switch', { name: 'Include photos' }).click();
  expect((await download(user.button('Create backup'))).name).toMatch(/-no-photos\.zip$/);
});

test('exports the calendar and a year of leave', async ({ user, page }) => {
  const leave = ['2025-08-12', '2027-01-18'].map((date) => aLeaveDay({ date, note: '=帰省' }));
  await user.openWith({ rules: [aRule()], birthdays: [aBirthday()], leave }, '/settings/export');

  await user.button(/Include.*Everything/).click();
  await page.getByRole('switch', { name: 'Birthdays' }).click();
  await user.button('Done').click();
  await expect(user.button(/Include.*2 of 3/)).toBeVisible();
  const calendar = await download(user.button('Export calendar'));
  expect(calendar.name).toBe('tsukimekuri-2027-01-07.ics');
  expect(String(calendar.buffer)).toContain('RRULE:FREQ=WEEKLY;BYDAY=MO,TH\r\nSUMMARY:Burnable');
  expect(String(calendar.buffer)).not.toContain('Hana');

  await user.button(/Fiscal year.*FY2026/).click();
  await user.radio(/FY2025/).click();
  const { name, buffer } = await download(user.button('Export leave'));
  await expect(user.toast).toHaveText(`File made: ${name}`);
  expect(String(buffer)).toBe(
    `\uFEFFDate,Weekday,Length,Days,Note\r\n2025-08-12,Tue,Full day,1,"'=帰省"\r\n`,
  );
});
