import type { Area } from '@yamabiko/schema';
import dayjs from 'dayjs';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { MS_PER_SECOND } from '@/utils';

import type { DeviceState } from './deviceStore';
import type { AppSnapshot, SimulatorController } from './simulatorController';

export const SimulatorContext = createContext<SimulatorController | null>(null);

export function useSimulator(): SimulatorController {
  const controller = use(SimulatorContext);
  if (!controller) throw new Error('useSimulator was called outside SimulatorContext');
  return controller;
}

export function useDeviceState<Value>(selectValue: (state: DeviceState) => Value): Value {
  return useStore(useSimulator().deviceStore, selectValue);
}

export function useAppSnapshot(): AppSnapshot {
  return useStore(useSimulator().appStore);
}

/** The area that the controls apply to: the last one opened, else the walk's, else the first. */
export function useTargetArea(): Area | undefined {
  const { areas, walkAreaId } = useAppSnapshot();
  const areaId = useDeviceState((state) => state.openAreaId) ?? walkAreaId;
  return areas.find(({ id }) => id === areaId) ?? areas[0];
}

/** The simulated time in the dayjs `format`. The component renders only when that text changes. */
export function useClockText(format: string): string {
  const { adapters, deviceStore } = useSimulator();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timerId = setInterval(listener, MS_PER_SECOND);
      const unsubscribe = deviceStore.subscribe(listener);
      return () => {
        clearInterval(timerId);
        unsubscribe();
      };
    },
    [deviceStore],
  );
  return useSyncExternalStore(subscribe, () => dayjs(adapters.clock.getTimeMs()).format(format));
}
