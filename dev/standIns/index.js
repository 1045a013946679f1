import { Platform } from 'react-native';
import { answers } from '../answers.js';
import { openPanel } from '../panel/panelState.js';
import { createRecordingCameraRoll, withCameraAnswer } from './camera.js';
import { createStandInFeed } from './holidayFeed.js';
import { createBrowserScheduler } from './scheduler.js';

const answerTo = (name) => () => answers.getState()[name];

export function withStandIns(device) {
  const holidayFeed = createStandInFeed(answerTo('feed'));
  if (Platform.OS !== 'web') return { ...device, holidayFeed };
  return {
    ...device,
    holidayFeed,
    scheduler: createBrowserScheduler(answerTo('notifications')),
    camera: withCameraAnswer(device.camera, answerTo('camera')),
    cameraRoll: createRecordingCameraRoll(answerTo('cameraRoll')),
    openSystemSettings: openPanel,
  };
}
