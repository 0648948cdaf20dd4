import { PACK_DOCUMENT_NAMES, type PackContent } from '@yamabiko/schema';

import type { PackFileStore } from '@/adapters';

/** Parses a pack's JSON documents without validating them. */
export async function readPackContent(
  packFileStore: PackFileStore,
  directoryName: string,
): Promise<PackContent> {
  const entries = await Promise.all(
    PACK_DOCUMENT_NAMES.map(async (name) => [
      name,
      JSON.parse(await packFileStore.readText(`${directoryName}/${name}.json`)),
    ]),
  );
  return Object.fromEntries(entries);
}
