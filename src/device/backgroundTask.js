export const createBackgroundTask = () => ({});
