import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

interface GeneratedDirectory {
  outputDirectory: string;
  /** The files directly inside these directories determine the output. */
  sourceDirectories: readonly string[];
  generateFiles(stagingDirectory: string): Promise<void>;
}

const HASH_FILE_NAME = '.source-hash';

async function hashSources(sourceDirectories: readonly string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of sourceDirectories) {
    const entries = await readdir(directory, { withFileTypes: true });
    const fileNames = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    for (const fileName of fileNames.sort()) {
      hash.update(fileName).update(await readFile(join(directory, fileName)));
    }
  }
  return hash.digest('hex');
}

/**
 * Regenerates `outputDirectory` unless it was generated from the current sources. Files are
 * staged and then renamed, so an interrupted or concurrent run leaves no partial output.
 */
export async function refreshDirectory({
  outputDirectory,
  sourceDirectories,
  generateFiles,
}: GeneratedDirectory): Promise<void> {
  const sourceHash = await hashSources(sourceDirectories);
  const hashPath = join(outputDirectory, HASH_FILE_NAME);
  const isCurrent = (): boolean =>
    existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash;
  if (isCurrent()) return;

  const temporaryDirectory = await mkdtemp(join(dirname(outputDirectory), '.staging-'));
  try {
    const stagingDirectory = join(temporaryDirectory, 'next');
    await mkdir(stagingDirectory);
    await generateFiles(stagingDirectory);
    await writeFile(join(stagingDirectory, HASH_FILE_NAME), sourceHash);
    // A concurrent run may have finished first, and its builder may be reading the files.
    if (isCurrent()) return;
    if (existsSync(outputDirectory)) {
      renameSync(outputDirectory, join(temporaryDirectory, 'previous'));
    }
    renameSync(stagingDirectory, outputDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
