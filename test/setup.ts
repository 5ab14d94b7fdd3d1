import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock has a font scale of 2, which would select the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive outside act(), as on a phone, and tests wait for them with findBy queries.
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;
const consoleErrors: unknown[][] = [];

console.error = (...values) => {
  if (!ACT_WARNING_PATTERN.test(String(values[0]))) {
    consoleErrors.push(values);
  }
};

afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});
