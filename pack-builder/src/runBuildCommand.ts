/** The terminal output of a build. */
import { BYTES_PER_MB } from '@yamabiko/schema';
import cliProgress from 'cli-progress';

import { buildPack } from './buildPack';
import type { BuildOptions, BuildResult } from './buildPack';
import { formatProblem } from './problems';

const COUNTED_DOCUMENT_NAMES = [
  'areas',
  'points',
  'species',
  'photos',
  'calls',
  'beacons',
] as const;

function formatOutcome(result: BuildResult, outputDirectory: string): string {
  if (result.status === 'validated')
    return 'The content is valid. Nothing was published (dry run).';
  const { version, sizeMb } = result.manifest;
  if (result.status === 'unchanged')
    return `The content is unchanged: version ${version} (${sizeMb} MB) stays published.`;
  const outcome = `Published version ${version} (${sizeMb} MB) to ${outputDirectory}`;
  const updateSizeMb = Math.ceil((result.updateSizeBytes * 100) / BYTES_PER_MB) / 100;
  return version === 1
    ? outcome
    : `${outcome}\nAn update from the previous version downloads ${updateSizeMb} MB.`;
}

/**
 * Runs `buildPack` with a progress bar, then prints its problems and a summary.
 *
 * @returns false when the build failed; the cause has been printed.
 */
export async function runBuildCommand(options: Omit<BuildOptions, 'onProgress'>): Promise<boolean> {
  const progressBar = new cliProgress.SingleBar(
    { format: 'Converting {bar} {value}/{total} files', clearOnComplete: true, linewrap: true },
    cliProgress.Presets.shades_classic,
  );
  try {
    const result = await buildPack({
      ...options,
      onProgress: ({ completedCount, totalCount }) =>
        completedCount === 0
          ? progressBar.start(totalCount, 0)
          : progressBar.update(completedCount),
    }).finally(() => progressBar.stop());
    for (const warning of result.warnings) console.warn(formatProblem(warning));
    console.log(
      COUNTED_DOCUMENT_NAMES.map((name) => `${name}: ${result.content[name].length}`).join(', '),
    );
    console.log(formatOutcome(result, options.outputDirectory));
    return true;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    console.error('Nothing was published.');
    return false;
  }
}
