import type { Geometry, Position } from 'geojson';

import type { RouteFeature } from './parseRouteFeatures';

interface Segment {
  positions: Position[];
  /** NaN when the segment has no timestamps. */
  startTimeMs: number;
  isPlannedRoute: boolean;
}

function listLines(geometry: Geometry | null): Position[][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listLines);
    default:
      return [];
  }
}

function listSegments({ geometry, properties }: RouteFeature): Segment[] {
  // togeojson gives a flat array of timestamps for one line, and an array for each of several.
  const times: string[] | string[][] = properties?.coordinateProperties?.times ?? [];
  const timesByLine = (Array.isArray(times[0]) ? times : [times]) as string[][];
  return listLines(geometry).map((positions, lineIndex) => ({
    positions,
    startTimeMs: Date.parse(timesByLine[lineIndex]?.[0]),
    isPlannedRoute: properties?._gpxType === 'rte',
  }));
}

/** Prefers tracks to planned routes. Joins in time order when all have times, else in file order. */
export function joinSegments(features: RouteFeature[]): Position[] {
  const allSegments = features.flatMap(listSegments);
  const trackSegments = allSegments.filter((segment) => !segment.isPlannedRoute);
  const segments = trackSegments.length > 0 ? trackSegments : allSegments;
  if (segments.every((segment) => Number.isFinite(segment.startTimeMs))) {
    segments.sort((left, right) => left.startTimeMs - right.startTimeMs);
  }
  return segments.flatMap((segment) => segment.positions);
}
