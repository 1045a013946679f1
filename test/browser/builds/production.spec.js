import { strayModulesIn } from '../../../scripts/bundleContents.js';
import { expect, test } from '../support/fixtures.js';
import { PRODUCTION_BUILD, STAND_IN_BUILD } from '../support/sites.js';

test('the web build works from a static server, and asks no other origin for anything', async ({
  context,
  page,
  user,
}) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  page.on('websocket', (socket) => requested.push(socket.url()));
  // The service worker fetches everything, so only the page's own requests tell what it needs.
  const scripts = new Set();
  page.on('request', (request) => request.url().endsWith('.js') && scripts.add(request.url()));

  await user.open();
  await expect(user.button('Dev panel')).toBeHidden();
  await user.button(/Add garbage days/).click();
  await user.checkbox('Mon').first().click();
  await user.button('Save').click();
  await user.openFromMenu('Settings');
  await expect(user.text('Reminders need the phone app')).toBeVisible();
  await expect(user.text(/Last saved.*10:0/)).toBeVisible();

  await user.open('/day/2027-01-11');
  await expect(user.button(/^Burnable/)).toBeVisible();
  await user.button('Back').click();
  await expect(user.day('2027-01-18')).toHaveAccessibleName(/Burnable/);

  await user.openFromMenu('Settings');
  await user.button('About').click();
  const loadedBefore = scripts.size;
  await user.button('Open-source licences').click();
  await expect(user.button(/^@babel\/runtime/)).toBeVisible();
  expect(scripts.size).toBeGreaterThan(loadedBefore);

  const origins = new Set(requested.map((url) => new URL(url).origin));
  expect([...origins]).toEqual([PRODUCTION_BUILD.origin]);
});

test('Month is first drawn with all its fonts', async ({ page, user }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (!document.querySelector('[role=main]')) return;
      globalThis.fontsAtFirst ??= [...document.fonts].map(({ status }) => status);
    }).observe(document, { childList: true, subtree: true });
  });
  await user.open();
  expect(await page.evaluate(() => globalThis.fontsAtFirst)).toEqual(Array(5).fill('loaded'));
});

test('its bundles hold no development code, which the same check finds in the other build', () => {
  expect(strayModulesIn(PRODUCTION_BUILD.folder)).toEqual([]);
  expect(strayModulesIn(STAND_IN_BUILD.folder)).toContain('dev/sampleHousehold.js');
});
