import { aRule } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

// page.goBack() would wait for a navigation, which is not to happen.
async function pressBrowserBack(page) {
  const devtools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
  await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test("Back and the browser's back button ask before changes are discarded", async ({
  page,
  user,
}) => {
  const question = page.getByRole('dialog', { name: 'Discard changes?' });
  await user.open();
  await user.openFromMenu('Settings');
  await user.button(/^Fixed events/).click();
  await user.button('Add rule').click();
  await user.checkbox('Mon').click();

  await user.button('Back').press('Enter');
  await expect(user.button('Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(user.button('Back')).toBeFocused();

  for (const answer of ['Keep editing', 'Discard']) {
    await expect(user.checkbox('Mon')).toBeChecked();
    await pressBrowserBack(page);
    await expect(question).toBeVisible();
    await expect(page).toHaveURL('/rule/form');
    await user.button(answer).click();
  }
  await expect(user.heading('Fixed events')).toBeVisible();
  await expect(page).toHaveURL('/rule');
  expect(await user.stored('rules')).toEqual([]);
});

test('the browser asks before it closes a tab with changes', async ({ page, user }) => {
  await user.open('/rule/form');
  await user.checkbox('Mon').click();
  await expect(user.checkbox('Mon')).toBeChecked();
  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await expect(user.checkbox('Mon')).toBeChecked();
});

test('a dialog does not outlive the screen that asked', async ({ page, user }) => {
  await user.openWith({ rules: [aRule()] }, '/rule');
  await user.button(/^Burnable/).click();
  await user.button('Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(user.button(/^Burnable/)).toBeVisible();
});

test("the browser's back button returns to Month as it was left", async ({ page, user }) => {
  await user.open();
  await user.button('Next month').click();
  await user.day('2027-02-10').dblclick();
  await expect(user.heading('February 10')).toBeVisible();
  await page.goBack();
  await expect(user.panel).toContainText('Wednesday, February 10');
});
