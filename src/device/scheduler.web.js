// A browser cannot ring once its page is closed, so reminders need the phone app.
export const createScheduler = () => ({
  permission: async () => 'unavailable',
  cancelAll: async () => {},
  pending: async () => [],
  onTap: () => () => {},
});
