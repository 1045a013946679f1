// Runs the real Sentry library, and reads what it hands to a fake `fetch`.

import { Platform } from 'react-native';
import { createErrorReporter } from '../../src/device/errorReporter.js';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const reporter = createErrorReporter('https://key@sentry.invalid/1');
const enablePromiseRejectionTracker = jest.fn();
let allowed;
let bodies;
let Sentry;

beforeAll(async () => {
  jest.useFakeTimers();
  // In development Sentry would also ask the bundler about each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  // On any other engine, Sentry would replace the global Promise.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker };
  globalThis.fetch = async (url, { body }) => {
    bodies.push(body);
    return { status: 200, headers: new Map() };
  };
  reporter.start(() => allowed);
  Sentry = await import('@sentry/react-native');
});

beforeEach(() => {
  allowed = true;
  bodies = [];
});

async function report(error) {
  await reporter.report(error);
  await jest.advanceTimersByTimeAsync(5000);
}

const sentEvents = () => bodies.map((body) => JSON.parse(body.split('\n')[2]));

test('a report gives the kind of error, its place in the code and the versions', async () => {
  const drawCell = () => new RangeError('no such day');
  await report(drawCell());

  const [event, ...others] = sentEvents();
  expect(others).toEqual([]);
  expect(event).toMatchObject({ release: 'tsukimekuri@1.2.3', tags: { system: Platform.OS } });
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('RangeError');
  expect(stacktrace.frames.at(-1).function).toBe('drawCell');
  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});

test('an unhandled rejection is reported too, without its message', async () => {
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, new URIError('Hanako'));
  await jest.advanceTimersByTimeAsync(5000);
  expect(sentEvents()[0].exception.values).toMatchObject([
    { type: 'URIError', mechanism: { type: 'onunhandledrejection' } },
  ]);
  expect(bodies[0]).not.toContain('Hanako');
});

function rewritten() {
  const error = new Error('memo:\n  at Hanako:10:30\nHanako@example');
  return Object.assign(error, { stack: error.stack, message: 'Could not save' });
}

function thrownBy(action) {
  try {
    return action('Hanako');
  } catch (error) {
    return error;
  }
}

test.each([
  ["an engine's own message", () => thrownBy(JSON.parse)],
  ['a property name', () => thrownBy((text) => null[text])],
  ['lines that look like frames', () => new Error('memo:\n  at Hanako (Hanako.js:10:30)\nend')],
  ['a message that was rewritten', rewritten],
  ['a cause', () => new Error('outer', { cause: new Error('Hanako') })],
  ['a field of the error', () => Object.assign(new Error(), { record: { name: 'Hanako' } })],
  ['a component stack', () => Object.assign(new Error(), { componentStack: 'Hanako' })],
])("a user's text in %s stays on the device", async (_, errorOf) => {
  Sentry.addBreadcrumb({ message: 'Hanako' });
  Sentry.setContext('route', { query: 'Hanako' });
  await report(errorOf());
  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toContain('Hanako');
});

test.each([['Hanako'], [{ name: 'Hanako' }], [null]])('a thrown %j is not sent', async (value) => {
  await report(value);
  expect(bodies).toEqual([]);
});

test('nothing at all is sent after an opt-out, and nothing is kept for later', async () => {
  allowed = false;
  await report(new TypeError('while off'));
  expect(bodies).toEqual([]);

  allowed = true;
  await report(new SyntaxError('while on'));
  expect(sentEvents().map(({ exception }) => exception.values[0].type)).toEqual(['SyntaxError']);
  expect(bodies[0]).not.toContain('client_report');
});
