import { Pressable } from 'react-native';
import type { MapView } from '@platform/services/mapView';

export function createFakeMapView(): MapView {
  return {
    isAvailable: true,
    TileMap: ({ markers }) =>
      markers.map(({ id, label, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
      )),
  };
}
