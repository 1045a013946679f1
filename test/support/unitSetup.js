import fc from 'fast-check';
import { stopTestApps } from './testApp.js';

fc.configureGlobal({ seed: 20270107 });

afterEach(() => {
  stopTestApps();
  jest.useRealTimers();
  setTimeZone('Asia/Tokyo');
});
