// `sent` holds the errors that would have left the device.
export function createFakeErrorReporter({ hasAddress = true } = {}) {
  let isAllowed = null;
  const reporter = {
    hasAddress,
    sent: [],
    isStarted: () => isAllowed !== null,

    start(gate) {
      if (!hasAddress) throw new Error('Sentry was started without a DSN');
      isAllowed = gate;
    },

    async report(error) {
      if (isAllowed?.()) reporter.sent.push(error);
    },
  };
  return reporter;
}
