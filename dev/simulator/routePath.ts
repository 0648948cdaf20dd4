import { type Area, METERS_PER_LATITUDE_DEGREE, parseRouteVertices } from '@yamabiko/schema';

import { createRouteModel, interpolateCoordinate } from '@/features/walk';

import type { SimulatedPosition } from './deviceStore';

const ACCURACY_M = 8;
const START_DISTANCE_M = 30;
const OUTSIDE_DISTANCE_M = 10_000;

interface RoutePath {
  lengthM: number;
  /** `distanceM` is measured from the start of the route, and is clamped to its length. */
  getPositionAt(distanceM: number): SimulatedPosition;
}

export function createRoutePath({ routeGeoJson }: Area): RoutePath {
  const route = createRouteModel(parseRouteVertices(routeGeoJson));
  return {
    lengthM: route.lengthM,
    getPositionAt: (distanceM) => ({
      ...interpolateCoordinate(route, distanceM),
      accuracyM: ACCURACY_M,
    }),
  };
}

export function getPositionInsideArea(area: Area): SimulatedPosition {
  return createRoutePath(area).getPositionAt(START_DISTANCE_M);
}

/** 10 km north of the area's bounding box. */
export function getPositionOutsideArea({ bbox: [west, , east, north] }: Area): SimulatedPosition {
  return {
    lat: north + OUTSIDE_DISTANCE_M / METERS_PER_LATITUDE_DEGREE,
    lon: (west + east) / 2,
    accuracyM: ACCURACY_M,
  };
}
