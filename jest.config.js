// Workers inherit this, so formatted times are the same on every machine.
process.env.TZ = 'Europe/London';

const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@sentry',
  '@stripe',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test'],
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', './test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // A request's timeout timer outlives a test that leaves it pending.
  forceExit: true,
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};
