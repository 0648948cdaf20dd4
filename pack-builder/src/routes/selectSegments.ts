import type { Geometry, Position } from 'geojson';

import type { RouteFeature } from './parseRouteFeatures';

export interface Segment {
  positions: Position[];
  /** NaN when the segment has no timestamps. */
  startTimeMs: number;
  /** Only GPX and timestamps tell a recorded track from a planned route. */
  kind: 'track' | 'plannedRoute' | 'unknown';
}

const GPX_KINDS: Record<string, Segment['kind'] | undefined> = {
  trk: 'track',
  rte: 'plannedRoute',
};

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
  const kind = GPX_KINDS[properties?._gpxType] ?? (times.length > 0 ? 'track' : 'unknown');
  return listLines(geometry).map((positions, lineIndex) => ({
    positions,
    startTimeMs: Date.parse(timesByLine[lineIndex]?.[0]),
    kind,
  }));
}

/** Prefers tracks to other lines. Sorts by time when all have times, else keeps the file order. */
export function selectSegments(features: RouteFeature[]): Segment[] {
  const allSegments = features
    .flatMap(listSegments)
    .filter(({ positions }) => positions.length > 0);
  const trackSegments = allSegments.filter(({ kind }) => kind === 'track');
  const segments = trackSegments.length > 0 ? trackSegments : allSegments;
  return segments.every((segment) => Number.isFinite(segment.startTimeMs))
    ? segments.toSorted((left, right) => left.startTimeMs - right.startTimeMs)
    : segments;
}
