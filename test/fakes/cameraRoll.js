import { createRecordingCameraRoll } from '../../dev/standIns/camera.js';

// Set `answer` to 'granted', 'denied' or 'failed'. `assets` lists what was added.
export function createFakeCameraRoll() {
  const recording = createRecordingCameraRoll(() => cameraRoll.answer);
  const cameraRoll = {
    answer: 'granted',
    assets: recording.assets,
    async add(uri) {
      if (!/^file:.+\.\w+$/.test(uri)) throw new Error('Expected a local file with an extension');
      if (cameraRoll.answer === 'failed') throw new Error('The asset could not be created');
      return recording.add(uri);
    },
  };
  return cameraRoll;
}
