import { nativeLocation } from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { requestMultiple } = jest.requireMock('react-native-permissions');
const { getCurrentPosition } = jest.requireMock<{ getCurrentPosition: jest.Mock }>(
  '@react-native-community/geolocation',
);

test('returns the coordinates once the permission is granted', async () => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 51.5, longitude: -0.1 } }),
  );

  expect(await nativeLocation.getPosition()).toEqual({
    status: 'found',
    coordinates: { lat: 51.5, lng: -0.1 },
  });
});

test('reports a blocked permission as denied', async () => {
  requestMultiple.mockResolvedValueOnce({ 'ios.permission.LOCATION_WHEN_IN_USE': 'blocked' });

  expect(await nativeLocation.getPosition()).toEqual({ status: 'denied' });
});

test('reports a position error as unavailable', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3 }));

  expect(await nativeLocation.getPosition()).toEqual({ status: 'unavailable' });
});
