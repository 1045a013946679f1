export const createPhotoFiles = () => ({});
