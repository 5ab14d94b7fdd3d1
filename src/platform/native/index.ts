import type { PlatformServices } from '@platform/services';
import { nativeBuildSettings } from './buildSettings';
import { nativeCrashReporter } from './crashReporter';
import { nativeHaptics } from './haptics';
import { nativePhotoPicker } from './photoPicker';
import { nativeShareSheet } from './shareSheet';
import { nativeTokenStorage } from './tokenStorage';

export const nativeServices: PlatformServices = {
  buildSettings: nativeBuildSettings,
  crashReporter: nativeCrashReporter,
  haptics: nativeHaptics,
  photoPicker: nativePhotoPicker,
  shareSheet: nativeShareSheet,
  tokenStorage: nativeTokenStorage,
};
