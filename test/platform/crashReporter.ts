import type { CrashReporter } from '@platform/services/crashReporter';

export function createFakeCrashReporter(): jest.Mocked<CrashReporter> {
  return { startReporting: jest.fn(), reportError: jest.fn() };
}
