// Until the settings are read, nobody knows whether the user has opted out.
const knowsSettings = ({ status }) => status === 'ready' || status === 'notUpgraded';

// The same fault comes as a new error on each retry.
const signatureOf = (error) => `${error?.name}: ${error?.message}`;

// A browser's storage errors have no stack, and a report holds little else.
const withStack = (error) =>
  /:\d+/.test(error?.stack)
    ? error
    : Object.assign(
        new Error('Caught without a stack'),
        error instanceof Error && { name: error.name },
      );

// Gives `report(error)`, the one way out for an error that was caught. Each fault is reported once,
// and the reporter starts the first time that the settings allow it.
export function createErrorReporting(store, errorReporter) {
  const isAllowed = () => knowsSettings(store.getState()) && store.data().settings.reportErrors;
  const reported = new Set();
  const waiting = new Map();
  let started = false;

  function sendWaiting() {
    if (!knowsSettings(store.getState())) return;
    if (errorReporter.hasAddress && isAllowed()) {
      if (!started) errorReporter.start(isAllowed);
      started = true;
      for (const [signature, error] of waiting) {
        if (!reported.has(signature)) errorReporter.report(error);
        reported.add(signature);
      }
    }
    waiting.clear();
  }

  store.subscribe(sendWaiting);
  return function report(error) {
    waiting.set(signatureOf(error), withStack(error));
    sendWaiting();
  };
}
