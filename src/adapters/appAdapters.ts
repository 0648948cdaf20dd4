import type { ComponentType } from 'react';

import type { AppLifecycle } from './appLifecycle';
import type { ArchiveDownloader } from './archiveDownloader';
import type { AudioPlayer } from './audioPlayer';
import type { BackgroundTaskScheduler } from './backgroundTaskScheduler';
import type { BeaconScanner } from './beaconScanner';
import type { Clock } from './clock';
import type { CryptoProvider } from './cryptoProvider';
import type { Database } from './database';
import type { DatePickerProps } from './datePicker';
import type { FileExporter } from './fileExporter';
import type { HttpClient } from './httpClient';
import type { KeyValueStore } from './keyValueStore';
import type { LocaleProvider } from './localeProvider';
import type { LocationProvider } from './locationProvider';
import type { MapRendererProps } from './mapRenderer';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationScheduler } from './notificationScheduler';
import type { PackFileStore } from './packFileStore';
import type { PermissionProvider } from './permissionProvider';
import type { PhotoPagerProps, PhotoViewerProps } from './photoComponents';

export interface AppConfiguration {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
}

export interface PlatformComponents {
  MapRenderer: ComponentType<MapRendererProps>;
  PhotoPager: ComponentType<PhotoPagerProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

/** Everything that an entry point hands to `createAppServices`. */
export interface AppAdapters {
  configuration: AppConfiguration;
  components: PlatformComponents;
  appLifecycle: AppLifecycle;
  archiveDownloader: ArchiveDownloader;
  audioPlayer: AudioPlayer;
  backgroundTaskScheduler: BackgroundTaskScheduler;
  beaconScanner: BeaconScanner;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  database: Database;
  fileExporter: FileExporter;
  httpClient: HttpClient;
  keyValueStore: KeyValueStore;
  localeProvider: LocaleProvider;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  packFileStore: PackFileStore;
  permissionProvider: PermissionProvider;
}
