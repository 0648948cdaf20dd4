import {
  buildManifest,
  computeDigest,
  createPartArchive,
  createZipArchive,
  groupIntoParts,
  listArchiveUrls,
  listPackEntries,
  type PackFiles,
  serializePackDocuments,
  writeArchive,
  writeManifest,
} from '@yamabiko/pack-builder/publishing';
import type { Manifest, PackContent } from '@yamabiko/schema';

import { FIXED_PACK_CONTENT } from './fixedPackContent';
import { generatePng, generateWav } from './generatedMedia';

interface PublishedPack {
  manifest: Manifest;
  /** The whole pack and each part, by URL path. */
  archives: Map<string, Uint8Array>;
}

interface PublishedPackOptions {
  content?: PackContent;
  version?: number;
  /** Replaces the files of `content`, to add tiles or to make a corrupt pack. */
  files?: PackFiles;
}

/** Returns the JSON documents, and a generated PNG or WAV for each media path. */
export function buildPackFiles(content: PackContent = FIXED_PACK_CONTENT): PackFiles {
  const files = serializePackDocuments(content);
  const addImage = (path: string | undefined, widthPx: number, heightPx: number): void => {
    if (path) files.set(path, generatePng(path, widthPx, heightPx));
  };
  for (const photo of content.photos) {
    addImage(photo.localPath, photo.widthPx ?? 160, photo.heightPx ?? 120);
    addImage(photo.thumbnailPath, 48, 48);
  }
  for (const call of content.calls) {
    files.set(call.localPath, generateWav(call.localPath, call.durationSec));
    addImage(call.spectrogram?.localPath, 160, 40);
  }
  return files;
}

export async function buildPublishedPack({
  content = FIXED_PACK_CONTENT,
  version = 1,
  files = buildPackFiles(content),
}: PublishedPackOptions = {}): Promise<PublishedPack> {
  const archives = await Promise.all([
    createZipArchive(files),
    ...groupIntoParts(content, listPackEntries(files)).map(createPartArchive),
  ]);
  const [wholePack, ...parts] = archives.map(computeDigest);
  const manifest = buildManifest({
    version,
    formatVersion: content.park.formatVersion,
    wholePack,
    parts,
  });
  return {
    manifest,
    archives: new Map(listArchiveUrls(manifest).map((url, index) => [url, archives[index]])),
  };
}

export async function writePackDirectory(
  packDirectory: string,
  { manifest, archives }: PublishedPack,
): Promise<void> {
  for (const [urlPath, bytes] of archives) await writeArchive(packDirectory, urlPath, bytes);
  await writeManifest(packDirectory, manifest);
}
