import { createRecordingWidget } from '../../dev/standIns/recordingWidget.js';
import { createFakeBackgroundTask } from './backgroundTask.js';
import { createFakeCamera } from './camera.js';
import { createFakeCameraRoll } from './cameraRoll.js';
import { createFakeErrorReporter } from './errorReporter.js';
import { createFakeFiles } from './files.js';
import { createFakeHolidayFeed } from './holidayFeed.js';
import { createFakeLifecycle } from './lifecycle.js';
import { createFakePhotoFiles } from './photoFiles.js';
import { createFakePrinter } from './printer.js';
import { createFakeScheduler } from './scheduler.js';
import { createFakeStorage } from './storage.js';

export function createFakeDevice(parts) {
  let idCount = 0;
  return {
    newId: () => `id-${String(++idCount).padStart(6, '0')}`,
    language: () => 'en',
    setPageLanguage: () => {},
    reload: async () => {},
    lifecycle: createFakeLifecycle(),
    hapticTick: () => {},
    openSystemSettings: () => {},
    storage: createFakeStorage(),
    scheduler: createFakeScheduler(),
    widget: createRecordingWidget(),
    backgroundTask: createFakeBackgroundTask(),
    holidayFeed: createFakeHolidayFeed(),
    errorReporter: createFakeErrorReporter(),
    camera: createFakeCamera(),
    cameraRoll: createFakeCameraRoll(),
    photoFiles: createFakePhotoFiles(),
    files: createFakeFiles(),
    printer: createFakePrinter(),
    ...parts,
  };
}
