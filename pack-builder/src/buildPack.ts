import { fileURLToPath } from 'node:url';

import { findExceededLimit, type PackContent, sumSizeBytes } from '@yamabiko/schema';

import { createBuildCache } from './buildCache';
import { compileContent } from './content';
import type { ContentProblem } from './problems';
import type { ProgressListener } from './progress';
import {
  listPackEntries,
  type PackEntry,
  publishPack,
  type PublishResult,
  serializePackDocuments,
} from './publishing';

export interface BuildOptions {
  contentDirectory: string;
  outputDirectory: string;
  /** Validates without writing to `outputDirectory`. */
  isDryRun?: boolean;
  /** Holds converted media between builds. It is safe to delete. */
  cacheDirectory?: string;
  onProgress?: ProgressListener;
}

export type BuildResult = {
  content: PackContent;
  warnings: ContentProblem[];
  tileCount: number;
  unpackedSizeBytes: number;
} & ({ status: 'validated'; manifest?: undefined } | PublishResult);

const DEFAULT_CACHE_DIRECTORY = fileURLToPath(
  new URL('../../.cache/pack-builder', import.meta.url).href,
);

function assertInstallable(entries: PackEntry[]): void {
  const exceededLimit = findExceededLimit({
    packSizeBytes: sumSizeBytes(entries),
    fileCount: entries.length,
    // A large file is alone in its part.
    archiveSizeBytes: entries.reduce((max, { sizeBytes }) => Math.max(max, sizeBytes), 0),
  });
  if (exceededLimit) throw new Error(`error: the app would refuse this pack: ${exceededLimit}`);
}

/** @throws InvalidContentError with every problem in `contentDirectory`; nothing is published. */
export async function buildPack({
  contentDirectory,
  outputDirectory,
  isDryRun = false,
  cacheDirectory = DEFAULT_CACHE_DIRECTORY,
  onProgress,
}: BuildOptions): Promise<BuildResult> {
  const cache = createBuildCache(cacheDirectory);
  const { content, mediaEntries, warnings } = await compileContent({
    contentDirectory,
    cache,
    onProgress,
  });
  await cache.deleteExpiredEntries();
  const entries = [...listPackEntries(serializePackDocuments(content)), ...mediaEntries];
  assertInstallable(entries);

  const summary = {
    content,
    warnings,
    tileCount: entries.filter(({ path }) => path.startsWith('tiles/')).length,
    unpackedSizeBytes: sumSizeBytes(entries),
  };
  if (isDryRun) return { status: 'validated', ...summary };
  const result = await publishPack(content, entries, {
    packDirectory: outputDirectory,
    cache,
    onProgress,
  });
  return { ...result, ...summary };
}
