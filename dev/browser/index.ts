import type { PlatformServices } from '@platform/services';
import { browserBackgroundRefresh } from './backgroundRefresh';
import { browserBuildSettings } from './buildSettings';
import { browserCrashReporter } from './crashReporter';
import { browserHaptics } from './haptics';
import { browserLocalNotifications } from './localNotifications';
import { browserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';
import { browserTokenStorage } from './tokenStorage';

export const browserServices = {
  backgroundRefresh: browserBackgroundRefresh,
  buildSettings: browserBuildSettings,
  crashReporter: browserCrashReporter,
  haptics: browserHaptics,
  localNotifications: browserLocalNotifications,
  photoPicker: browserPhotoPicker,
  shareSheet: browserShareSheet,
  tokenStorage: browserTokenStorage,
} satisfies Partial<PlatformServices>;
