/** Brings every archive of a plan into its staging directory, one at a time, and validates the pack. */
import {
  listMediaPaths,
  PACK_DOCUMENT_NAMES,
  type PackContent,
  sumSizeBytes,
} from '@yamabiko/schema';

import type { AppAdapters } from '@/adapters';

import { fetchArchive, type FetchDependencies } from './fetchArchive';
import { createStagingArea, type StorageDependencies } from './stagingArea';
import { createTimeSlicer } from './timeSlicer';
import { validatePackContent } from './validatePackContent';
import type { InstallPlan, PlannedArchive } from '../domain/installPlan';
import { PackInstallError } from '../domain/packInstallError';
import type { InstallProgress } from '../domain/packStatus';

export type StagingDependencies = FetchDependencies &
  StorageDependencies &
  Pick<AppAdapters, 'appLifecycle'>;

export interface InstallOptions {
  signal: AbortSignal;
  onProgress(progress: InstallProgress): void;
}

export async function stagePack(
  dependencies: StagingDependencies,
  { archives, stagingDirectory }: InstallPlan,
  { signal, onProgress }: InstallOptions,
): Promise<PackContent> {
  const timeSlicer = createTimeSlicer(dependencies, signal);
  const stagingArea = createStagingArea(dependencies, stagingDirectory, timeSlicer);
  let validation: Promise<PackContent> | undefined;

  const validateOnce = (): Promise<PackContent> =>
    (validation ??= validatePackContent(dependencies.packFileStore, stagingDirectory, timeSlicer));

  async function stageArchive(
    archive: PlannedArchive,
    onReceivedBytes: (receivedBytes: number) => void,
  ): Promise<void> {
    if (archive.storedPart && (await stagingArea.reusePart(archive.storedPart))) return;
    const bytes = await fetchArchive(dependencies, archive, {
      signal,
      onProgress: onReceivedBytes,
    });
    await stagingArea.unpackArchive(bytes, archive.sha256);
  }

  async function runPhase(
    phase: InstallProgress['phase'],
    phaseArchives: PlannedArchive[],
  ): Promise<void> {
    const totalBytes = sumSizeBytes(phaseArchives);
    let stagedBytes = 0;
    for (const archive of phaseArchives) {
      const reportProgress = (receivedBytes: number): void => {
        const completedBytes = stagedBytes + Math.min(receivedBytes, archive.sizeBytes);
        onProgress({ phase, completedBytes, totalBytes });
      };
      await stageArchive(archive, reportProgress);
      reportProgress(archive.sizeBytes);
      stagedBytes += archive.sizeBytes;
      // The documents are in the first part, so invalid content fails before the media download.
      if (PACK_DOCUMENT_NAMES.every((name) => stagingArea.hasEntry(`${name}.json`)))
        await validateOnce();
    }
  }

  // The download comes first, because copying needs no connection.
  await runPhase(
    'downloading',
    archives.filter(({ isInstalled }) => !isInstalled),
  );
  await runPhase(
    'copying',
    archives.filter(({ isInstalled }) => isInstalled),
  );

  const content = await validateOnce();
  await timeSlicer.yieldIfNeeded();
  const missingPath = listMediaPaths(content).find((path) => !stagingArea.hasEntry(path));
  if (missingPath) throw new PackInstallError('missingMedia', `"${missingPath}" is in no archive`);
  return content;
}
