export const createFakeScheduler = () => ({});
