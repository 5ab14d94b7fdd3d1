import { render } from '@testing-library/react-native';
import { findMapPack } from '@domain/mapPacks';
import { nativeMapView } from './mapView';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: () => '/Cornerflag.app' },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  LocalTile: jest.fn(),
  Marker: jest.fn(),
}));

const MONTEVIDEO = { lat: -34.9, lng: -56.19 };

test('reads tiles from the app bundle by absolute path on iOS', async () => {
  await render(
    <nativeMapView.TileMap
      pack={findMapPack(MONTEVIDEO)!}
      isDark
      center={MONTEVIDEO}
      zoom={12}
      markers={[]}
    />,
  );

  expect(jest.requireMock('react-native-maps').LocalTile.mock.lastCall[0]).toEqual({
    pathTemplate: '/Cornerflag.app/map-tiles/montevideo/dark/{z}/{x}-{y}.png',
    tileSize: 256,
    useAssets: false,
  });
});

test.each([
  ['', false],
  ['maps-key', true],
])('with the Maps key "%s", isAvailable is %s on Android', (mapsKey, expected) => {
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ GOOGLE_MAPS_API_KEY: mapsKey }));
  jest.replaceProperty(require('react-native').Platform, 'OS', 'android');

  expect(require('./mapView').nativeMapView.isAvailable).toBe(expected);
});
