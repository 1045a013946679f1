import { createApp } from '../../src/services/app.js';
import { createFakeDevice } from '../fakes/device.js';

const running = new Set();

// Starts the real store and services on fakes. Pass `app.device` again to restart.
export async function startTestApp(deviceParts) {
  const app = createApp(createFakeDevice(deviceParts));
  running.add(app);
  await app.start();
  return app;
}

export async function restartTestApp(app) {
  await app.store.flush();
  app.stop();
  return startTestApp(app.device);
}

export function stopTestApps() {
  running.forEach((app) => app.stop());
  running.clear();
}
