/** Owns the installed pack: loading it at launch, checking for updates, downloading and deleting. */
import type { Manifest, PackContent } from '@yamabiko/schema';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters';
import { reportError, runDetached } from '@/utils';

import { deleteUnusedDirectories } from './deleteUnusedDirectories';
import { fetchManifest } from './fetchManifest';
import { installPack } from './installPack';
import { clearPackIndex, listStoredParts, readInstalledPack } from './packIndex';
import { readPackContent } from './readPackContent';
import { resumeAfterBackground } from './resumeAfterBackground';
import type { StagingDependencies } from './stagePack';
import { createPackCatalog } from '../domain/packCatalog';
import { getFailureReason, type PackFailureReason } from '../domain/packInstallError';
import {
  type ContentPackState,
  type InstalledPack,
  isManifestInstalled,
} from '../domain/packStatus';

export interface ContentPackService {
  store: StoreApi<ContentPackState>;
  initialize(): Promise<void>;
  /** Never rejects: a failure sets `failureReason` and keeps the installed pack. */
  downloadPack(): Promise<void>;
  /** Finished parts stay, so the next download resumes. */
  cancelDownload(): void;
  /** Cancels a download in progress, and deletes the pack and every finished part. */
  deletePack(): Promise<void>;
}

type ContentPackDependencies = StagingDependencies &
  Pick<AppAdapters, 'httpClient' | 'networkMonitor'>;

const EMPTY_STATE = { catalog: null, installedPack: null, storedParts: [], failureReason: null };

export function createContentPackService(
  dependencies: ContentPackDependencies,
): ContentPackService {
  const { appDatabase, appLifecycle, networkMonitor, packFileStore } = dependencies;
  const store = createStore<ContentPackState>(() => ({
    ...EMPTY_STATE,
    remoteManifest: null,
    progress: null,
  }));
  const storageMutex = new Mutex();
  let activeDownload: { controller: AbortController; completion: Promise<void> } | null = null;
  let manifestRequestCount = 0;
  let appliedRequestNumber = 0;

  function activatePack(installedPack: InstalledPack, content: PackContent): void {
    store.setState({
      installedPack,
      catalog: createPackCatalog(content, installedPack.directoryName),
    });
  }

  async function refreshManifest(signal?: AbortSignal): Promise<Manifest> {
    const requestNumber = ++manifestRequestCount;
    const remoteManifest = await fetchManifest(dependencies, signal);
    if (requestNumber > appliedRequestNumber) {
      appliedRequestNumber = requestNumber;
      store.setState(({ installedPack, failureReason }) => ({
        remoteManifest,
        // A failed update that the server has rolled back leaves nothing to retry.
        failureReason: isManifestInstalled(remoteManifest, installedPack) ? null : failureReason,
      }));
    }
    return remoteManifest;
  }

  function checkForUpdate(): void {
    // Having no signal is normal in the park, so a failed check is silent.
    refreshManifest().catch(() => undefined);
  }

  async function loadInstalledPack(): Promise<void> {
    const installedPack = await readInstalledPack(appDatabase);
    if (!installedPack) return;
    try {
      activatePack(
        installedPack,
        await readPackContent(packFileStore, installedPack.directoryName),
      );
    } catch (error) {
      if (getFailureReason(error) !== 'invalidContent') throw error;
      // A restored backup has the database but not the pack's files.
      await clearPackIndex(appDatabase);
    }
  }

  async function synchronizeStorage(): Promise<void> {
    store.setState({ storedParts: await listStoredParts(appDatabase) });
    await deleteUnusedDirectories(dependencies);
  }

  async function installLatestPack(signal: AbortSignal): Promise<void> {
    const manifest = await refreshManifest(signal);
    if (isManifestInstalled(manifest, store.getState().installedPack)) return;
    const { installedPack, content } = await installPack(dependencies, manifest, {
      signal,
      onProgress: (progress) => store.setState({ progress }),
    });
    activatePack(installedPack, content);
  }

  async function runDownload(signal: AbortSignal): Promise<void> {
    let failureReason: PackFailureReason | null = null;
    try {
      await resumeAfterBackground(appLifecycle, signal, installLatestPack);
    } catch (error) {
      if (!signal.aborted) failureReason = getFailureReason(error);
    }
    await synchronizeStorage().catch((error: unknown) => reportError('synchronizeStorage', error));
    activeDownload = null;
    store.setState({ progress: null, failureReason });
  }

  appLifecycle.subscribe((state) => state === 'active' && checkForUpdate());
  networkMonitor.subscribe((isOnline) => isOnline && checkForUpdate());

  return {
    store,
    async initialize(): Promise<void> {
      await loadInstalledPack();
      runDetached('synchronizeStorage', storageMutex.runExclusive(synchronizeStorage));
      checkForUpdate();
    },
    downloadPack(): Promise<void> {
      if (!activeDownload) {
        const controller = new AbortController();
        const completion = storageMutex.runExclusive(() => runDownload(controller.signal));
        activeDownload = { controller, completion };
        store.setState({
          progress: { phase: 'connecting', completedBytes: 0, totalBytes: 0 },
          failureReason: null,
        });
      }
      return activeDownload.completion;
    },
    cancelDownload: () => activeDownload?.controller.abort(),
    deletePack(): Promise<void> {
      activeDownload?.controller.abort();
      return storageMutex.runExclusive(async () => {
        await clearPackIndex(appDatabase);
        store.setState(EMPTY_STATE);
        await deleteUnusedDirectories(dependencies);
      });
    },
  };
}
