/** Compares each point and beacon with the route of its area. */
import {
  type Area,
  computeMetersPerLongitudeDegree,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
  parseRouteVertices,
} from '@yamabiko/schema';

import type { ProblemCollector } from '../problems';
import { type ContentTables, locateCell, SWAPPED_COORDINATES_HINT } from '../tables';

const MAX_ROUTE_DISTANCE_M = 200;

/** Measures to the nearest segment, on a plane whose origin is `position`. */
function computeRouteDistanceM(position: Coordinate, vertices: Coordinate[]): number {
  const longitudeScale = computeMetersPerLongitudeDegree(position.lat);
  const offsets = vertices.map(({ lat, lon }) => [
    (lon - position.lon) * longitudeScale,
    (lat - position.lat) * METERS_PER_LATITUDE_DEGREE,
  ]);
  let minDistanceM = Infinity;
  for (let index = 1; index < offsets.length; index += 1) {
    const [startX, startY] = offsets[index - 1];
    const [deltaX, deltaY] = [offsets[index][0] - startX, offsets[index][1] - startY];
    const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    minDistanceM = Math.min(
      minDistanceM,
      Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY),
    );
  }
  return minDistanceM;
}

export function checkLocations(
  { points, beacons }: ContentTables,
  areas: Area[],
  problems: ProblemCollector,
): void {
  const routesByAreaId = new Map(
    areas.map((area) => [area.id, parseRouteVertices(area.routeGeoJson)]),
  );
  for (const row of [...points, ...beacons]) {
    const { areaId, lat, lon } = row.values;
    const vertices = areaId ? routesByAreaId.get(areaId) : undefined;
    if (!vertices || Number.isNaN(lat + lon)) continue;
    const distanceM = computeRouteDistanceM({ lat, lon }, vertices);
    if (distanceM <= MAX_ROUTE_DISTANCE_M) continue;

    const location = { ...locateCell(row, 'lat'), value: `${lat}, ${lon}` };
    const expectation = `a position within ${MAX_ROUTE_DISTANCE_M} m of the route of ${areaId}`;
    if (computeRouteDistanceM({ lat: lon, lon: lat }, vertices) <= MAX_ROUTE_DISTANCE_M) {
      problems.addError(location, `${expectation} (${SWAPPED_COORDINATES_HINT})`);
    } else {
      problems.addWarning(location, `${expectation} (it is ${Math.round(distanceM)} m away)`);
    }
  }
}
