import { fileURLToPath } from 'node:url';

import type { Manifest, PackContent } from '@yamabiko/schema';

import { compileContent } from './content';
import type { BuildProgress } from './content';
import type { ContentProblem } from './problems';
import { publishPack } from './publishing';

export type { BuildProgress };

export interface BuildOptions {
  contentDirectory: string;
  outputDirectory: string;
  /** Validates without writing to `outputDirectory`. */
  isDryRun?: boolean;
  /** Holds converted media between builds. It is safe to delete. */
  cacheDirectory?: string;
  onProgress?: (progress: BuildProgress) => void;
}

export type BuildResult = { content: PackContent; warnings: ContentProblem[] } & (
  | { status: 'validated'; manifest?: undefined }
  | { status: 'published' | 'unchanged'; manifest: Manifest; updateSizeBytes: number }
);

const DEFAULT_CACHE_DIRECTORY = fileURLToPath(
  new URL('../../.cache/pack-builder', import.meta.url).href,
);

/** @throws InvalidContentError with every problem in `contentDirectory`; nothing is published. */
export async function buildPack({
  contentDirectory,
  outputDirectory,
  isDryRun = false,
  cacheDirectory = DEFAULT_CACHE_DIRECTORY,
  onProgress,
}: BuildOptions): Promise<BuildResult> {
  const { content, mediaFiles, warnings } = await compileContent({
    contentDirectory,
    cacheDirectory,
    onProgress,
  });
  if (isDryRun) return { status: 'validated', content, warnings };
  return { ...(await publishPack(outputDirectory, content, mediaFiles)), content, warnings };
}
