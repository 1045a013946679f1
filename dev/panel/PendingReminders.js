export const PendingReminders = () => null;
