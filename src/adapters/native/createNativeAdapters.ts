import { Platform } from 'react-native';

import type { AppAdapters, AppConfiguration } from '../appAdapters';
import { createAppStateLifecycle } from './appStateLifecycle';
import { createAsyncStorageStore } from './asyncStorageStore';
import { createAxiosHttpClient } from './axiosHttpClient';
import { createAndroidBeaconScanner } from './beacons/androidBeaconScanner';
import { createIosBeaconScanner } from './beacons/iosBeaconScanner';
import { DatePicker } from './components/DatePicker';
import { MapRenderer } from './components/MapRenderer';
import { PhotoPager } from './components/PhotoPager';
import { PhotoViewer } from './components/PhotoViewer';
import { createExpoArchiveDownloader } from './expoArchiveDownloader';
import { createExpoAudioPlayer } from './expoAudioPlayer';
import { createExpoBackgroundTaskScheduler } from './expoBackgroundTaskScheduler';
import { createExpoCryptoProvider } from './expoCryptoProvider';
import { createExpoFileExporter } from './expoFileExporter';
import { createExpoLocaleProvider } from './expoLocaleProvider';
import { createExpoLocationProvider } from './expoLocationProvider';
import { createExpoNotificationScheduler } from './expoNotificationScheduler';
import { createExpoPackFileStore } from './expoPackFileStore';
import { createNetInfoMonitor } from './netInfoMonitor';
import { createSystemPermissionProvider } from './permissions/systemPermissionProvider';
import { createSqliteDatabase } from './sqliteDatabase';
import { createSystemClock } from './systemClock';

/** Call it once, while the entry module loads: it defines the background tasks. */
export function createNativeAdapters(configuration: AppConfiguration): AppAdapters {
  const keyValueStore = createAsyncStorageStore();
  return {
    configuration,
    components: { MapRenderer, PhotoPager, PhotoViewer, DatePicker },
    appLifecycle: createAppStateLifecycle(),
    archiveDownloader: createExpoArchiveDownloader(),
    audioPlayer: createExpoAudioPlayer(),
    backgroundTaskScheduler: createExpoBackgroundTaskScheduler(),
    beaconScanner: Platform.OS === 'ios' ? createIosBeaconScanner() : createAndroidBeaconScanner(),
    clock: createSystemClock(),
    cryptoProvider: createExpoCryptoProvider(),
    database: createSqliteDatabase(),
    fileExporter: createExpoFileExporter(),
    httpClient: createAxiosHttpClient(),
    keyValueStore,
    localeProvider: createExpoLocaleProvider(),
    locationProvider: createExpoLocationProvider(),
    networkMonitor: createNetInfoMonitor(),
    notificationScheduler: createExpoNotificationScheduler(),
    packFileStore: createExpoPackFileStore(),
    permissionProvider: createSystemPermissionProvider(keyValueStore),
  };
}
