import { Platform } from 'react-native';
import { answers } from '../answers.js';
import { openPanel } from '../panel/panelState.js';
import { createRecordingCameraRoll, withCameraAnswer } from './camera.js';
import { createStandInFeed } from './holidayFeed.js';
import { createRecordingWidget } from './recordingWidget.js';
import { createBrowserScheduler } from './scheduler.js';

const answerTo = (name) => () => answers.getState()[name];

// Changing the camera's answer is like coming back from the system's settings.
const withCameraSettings = (lifecycle) => ({
  ...lifecycle,
  onForeground(listener) {
    const stops = [
      lifecycle.onForeground(listener),
      answers.subscribe((now, before) => now.camera !== before.camera && listener()),
    ];
    return () => stops.forEach((stop) => stop());
  },
});

export function withStandIns(device) {
  const holidayFeed = createStandInFeed(answerTo('feed'));
  if (Platform.OS !== 'web') return { ...device, holidayFeed };
  return {
    ...device,
    holidayFeed,
    scheduler: createBrowserScheduler(answerTo('notifications')),
    widget: createRecordingWidget(),
    camera: withCameraAnswer(device.camera, answerTo('camera')),
    cameraRoll: createRecordingCameraRoll(answerTo('cameraRoll')),
    lifecycle: withCameraSettings(device.lifecycle),
    openSystemSettings: openPanel,
  };
}
