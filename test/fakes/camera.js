export const createFakeCamera = () => ({});
