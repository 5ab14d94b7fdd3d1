import type { PlatformServices } from '@platform/services';
import { createFakeBackgroundRefresh } from './backgroundRefresh';
import { createFakeBuildSettings } from './buildSettings';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeHaptics } from './haptics';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeLocation } from './location';
import { createFakeMapView } from './mapView';
import { createFakePaymentSheet } from './paymentSheet';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeShareSheet } from './shareSheet';
import { createFakeTokenStorage } from './tokenStorage';

export function createFakePlatformServices() {
  return {
    backgroundRefresh: createFakeBackgroundRefresh(),
    buildSettings: createFakeBuildSettings(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    localNotifications: createFakeLocalNotifications(),
    location: createFakeLocation(),
    mapView: createFakeMapView(),
    paymentSheet: createFakePaymentSheet(),
    photoPicker: createFakePhotoPicker(),
    shareSheet: createFakeShareSheet(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies PlatformServices;
}
