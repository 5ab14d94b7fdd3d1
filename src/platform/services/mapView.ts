import type { ComponentType, ReactElement } from 'react';
import type { Coordinates, MapPack } from '@domain/mapPacks';

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  /** What a screen reader announces. */
  label: string;
  /** Drawn centred on the coordinates. */
  content: ReactElement;
  /** Draws the marker above the others. */
  isSelected: boolean;
  onPress?(): void;
};

export type TileMapProps = {
  pack: MapPack;
  isDark: boolean;
  /** The map moves when `center` or `zoom` changes, and the user can pan and zoom in between. */
  center: Coordinates;
  zoom: number;
  markers: MapMarker[];
  onPress?(coordinates: Coordinates): void;
};

export type MapView = {
  /** False if this build cannot draw a map, in which case TileMap must not be rendered. */
  isAvailable: boolean;
  /** Fills its parent. */
  TileMap: ComponentType<TileMapProps>;
};
