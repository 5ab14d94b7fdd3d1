import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Location, PositionResult } from '../services/location';

const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 60_000 };

// Android lets the user grant only the approximate location, which is enough for a search.
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

function readPosition(): Promise<PositionResult> {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      () => resolve({ status: 'unavailable' }),
      POSITION_OPTIONS,
    ),
  );
}

export const nativeLocation: Location = {
  async hasPermission() {
    return Object.values(await checkMultiple(LOCATION_PERMISSIONS)).includes(RESULTS.GRANTED);
  },
  async getPosition() {
    const statuses = Object.values(await requestMultiple(LOCATION_PERMISSIONS));
    return statuses.includes(RESULTS.GRANTED) ? readPosition() : { status: 'denied' };
  },
};
