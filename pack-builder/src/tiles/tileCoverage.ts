/** Decides which Web Mercator tiles an area needs. */
import {
  type BoundingBox,
  computeTileWidthM,
  projectLatitude,
  projectLongitude,
} from '@yamabiko/schema';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

const MARGIN_M = 1000;
/** Fills a phone's screen at zoom levels where `MARGIN_M` is less than a tile. */
const MIN_MARGIN_TILES = 2;

export function isTileInBounds(
  { zoom, x, y }: TileAddress,
  [west, south, east, north]: BoundingBox,
  marginTiles = 0,
): boolean {
  const isInRange = (index: number, start: number, end: number): boolean =>
    index + 1 > start * 2 ** zoom - marginTiles && index < end * 2 ** zoom + marginTiles;
  return (
    isInRange(x, projectLongitude(west), projectLongitude(east)) &&
    isInRange(y, projectLatitude(north), projectLatitude(south))
  );
}

export function isTileNearBounds(tile: TileAddress, bounds: BoundingBox): boolean {
  const marginTiles = MARGIN_M / computeTileWidthM(bounds[3], tile.zoom);
  return isTileInBounds(tile, bounds, Math.max(MIN_MARGIN_TILES, marginTiles));
}
