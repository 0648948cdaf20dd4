import {
  type Area,
  computeDistanceM,
  METERS_PER_LATITUDE_DEGREE,
  parseRouteVertices,
} from '@yamabiko/schema';

import type { SimulatedPosition } from './deviceStore';

const ACCURACY_M = 8;
const START_DISTANCE_M = 30;
const OUTSIDE_DISTANCE_M = 10_000;

export interface RoutePath {
  lengthM: number;
  /** `distanceM` is measured from the start of the route, and is clamped to its length. */
  getPositionAt(distanceM: number): SimulatedPosition;
}

export function createRoutePath({ routeGeoJson }: Area): RoutePath {
  const vertices = parseRouteVertices(routeGeoJson);
  let lengthM = 0;
  const segments = vertices.slice(1).map((to, index) => {
    const startM = lengthM;
    lengthM += computeDistanceM(vertices[index], to);
    return { from: vertices[index], to, startM, endM: lengthM };
  });

  return {
    lengthM,
    getPositionAt(distanceM): SimulatedPosition {
      const { from, to, startM, endM } =
        segments.find((segment) => segment.endM > distanceM) ?? segments[segments.length - 1];
      const fraction = distanceM >= endM ? 1 : (distanceM - startM) / (endM - startM);
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
        accuracyM: ACCURACY_M,
      };
    },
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
