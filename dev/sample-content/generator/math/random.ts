/** Seeded randomness, so that the same sources always generate the same files. */

/** Returns the next value in [0, 1). */
export type RandomSource = () => number;

/** Maps three integers to a uniformly distributed value in [0, 1). */
export function hashIntegers(first: number, second: number, seed: number): number {
  let hash =
    Math.imul(first, 0x27d4eb2d) ^ Math.imul(second, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandomSource(seedText: string): RandomSource {
  const seed = [...seedText].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) | 0, 0);
  let drawCount = 0;
  return () => hashIntegers(drawCount++, 1, seed);
}
