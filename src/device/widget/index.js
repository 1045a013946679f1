// A browser has no home screen. Each phone has a file of its own beside this one.
export const createWidget = () => null;
