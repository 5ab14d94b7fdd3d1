import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';
import { nativeCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('react-native-config', () => ({}));

beforeEach(jest.clearAllMocks);

test('does not start Sentry without a DSN', () => {
  Config.SENTRY_DSN = '';

  nativeCrashReporter.startReporting();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('starts Sentry without personal data or breadcrumbs', () => {
  Config.SENTRY_DSN = 'https://key@sentry.example/1';

  nativeCrashReporter.startReporting();

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: 'https://key@sentry.example/1',
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});
