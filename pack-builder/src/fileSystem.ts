import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

function isFileNotFoundError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

export async function readOptionalFile(filePath: string): Promise<Buffer | undefined> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if (isFileNotFoundError(error)) return undefined;
    throw error;
  }
}

/** Creates missing parent directories. A reader never sees a partly written file. */
export async function writeFileAtomically(
  filePath: string,
  data: Uint8Array | string,
): Promise<void> {
  const temporaryPath = join(dirname(filePath), `.${randomUUID()}.tmp`);
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, data, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
