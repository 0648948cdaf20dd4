/** A route as a function of its offset: the distance along the line from the first vertex. */
import {
  computeDistanceM,
  computeMetersPerLongitudeDegree,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  type RouteVertex,
} from '@yamabiko/schema';

import { clampValue } from '@/utils';

export const CELL_LENGTH_M = 5;

/** 1 is the order of the route's vertices, and -1 is the reverse. */
export type TravelDirection = 1 | -1;

export interface RoutePosition {
  offsetM: number;
  direction: TravelDirection;
}

interface RouteLine {
  vertices: readonly RouteVertex[];
  vertexOffsetsM: readonly number[];
}

export interface RouteModel extends RouteLine {
  lengthM: number;
  /** The line sampled every `CELL_LENGTH_M`. The last cell is the last vertex. */
  cells: readonly Coordinate[];
  metersPerLongitudeDegree: number;
}

/** Locates `offsetM` among at least two ascending offsets, clamped to their range. */
export function findInterval(
  offsetsM: readonly number[],
  offsetM: number,
): { startIndex: number; fraction: number } {
  let startIndex = 0;
  let endIndex = offsetsM.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (offsetsM[middleIndex] <= offsetM) startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  const lengthM = offsetsM[endIndex] - offsetsM[startIndex];
  const fraction = lengthM > 0 ? (offsetM - offsetsM[startIndex]) / lengthM : 0;
  return { startIndex, fraction: clampValue(fraction, 0, 1) };
}

export function interpolateCoordinate(route: RouteLine, offsetM: number): Coordinate {
  const { startIndex, fraction } = findInterval(route.vertexOffsetsM, offsetM);
  const start = route.vertices[startIndex];
  const end = route.vertices[startIndex + 1];
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

export function createRouteModel(vertices: readonly RouteVertex[]): RouteModel {
  let lengthM = 0;
  const vertexOffsetsM = vertices.map((vertex, index) =>
    index === 0 ? 0 : (lengthM += computeDistanceM(vertices[index - 1], vertex)),
  );
  const line = { vertices, vertexOffsetsM };
  return {
    ...line,
    lengthM,
    cells: Array.from({ length: Math.ceil(lengthM / CELL_LENGTH_M) + 1 }, (_, cellIndex) =>
      interpolateCoordinate(line, cellIndex * CELL_LENGTH_M),
    ),
    metersPerLongitudeDegree: computeMetersPerLongitudeDegree(vertices[0].lat),
  };
}

export function getCellOffsetM(route: RouteModel, cellIndex: number): number {
  return Math.min(route.lengthM, cellIndex * CELL_LENGTH_M);
}

export function getStartPosition(route: RouteModel, direction: TravelDirection = 1): RoutePosition {
  return { offsetM: direction === 1 ? 0 : route.lengthM, direction };
}

/** The distance to the end of the route that `direction` leads to. */
export function getRemainingM(route: RouteModel, { offsetM, direction }: RoutePosition): number {
  return direction === 1 ? route.lengthM - offsetM : offsetM;
}

export function sliceRoute(
  route: RouteLine,
  startOffsetM: number,
  endOffsetM: number,
): Coordinate[] {
  const [startIndex, endIndex] = [startOffsetM, endOffsetM].map(
    (offsetM) => findInterval(route.vertexOffsetsM, offsetM).startIndex + 1,
  );
  return [
    interpolateCoordinate(route, startOffsetM),
    ...route.vertices.slice(startIndex, endIndex),
    interpolateCoordinate(route, endOffsetM),
  ];
}

/** Clockwise from north, from 0 to 360. */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const eastM = (to.lon - from.lon) * computeMetersPerLongitudeDegree(from.lat);
  const northM = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}
