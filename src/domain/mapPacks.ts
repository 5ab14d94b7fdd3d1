import manifest from '../../assets/map-tiles/manifest.json';

/** The width and height at which a tile is shown, in points. */
export const TILE_SIZE = 256;

export type Coordinates = { lat: number; lng: number };
export type MapPack = (typeof manifest)[number];

/** Returns the bundled tile pack that covers the coordinates, if there is one. */
export function findMapPack({ lat, lng }: Coordinates): MapPack | undefined {
  return manifest.find(
    ({ bounds }) =>
      lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east,
  );
}

/** Returns the path of a pack's tiles, relative to the app's assets. */
export function buildTilePathTemplate(pack: MapPack, isDark: boolean): string {
  return `map-tiles/${pack.name}/${isDark ? 'dark' : 'light'}/{z}/{x}-{y}.png`;
}
