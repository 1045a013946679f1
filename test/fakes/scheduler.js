import { createRecordingScheduler } from '../../dev/standIns/recordingScheduler.js';

// A phone that has already allowed notifications, unless `permission` says otherwise.
export const createFakeScheduler = (options) =>
  createRecordingScheduler({ permission: 'granted', ...options });
