export const followReminders = () => () => {};
