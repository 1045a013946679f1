// Stands in for expo-image-picker on Android, after ImagePickerModule.kt and the registry of
// activity results beneath it. `android` plays the system and the user.
import { Directory, File, Paths } from './expoFileSystem.js';

const CANCELLED = { canceled: true, assets: null };

let fileCount = 0;
// What the native module holds, which a kill or a reload clears.
let native = {};
// The camera or the library on the screen, which outlives the app.
let picker = null;

function newCacheFile(content = '') {
  const file = new File(new Directory(Paths.cache, 'ImagePicker'), `${++fileCount}.jpeg`);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

const resultOf = (picture) => ({
  canceled: false,
  assets: [{ uri: newCacheFile(picture).uri, width: 3024, height: 4032 }],
});

async function launch(tempFile) {
  try {
    if (native.isPickerOpen) return CANCELLED;
    Object.assign(native, { isPickerOpen: true, tempFile });
    const picture = await new Promise((answer) => (picker = { tempFile, answer }));
    native.isPickerOpen = false;
    return picture ? resultOf(picture) : CANCELLED;
  } finally {
    tempFile?.delete();
  }
}

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };

export const requestCameraPermissionsAsync = async () => ({ granted: true });

export const launchCameraAsync = () => launch(newCacheFile());

export const launchImageLibraryAsync = () => launch(null);

export async function getPendingResultAsync() {
  const { pendingPicture } = native;
  native.pendingPicture = null;
  return pendingPicture ? resultOf(pendingPicture) : null;
}

export const android = {
  isPickerOnScreen: () => picker !== null,

  // `picture` is the photo's content as text, or null when the user backs out.
  leavePicker(picture) {
    if (picture) picker.tempFile?.write(picture);
    if (picker.isNotedDown && !native.isPickerOpen) native.pendingPicture = picture;
    picker.answer?.(picture);
    picker = null;
  },

  // The request is noted down for the next process, and its promise never settles.
  destroyActivity() {
    Object.assign(picker, { answer: null, isNotedDown: true });
  },

  killProcess() {
    if (picker) picker.answer = null;
    native = {};
  },

  // The call that was waiting is cancelled, which runs its `finally`.
  async reload() {
    if (native.tempFile?.exists) native.tempFile.delete();
    native = {};
  },
};
