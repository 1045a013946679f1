export const DeliveredReminders = () => null;
