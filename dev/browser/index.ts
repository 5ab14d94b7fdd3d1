import type { PlatformServices } from '@platform/services';
import { fakePaymentSheet } from '../payment/fakePaymentSheet';
import { browserBackgroundRefresh } from './backgroundRefresh';
import { browserBuildSettings } from './buildSettings';
import { browserCrashReporter } from './crashReporter';
import { browserHaptics } from './haptics';
import { browserLocalNotifications } from './localNotifications';
import { browserLocation } from './location';
import { browserMapView } from './mapView';
import { browserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';
import { browserTokenStorage } from './tokenStorage';

export const browserServices: PlatformServices = {
  backgroundRefresh: browserBackgroundRefresh,
  buildSettings: browserBuildSettings,
  crashReporter: browserCrashReporter,
  haptics: browserHaptics,
  localNotifications: browserLocalNotifications,
  location: browserLocation,
  mapView: browserMapView,
  paymentSheet: fakePaymentSheet,
  photoPicker: browserPhotoPicker,
  shareSheet: browserShareSheet,
  tokenStorage: browserTokenStorage,
};
