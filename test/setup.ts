import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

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

configure({ asyncUtilTimeout: 15_000 });

declare global {
  var IS_REACT_ACT_ENVIRONMENT: boolean | undefined;
}

// Responses arrive outside act(), as on a phone. Tests wait for their effect with findBy queries.
notifyManager.setNotifyFunction(notifyObserver => {
  const isActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  notifyObserver();
  globalThis.IS_REACT_ACT_ENVIRONMENT = isActEnvironment;
});
