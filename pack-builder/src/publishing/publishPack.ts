import { existsSync } from 'node:fs';

import type { Manifest, PackContent } from '@yamabiko/schema';

import {
  listArchivedVersions,
  readPublishedManifest,
  resolveArchivePath,
  writePackDirectory,
} from './packDirectory';
import { serializePackDocuments } from './packFiles';
import type { PackFiles } from './packFiles';
import { buildPackParts } from './packParts';
import { assemblePublishedPack } from './publishedPack';

interface PublishResult {
  status: 'published' | 'unchanged';
  manifest: Manifest;
  /** The total size of the parts that the previous version lacks. */
  updateSizeBytes: number;
}

function hasAllArchives(packDirectory: string, manifest: Manifest): boolean {
  return [manifest, ...(manifest.parts ?? [])].every(({ url }) =>
    existsSync(resolveArchivePath(packDirectory, url)),
  );
}

/** Publishes the next version, unless the published one has the same files. */
export async function publishPack(
  packDirectory: string,
  content: PackContent,
  mediaFiles: PackFiles,
): Promise<PublishResult> {
  const files = new Map([...serializePackDocuments(content), ...mediaFiles]);
  const parts = await buildPackParts(content, files);
  const previousManifest = await readPublishedManifest(packDirectory);
  const previousHashes = new Set(previousManifest?.parts?.map((part) => part.sha256));
  const changedParts = parts.filter((part) => !previousHashes.has(part.sha256));

  const hasSameParts = changedParts.length === 0 && parts.length === previousHashes.size;
  if (previousManifest && hasSameParts && hasAllArchives(packDirectory, previousManifest)) {
    return { status: 'unchanged', manifest: previousManifest, updateSizeBytes: 0 };
  }

  // Counting archived versions keeps each `<version>.zip` immutable after a rollback.
  const version =
    Math.max(previousManifest?.version ?? 0, ...(await listArchivedVersions(packDirectory))) + 1;
  const { formatVersion } = content.park;
  const publishedPack = await assemblePublishedPack({ version, formatVersion, files, parts });
  await writePackDirectory(packDirectory, publishedPack);
  return {
    status: 'published',
    manifest: publishedPack.manifest,
    updateSizeBytes: changedParts.reduce((sum, part) => sum + part.bytes.length, 0),
  };
}
