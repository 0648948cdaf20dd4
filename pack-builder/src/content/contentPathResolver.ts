/** Finds the file that a cell names, whichever operating system the cell was written on. */
import { existsSync, readdirSync, realpathSync, statSync } from 'node:fs';
import { isAbsolute, join, posix, relative, sep, win32 } from 'node:path';

import { InvalidFileError } from '../problems';

/** Japanese Windows shows the backslash as a yen sign, and people type what they see. */
const SEPARATOR_PATTERN = /[\\¥￥＼]/g;
const CONTAINMENT_EXPECTATION = 'a path inside the content directory';
const EXISTENCE_EXPECTATION = 'the path of an existing file';

/** macOS stores が as two code points, and both macOS and Windows ignore case. */
function normalizeFileName(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/**
 * Packs are public, so neither a cell nor a symbolic link may leave `contentDirectory`. The returned
 * function gives an absolute path, or throws `InvalidFileError`.
 */
export function createContentPathResolver(contentDirectory: string): (cellText: string) => string {
  const rootDirectory = realpathSync.native(contentDirectory);
  const listingsByDirectory = new Map<string, { name: string; normalizedName: string }[]>();

  function resolveSegment(directory: string, segment: string): string {
    if (existsSync(join(directory, segment))) return join(directory, segment);
    const listing =
      listingsByDirectory.get(directory) ??
      readdirSync(directory).map((name) => ({ name, normalizedName: normalizeFileName(name) }));
    listingsByDirectory.set(directory, listing);
    const normalizedSegment = normalizeFileName(segment);
    const names = listing
      .filter((entry) => entry.normalizedName === normalizedSegment)
      .map(({ name }) => name);
    if (names.length === 1) return join(directory, names[0]);
    throw new InvalidFileError(
      names.length === 0 ? EXISTENCE_EXPECTATION : `the exact name of one of ${names.join(', ')}`,
    );
  }

  return (cellText) => {
    const relativePath = posix.normalize(cellText.replace(SEPARATOR_PATTERN, '/'));
    const segments = relativePath.split('/');
    if (win32.isAbsolute(relativePath))
      throw new InvalidFileError(
        `${CONTAINMENT_EXPECTATION}, relative to it (such as photos/a.jpg)`,
      );
    if (segments[0] === '..') throw new InvalidFileError(CONTAINMENT_EXPECTATION);

    const filePath = realpathSync.native(segments.reduce(resolveSegment, rootDirectory));
    const pathFromRoot = relative(rootDirectory, filePath);
    if (pathFromRoot.split(sep)[0] === '..' || isAbsolute(pathFromRoot))
      throw new InvalidFileError(CONTAINMENT_EXPECTATION);
    if (!statSync(filePath).isFile()) throw new InvalidFileError(EXISTENCE_EXPECTATION);
    return filePath;
  };
}
