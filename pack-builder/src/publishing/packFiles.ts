import { PACK_DOCUMENT_NAMES, type PackContent } from '@yamabiko/schema';

import { computeDigest, type FileDigest } from '../hashing';

/** File contents by path, relative to the pack's root. */
export type PackFiles = Map<string, Uint8Array>;

/** A file that is read only when it is needed, so that no build holds the whole pack in memory. */
export interface LazyFile extends FileDigest {
  readBytes(): Promise<Uint8Array>;
}

export interface PackEntry extends LazyFile {
  /** Relative to the pack's root. */
  path: string;
}

export function listPackEntries(files: PackFiles): PackEntry[] {
  return [...files].map(([path, bytes]) => ({
    path,
    ...computeDigest(bytes),
    readBytes: async () => bytes,
  }));
}

export function serializePackDocuments(content: PackContent): PackFiles {
  return new Map(
    PACK_DOCUMENT_NAMES.map((name) => [`${name}.json`, Buffer.from(JSON.stringify(content[name]))]),
  );
}
