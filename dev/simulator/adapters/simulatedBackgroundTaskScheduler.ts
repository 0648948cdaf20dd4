import type { BackgroundTaskScheduler, Clock, Unsubscribe } from '@/adapters';
import { MS_PER_MINUTE, runDetached } from '@/utils';

import { type DeviceStore, isDeviceOnline, subscribeToValue } from '../deviceStore';

const TASK_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Runs the expiry task every 15 simulated minutes. A run that is due offline waits for a connection. */
export function createSimulatedBackgroundTaskScheduler(
  store: DeviceStore,
  clock: Clock,
): BackgroundTaskScheduler {
  let handleExpiry: (() => Promise<void>) | undefined;
  let cancelTimeout: Unsubscribe | undefined;

  function scheduleNextRun(): void {
    store.setState({ expiryTaskDueAtMs: clock.getTimeMs() + TASK_INTERVAL_MS });
  }

  function runTask(): void {
    scheduleNextRun();
    if (handleExpiry) runDetached('expiry task', handleExpiry());
  }

  function restartTimeout(): void {
    cancelTimeout?.();
    const state = store.getState();
    if (state.expiryTaskDueAtMs === null || !isDeviceOnline(state)) return;
    cancelTimeout = clock.scheduleTimeout(runTask, state.expiryTaskDueAtMs - clock.getTimeMs());
  }

  subscribeToValue(store, (state) => state.expiryTaskDueAtMs, restartTimeout);
  subscribeToValue(store, isDeviceOnline, restartTimeout);

  return {
    setExpiryHandler(handler): void {
      handleExpiry = handler;
      restartTimeout();
    },
    scheduleExpiryTask: async () => scheduleNextRun(),
    cancelExpiryTask: async () => store.setState({ expiryTaskDueAtMs: null }),
  };
}
