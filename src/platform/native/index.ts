import type { PlatformServices } from '@platform/services';
import { nativeBackgroundRefresh } from './backgroundRefresh';
import { nativeBuildSettings } from './buildSettings';
import { nativeCrashReporter } from './crashReporter';
import { nativeHaptics } from './haptics';
import { nativeLocalNotifications } from './localNotifications';
import { nativeLocation } from './location';
import { nativeMapView } from './mapView';
import { nativePaymentSheet } from './paymentSheet';
import { nativePhotoPicker } from './photoPicker';
import { nativeShareSheet } from './shareSheet';
import { nativeTokenStorage } from './tokenStorage';

export const nativeServices: PlatformServices = {
  backgroundRefresh: nativeBackgroundRefresh,
  buildSettings: nativeBuildSettings,
  crashReporter: nativeCrashReporter,
  haptics: nativeHaptics,
  localNotifications: nativeLocalNotifications,
  location: nativeLocation,
  mapView: nativeMapView,
  paymentSheet: nativePaymentSheet,
  photoPicker: nativePhotoPicker,
  shareSheet: nativeShareSheet,
  tokenStorage: nativeTokenStorage,
};
