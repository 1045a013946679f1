import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { scaledCopy } from './scaledCopy.js';

const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'image/avif': 'avif',
  'image/heic': 'heic',
};

// Nothing may be awaited before the launch: a browser opens its chooser only during the tap.
async function shotFrom(launch) {
  // The picker rejects a file that is no image, and gives a damaged one no width.
  const result = await launch({ mediaTypes: ['images'] }).catch(() => null);
  if (result?.canceled) return { shot: null };
  const { uri, width, height, mimeType } = result?.assets[0] ?? {};
  const extension = EXTENSIONS[mimeType];
  if (extension && width > 0) return { shot: { uri, width, height, extension } };
  URL.revokeObjectURL(uri);
  return { refusal: 'notAnImage' };
}

export const createCamera = () => ({
  take: () => shotFrom(launchCameraAsync),
  choose: () => shotFrom(launchImageLibraryAsync),
  // A file chooser needs no permission.
  isAllowed: async () => true,
  // A page that has closed never hears from its chooser again.
  recover: null,
  scaledCopy,
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
});
