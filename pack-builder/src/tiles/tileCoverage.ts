/** Decides which Web Mercator tiles an area needs. */
import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '@yamabiko/schema';
import type { BoundingBox } from '@yamabiko/schema';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

const MARGIN_M = 1000;
/** Fills a phone's screen at zoom levels where `MARGIN_M` is less than a tile. */
const MIN_MARGIN_TILES = 2;

function projectLongitude(lon: number): number {
  return (lon + 180) / 360;
}

function projectLatitude(lat: number): number {
  return (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
}

export function isTileNearBounds(
  { zoom, x, y }: TileAddress,
  [west, south, east, north]: BoundingBox,
): boolean {
  const tilesPerAxis = 2 ** zoom;
  const tileWidthM =
    (360 * METERS_PER_LATITUDE_DEGREE * Math.cos(north * RADIANS_PER_DEGREE)) / tilesPerAxis;
  const marginTiles = Math.max(MIN_MARGIN_TILES, MARGIN_M / tileWidthM);
  const isInRange = (index: number, start: number, end: number): boolean =>
    index + 1 > start * tilesPerAxis - marginTiles && index < end * tilesPerAxis + marginTiles;
  return (
    isInRange(x, projectLongitude(west), projectLongitude(east)) &&
    isInRange(y, projectLatitude(north), projectLatitude(south))
  );
}
