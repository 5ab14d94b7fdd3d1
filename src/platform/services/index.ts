import type { BuildSettings } from './buildSettings';
import type { CrashReporter } from './crashReporter';
import type { Haptics } from './haptics';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { TokenStorage } from './tokenStorage';

/** What the app needs from the device. An entry point hands in the implementations. */
export type PlatformServices = {
  buildSettings: BuildSettings;
  crashReporter: CrashReporter;
  haptics: Haptics;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
};
