import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/adapters';
import { createAsyncStorageStore } from '@/adapters/native/asyncStorageStore';
import { createAxiosHttpClient } from '@/adapters/native/axiosHttpClient';
import { createExpoAudioPlayer } from '@/adapters/native/expoAudioPlayer';
import { createExpoCryptoProvider } from '@/adapters/native/expoCryptoProvider';
import { createExpoLocaleProvider } from '@/adapters/native/expoLocaleProvider';
import { createSqliteDatabase } from '@/adapters/native/sqliteDatabase';
import { type AppServices, createAppServices } from '@/createAppServices';
import { runDetached } from '@/utils';

import { createCachePackFileStore } from './adapters/cachePackFileStore';
import { createDownloadFileExporter } from './adapters/downloadFileExporter';
import { createFetchArchiveDownloader } from './adapters/fetchArchiveDownloader';
import { acquireStorageLock, eraseStorageIfRequested, requestStorageReset } from './browserStorage';
import { BrowserDatePicker } from './components/BrowserDatePicker';
import { BrowserPhotoPager } from './components/BrowserPhotoPager';
import { BrowserPhotoViewer } from './components/BrowserPhotoViewer';
import { LeafletMapRenderer } from './components/LeafletMapRenderer';
import { publishController } from './page/frameChannel';
import packageJson from '../../package.json';
import { createSimulator, type Simulator } from '../simulator/createSimulator';
import { createSimulatorApi } from '../simulator/createSimulatorApi';
import { loadDeviceStore } from '../simulator/deviceStore';
import {
  createSimulatorController,
  type SimulatorController,
} from '../simulator/simulatorController';
import { withOpenAreaTracking } from '../simulator/withOpenAreaTracking';

export type StartupState =
  | { status: 'starting' | 'blocked' }
  | { status: 'failed'; errorMessage: string }
  | { status: 'running'; services: AppServices; controller: SimulatorController };

async function createBrowserSimulator(): Promise<Simulator> {
  const deviceStore = await loadDeviceStore(createAsyncStorageStore());
  const updateHostState = (): void => deviceStore.setState({ isHostOnline: navigator.onLine });
  updateHostState();
  window.addEventListener('online', updateHostState);
  window.addEventListener('offline', updateHostState);
  return createSimulator(deviceStore, {
    httpClient: createAxiosHttpClient(),
    archiveDownloader: createFetchArchiveDownloader(),
  });
}

function createBrowserServices(simulator: Simulator, database: Database): AppServices {
  return createAppServices({
    ...simulator.adapters,
    configuration: {
      serverUrl: (process.env.EXPO_PUBLIC_SERVER_URL || location.origin).replace(/\/+$/, ''),
      appVersion: packageJson.version,
    },
    components: {
      MapRenderer: withOpenAreaTracking(LeafletMapRenderer, simulator.deviceStore),
      PhotoPager: BrowserPhotoPager,
      PhotoViewer: BrowserPhotoViewer,
      DatePicker: BrowserDatePicker,
    },
    audioPlayer: createExpoAudioPlayer(),
    cryptoProvider: createExpoCryptoProvider(),
    database,
    fileExporter: createDownloadFileExporter(),
    keyValueStore: createAsyncStorageStore(),
    localeProvider: createExpoLocaleProvider(),
    packFileStore: createCachePackFileStore(),
  });
}

/** Starts the app's services on the simulator in this window, and defines `window.simulator`. */
export function startBrowserApp(): StoreApi<StartupState> {
  const store = createStore<StartupState>(() => ({ status: 'starting' }));

  async function startServices(): Promise<void> {
    await acquireStorageLock(() => store.setState({ status: 'blocked' }));
    await eraseStorageIfRequested();
    const simulator = await createBrowserSimulator();
    const database = createSqliteDatabase();
    const services = createBrowserServices(simulator, database);
    const controller = createSimulatorController(simulator, services, requestStorageReset);
    store.setState({ status: 'running', services, controller });
    publishController(controller);

    // App has its own screen for a failed initialization.
    const initialization = services.initialize().then(() => {
      window.simulator = createSimulatorApi(controller, database);
      window.parent.simulator = window.simulator;
    });
    runDetached('defining window.simulator', initialization);
  }

  startServices().catch((error: unknown) =>
    store.setState({ status: 'failed', errorMessage: String(error) }),
  );
  return store;
}
