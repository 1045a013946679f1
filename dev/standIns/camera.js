export const createRecordingCameraRoll = () => ({});
export const withCameraAnswer = (camera) => camera;
