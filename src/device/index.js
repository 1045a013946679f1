// Imports without an extension may have a `.web.js` twin: a real browser implementation,
// or one which says that the feature is unavailable.
import { createBackgroundTask } from './backgroundTask';
import { createCamera } from './camera';
import { createCameraRoll } from './cameraRoll';
import { createErrorReporter } from './errorReporter';
import { createFiles } from './files';
import { createHolidayFeed } from './holidayFeed';
import { createPhotoFiles } from './photoFiles';
import { createPrinter } from './printer';
import { createScheduler } from './scheduler';
import { createStorage } from './storage';
import { system } from './system.js';
import { createWidget } from './widget';

export const createDevice = () => ({
  ...system,
  storage: createStorage(),
  scheduler: createScheduler(),
  widget: createWidget(),
  backgroundTask: createBackgroundTask(),
  holidayFeed: createHolidayFeed(process.env.EXPO_PUBLIC_HOLIDAY_FEED_URL),
  errorReporter: createErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  camera: createCamera(),
  cameraRoll: createCameraRoll(),
  photoFiles: createPhotoFiles(),
  files: createFiles(),
  printer: createPrinter(),
});
