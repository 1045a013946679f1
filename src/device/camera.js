import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { scaledCopy } from './scaledCopy.js';

function shotIn(result) {
  if (!result?.assets) return null;
  const [{ uri, width, height }] = result.assets;
  return { uri, width, height, extension: new File(uri).extension.slice(1) };
}

export const createCamera = () => ({
  // Gives `{ shot }`, which is null on cancel, or `{ refusal }`.
  async take() {
    const denied = { refusal: 'cameraDenied' };
    if (!(await requestCameraPermissionsAsync()).granted) return denied;
    try {
      return { shot: shotIn(await launchCameraAsync({ mediaTypes: ['images'], quality: 0.9 })) };
    } catch (error) {
      // Android 9 and older also ask for storage access here.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return denied;
      throw error;
    }
  },

  // The shot that came back after Android had ended the app behind the camera, if any.
  recover: async () => shotIn(await getPendingResultAsync()),
  scaledCopy,

  async discard({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
});
