import type { AppLifecycle, AppLifecycleState } from '@/adapters';

import type { DeviceState, DeviceStore } from '../deviceStore';

/** A phone changes these in a system dialog or the system settings, and then reactivates the app. */
const SYSTEM_SETTING_KEYS = [
  'permissions',
  'isBluetoothEnabled',
  'isLocationServicesEnabled',
  'isPreciseLocationEnabled',
] as const;

function getLifecycleState(state: DeviceState): AppLifecycleState {
  return state.isScreenLocked ? 'background' : 'active';
}

export function createSimulatedAppLifecycle(store: DeviceStore): AppLifecycle {
  return {
    getState: () => getLifecycleState(store.getState()),
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        const hasLockChanged = state.isScreenLocked !== previousState.isScreenLocked;
        const hasSettingChanged = SYSTEM_SETTING_KEYS.some(
          (key) => state[key] !== previousState[key],
        );
        if (hasLockChanged || (hasSettingChanged && !state.isScreenLocked)) {
          listener(getLifecycleState(state));
        }
      }),
  };
}
