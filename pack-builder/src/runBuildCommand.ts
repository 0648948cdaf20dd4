/** The terminal output of a build. */
import { computeSizeMb } from '@yamabiko/schema';
import cliProgress from 'cli-progress';

import { type BuildOptions, buildPack, type BuildResult } from './buildPack';
import { type ContentProblem, formatProblem, InvalidContentError } from './problems';
import type { BuildProgress } from './progress';

const COUNTED_DOCUMENT_NAMES = [
  'areas',
  'points',
  'species',
  'photos',
  'calls',
  'beacons',
] as const;

const STAGE_LABELS: Record<BuildProgress['stage'], string> = {
  converting: 'Converting media',
  archiving: 'Writing archives',
};

function formatCounts({ content, tileCount, warnings }: BuildResult): string {
  return [
    ...COUNTED_DOCUMENT_NAMES.map((name) => `${name}: ${content[name].length}`),
    `tiles: ${tileCount}`,
    `warnings: ${warnings.length}`,
  ].join(', ');
}

function formatOutcome(result: BuildResult, outputDirectory: string): string {
  if (result.status === 'validated') {
    return `The content is valid (${computeSizeMb(result.unpackedSizeBytes)} MB unpacked). Nothing was published (dry run).`;
  }
  const { version, sizeMb } = result.manifest;
  if (result.status === 'unchanged')
    return `The content is unchanged: version ${version} (${sizeMb} MB) stays published.`;
  const outcome = `Published version ${version} (${sizeMb} MB) to ${outputDirectory}`;
  return version === 1
    ? outcome
    : `${outcome}\nAn update from the previous version downloads ${computeSizeMb(result.updateSizeBytes)} MB.`;
}

/** Errors come last, so that many warnings do not scroll them out of view. */
function formatProblemReport(problems: ContentProblem[]): string {
  const warnings = problems.filter(({ severity }) => severity === 'warning');
  const errors = problems.filter(({ severity }) => severity === 'error');
  return [
    ...[...warnings, ...errors].map(formatProblem),
    `errors: ${errors.length}, warnings: ${warnings.length}`,
  ].join('\n');
}

/**
 * Runs `buildPack` with a progress bar, then prints its problems and a summary.
 *
 * @returns false when the build failed; the cause has been printed.
 */
export async function runBuildCommand(options: Omit<BuildOptions, 'onProgress'>): Promise<boolean> {
  const progressBar = new cliProgress.SingleBar(
    { format: '{label} {bar} {value}/{total}', clearOnComplete: true, linewrap: true },
    cliProgress.Presets.shades_classic,
  );
  try {
    const result = await buildPack({
      ...options,
      onProgress: ({ stage, completedCount, totalCount }) =>
        completedCount === 0
          ? progressBar.start(totalCount, 0, { label: STAGE_LABELS[stage] })
          : progressBar.update(completedCount),
    }).finally(() => progressBar.stop());
    for (const warning of result.warnings) console.warn(formatProblem(warning));
    console.log(formatCounts(result));
    console.log(formatOutcome(result, options.outputDirectory));
    return true;
  } catch (error) {
    if (error instanceof InvalidContentError) console.error(formatProblemReport(error.problems));
    else console.error(error instanceof Error ? error.message : error);
    console.error('Nothing was published.');
    return false;
  }
}
