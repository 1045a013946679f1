import { ROUTE_RECORDS, ROUTES } from '../../support/routes.js';
import { expect, test } from '../support/fixtures.js';

// In development, Reanimated warns whenever motion is reduced.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

// React and its libraries warn only in development, so no build can show this.
test('npm run dev shows every route and a sheet with nothing in the console', async ({ user }) => {
  // The first request waits for the bundler.
  test.slow();
  await user.openWith(ROUTE_RECORDS);
  for (const route of ROUTES) await user.visit(route);

  await user.button('Back').click();
  await user.button('January 2027').click();
  await user.turnWheels({ Month: 'Feb' });
  await expect(user.heading('February 2027')).toBeVisible();
});
