import fc from 'fast-check';
import { becomeLikeHermes } from './likeHermes.js';
import { stopTestApps } from './testApp.js';

// Only the holiday feed's server runs on Node.
if (!/unit[\\/]server[\\/]/.test(expect.getState().testPath)) becomeLikeHermes();

fc.configureGlobal({ seed: 20270107 });

afterEach(() => {
  stopTestApps();
  jest.useRealTimers();
  setTimeZone('Asia/Tokyo');
});
