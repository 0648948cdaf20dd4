import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');

/** Resolves a path that the user typed. npm runs scripts in the project's root, not in their cwd. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}
