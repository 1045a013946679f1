// Builds the web app twice for the release tests: plain, and with a feed and Sentry on loopback.

import { execSync } from 'node:child_process';
import { renameSync, rmSync } from 'node:fs';
import { RELEASES } from '../test/browser/support/sites.js';

for (const { folder, settings } of Object.values(RELEASES)) {
  execSync('npm run -s build', { stdio: 'inherit', env: { ...process.env, ...settings } });
  rmSync(folder, { recursive: true, force: true });
  renameSync('dist/web', folder);
}
