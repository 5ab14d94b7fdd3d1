import { type CSSProperties, type MouseEvent, type ReactNode, useRef, useState } from 'react';
import { buildTilePathTemplate, type Coordinates, TILE_SIZE } from '@domain/mapPacks';
import type { MapView, TileMapProps } from '@platform/services/mapView';

type Point = { x: number; y: number };

const TILE_OFFSETS = [-1, 0, 1].flatMap(x => [-1, 0, 1].map(y => ({ x, y })));

function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return { x: ((lng + 180) / 360) * worldSize, y: ((1 - mercatorY) / 2) * worldSize };
}

function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize)));
  return { lat: (latRadians * 180) / Math.PI, lng: (x / worldSize) * 360 - 180 };
}

/** Drag to pan, and double-click to step through the zoom levels. */
function PannableMap({
  pack,
  isDark,
  markers,
  onPress,
  ...initialCamera
}: TileMapProps): ReactNode {
  const [center, setCenter] = useState(initialCamera.center);
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const hasDragged = useRef(false);
  const origin = projectCoordinates(center, zoom);

  const buildPositionStyle = ({ x, y }: Point): CSSProperties => ({
    position: 'absolute',
    left: `calc(50% + ${Math.round(x - origin.x)}px)`,
    top: `calc(50% + ${Math.round(y - origin.y)}px)`,
  });
  const panMap = ({ buttons, movementX, movementY }: MouseEvent): void => {
    if (buttons === 1) {
      hasDragged.current = true;
      setCenter(unprojectPoint({ x: origin.x - movementX, y: origin.y - movementY }, zoom));
    }
  };
  const reportPress = ({ currentTarget, clientX, clientY }: MouseEvent): void => {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const point = {
      x: origin.x + clientX - left - width / 2,
      y: origin.y + clientY - top - height / 2,
    };
    if (!hasDragged.current) {
      onPress?.(unprojectPoint(point, zoom));
    }
  };

  return (
    <div
      style={styles.map}
      onMouseDown={() => (hasDragged.current = false)}
      onMouseMove={panMap}
      onClick={reportPress}
      onDoubleClick={() => setZoom(zoom < pack.maxZoom ? zoom + 1 : pack.minZoom)}
    >
      {TILE_OFFSETS.map(offset => {
        const x = Math.floor(origin.x / TILE_SIZE) + offset.x;
        const y = Math.floor(origin.y / TILE_SIZE) + offset.y;
        const path = buildTilePathTemplate(pack, isDark).replace(
          '{z}/{x}-{y}',
          `${zoom}/${x}-${y}`,
        );
        const position = buildPositionStyle({ x: x * TILE_SIZE, y: y * TILE_SIZE });
        return <img key={path} src={`/${path}`} alt="" style={{ ...position, ...styles.tile }} />;
      })}
      {markers.map(marker => (
        <button
          key={marker.id}
          aria-label={marker.label}
          onClick={marker.onPress}
          style={{
            ...styles.marker,
            ...buildPositionStyle(projectCoordinates(marker.coordinates, zoom)),
            zIndex: Number(marker.isSelected),
          }}
        >
          {marker.content}
        </button>
      ))}
    </div>
  );
}

function TileMap(props: TileMapProps): ReactNode {
  return <PannableMap key={`${props.center.lat},${props.center.lng},${props.zoom}`} {...props} />;
}

const styles = {
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'clip',
    isolation: 'isolate',
    userSelect: 'none',
  },
  tile: { width: TILE_SIZE, pointerEvents: 'none' },
  marker: {
    padding: 0,
    border: 0,
    background: 'none',
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
  },
} satisfies Record<string, CSSProperties>;

export const browserMapView: MapView = { isAvailable: true, TileMap };
