/** Owns the installed pack: loading it at launch, checking for updates, downloading and deleting. */
import { BYTES_PER_MB } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters';
import type { AppDatabase } from '@/database';
import { reportError } from '@/utils';

import { fetchManifest } from './fetchManifest';
import { deleteInstalledPack, readInstalledPack, writeInstalledPack } from './packIndex';
import { readPackContent } from './readPackContent';
import { stagePack, type StagingDependencies } from './stagePack';
import { createPackCatalog } from '../domain/packCatalog';
import { PackInstallError } from '../domain/packInstallError';
import type { ContentPackState } from '../domain/packStatus';

export interface ContentPackService {
  store: StoreApi<ContentPackState>;
  initialize(): Promise<void>;
  /** Never rejects: a failure sets `failureReason` and keeps the installed pack. */
  downloadPack(): Promise<void>;
  cancelDownload(): void;
  deletePack(): Promise<void>;
}

interface ContentPackDependencies
  extends
    StagingDependencies,
    Pick<AppAdapters, 'appLifecycle' | 'clock' | 'httpClient' | 'networkMonitor'> {
  appDatabase: AppDatabase;
}

export function createContentPackService(
  dependencies: ContentPackDependencies,
): ContentPackService {
  const { appDatabase, appLifecycle, clock, cryptoProvider, networkMonitor, packFileStore } =
    dependencies;
  const store = createStore<ContentPackState>(() => ({
    catalog: null,
    installedPack: null,
    remoteManifest: null,
    progress: null,
    failureReason: null,
  }));
  let downloadController: AbortController | null = null;

  function checkForUpdate(): void {
    fetchManifest(dependencies).then(
      (remoteManifest) => store.setState({ remoteManifest }),
      // Having no signal is normal in the park, so a failed check is silent.
      () => undefined,
    );
  }

  async function deleteUnusedDirectories(): Promise<void> {
    for (const directoryName of await packFileStore.listDirectories()) {
      if (directoryName !== store.getState().installedPack?.directoryName)
        await packFileStore.deleteDirectory(directoryName);
    }
  }

  async function installPack(signal: AbortSignal): Promise<void> {
    const manifest = await fetchManifest(dependencies, signal);
    const { version, sizeMb, sha256 = null } = manifest;
    const directoryName = cryptoProvider.createUuid();
    store.setState({ remoteManifest: manifest });
    const content = await stagePack(dependencies, {
      manifest,
      stagingDirectory: directoryName,
      signal,
      onProgress: (receivedBytes) =>
        store.setState({ progress: { receivedBytes, totalBytes: sizeMb * BYTES_PER_MB } }),
    });
    if (signal.aborted) return;
    const installedPack = {
      directoryName,
      version,
      sha256,
      sizeMb,
      downloadedAtMs: clock.getTimeMs(),
    };
    await writeInstalledPack(appDatabase, installedPack);
    store.setState({ installedPack, catalog: createPackCatalog(content, directoryName) });
  }

  appLifecycle.subscribe((state) => state === 'active' && checkForUpdate());
  networkMonitor.subscribe((isOnline) => isOnline && checkForUpdate());

  return {
    store,
    async initialize(): Promise<void> {
      const installedPack = await readInstalledPack(appDatabase);
      if (
        installedPack &&
        (await packFileStore.hasFile(`${installedPack.directoryName}/park.json`))
      ) {
        const content = await readPackContent(packFileStore, installedPack.directoryName);
        store.setState({
          installedPack,
          catalog: createPackCatalog(content, installedPack.directoryName),
        });
      }
      checkForUpdate();
    },
    async downloadPack(): Promise<void> {
      if (downloadController) return;
      downloadController = new AbortController();
      const { signal } = downloadController;
      store.setState({ progress: { receivedBytes: 0, totalBytes: 0 }, failureReason: null });
      try {
        await installPack(signal);
      } catch (error) {
        if (!signal.aborted)
          store.setState({
            failureReason: error instanceof PackInstallError ? error.reason : 'storage',
          });
      }
      await deleteUnusedDirectories().catch((error: unknown) =>
        reportError('deleteUnusedDirectories', error),
      );
      downloadController = null;
      store.setState({ progress: null });
    },
    cancelDownload: () => downloadController?.abort(),
    async deletePack(): Promise<void> {
      await deleteInstalledPack(appDatabase);
      store.setState({ catalog: null, installedPack: null, failureReason: null });
      await deleteUnusedDirectories();
    },
  };
}
