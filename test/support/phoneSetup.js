import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { stopTestApps } from './testApp.js';

// Babel would write this into the router, which Jest loads as it is.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's own mock, which the router's test library installs, lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// The preset's own is twice as wide as a phone, with text at twice the usual size.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

let complaints;

// Every test fails on an error or a warning in the console.
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => {
  stopTestApps();
  expect(complaints).toEqual([]);
});
