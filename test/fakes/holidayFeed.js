export const createFakeHolidayFeed = () => ({});
