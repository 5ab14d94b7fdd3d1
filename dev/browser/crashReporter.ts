import type { CrashReporter } from '@platform/services/crashReporter';

export const browserCrashReporter: CrashReporter = {
  startReporting: () => {},
  reportError: error => console.error(error),
};
