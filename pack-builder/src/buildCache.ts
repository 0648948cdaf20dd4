/**
 * Results that outlive a build, one file for each. Concurrent builds may share the directory.
 * Lookups are synchronous, because thousands of small reads are slower through the thread pool.
 */
import { readFileSync, type Stats, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import {
  deleteFileIfOlder,
  listFileNames,
  readOptionalFile,
  TEMPORARY_FILE_PATTERN,
  writeFileAtomically,
} from './fileSystem';
import { computeDigest, computeSha256, type FileDigest } from './hashing';

export interface BuildCache {
  /** Returns the JSON value stored for `key` if `isUsable` accepts it, or else computes and stores it. */
  memoizeValue<Value>(
    key: unknown[],
    computeValue: () => Promise<Value>,
    isUsable?: (value: Value) => boolean,
  ): Promise<Value>;
  hasBlob(digest: FileDigest): boolean;
  readBlob(digest: FileDigest): Promise<Uint8Array>;
  writeBlob(bytes: Uint8Array): Promise<FileDigest>;
  deleteExpiredEntries(): Promise<void>;
}

const MS_PER_DAY = 86_400_000;
export const MAX_UNUSED_AGE_MS = 90 * MS_PER_DAY;
const ENTRY_NAME_PATTERN = /^[0-9a-f]{64}$/;

/** An entry's modification time is the day of its last use. */
function touchEntry(entryPath: string): Stats | undefined {
  const stats = statSync(entryPath, { throwIfNoEntry: false });
  if (stats && Date.now() - stats.mtimeMs > MS_PER_DAY)
    utimesSync(entryPath, new Date(), new Date());
  return stats;
}

function readValue<Value>(entryPath: string): Value | undefined {
  try {
    return touchEntry(entryPath) && JSON.parse(readFileSync(entryPath, 'utf8'));
  } catch {
    // Entries are not flushed, so a power failure can truncate one.
    return undefined;
  }
}

export function createBuildCache(cacheDirectory: string): BuildCache {
  return {
    async memoizeValue<Value>(
      key: unknown[],
      computeValue: () => Promise<Value>,
      isUsable: (value: Value) => boolean = () => true,
    ): Promise<Value> {
      const entryPath = join(cacheDirectory, computeSha256(JSON.stringify(key)));
      const cachedValue = readValue<Value>(entryPath);
      if (cachedValue !== undefined && isUsable(cachedValue)) return cachedValue;
      const value = await computeValue();
      await writeFileAtomically(entryPath, JSON.stringify(value), { shouldFlush: false });
      return value;
    },

    hasBlob: ({ sha256, sizeBytes }) =>
      touchEntry(join(cacheDirectory, sha256))?.size === sizeBytes,

    async readBlob({ sha256 }) {
      const entryPath = join(cacheDirectory, sha256);
      const bytes = await readOptionalFile(entryPath);
      if (bytes && computeSha256(bytes) === sha256) return bytes;
      throw new Error(`cache entry ${sha256} is corrupt; delete ${cacheDirectory} and build again`);
    },

    async writeBlob(bytes) {
      const digest = computeDigest(bytes);
      await writeFileAtomically(join(cacheDirectory, digest.sha256), bytes, { shouldFlush: false });
      return digest;
    },

    async deleteExpiredEntries() {
      for (const name of await listFileNames(cacheDirectory)) {
        if (ENTRY_NAME_PATTERN.test(name) || TEMPORARY_FILE_PATTERN.test(name))
          deleteFileIfOlder(join(cacheDirectory, name), MAX_UNUSED_AGE_MS);
      }
    },
  };
}
