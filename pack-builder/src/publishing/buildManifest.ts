import { computeSizeMb, type Manifest } from '@yamabiko/schema';

import type { FileDigest } from '../hashing';

interface PackVersion {
  version: number;
  formatVersion: number;
  wholePack: FileDigest;
  parts: FileDigest[];
}

/** The server serves the pack directory under this URL path. */
export const PACK_URL_PREFIX = '/pack/';

export function buildPartUrl({ sha256 }: FileDigest): string {
  return `${PACK_URL_PREFIX}parts/${sha256}.zip`;
}

export function buildWholePackUrl(version: number): string {
  return `${PACK_URL_PREFIX}${version}.zip`;
}

export function buildManifest({ version, formatVersion, wholePack, parts }: PackVersion): Manifest {
  return {
    version,
    sizeMb: computeSizeMb(wholePack.sizeBytes),
    url: buildWholePackUrl(version),
    formatVersion,
    sha256: wholePack.sha256,
    parts: parts.map((part) => ({
      url: buildPartUrl(part),
      sizeBytes: part.sizeBytes,
      sha256: part.sha256,
    })),
  };
}

/** Lists the whole pack, and then each part. */
export function listArchiveUrls(manifest: Manifest): string[] {
  return [manifest, ...(manifest.parts ?? [])].map(({ url }) => url);
}
