export const createHolidayFeed = () => ({});
