export const createScheduler = () => ({});
