export const createErrorReporter = () => ({});
