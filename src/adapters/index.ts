export type { AppAdapters, AppConfiguration, PlatformComponents } from './appAdapters';
export type { AppLifecycle, AppLifecycleState } from './appLifecycle';
export { ArchiveDownloadError } from './archiveDownloader';
export type { ArchiveDownloader, ArchiveRequest } from './archiveDownloader';
export type { AudioPlayer, Sound, SoundStatus } from './audioPlayer';
export type { BackgroundTaskScheduler } from './backgroundTaskScheduler';
export type { BeaconAdvertisement, BeaconScanner, BluetoothRadioState } from './beaconScanner';
export type { Clock } from './clock';
export type { Database, SqlValue } from './database';
export type { DatePickerProps } from './datePicker';
export type { CsvFile, FileExporter } from './fileExporter';
export { HttpTransportError } from './httpClient';
export type { HttpClient, HttpRequest, HttpResponse } from './httpClient';
export type { KeyValueStore } from './keyValueStore';
export type { ForegroundServiceText, LocationFix, LocationProvider } from './locationProvider';
export type {
  CameraRequest,
  MapCamera,
  MapCircle,
  MapLine,
  MapMarker,
  MapRendererProps,
  MapScene,
  MapTileLayer,
} from './mapRenderer';
export type { NetworkMonitor } from './networkMonitor';
export type { LocalNotification, NotificationScheduler } from './notificationScheduler';
export type { PackFileStore } from './packFileStore';
export type {
  PermissionName,
  PermissionProvider,
  PermissionState,
  PermissionStatus,
} from './permissionProvider';
export type { PhotoPagerProps, PhotoViewerProps } from './photoComponents';
export type { Unsubscribe } from './subscription';
