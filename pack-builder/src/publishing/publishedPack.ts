import { BYTES_PER_MB } from '@yamabiko/schema';
import type { Manifest } from '@yamabiko/schema';

import { computeSha256 } from '../hashing';
import type { PackFiles } from './packFiles';
import type { PackPart } from './packParts';
import { createZipArchive } from './zipArchive';

export interface PublishedPack {
  manifest: Manifest;
  /** The whole pack and each part, by URL path. */
  archives: Map<string, Uint8Array>;
}

interface PackVersion {
  version: number;
  formatVersion: number;
  files: PackFiles;
  parts: PackPart[];
}

/** The server serves the pack directory under this URL path. */
export const PACK_URL_PREFIX = '/pack/';

function buildPartUrl(part: PackPart): string {
  return `${PACK_URL_PREFIX}parts/${part.sha256}.zip`;
}

export async function assemblePublishedPack({
  version,
  formatVersion,
  files,
  parts,
}: PackVersion): Promise<PublishedPack> {
  const archive = await createZipArchive(files);
  const url = `${PACK_URL_PREFIX}${version}.zip`;
  return {
    manifest: {
      version,
      sizeMb: Math.ceil((archive.length * 10) / BYTES_PER_MB) / 10,
      url,
      formatVersion,
      sha256: computeSha256(archive),
      parts: parts.map((part) => ({
        url: buildPartUrl(part),
        sizeBytes: part.bytes.length,
        sha256: part.sha256,
      })),
    },
    archives: new Map([
      [url, archive],
      ...parts.map((part) => [buildPartUrl(part), part.bytes] as const),
    ]),
  };
}
