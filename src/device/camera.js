export const createCamera = () => ({});
