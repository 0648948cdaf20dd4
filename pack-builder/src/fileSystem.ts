import { randomUUID } from 'node:crypto';
import { rmSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Matches the file that an interrupted `writeFileAtomically` leaves. */
export const TEMPORARY_FILE_PATTERN = /^\.[0-9a-f-]{36}\.tmp$/;

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function readOptionalFile(filePath: string): Promise<Buffer | undefined> {
  return readFile(filePath).catch(ignoreMissingFile);
}

/** A missing directory is empty. */
export async function listFileNames(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingFile)) ?? [];
}

/** Creates missing parent directories. A reader never sees a partly written file. */
export async function writeFileAtomically(
  filePath: string,
  data: Uint8Array | string | AsyncIterable<Uint8Array>,
  { shouldFlush = true }: { shouldFlush?: boolean } = {},
): Promise<void> {
  const temporaryPath = join(dirname(filePath), `.${randomUUID()}.tmp`);
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, data, { flush: shouldFlush });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

export function deleteFileIfOlder(filePath: string, maxAgeMs: number): void {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (stats && Date.now() - stats.mtimeMs > maxAgeMs) rmSync(filePath, { force: true });
}
