export const createFakeCameraRoll = () => ({});
