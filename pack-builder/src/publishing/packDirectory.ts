/** The directory that the server serves: `manifest.json`, `<version>.zip`, `parts/<sha256>.zip`. */
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { manifestSchema } from '@yamabiko/schema';
import type { Manifest } from '@yamabiko/schema';

import { readOptionalFile, writeFileAtomically } from '../fileSystem';
import { PACK_URL_PREFIX } from './publishedPack';
import type { PublishedPack } from './publishedPack';

const MANIFEST_FILE_NAME = 'manifest.json';

export function resolveArchivePath(packDirectory: string, urlPath: string): string {
  return join(packDirectory, urlPath.slice(PACK_URL_PREFIX.length));
}

export async function listArchivedVersions(packDirectory: string): Promise<number[]> {
  const fileNames = existsSync(packDirectory) ? await readdir(packDirectory) : [];
  return fileNames.filter((name) => /^\d+\.zip$/.test(name)).map((name) => parseInt(name, 10));
}

/** Returns undefined when nothing has been published to `packDirectory`. */
export async function readPublishedManifest(packDirectory: string): Promise<Manifest | undefined> {
  const manifestPath = join(packDirectory, MANIFEST_FILE_NAME);
  const bytes = await readOptionalFile(manifestPath);
  try {
    return bytes && manifestSchema.parse(JSON.parse(bytes.toString()));
  } catch (cause) {
    throw new Error(
      `${manifestPath} is not a pack manifest: expected JSON with version, sizeMb and url`,
      { cause },
    );
  }
}

/**
 * Writes the manifest last, so an interrupted call leaves the previous version published. Earlier
 * archives stay, so downloads in progress can finish.
 */
export async function writePackDirectory(
  packDirectory: string,
  { manifest, archives }: PublishedPack,
): Promise<void> {
  for (const [urlPath, bytes] of archives) {
    await writeFileAtomically(resolveArchivePath(packDirectory, urlPath), bytes);
  }
  await writeFileAtomically(
    join(packDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}
