import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import type { BuildCache } from '../buildCache';
import { computeSha256 } from '../hashing';
import type { LazyFile } from '../publishing';

/** FAT's resolution. A file that changed more recently can change again with the same timestamps. */
const TIMESTAMP_RESOLUTION_MS = 2000;

/** Caches the hash by the file's size and timestamps, so an unchanged original is not read again. */
export async function openSourceFile(cache: BuildCache, filePath: string): Promise<LazyFile> {
  const { ino, size, mtimeMs, ctimeMs } = statSync(filePath);
  const hashFile = async (): Promise<string> => computeSha256(await readFile(filePath));
  const sha256 =
    Date.now() - Math.max(mtimeMs, ctimeMs) > TIMESTAMP_RESOLUTION_MS
      ? await cache.memoizeValue(['source', filePath, ino, size, mtimeMs, ctimeMs], hashFile)
      : await hashFile();
  return {
    sha256,
    sizeBytes: size,
    async readBytes() {
      const bytes = await readFile(filePath);
      if (computeSha256(bytes) !== sha256)
        throw new Error(`${filePath} changed during the build; build again`);
      return bytes;
    },
  };
}
