import type { Location } from '@platform/services/location';

export const browserLocation: Location = {
  async hasPermission() {
    return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
  },
  getPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 10_000 },
      ),
    ),
};
