import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { readOptionalFile, writeFileAtomically } from '../fileSystem';
import { computeSha256 } from '../hashing';
import type { ConvertedMedia, MediaConverter } from './mediaConverter';

async function readCacheEntry<Fields>(
  entryPath: string,
): Promise<ConvertedMedia<Fields> | undefined> {
  const bytes = await readOptionalFile(entryPath);
  try {
    return bytes && (deserialize(bytes) as ConvertedMedia<Fields>);
  } catch {
    // An entry that is truncated, or that a newer V8 wrote, is a cache miss.
    return undefined;
  }
}

/** Caches by the hash of `sourceBytes`, so renaming or touching a file converts nothing. */
export async function convertWithCache<Fields>(
  cacheDirectory: string,
  converter: MediaConverter<Fields>,
  sourceBytes: Uint8Array,
): Promise<ConvertedMedia<Fields>> {
  const entryPath = join(
    cacheDirectory,
    computeSha256(converter.cacheKey + computeSha256(sourceBytes)),
  );
  const cachedMedia = await readCacheEntry<Fields>(entryPath);
  if (cachedMedia) return cachedMedia;
  const media = await converter.convert(sourceBytes);
  await writeFileAtomically(entryPath, serialize(media));
  return media;
}
