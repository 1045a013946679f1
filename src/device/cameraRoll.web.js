// A browser has no camera roll to add to.
export const createCameraRoll = () => null;
