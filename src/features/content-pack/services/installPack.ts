/** Installs a manifest's pack beside the installed one, which stays intact until the commit. */
import { type Manifest, type PackContent, sumSizeBytes } from '@yamabiko/schema';

import type { PackFileStore } from '@/adapters';

import { deleteUnusedDirectories } from './deleteUnusedDirectories';
import {
  commitInstalledPack,
  deleteStagedParts,
  listStoredParts,
  readInstalledPack,
} from './packIndex';
import { type InstallOptions, stagePack, type StagingDependencies } from './stagePack';
import { type InstallPlan, planInstall } from '../domain/installPlan';
import { assertWithinLimits, getFailureReason, PackInstallError } from '../domain/packInstallError';
import type { InstalledPack } from '../domain/packStatus';

async function assertSufficientSpace(
  packFileStore: PackFileStore,
  { requiredSpaceBytes }: InstallPlan,
): Promise<void> {
  const availableBytes = await packFileStore.getAvailableBytes();
  if (availableBytes !== null && availableBytes < requiredSpaceBytes) {
    throw new PackInstallError(
      'insufficientSpace',
      `availableBytes is ${availableBytes}, expected at least ${requiredSpaceBytes}`,
    );
  }
}

export async function installPack(
  dependencies: StagingDependencies,
  manifest: Manifest,
  options: InstallOptions,
): Promise<{ installedPack: InstalledPack; content: PackContent }> {
  const { appDatabase, clock, packFileStore } = dependencies;
  const previousPack = await readInstalledPack(appDatabase);
  const createPlan = async (): Promise<InstallPlan> =>
    planInstall(manifest, await listStoredParts(appDatabase), previousPack?.directoryName);

  async function handleStagingFailure(error: unknown): Promise<never> {
    const reason = getFailureReason(error);
    // A staged document may have been corrupted on disk, and would then fail every retry.
    if (reason === 'invalidContent') await deleteStagedParts(appDatabase);
    // iOS reports a full disk during a download only as localized text.
    if (reason === 'storage' || reason === 'connection')
      await assertSufficientSpace(packFileStore, await createPlan());
    throw error;
  }

  const plan = await createPlan();
  assertWithinLimits({ packSizeBytes: sumSizeBytes(plan.archives) });
  for (const { sizeBytes } of plan.archives) assertWithinLimits({ archiveSizeBytes: sizeBytes });

  const sourceDirectories = plan.archives.flatMap(
    ({ storedPart }) => storedPart?.directoryName ?? [],
  );
  await deleteStagedParts(appDatabase, [...new Set(sourceDirectories)]);
  await deleteUnusedDirectories(dependencies);
  await assertSufficientSpace(packFileStore, plan);

  const content = await stagePack(dependencies, plan, options).catch(handleStagingFailure);
  const installedPack = {
    directoryName: plan.stagingDirectory,
    version: manifest.version,
    sizeMb: manifest.sizeMb,
    downloadedAtMs: clock.getTimeMs(),
  };
  await commitInstalledPack(appDatabase, installedPack);
  return { installedPack, content };
}
