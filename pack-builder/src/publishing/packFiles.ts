import { PACK_DOCUMENT_NAMES } from '@yamabiko/schema';
import type { PackContent } from '@yamabiko/schema';

/** File contents by path, relative to the pack's root. */
export type PackFiles = Map<string, Uint8Array>;

export function serializePackDocuments(content: PackContent): PackFiles {
  return new Map(
    PACK_DOCUMENT_NAMES.map((name) => [`${name}.json`, Buffer.from(JSON.stringify(content[name]))]),
  );
}
