import { expect, test } from './support/fixtures.js';

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${moves ? 'rises' : 'just appears'}`, async ({
    page,
    user,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await user.open();
    await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
    await user.button('Menu').click();
    await expect(user.button('Close')).toBeFocused();

    const heights = new Set();
    for (const milliseconds of [50, 30, 500]) {
      await page.clock.runFor(milliseconds);
      heights.add((await user.button('Close').boundingBox()).y);
    }
    expect(heights.size).toBe(moves ? 3 : 1);
  });
}
