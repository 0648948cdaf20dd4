/** The dev entry as a static site, for browser tests and benchmarks. */
import { existsSync } from 'node:fs';
import { readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';

import { computeFingerprint } from './computeFingerprint';
import { runWithFileLock } from './runWithFileLock';
import { BROWSER_ENTRY_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli';
import { CACHE_DIRECTORY } from '../projectPaths';
import { runNodeProcess } from '../runNodeProcess';

const EXPORTS_DIRECTORY = path.join(CACHE_DIRECTORY, 'web-exports');
const INPUT_PATHS = [
  'assets',
  'babel.config.js',
  'dev',
  'package-lock.json',
  'package.json',
  'patches',
  'schema',
  'src',
  'tsconfig.json',
];
const EXCLUDED_PATHS = [
  'dev/artwork',
  'dev/pack-server',
  'dev/phone',
  'dev/sample-content',
  'dev/scripts',
];
const EXPORT_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  EXPO_NO_DOTENV: '1',
  // Without a server URL, the app uses the origin of its page.
  EXPO_PUBLIC_SERVER_URL: undefined,
  NODE_ENV: 'production',
};
/** A run in progress may still be serving an earlier export. */
const RETENTION_MS = 60 * 60 * 1000;

async function deleteUnusedExports(): Promise<void> {
  for (const name of await readdir(EXPORTS_DIRECTORY)) {
    const exportDirectory = path.join(EXPORTS_DIRECTORY, name);
    const { mtimeMs } = await stat(exportDirectory);
    if (Date.now() - mtimeMs > RETENTION_MS) await rm(exportDirectory, { recursive: true });
  }
}

/** Exports the dev entry unless its inputs are unchanged, and returns the export's directory. */
export async function prepareWebExport(): Promise<string> {
  const exportDirectory = path.join(
    EXPORTS_DIRECTORY,
    computeFingerprint(INPUT_PATHS, EXCLUDED_PATHS),
  );
  await runWithFileLock(`${EXPORTS_DIRECTORY}.lock`, async () => {
    if (!existsSync(exportDirectory)) {
      const stagingDirectory = path.join(EXPORTS_DIRECTORY, 'staging');
      console.log('Exporting the dev entry. The first export takes about a minute.');
      await runNodeProcess(
        'The web export',
        [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', stagingDirectory],
        {
          environment: EXPORT_ENVIRONMENT,
          isQuiet: true,
          workingDirectory: BROWSER_ENTRY_DIRECTORY,
        },
      );
      await rename(stagingDirectory, exportDirectory);
    }
    await utimes(exportDirectory, new Date(), new Date());
    await deleteUnusedExports();
  });
  return exportDirectory;
}
