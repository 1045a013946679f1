export const createStandInFeed = () => ({});
