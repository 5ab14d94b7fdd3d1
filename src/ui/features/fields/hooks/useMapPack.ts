import { type Coordinates, findMapPack, type MapPack } from '@domain/mapPacks';
import { usePlatform } from '@ui/shared/hooks/usePlatform';

/** Returns the tile pack for the coordinates, or undefined if this build can show no map there. */
export function useMapPack(coordinates: Coordinates | undefined): MapPack | undefined {
  const { mapView } = usePlatform();
  return mapView.isAvailable && coordinates ? findMapPack(coordinates) : undefined;
}
