import type { AppLifecycleState, PermissionName, PermissionState } from '@/adapters';

/** The type of `window.simulator`, which is defined once the app's services are initialized. */
export interface SimulatorApi {
  /** Grants every permission, finishes onboarding and installs the pack. */
  completeSetup(): Promise<void>;
  /** Reloads the page with all data erased. `window.simulator` is undefined until the app restarts. */
  resetState(): Promise<void>;
  setPermission(name: PermissionName, state: PermissionState): void;
  /** Stops a running replay. */
  setLocation(position: { lat: number; lon: number; accuracyM: number }): void;
  /** Moves along the route while the clock runs at `speedFactor`, and emits the beacons in range. */
  replayRoute(request: { areaId: string; speedFactor: number }): void;
  stopReplay(): void;
  emitBeacon(advertisement: { uuid: string; major: number; minor: number; rssi: number }): void;
  /** Fires the timeouts that become due. */
  advanceClock(durationMs: number): void;
  setNetworkState(state: 'online' | 'offline'): void;
  /** `background` locks the screen. */
  setAppState(state: AppLifecycleState): void;
  setBluetoothEnabled(isEnabled: boolean): void;
  setLocationServicesEnabled(isEnabled: boolean): void;
  setPreciseLocationEnabled(isEnabled: boolean): void;
  /** Without a signal no fix is delivered, so the last one becomes stale. */
  setGpsSignalEnabled(isEnabled: boolean): void;
  /** Lists every delivery, oldest first, including those already opened or dismissed. */
  listNotifications(): { id: string; title: string; body: string }[];
  /** Unlocks the screen and reports a tap on the notification. */
  openNotification(id: string): void;
  /** Runs SQL on the app's database, to seed it or to make writes fail. Reload to read new rows. */
  executeSql(sql: string): Promise<void>;
}

declare global {
  interface Window {
    simulator: SimulatorApi;
  }
}
