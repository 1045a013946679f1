export function createErrorReporter(dsn) {
  let capturing = null;
  return {
    hasAddress: Boolean(dsn),

    // Call it once. `isAllowed` is asked before each report leaves.
    start(isAllowed) {
      capturing = import('./sentry.js')
        .then(({ startSentry }) => startSentry(dsn, isAllowed))
        // A browser that is offline cannot load Sentry, and the app is none the worse.
        .catch(() => null);
    },

    report: async (error) => (await capturing)?.(error),
  };
}
