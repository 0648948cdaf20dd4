/** The largest pack that the builder publishes and the app installs. Sizes are counted unpacked. */
import { BYTES_PER_MB } from './manifest';

export const PACK_LIMITS = {
  packSizeBytes: 2000 * BYTES_PER_MB,
  archiveSizeBytes: 256 * BYTES_PER_MB,
  fileCount: 100_000,
};

type LimitName = keyof typeof PACK_LIMITS;

/** Describes the first of `measurements` that exceeds its limit, if any does. */
export function findExceededLimit(
  measurements: Partial<Record<LimitName, number>>,
): string | undefined {
  const name = (Object.keys(PACK_LIMITS) as LimitName[]).find(
    (limitName) => (measurements[limitName] ?? 0) > PACK_LIMITS[limitName],
  );
  return name && `${name} is ${measurements[name]}, expected at most ${PACK_LIMITS[name]}`;
}

export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
