import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { sortedBy } from '../utils/collections.js';
import { scaledCopy } from './scaledCopy.js';

const DENIED = { refusal: 'cameraDenied' };

const shotOf = ({ uri, width, height }) => ({
  uri,
  width,
  height,
  extension: new File(uri).extension.slice(1),
});

const shotIn = (result) => (result?.assets ? shotOf(result.assets[0]) : null);

// Android's picker makes an empty file in this folder, and the camera app writes into it.
function newestFileSince(instant) {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const written = (folder.exists ? folder.list() : []).filter(
    (file) => file.size > 0 && file.lastModified >= Date.parse(instant),
  );
  return sortedBy(written, (file) => file.lastModified).at(-1);
}

// The library has a pending result only if it could note the request down, which a killed
// process cannot. A shot is in its file either way, but a pick has no file until it is read.
async function recover({ source, openedAt }) {
  const file = newestFileSince(openedAt);
  if (file) return shotOf(file);
  return source === 'library' ? shotIn(await getPendingResultAsync()) : null;
}

export function createCamera() {
  let isUnanswered = false;

  async function shotFrom(launch, options) {
    // The library would answer "cancelled" without opening anything.
    if (isUnanswered && Platform.OS === 'android') return { refusal: 'pickerBusy' };
    isUnanswered = true;
    try {
      return { shot: shotIn(await launch({ mediaTypes: ['images'], ...options })) };
    } finally {
      isUnanswered = false;
    }
  }

  return {
    // Like `choose`, it gives `{ shot }`, which is null on cancel, or `{ refusal }`.
    async take() {
      if (!(await requestCameraPermissionsAsync()).granted) return DENIED;
      try {
        return await shotFrom(launchCameraAsync, { quality: 0.9 });
      } catch (error) {
        // Android 9 and older also ask for storage access here.
        if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED;
        throw error;
      }
    },

    // The system's picker needs no permission.
    choose: () =>
      shotFrom(launchImageLibraryAsync, {
        preferredAssetRepresentationMode: Representation.Compatible,
      }),

    isAllowed: async () => (await getCameraPermissionsAsync()).granted,
    // On iOS both pickers are part of the app, and end with it.
    recover: Platform.OS === 'android' ? recover : null,
    // Once Android has destroyed the screens behind a picker, this holds until `restartApp`.
    isUnanswered: () => isUnanswered,
    restartApp: () => reloadAppAsync('The image picker lost its activity'),
    scaledCopy,

    async discard({ uri }) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
