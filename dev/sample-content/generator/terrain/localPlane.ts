/** A plane tangent to Mt. Sanbe, in which the terrain, routes and map features are defined. */
import {
  computeMetersPerLongitudeDegree,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
} from '@yamabiko/schema';

/** Metres east and north of `ORIGIN`. */
export type Point = readonly [x: number, y: number];

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const ORIGIN: Coordinate = { lat: 35.135, lon: 132.62 };
const METERS_PER_LONGITUDE_DEGREE = computeMetersPerLongitudeDegree(ORIGIN.lat);

export function convertToPoint({ lat, lon }: Coordinate): Point {
  return [
    (lon - ORIGIN.lon) * METERS_PER_LONGITUDE_DEGREE,
    (lat - ORIGIN.lat) * METERS_PER_LATITUDE_DEGREE,
  ];
}

export function convertToCoordinate([x, y]: Point): Coordinate {
  return {
    lat: ORIGIN.lat + y / METERS_PER_LATITUDE_DEGREE,
    lon: ORIGIN.lon + x / METERS_PER_LONGITUDE_DEGREE,
  };
}

/** Parses `x,y x,y …`, the syntax of SVG's `points` attribute. */
export function parsePoints(text: string): Point[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      return [x, y];
    });
}

/** Equals `Math.hypot`, which is several times slower. */
export function computeLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export function computePointDistance(from: Point, to: Point): number {
  return computeLength(to[0] - from[0], to[1] - from[1]);
}

export function computeBounds(points: readonly Point[]): Bounds {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}

export function computeCenter(points: readonly Point[]): Point {
  const { minX, minY, maxX, maxY } = computeBounds(points);
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/** Returns 0 when the bounds overlap. */
export function computeBoundsDistance(first: Bounds, second: Bounds): number {
  return computeLength(
    Math.max(0, first.minX - second.maxX, second.minX - first.maxX),
    Math.max(0, first.minY - second.maxY, second.minY - first.maxY),
  );
}
