const PLATFORMS = ['ios', 'android'];

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/app'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The source that Metro bundles. In the CommonJS build, Babel misses some of the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    // Timers then fire only inside act(), while a test waits.
    fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  })),
};
