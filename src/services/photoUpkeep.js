export const followPhotoFiles = () => () => {};
