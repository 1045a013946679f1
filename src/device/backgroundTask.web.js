// A browser wakes no closed page.
export const createBackgroundTask = () => ({ onWake: () => {}, register: async () => {} });
