export function clampValue(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns 0 at `zeroEdge` and 1 at `oneEdge`. Either edge may be the greater one. */
export function computeSmoothstep(zeroEdge: number, oneEdge: number, value: number): number {
  const fraction = clampValue((value - zeroEdge) / (oneEdge - zeroEdge));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Evaluates the Catmull-Rom spline through evenly spaced `values` at `fraction` in [0, 1]. */
export function interpolateSpline(values: readonly number[], fraction: number): number {
  const lastIndex = values.length - 1;
  const position = clampValue(fraction) * lastIndex;
  const index = Math.floor(position);
  const t = position - index;
  const previous = values[Math.max(index - 1, 0)];
  const start = values[index];
  const end = values[Math.min(index + 1, lastIndex)];
  const next = values[Math.min(index + 2, lastIndex)];
  const quadratic = 2 * previous - 5 * start + 4 * end - next;
  const cubic = 3 * (start - end) + next - previous;
  return start + 0.5 * t * (end - previous + t * (quadratic + t * cubic));
}
