export const createCameraRoll = () => ({
  // Gives the new asset's id, or null without permission. The access is add-only.
  async add(uri) {
    const { Asset, requestPermissionsAsync } = await import('expo-media-library');
    if (!(await requestPermissionsAsync(true)).granted) return null;
    return (await Asset.create(uri)).id;
  },
});
