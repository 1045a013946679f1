export const followErrorReporting = () => () => {};
