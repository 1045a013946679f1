export function createFakeLifecycle() {
  const foreground = new Set();
  const background = new Set();
  const subscribeTo = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    onForeground: subscribeTo(foreground),
    onBackground: subscribeTo(background),
    comeToForeground: () => foreground.forEach((listener) => listener()),
    goToBackground: () => background.forEach((listener) => listener()),
  };
}
