import type { PlatformServices } from '@platform/services';
import { browserBuildSettings } from './buildSettings';
import { browserCrashReporter } from './crashReporter';
import { browserHaptics } from './haptics';
import { browserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';
import { browserTokenStorage } from './tokenStorage';

export const browserServices = {
  buildSettings: browserBuildSettings,
  crashReporter: browserCrashReporter,
  haptics: browserHaptics,
  photoPicker: browserPhotoPicker,
  shareSheet: browserShareSheet,
  tokenStorage: browserTokenStorage,
} satisfies Partial<PlatformServices>;
