import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';

import { type Manifest, type PackContent, sumSizeBytes } from '@yamabiko/schema';

import type { BuildCache } from '../buildCache';
import { computeDigest, type FileDigest } from '../hashing';
import { type ProgressListener, startProgress } from '../progress';
import { buildManifest, buildPartUrl, buildWholePackUrl } from './buildManifest';
import { deleteOldVersions } from './deleteOldVersions';
import {
  listArchivedVersions,
  readManifest,
  resolveArchivePath,
  writeArchive,
  writeManifest,
} from './packDirectory';
import type { PackEntry } from './packFiles';
import { groupIntoParts } from './packParts';
import { ARCHIVE_REVISION, createPartArchive, streamZipArchive } from './zipArchive';

interface PublishOptions {
  packDirectory: string;
  cache: BuildCache;
  onProgress?: ProgressListener;
}

export interface PublishResult {
  status: 'published' | 'unchanged';
  manifest: Manifest;
  /** The total size of the parts that the previous version lacks. */
  updateSizeBytes: number;
}

/** Reads no entry when the pack directory already has a part with the same entries. */
function writePart(
  { packDirectory, cache }: PublishOptions,
  entries: PackEntry[],
): Promise<FileDigest> {
  return cache.memoizeValue(
    ['part', ARCHIVE_REVISION, entries.map(({ path, sha256 }) => `${path} ${sha256}`).sort()],
    async () => {
      const bytes = await createPartArchive(entries);
      const digest = computeDigest(bytes);
      await writeArchive(packDirectory, buildPartUrl(digest), bytes);
      return digest;
    },
    (digest) => {
      const partPath = resolveArchivePath(packDirectory, buildPartUrl(digest));
      return statSync(partPath, { throwIfNoEntry: false })?.size === digest.sizeBytes;
    },
  );
}

async function writeWholePack(
  packDirectory: string,
  version: number,
  entries: PackEntry[],
): Promise<FileDigest> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* hashChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of streamZipArchive(entries)) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  await writeArchive(packDirectory, buildWholePackUrl(version), hashChunks());
  return { sha256: hash.digest('hex'), sizeBytes };
}

/**
 * Publishes the next version, unless the published one has the same files. The manifest is written
 * last, so an interrupted call leaves the previous version published.
 */
export async function publishPack(
  content: PackContent,
  entries: PackEntry[],
  options: PublishOptions,
): Promise<PublishResult> {
  const { packDirectory, onProgress } = options;
  const previousManifest = await readManifest(packDirectory);
  const entryGroups = groupIntoParts(content, entries);
  const advanceProgress = startProgress('archiving', entryGroups.length + 1, onProgress);
  const parts: FileDigest[] = [];
  for (const partEntries of entryGroups) {
    parts.push(await writePart(options, partEntries));
    advanceProgress();
  }

  const previousHashes = new Set(previousManifest?.parts?.map((part) => part.sha256));
  const changedParts = parts.filter((part) => !previousHashes.has(part.sha256));
  const hasSameParts = changedParts.length === 0 && parts.length === previousHashes.size;
  if (
    previousManifest &&
    hasSameParts &&
    existsSync(resolveArchivePath(packDirectory, previousManifest.url))
  ) {
    return { status: 'unchanged', manifest: previousManifest, updateSizeBytes: 0 };
  }

  // Counting archived versions keeps each `<version>.zip` immutable after a rollback.
  const version =
    Math.max(previousManifest?.version ?? 0, ...(await listArchivedVersions(packDirectory))) + 1;
  const wholePack = await writeWholePack(packDirectory, version, entries);
  advanceProgress();
  const manifest = buildManifest({
    version,
    formatVersion: content.park.formatVersion,
    wholePack,
    parts,
  });
  await writeManifest(packDirectory, manifest, version);
  await deleteOldVersions(packDirectory, previousManifest);
  await writeManifest(packDirectory, manifest);
  return { status: 'published', manifest, updateSizeBytes: sumSizeBytes(changedParts) };
}
