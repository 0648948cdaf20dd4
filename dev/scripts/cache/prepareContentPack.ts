/** Packs built from content directories, kept under `.cache/packs/`, one for each directory. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { computeFingerprint } from './computeFingerprint';
import { runWithFileLock } from './runWithFileLock';
import { CACHE_DIRECTORY, resolveUserPath } from '../projectPaths';
import { runNodeProcess } from '../runNodeProcess';

const BUILDER_INPUT_PATHS = ['pack-builder', 'schema', 'package-lock.json'];

/** The absolute path in `CONTENT_DIRECTORY`, or `undefined` when the variable is not set. */
export function getConfiguredContentDirectory(): string | undefined {
  if (!process.env.CONTENT_DIRECTORY) return undefined;
  const contentDirectory = resolveUserPath(process.env.CONTENT_DIRECTORY);
  if (!existsSync(contentDirectory)) {
    throw new Error(`CONTENT_DIRECTORY does not exist: ${contentDirectory}`);
  }
  return contentDirectory;
}

function getPackName(contentDirectory: string | undefined): string {
  if (!contentDirectory) return 'sample';
  const pathHash = createHash('sha256').update(contentDirectory).digest('hex').slice(0, 8);
  return `${path.basename(contentDirectory)}-${pathHash}`;
}

/**
 * Builds the pack of `contentDirectory`, by default the sample, if it is missing or stale. Returns
 * the pack directory.
 */
export async function prepareContentPack(contentDirectory?: string): Promise<string> {
  const packDirectory = path.join(CACHE_DIRECTORY, 'packs', getPackName(contentDirectory));
  const fingerprintPath = `${packDirectory}.fingerprint`;
  const inputPaths = [contentDirectory ?? 'dev/sample-content', ...BUILDER_INPUT_PATHS];
  const command = contentDirectory
    ? ['pack-builder/src/cli.ts', contentDirectory]
    : ['dev/sample-content/generator/cli.ts'];

  await runWithFileLock(`${packDirectory}.lock`, async () => {
    const fingerprint = computeFingerprint(inputPaths);
    const isCurrent =
      existsSync(path.join(packDirectory, 'manifest.json')) &&
      existsSync(fingerprintPath) &&
      readFileSync(fingerprintPath, 'utf8') === fingerprint;
    if (isCurrent) return;

    console.log(`Building the pack from ${contentDirectory ?? 'the sample content'}`);
    await runNodeProcess('The pack build', [
      '--import',
      'tsx',
      ...command,
      '--output',
      packDirectory,
    ]);
    // The sample's build generates media among its own inputs.
    writeFileSync(fingerprintPath, contentDirectory ? fingerprint : computeFingerprint(inputPaths));
  });
  return packDirectory;
}
