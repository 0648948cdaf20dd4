import path from 'node:path';

// tsx sets `__dirname` to "data:text" in a CommonJS module that an ES module imports directly.
export const PROJECT_DIRECTORY = path.resolve(path.dirname(__filename), '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');

/** Resolves a path that the user typed. npm runs scripts in the project's root, not in their cwd. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}
