import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Manifest } from '@yamabiko/schema';

import { deleteFileIfOlder, listFileNames, TEMPORARY_FILE_PATTERN } from '../fileSystem';
import { buildWholePackUrl, listArchiveUrls } from './buildManifest';
import {
  listManifestVersions,
  readManifest,
  resolveArchivePath,
  resolveManifestPath,
} from './packDirectory';

export const RETAINED_VERSION_COUNT = 5;

const PART_FILE_PATTERN = /^[0-9a-f]{64}\.zip$/;
/** A younger temporary file may belong to a running build. */
const MAX_TEMPORARY_FILE_AGE_MS = 3_600_000;

/**
 * Keeps the newest versions and that of `publishedManifest`, which phones may still be downloading. Deletes
 * only files that a build wrote.
 */
export async function deleteOldVersions(
  packDirectory: string,
  publishedManifest: Manifest | undefined,
): Promise<void> {
  const retainedManifests = [publishedManifest];
  for (const [index, version] of (await listManifestVersions(packDirectory)).entries()) {
    if (index < RETAINED_VERSION_COUNT || version === publishedManifest?.version) {
      retainedManifests.push(await readManifest(packDirectory, version));
    } else {
      await rm(resolveArchivePath(packDirectory, buildWholePackUrl(version)), { force: true });
      await rm(resolveManifestPath(packDirectory, version), { force: true });
    }
  }

  const retainedPaths = new Set(
    retainedManifests
      .flatMap((manifest) => (manifest ? listArchiveUrls(manifest) : []))
      .map((url) => resolveArchivePath(packDirectory, url)),
  );
  const partsDirectory = join(packDirectory, 'parts');
  for (const directory of [packDirectory, partsDirectory]) {
    for (const name of await listFileNames(directory)) {
      const filePath = join(directory, name);
      if (TEMPORARY_FILE_PATTERN.test(name)) deleteFileIfOlder(filePath, MAX_TEMPORARY_FILE_AGE_MS);
      const isPart = directory === partsDirectory && PART_FILE_PATTERN.test(name);
      if (isPart && !retainedPaths.has(filePath)) await rm(filePath, { force: true });
    }
  }
}
