/**
 * The directory that the server serves: `manifest.json`, `<version>.zip` and `parts/<sha256>.zip`.
 * `manifests/<version>.json` keeps each retained version's manifest for a rollback.
 */
import { join } from 'node:path';

import { type Manifest, manifestSchema } from '@yamabiko/schema';

import { listFileNames, readOptionalFile, writeFileAtomically } from '../fileSystem';
import { PACK_URL_PREFIX } from './buildManifest';

const MANIFEST_FILE_NAME = 'manifest.json';
const HISTORY_DIRECTORY_NAME = 'manifests';

export function resolveArchivePath(packDirectory: string, urlPath: string): string {
  return join(packDirectory, urlPath.slice(PACK_URL_PREFIX.length));
}

/** Without `version`, the path of the published manifest. */
export function resolveManifestPath(packDirectory: string, version?: number): string {
  return version === undefined
    ? join(packDirectory, MANIFEST_FILE_NAME)
    : join(packDirectory, HISTORY_DIRECTORY_NAME, `${version}.json`);
}

async function listVersions(directory: string, fileNamePattern: RegExp): Promise<number[]> {
  return (await listFileNames(directory))
    .filter((name) => fileNamePattern.test(name))
    .map((name) => parseInt(name, 10))
    .sort((left, right) => right - left);
}

/** Newest first. */
export function listManifestVersions(packDirectory: string): Promise<number[]> {
  return listVersions(join(packDirectory, HISTORY_DIRECTORY_NAME), /^\d+\.json$/);
}

export function listArchivedVersions(packDirectory: string): Promise<number[]> {
  return listVersions(packDirectory, /^\d+\.zip$/);
}

/** Without `version`, reads the published manifest. Returns undefined when the file is missing. */
export async function readManifest(
  packDirectory: string,
  version?: number,
): Promise<Manifest | undefined> {
  const manifestPath = resolveManifestPath(packDirectory, version);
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

export function writeArchive(
  packDirectory: string,
  urlPath: string,
  data: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
  return writeFileAtomically(resolveArchivePath(packDirectory, urlPath), data);
}

/** Without `version`, replaces the published manifest, which is the commit point of a build. */
export function writeManifest(
  packDirectory: string,
  manifest: Manifest,
  version?: number,
): Promise<void> {
  return writeFileAtomically(
    resolveManifestPath(packDirectory, version),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}
