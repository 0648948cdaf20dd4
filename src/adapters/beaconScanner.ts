import type { Unsubscribe } from './subscription';

export interface BeaconAdvertisement {
  /** Lowercase and hyphenated. */
  uuid: string;
  major: number;
  minor: number;
  /** In dBm as the platform reports it; null, 0 and 127 mean unknown. */
  rssi: number | null;
}

export type BluetoothRadioState = 'on' | 'off' | 'unsupported' | 'unknown';

export interface BeaconScanner {
  /** Starts scanning for iBeacons, replacing a running scan. Android also reports other UUIDs. */
  startScan(uuids: readonly string[]): Promise<void>;
  stopScan(): Promise<void>;
  /**
   * Lets a running scan restart before the OS expires it. Android suspends timers in the
   * background, so call it on every position fix and resume. It has no effect without a scan.
   */
  maintainScan(): void;
  subscribeToAdvertisements(listener: (advertisement: BeaconAdvertisement) => void): Unsubscribe;
  /** Fires when a running scan ends with an error. */
  subscribeToScanErrors(listener: (error: Error) => void): Unsubscribe;
  /**
   * Reports the current state, then each change. On iOS it shows the Bluetooth permission dialog,
   * so subscribe only once that permission is granted.
   */
  subscribeToRadioState(listener: (state: BluetoothRadioState) => void): Unsubscribe;
}
