import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectPaths';

const IGNORED_NAME_PATTERN = /^(\.|node_modules$|__tests__$)/;

/**
 * Hashes the path, size and modification time of every file under `inputPaths`, except hidden
 * files, tests and `excludedPaths`. Relative paths start at the project's root.
 */
export function computeFingerprint(inputPaths: string[], excludedPaths: string[] = []): string {
  const resolvePath = (entryPath: string): string => path.resolve(PROJECT_DIRECTORY, entryPath);
  const exclusions = new Set(excludedPaths.map(resolvePath));
  const hash = createHash('sha256');

  function addEntry(entryPath: string): void {
    const stats = statSync(entryPath, { throwIfNoEntry: false });
    if (!stats || exclusions.has(entryPath)) return;
    if (!stats.isDirectory()) {
      hash.update(`${entryPath}\0${stats.size}\0${stats.mtimeMs}\0`);
      return;
    }
    for (const name of readdirSync(entryPath).sort()) {
      if (!IGNORED_NAME_PATTERN.test(name)) addEntry(path.join(entryPath, name));
    }
  }

  inputPaths.map(resolvePath).forEach(addEntry);
  return hash.digest('hex').slice(0, 16);
}
