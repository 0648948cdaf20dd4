import { type BoundingBox, computeDistanceM, type Coordinate } from '@yamabiko/schema';

import {
  type Course,
  getCellOffsetM,
  interpolateCoordinate,
  listCellsWithin,
  type RouteModel,
} from '@/features/walk';
import { clampValue } from '@/utils';

type RouteShape = 'oneWay' | 'loop' | 'outAndBack';

const OUTSIDE_AREA_THRESHOLD_M = 5000;
const CLOSED_ROUTE_THRESHOLD_M = 50;
const SHARED_PATH_TOLERANCE_M = 25;
const OUTBOUND_SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.4];

/** Whether `position` is more than 5 km from the nearest edge of the bounds. */
export function isOutsideArea(
  [west, south, east, north]: BoundingBox,
  position: Coordinate,
): boolean {
  const nearestInside = {
    lat: clampValue(position.lat, south, north),
    lon: clampValue(position.lon, west, east),
  };
  return computeDistanceM(position, nearestInside) > OUTSIDE_AREA_THRESHOLD_M;
}

/** The area's `bbox`, extended to the points that lie beside the route. */
export function computeCourseBounds({ area, points }: Course): BoundingBox {
  return points.reduce<BoundingBox>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    area.bbox,
  );
}

export function classifyRoute(route: RouteModel): RouteShape {
  const { cells, lengthM } = route;
  if (computeDistanceM(cells[0], cells[cells.length - 1]) > CLOSED_ROUTE_THRESHOLD_M)
    return 'oneWay';
  const isRetraced = OUTBOUND_SAMPLE_FRACTIONS.every((fraction) =>
    listCellsWithin(
      route,
      interpolateCoordinate(route, fraction * lengthM),
      SHARED_PATH_TOLERANCE_M,
    ).some(({ cellIndex }) => getCellOffsetM(route, cellIndex) > lengthM / 2),
  );
  return isRetraced ? 'outAndBack' : 'loop';
}
