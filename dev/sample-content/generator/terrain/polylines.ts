import { computeLength, computePointDistance, type Point } from './localPlane';
import { sampleNoise } from './noise';
import { clampValue, interpolateSpline } from '../math/interpolation';

export type Polyline = readonly Point[];

/** Returns the distance in metres from `x`, `y` to the nearest line. */
type DistanceField = (x: number, y: number) => number;

interface CurveOptions {
  stepM: number;
  /** Greatest displacement between two waypoints. */
  meanderM?: number;
}

const MEANDER_WAVELENGTH_RATIO = 5;

/** Traces a smooth curve through every waypoint. It is closed when the last equals the first. */
export function traceCurve(waypoints: Polyline, { stepM, meanderM = 0 }: CurveOptions): Point[] {
  const lastIndex = waypoints.length - 1;
  const isClosed = computePointDistance(waypoints[0], waypoints[lastIndex]) === 0;
  const controls = [
    waypoints[isClosed ? lastIndex - 1 : 0],
    ...waypoints,
    waypoints[isClosed ? 1 : lastIndex],
  ];
  const xValues = controls.map(([x]) => x);
  const yValues = controls.map(([, y]) => y);
  const wavelengthM = Math.max(meanderM * MEANDER_WAVELENGTH_RATIO, 1);
  const curve = waypoints.slice(1).flatMap((end, segmentIndex) => {
    const lengthM = computePointDistance(waypoints[segmentIndex], end);
    const stepCount = Math.ceil(lengthM / stepM);
    return Array.from({ length: stepCount }, (_, stepIndex): Point => {
      const fraction = stepIndex / stepCount;
      const position = (segmentIndex + 1 + fraction) / (controls.length - 1);
      const x = interpolateSpline(xValues, position);
      const y = interpolateSpline(yValues, position);
      const amplitudeM = Math.min(meanderM, lengthM / 10) * Math.sin(Math.PI * fraction);
      return [
        x + amplitudeM * sampleNoise(x / wavelengthM, y / wavelengthM, 41),
        y + amplitudeM * sampleNoise(x / wavelengthM, y / wavelengthM, 42),
      ];
    });
  });
  return [...curve, waypoints[lastIndex]];
}

/** Returns the fraction along the segment at which it is nearest to `x`, `y`. */
export function projectOntoSegment(x: number, y: number, start: Point, end: Point): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return clampValue(
    ((x - start[0]) * deltaX + (y - start[1]) * deltaY) / (deltaX * deltaX + deltaY * deltaY),
  );
}

export function computeSegmentDistance(x: number, y: number, start: Point, end: Point): number {
  const fraction = projectOntoSegment(x, y, start, end);
  return computeLength(
    start[0] + (end[0] - start[0]) * fraction - x,
    start[1] + (end[1] - start[1]) * fraction - y,
  );
}

/** Indexes `lines` in a uniform grid. The field's values are limited to `maxDistanceM`. */
export function createDistanceField(
  lines: readonly Polyline[],
  maxDistanceM: number,
): DistanceField {
  const cellSizeM = Math.max(maxDistanceM / 2, 50);
  const getCellIndex = (value: number): number => Math.floor(value / cellSizeM);
  const getCellKey = (column: number, row: number): number => column * 0x4000 + row;
  const cells = new Map<number, { start: Point; end: Point }[]>();
  const segments = lines.flatMap((line) =>
    line.slice(1).map((end, index) => ({ start: line[index], end })),
  );
  for (const segment of segments) {
    const [[firstColumn, lastColumn], [firstRow, lastRow]] = [0, 1].map((axis) => [
      getCellIndex(Math.min(segment.start[axis], segment.end[axis]) - maxDistanceM),
      getCellIndex(Math.max(segment.start[axis], segment.end[axis]) + maxDistanceM),
    ]);
    for (let column = firstColumn; column <= lastColumn; column++) {
      for (let row = firstRow; row <= lastRow; row++) {
        const cell = cells.get(getCellKey(column, row)) ?? [];
        cell.push(segment);
        cells.set(getCellKey(column, row), cell);
      }
    }
  }
  return (x, y) => {
    let distanceM = maxDistanceM;
    for (const { start, end } of cells.get(getCellKey(getCellIndex(x), getCellIndex(y))) ?? []) {
      distanceM = Math.min(distanceM, computeSegmentDistance(x, y, start, end));
    }
    return distanceM;
  };
}
