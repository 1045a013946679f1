import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A message that was rewritten stays in the stack as it first was, where its lines pass for frames.
const isInCode = ({ filename, lineno }) => lineno > 0 && /\.(js|bundle|jsbundle)$/.test(filename);

// Engines and libraries quote their input in error messages, so no message is ever reported.
// It is cut from the stack too, where its further lines would be read as frames.
const withholdMessages = {
  name: 'WithholdMessages',
  preprocessEvent(event, { originalException: error }, client) {
    const { type = 'generic', handled } = event.exception?.values.at(-1)?.mechanism ?? {};
    const stack = typeof error?.stack === 'string' ? error.stack.replace(error.message, '') : '';
    const frames = client.getOptions().stackParser(stack).filter(isInCode);
    event.exception = {
      values: [{ type: error?.name, mechanism: { type, handled }, stacktrace: { frames } }],
    };
  },
};

// Whatever else Sentry gathers, now or after an upgrade, stays on the device.
const REPORTED_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'sdk',
  'debug_meta',
  'exception',
];

const reportOf = (event) => ({
  ...Object.fromEntries(REPORTED_FIELDS.map((field) => [field, event[field]])),
  tags: { system: Platform.OS, systemVersion: Platform.Version },
});

// A thrown value that is not an Error has no stack, and could be anything of the user's.
const hasStack = (event) => event.exception.values[0].stacktrace.frames.length > 0;

// Reports uncaught errors from here on, and returns the function that reports a caught one.
export function startSentry(dsn, isAllowed) {
  init({
    dsn,
    release: `tsukimekuri@${Constants.expoConfig.version}`,
    // Native crashes, sessions and client reports would all bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: [withholdMessages],
    beforeSend: (event) => (isAllowed() && hasStack(event) ? reportOf(event) : null),
  });
  return captureException;
}
