import { Mutex } from 'async-mutex';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportError } from '@/utils';

import type { BackgroundTaskScheduler } from '../backgroundTaskScheduler';

const EXPIRY_TASK_NAME = 'walk-expiry';
const MINIMUM_INTERVAL_MIN = 15;

/** Call it while the entry module loads: Expo unregisters a task that runs while undefined. */
export function createExpoBackgroundTaskScheduler(): BackgroundTaskScheduler {
  // Both library calls read the registration before they change it, so they must not interleave.
  const taskMutex = new Mutex();
  let handleExpiry: (() => Promise<void>) | undefined;

  defineTask(EXPIRY_TASK_NAME, async () => {
    try {
      await handleExpiry?.();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(EXPIRY_TASK_NAME, error);
      return BackgroundTaskResult.Failed;
    }
  });

  return {
    setExpiryHandler(handler) {
      handleExpiry = handler;
    },
    scheduleExpiryTask: () =>
      taskMutex.runExclusive(() =>
        registerTaskAsync(EXPIRY_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
      ),
    cancelExpiryTask: () => taskMutex.runExclusive(() => unregisterTaskAsync(EXPIRY_TASK_NAME)),
  };
}
