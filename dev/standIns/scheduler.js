export const createBrowserScheduler = () => ({});
