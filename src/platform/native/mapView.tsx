import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Platform, Settings, StyleSheet, useWindowDimensions } from 'react-native';
import Config from 'react-native-config';
import NativeMap, { LocalTile, Marker } from 'react-native-maps';
import { buildTilePathTemplate, TILE_SIZE } from '@domain/mapPacks';
import type { MapView, TileMapProps } from '../services/mapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// A region this flat is fitted to the map by its width, whatever the map's height.
const REGION_ASPECT_RATIO = 10;
const isAndroid = Platform.OS === 'android';

// iOS reads tiles by absolute path, so AppDelegate registers the app bundle's path as a user default.
const iosBundlePath: unknown = isAndroid ? null : Settings.get('bundlePath');

function TileMap({ pack, isDark, center, zoom, markers, onPress }: TileMapProps): ReactNode {
  const mapRef = useRef<NativeMap>(null);
  const { width } = useWindowDimensions();
  const pathTemplate = buildTilePathTemplate(pack, isDark);
  const region = useMemo(() => {
    const longitudeDelta = (360 * width) / (TILE_SIZE * 2 ** zoom);
    const latitudeDelta = longitudeDelta / REGION_ASPECT_RATIO;
    return { latitude: center.lat, longitude: center.lng, latitudeDelta, longitudeDelta };
  }, [center.lat, center.lng, width, zoom]);
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  return (
    <NativeMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapType={isAndroid ? 'none' : 'mutedStandard'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // LocalTile does not scale the tiles of another zoom level.
      minZoomLevel={pack.minZoom}
      maxZoomLevel={pack.maxZoom}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <LocalTile
        key={pathTemplate}
        pathTemplate={isAndroid ? pathTemplate : `${iosBundlePath}/${pathTemplate}`}
        tileSize={TILE_SIZE}
        useAssets={isAndroid}
      />
      {markers.map(marker => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.coordinates.lat, longitude: marker.coordinates.lng }}
          anchor={CENTER_ANCHOR}
          zIndex={Number(marker.isSelected)}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </NativeMap>
  );
}

export const nativeMapView: MapView = {
  // Android's map crashes without a key, even over local tiles.
  isAvailable: Boolean(isAndroid ? Config.GOOGLE_MAPS_API_KEY : iosBundlePath),
  TileMap,
};
