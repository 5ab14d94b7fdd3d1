import type { PlatformServices } from '@platform/services';
import { nativeBackgroundRefresh } from './backgroundRefresh';
import { nativeBuildSettings } from './buildSettings';
import { nativeCrashReporter } from './crashReporter';
import { nativeHaptics } from './haptics';
import { nativeLocalNotifications } from './localNotifications';
import { nativePhotoPicker } from './photoPicker';
import { nativeShareSheet } from './shareSheet';
import { nativeTokenStorage } from './tokenStorage';

export const nativeServices: PlatformServices = {
  backgroundRefresh: nativeBackgroundRefresh,
  buildSettings: nativeBuildSettings,
  crashReporter: nativeCrashReporter,
  haptics: nativeHaptics,
  localNotifications: nativeLocalNotifications,
  photoPicker: nativePhotoPicker,
  shareSheet: nativeShareSheet,
  tokenStorage: nativeTokenStorage,
};
