/** The state of the simulated phone. Every simulated adapter reads it, and it survives a restart. */
import type { Coordinate } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  KeyValueStore,
  LocalNotification,
  PermissionName,
  PermissionState,
  Unsubscribe,
} from '@/adapters';
import { runDetached } from '@/utils';

export interface SimulatedPosition extends Coordinate {
  accuracyM: number;
}

export interface DeliveredNotification extends LocalNotification {
  deliveredAtMs: number;
  /** The system shows it only while it is `presented`. The app can have it `dismissed`. */
  status: 'presented' | 'opened' | 'dismissed';
}

export interface DeviceSwitches {
  isNetworkEnabled: boolean;
  isBluetoothEnabled: boolean;
  isLocationServicesEnabled: boolean;
  isPreciseLocationEnabled: boolean;
  hasGpsSignal: boolean;
  isScreenLocked: boolean;
}

export interface DeviceState extends DeviceSwitches {
  permissions: Record<PermissionName, PermissionState>;
  /** Whether the computer that runs the simulator has a connection. */
  isHostOnline: boolean;
  isSystemSettingsOpen: boolean;
  position: SimulatedPosition | null;
  /** The area whose map was shown last. */
  openAreaId: string | null;
  /** The first area of the last installed pack, where the position starts. */
  firstAreaId: string | null;
  clockOffsetMs: number;
  hasBackgroundUpdates: boolean;
  /** Null while the expiry task is not scheduled. */
  expiryTaskDueAtMs: number | null;
  notifications: readonly DeliveredNotification[];
}

export type DeviceStore = StoreApi<DeviceState>;

const STORAGE_KEY = 'simulator';

const INITIAL_STATE: DeviceState = {
  isNetworkEnabled: true,
  isBluetoothEnabled: true,
  isLocationServicesEnabled: true,
  isPreciseLocationEnabled: true,
  hasGpsSignal: true,
  isScreenLocked: false,
  permissions: {
    location: 'undetermined',
    bluetooth: 'undetermined',
    notifications: 'undetermined',
  },
  isHostOnline: true,
  isSystemSettingsOpen: false,
  position: null,
  openAreaId: null,
  firstAreaId: null,
  clockOffsetMs: 0,
  hasBackgroundUpdates: false,
  expiryTaskDueAtMs: null,
  notifications: [],
};

export async function loadDeviceStore(keyValueStore: KeyValueStore): Promise<DeviceStore> {
  const storedState: Partial<DeviceState> = JSON.parse(
    (await keyValueStore.getItem(STORAGE_KEY)) ?? '{}',
  );
  const store = createStore(() => ({ ...INITIAL_STATE, ...storedState }));

  // One replay tick changes the state many times; they are written together.
  let isWritePending = false;
  store.subscribe(() => {
    if (isWritePending) return;
    isWritePending = true;
    const write = Promise.resolve().then(() => {
      isWritePending = false;
      return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    });
    runDetached('saving the simulator state', write);
  });
  return store;
}

/** Calls `listener` each time that the value returned by `selectValue` changes. */
export function subscribeToValue<Value>(
  store: DeviceStore,
  selectValue: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    if (value !== selectValue(previousState)) listener(value);
  });
}

export function isDeviceOnline(state: DeviceState): boolean {
  return state.isNetworkEnabled && state.isHostOnline;
}

export function setPermission(
  store: DeviceStore,
  name: PermissionName,
  state: PermissionState,
): void {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: state } }));
}
