/** The state of each permission, refreshed whenever the app returns to the foreground. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppAdapters, PermissionName, PermissionStatus } from '@/adapters';
import { reportError, runDetached } from '@/utils';

export const PERMISSION_NAMES: readonly PermissionName[] = [
  'location',
  'bluetooth',
  'notifications',
];

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PermissionService {
  store: StoreApi<PermissionStatuses>;
  initialize(): Promise<void>;
  /** Shows the system dialog. A failure leaves the status unchanged. */
  requestPermission(name: PermissionName): Promise<void>;
  openSystemSettings(): Promise<void>;
}

const UNDETERMINED_STATUS: PermissionStatus = { state: 'undetermined', canAskAgain: true };

export function createPermissionService({
  appLifecycle,
  permissionProvider,
}: Pick<AppAdapters, 'appLifecycle' | 'permissionProvider'>): PermissionService {
  const store = createStore<PermissionStatuses>(() => ({
    location: UNDETERMINED_STATUS,
    bluetooth: UNDETERMINED_STATUS,
    notifications: UNDETERMINED_STATUS,
  }));

  async function storeStatus(
    name: PermissionName,
    pendingStatus: Promise<PermissionStatus>,
  ): Promise<void> {
    try {
      const status = await pendingStatus;
      if (!shallow(status, store.getState()[name])) store.setState({ [name]: status });
    } catch (error) {
      reportError(`reading the ${name} permission`, error);
    }
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(
      PERMISSION_NAMES.map((name) => storeStatus(name, permissionProvider.getStatus(name))),
    );
  }

  appLifecycle.subscribe((state) => {
    if (state === 'active') runDetached('refreshStatuses', refreshStatuses());
  });

  return {
    store,
    initialize: refreshStatuses,
    requestPermission: (name) => storeStatus(name, permissionProvider.requestPermission(name)),
    openSystemSettings: () => permissionProvider.openSystemSettings(),
  };
}
