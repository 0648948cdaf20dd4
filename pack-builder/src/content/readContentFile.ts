import { readFile, realpath } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';

import { InvalidFileError } from '../problems';

function assertInsideDirectory(directory: string, filePath: string): void {
  const relativePath = relative(directory, filePath);
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new InvalidFileError('a path inside the content directory');
  }
}

function rejectUnreadableFile(cause: NodeJS.ErrnoException): never {
  const expectation =
    cause.code === 'ENOENT' ? 'the path of an existing file' : `a readable file (${cause.code})`;
  throw new InvalidFileError(expectation, { cause });
}

/** Packs are public, so neither `relativePath` nor a symbolic link may leave `contentDirectory`. */
export async function readContentFile(
  contentDirectory: string,
  relativePath: string,
): Promise<Uint8Array> {
  const rootDirectory = await realpath(contentDirectory);
  const filePath = resolve(rootDirectory, relativePath);
  assertInsideDirectory(rootDirectory, filePath);
  const realFilePath = await realpath(filePath).catch(rejectUnreadableFile);
  assertInsideDirectory(rootDirectory, realFilePath);
  return readFile(realFilePath).catch(rejectUnreadableFile);
}
