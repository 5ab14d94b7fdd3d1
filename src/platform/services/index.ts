import type { BackgroundRefresh } from './backgroundRefresh';
import type { BuildSettings } from './buildSettings';
import type { CrashReporter } from './crashReporter';
import type { Haptics } from './haptics';
import type { LocalNotifications } from './localNotifications';
import type { Location } from './location';
import type { MapView } from './mapView';
import type { PaymentSheet } from './paymentSheet';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { TokenStorage } from './tokenStorage';

/** What the app needs from the device. An entry point hands in the implementations. */
export type PlatformServices = {
  backgroundRefresh: BackgroundRefresh;
  buildSettings: BuildSettings;
  crashReporter: CrashReporter;
  haptics: Haptics;
  localNotifications: LocalNotifications;
  location: Location;
  mapView: MapView;
  paymentSheet: PaymentSheet;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
};
