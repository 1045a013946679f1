// `answer()` is 'granted' or 'denied'. `assets` lists what was added.
export function createRecordingCameraRoll(answer) {
  const assets = [];
  return {
    assets,
    async add(uri) {
      if (answer() === 'denied') return null;
      const id = `ph://stand-in-${assets.length + 1}`;
      assets.push({ id, uri });
      return id;
    },
  };
}

// A browser's file chooser needs no permission, so it could never refuse by itself.
export const withCameraAnswer = (camera, answer) => ({
  ...camera,
  take: async () => (answer() === 'denied' ? { refusal: 'cameraDenied' } : camera.take()),
  isAllowed: async () => answer() !== 'denied',
});
