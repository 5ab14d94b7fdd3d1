export type CrashReporter = {
  startReporting(): void;
  reportError(error: unknown): void;
};
