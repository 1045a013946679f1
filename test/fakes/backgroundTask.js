export const createFakeBackgroundTask = () => ({});
