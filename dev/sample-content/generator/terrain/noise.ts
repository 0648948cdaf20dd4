import { interpolateLinear } from '../math/interpolation';
import { hashIntegers } from '../math/random';

const GRADIENT_COUNT = 64;
const GRADIENT_ANGLES = Float64Array.from(
  { length: GRADIENT_COUNT },
  (_, index) => (2 * Math.PI * index) / GRADIENT_COUNT,
);
const GRADIENTS_X = GRADIENT_ANGLES.map(Math.cos);
const GRADIENTS_Y = GRADIENT_ANGLES.map(Math.sin);

function projectGradient(column: number, row: number, x: number, y: number, seed: number): number {
  const index = (hashIntegers(column, row, seed) * GRADIENT_COUNT) | 0;
  return GRADIENTS_X[index] * (x - column) + GRADIENTS_Y[index] * (y - row);
}

function easeQuintic(fraction: number): number {
  return fraction * fraction * fraction * (fraction * (6 * fraction - 15) + 10);
}

/** Perlin noise in about [-1, 1], with features about 1 unit wide. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = easeQuintic(x - column);
  const lower = interpolateLinear(
    projectGradient(column, row, x, y, seed),
    projectGradient(column + 1, row, x, y, seed),
    weightX,
  );
  const upper = interpolateLinear(
    projectGradient(column, row + 1, x, y, seed),
    projectGradient(column + 1, row + 1, x, y, seed),
    weightX,
  );
  return Math.SQRT2 * interpolateLinear(lower, upper, easeQuintic(y - row));
}

/** Noise in about [0, 1] whose minima form narrow, connected valleys between rounded spurs. */
export function sampleValleyNoise(x: number, y: number, seed: number): number {
  const value = sampleNoise(x, y, seed);
  return Math.sqrt(value * value + 0.012);
}
