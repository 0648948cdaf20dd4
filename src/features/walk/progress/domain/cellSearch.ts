/**
 * Distance queries on a route's cells. Consecutive cells are at most `CELL_LENGTH_M` apart, so a
 * cell that is too far by n cell lengths rules out the next n, and no spatial index is needed.
 */
import { type Coordinate, METERS_PER_LATITUDE_DEGREE } from '@yamabiko/schema';

import { CELL_LENGTH_M, type RouteModel } from './routeModel';

export interface CellDistance {
  cellIndex: number;
  distanceM: number;
}

export function computeCellDistanceM(
  route: RouteModel,
  cellIndex: number,
  coordinate: Coordinate,
): number {
  const cell = route.cells[cellIndex];
  const eastM = (cell.lon - coordinate.lon) * route.metersPerLongitudeDegree;
  const northM = (cell.lat - coordinate.lat) * METERS_PER_LATITUDE_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** `hintCellIndex` affects only the speed, which is highest when that cell is near. */
export function findNearestCell(
  route: RouteModel,
  coordinate: Coordinate,
  hintCellIndex = 0,
): CellDistance {
  let nearest = {
    cellIndex: hintCellIndex,
    distanceM: computeCellDistanceM(route, hintCellIndex, coordinate),
  };
  for (let cellIndex = 0; cellIndex < route.cells.length; cellIndex += 1) {
    const distanceM = computeCellDistanceM(route, cellIndex, coordinate);
    if (distanceM < nearest.distanceM) nearest = { cellIndex, distanceM };
    else cellIndex += Math.floor((distanceM - nearest.distanceM) / CELL_LENGTH_M);
  }
  return nearest;
}

/** In route order. */
export function listCellsWithin(
  route: RouteModel,
  coordinate: Coordinate,
  radiusM: number,
): CellDistance[] {
  const cells: CellDistance[] = [];
  for (let cellIndex = 0; cellIndex < route.cells.length; cellIndex += 1) {
    const distanceM = computeCellDistanceM(route, cellIndex, coordinate);
    if (distanceM <= radiusM) cells.push({ cellIndex, distanceM });
    else cellIndex += Math.floor((distanceM - radiusM) / CELL_LENGTH_M);
  }
  return cells;
}
