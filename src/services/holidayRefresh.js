export const followHolidayFeed = () => () => {};
