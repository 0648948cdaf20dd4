import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Manifest, SurveyItem } from '@yamabiko/schema';
import JSZip from 'jszip';

import {
  deleteFileIfOlder,
  listFileNames,
  readOptionalFile,
  TEMPORARY_FILE_PATTERN,
} from '../fileSystem';
import { buildWholePackUrl, listArchiveUrls } from './buildManifest';
import {
  listManifestVersions,
  readManifest,
  resolveArchivePath,
  resolveManifestPath,
} from './packDirectory';

const RETAINED_VERSION_COUNT = 5;

const PART_FILE_PATTERN = /^[0-9a-f]{64}\.zip$/;
/** A younger temporary file may belong to a running build. */
const MAX_TEMPORARY_FILE_AGE_MS = 3_600_000;

async function listSurveyItemIds(
  packDirectory: string,
  manifest: Manifest | undefined,
): Promise<string[]> {
  const documentPart = manifest?.parts?.[0];
  const bytes =
    documentPart && (await readOptionalFile(resolveArchivePath(packDirectory, documentPart.url)));
  const json = bytes && (await (await JSZip.loadAsync(bytes)).file('survey.json')?.async('string'));
  return (JSON.parse(json ?? '[]') as SurveyItem[]).map(({ id }) => id);
}

/**
 * Keeps the newest versions; that of `publishedManifest`, which phones may still be downloading; and
 * the last version with each questionnaire item, from which the survey export reads its label.
 */
export async function deleteOldVersions(
  packDirectory: string,
  publishedManifest: Manifest | undefined,
): Promise<void> {
  const retainedManifests = [publishedManifest];
  const retainedItemIds = new Set<string>();
  for (const [index, version] of (await listManifestVersions(packDirectory)).entries()) {
    const manifest = await readManifest(packDirectory, version);
    const itemIds = await listSurveyItemIds(packDirectory, manifest);
    const hasRemovedItem = itemIds.some((id) => !retainedItemIds.has(id));
    if (
      index < RETAINED_VERSION_COUNT ||
      version === publishedManifest?.version ||
      hasRemovedItem
    ) {
      retainedManifests.push(manifest);
      for (const id of itemIds) retainedItemIds.add(id);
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
