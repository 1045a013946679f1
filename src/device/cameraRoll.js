export const createCameraRoll = () => ({});
