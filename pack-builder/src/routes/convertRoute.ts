import { buildRouteFields, type RouteFields } from '@yamabiko/schema';
import type { Position } from 'geojson';

import { InvalidFileError } from '../problems';
import { assertContinuity } from './assertContinuity';
import { parseRouteFeatures } from './parseRouteFeatures';
import { type Segment, selectSegments } from './selectSegments';

/** About 0.1 m. */
const DEGREE_FRACTION_DIGITS = 6;

function readSegments(sourceBytes: Uint8Array): Segment[] {
  try {
    return selectSegments(parseRouteFeatures(sourceBytes));
  } catch (cause) {
    throw new InvalidFileError('a well-formed GPX, KML or GeoJSON file', { cause });
  }
}

function isValidPosition(position: Position): boolean {
  return (
    Array.isArray(position) &&
    position.slice(0, 2).every(Number.isFinite) &&
    Math.abs(position[0]) <= 180 &&
    Math.abs(position[1]) <= 90
  );
}

/**
 * Converts a route file into an area's route fields, without its timestamps.
 *
 * @throws InvalidFileError when the file has no usable line.
 */
export function convertRoute(sourceBytes: Uint8Array): RouteFields {
  const segments = readSegments(sourceBytes);
  const positions = segments.flatMap((segment) => segment.positions);
  if (positions.length < 2) {
    throw new InvalidFileError(
      'a track or route of at least 2 positions (waypoints are not a route)',
    );
  }
  if (!positions.every(isValidPosition)) {
    throw new InvalidFileError(
      'a route with longitudes from -180 to 180 and latitudes from -90 to 90',
    );
  }
  if (segments[0].kind === 'unknown') assertContinuity(segments);
  // Drawing tools write 0 for every elevation when they have none.
  const hasElevation = positions.some((position) => position[2]);
  return buildRouteFields(
    positions.map(([lon, lat, elevationM]) => ({
      lon: Number(lon.toFixed(DEGREE_FRACTION_DIGITS)),
      lat: Number(lat.toFixed(DEGREE_FRACTION_DIGITS)),
      elevationM:
        hasElevation && Number.isFinite(elevationM) ? Number(elevationM.toFixed(1)) : undefined,
    })),
  );
}
