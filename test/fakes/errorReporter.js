export const createFakeErrorReporter = () => ({});
