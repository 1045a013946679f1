import preset from 'jest-expo/jest-preset.js';
import { availableParallelism } from 'node:os';

process.env.TZ = 'Asia/Tokyo';

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{device,screens}/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  // As on a phone, the package's source is used. Its CommonJS build loses some worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // The router ships compiled, and compiling it again would be a fifth of a cold run.
  transformIgnorePatterns: [...preset.transformIgnorePatterns, '/expo-router/build/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
});

export default {
  // Left to itself, Jest would use one of two cores.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      testEnvironment: '<rootDir>/test/support/zoneEnvironment.cjs',
      setupFilesAfterEnv: ['<rootDir>/test/support/unitSetup.js'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
