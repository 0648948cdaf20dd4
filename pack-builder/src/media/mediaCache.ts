import type { BuildCache } from '../buildCache';
import type { LazyFile, PackEntry } from '../publishing';
import type { MediaConverter } from './mediaConverter';

export interface CachedMedia<Fields> {
  fields: Fields;
  entries: PackEntry[];
}

/** Caches by the hash of `source`, so renaming or touching a file converts nothing. */
export async function convertWithCache<Fields>(
  cache: BuildCache,
  converter: MediaConverter<Fields>,
  source: LazyFile,
): Promise<CachedMedia<Fields>> {
  const { fields, blobs } = await cache.memoizeValue(
    ['media', converter.cacheKey, source.sha256],
    async () => {
      const media = await converter.convertSource(await source.readBytes());
      const blobWrites = [...media.files].map(async ([path, bytes]) => ({
        path,
        ...(await cache.writeBlob(bytes)),
      }));
      return { fields: media.fields, blobs: await Promise.all(blobWrites) };
    },
    (cachedMedia) => cachedMedia.blobs.every(cache.hasBlob),
  );
  return {
    fields,
    entries: blobs.map((blob) => ({ ...blob, readBytes: () => cache.readBlob(blob) })),
  };
}
