import { Platform } from 'react-native';

const ANDROID_11 = 30;

// From Android 11 adding a photo takes no permission, and asking would prompt for storage access.
const needsPermission = () => Platform.OS !== 'android' || Platform.Version < ANDROID_11;

export const createCameraRoll = () => ({
  // Gives the new asset's id, or null without permission. The access is add-only.
  async add(uri) {
    const { Asset, requestPermissionsAsync } = await import('expo-media-library');
    if (needsPermission() && !(await requestPermissionsAsync(true)).granted) return null;
    return (await Asset.create(uri)).id;
  },
});
