import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';
import type { CrashReporter } from '../services/crashReporter';

export const nativeCrashReporter: CrashReporter = {
  startReporting() {
    if (Config.SENTRY_DSN) {
      // Breadcrumbs record URLs and tapped labels, which can contain names and emails.
      Sentry.init({ dsn: Config.SENTRY_DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });
    }
  },
  reportError(error) {
    Sentry.captureException(error);
  },
};
