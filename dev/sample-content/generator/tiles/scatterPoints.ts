/** Positions for repeated map symbols. */
import {
  BUILDINGS,
  CAR_PARKS,
  CHAIRLIFT,
  DRIVEWAYS,
  FOOTPATHS,
  TOPONYMS,
  ROADS,
} from './mapFeatures';
import { type Tile, TILE_SIZE_PX, unprojectPixel } from './tileGrid';
import { hashIntegers } from '../math/random';
import { MARSH, PEAKS, PONDS, STREAMS } from '../terrain/landforms';
import {
  computeBounds,
  computeBoundsDistance,
  computePointDistance,
  type Point,
} from '../terrain/localPlane';
import { createDistanceField } from '../terrain/polylines';

const MAX_CLEARANCE_M = 100;
const NAME_RADIUS_PX = 52;

const getLineDistance = createDistanceField(
  [...ROADS, ...DRIVEWAYS, ...FOOTPATHS, ...STREAMS, CHAIRLIFT],
  MAX_CLEARANCE_M,
);
const POLYGON_BOUNDS = [
  ...PONDS.map((pond) => pond.shoreline),
  MARSH,
  ...BUILDINGS,
  ...CAR_PARKS,
].map(computeBounds);
const NAME_POSITIONS = [...PEAKS, ...TOPONYMS].map(({ position }) => position);

/** Tests that no line, polygon or name is within `clearancePx` of `point`. */
export function isClearOfFeatures(point: Point, tile: Tile, clearancePx: number): boolean {
  const clearanceM = clearancePx * tile.metersPerPixel;
  const nameClearanceM = clearanceM + NAME_RADIUS_PX * tile.metersPerPixel;
  const pointBounds = computeBounds([point]);
  return (
    getLineDistance(...point) >= Math.min(clearanceM, MAX_CLEARANCE_M) &&
    POLYGON_BOUNDS.every((bounds) => computeBoundsDistance(bounds, pointBounds) > clearanceM) &&
    NAME_POSITIONS.every((position) => computePointDistance(position, point) > nameClearanceM)
  );
}

/**
 * Returns one point for each cell of a jittered grid within `marginPx` of `tile`. The grid is the
 * same for every tile of a zoom level, so a symbol on an edge appears in both tiles.
 */
export function scatterPoints(
  { origin, zoom }: Tile,
  cellSizePx: number,
  marginPx: number,
): Point[] {
  const [[firstColumn, lastColumn], [firstRow, lastRow]] = origin.map((startPx) => [
    Math.floor((startPx - marginPx) / cellSizePx),
    Math.floor((startPx + TILE_SIZE_PX + marginPx) / cellSizePx),
  ]);
  const points: Point[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = (column + 0.15 + 0.7 * hashIntegers(column, row, 1)) * cellSizePx;
      const y = (row + 0.15 + 0.7 * hashIntegers(column, row, 2)) * cellSizePx;
      points.push(unprojectPixel([x, y], zoom));
    }
  }
  return points;
}
