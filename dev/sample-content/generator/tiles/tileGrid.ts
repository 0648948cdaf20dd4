/** Web Mercator tile geometry, and the set of tiles that the sample has. */
import { projectLatitude, projectLongitude, RADIANS_PER_DEGREE } from '@yamabiko/schema';

import { ROUTE_LINES } from '../routes/routeLines';
import {
  type Bounds,
  computeBounds,
  computeBoundsDistance,
  convertToCoordinate,
  convertToPoint,
  type Point,
} from '../terrain/localPlane';

export const TILE_SIZE_PX = 256;

/** Pixels east and south of the world map's north-west corner. */
export type Pixel = readonly [x: number, y: number];

export interface Tile {
  zoom: number;
  column: number;
  row: number;
  /** The north-west corner. */
  origin: Pixel;
  bounds: Bounds;
  metersPerPixel: number;
}

/** How far the map extends around each route's bounds. */
const ZOOM_MARGINS = [
  { zoom: 13, marginM: 6500 },
  { zoom: 14, marginM: 3900 },
  { zoom: 15, marginM: 2000 },
  { zoom: 16, marginM: 1000 },
  { zoom: 17, marginM: 650 },
  { zoom: 18, marginM: 300 },
] as const;

export function projectPoint(point: Point, zoom: number): Pixel {
  const { lat, lon } = convertToCoordinate(point);
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return [projectLongitude(lon) * worldSizePx, projectLatitude(lat) * worldSizePx];
}

export function unprojectPixel([x, y]: Pixel, zoom: number): Point {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return convertToPoint({
    lon: (x / worldSizePx) * 360 - 180,
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSizePx))) / RADIANS_PER_DEGREE,
  });
}

export function createTile(zoom: number, column: number, row: number): Tile {
  const origin: Pixel = [column * TILE_SIZE_PX, row * TILE_SIZE_PX];
  const bounds = computeBounds([
    unprojectPixel(origin, zoom),
    unprojectPixel([origin[0] + TILE_SIZE_PX, origin[1] + TILE_SIZE_PX], zoom),
  ]);
  return {
    zoom,
    column,
    row,
    origin,
    bounds,
    metersPerPixel: (bounds.maxX - bounds.minX) / TILE_SIZE_PX,
  };
}

/** Formats `point` as SVG coordinates within `tile`, in units of `unitPx` pixels. */
export function formatTilePosition(point: Point, { zoom, origin }: Tile, unitPx = 1): string {
  const [x, y] = projectPoint(point, zoom);
  return `${((x - origin[0]) / unitPx).toFixed(1)} ${((y - origin[1]) / unitPx).toFixed(1)}`;
}

export function isNearTile(bounds: Bounds, tile: Tile, marginPx: number): boolean {
  return computeBoundsDistance(bounds, tile.bounds) <= marginPx * tile.metersPerPixel;
}

export function listTiles(): Tile[] {
  const tiles = new Map<string, Tile>();
  for (const { zoom, marginM } of ZOOM_MARGINS) {
    for (const { line } of ROUTE_LINES) {
      const { minX, minY, maxX, maxY } = computeBounds(line);
      const [left, top] = projectPoint([minX - marginM, maxY + marginM], zoom);
      const [right, bottom] = projectPoint([maxX + marginM, minY - marginM], zoom);
      for (let column = Math.floor(left / TILE_SIZE_PX); column * TILE_SIZE_PX < right; column++) {
        for (let row = Math.floor(top / TILE_SIZE_PX); row * TILE_SIZE_PX < bottom; row++) {
          tiles.set(`${zoom}/${column}/${row}`, createTile(zoom, column, row));
        }
      }
    }
  }
  return [...tiles.values()];
}
