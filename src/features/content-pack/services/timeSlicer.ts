/** Splits long work on the JavaScript thread into slices, so that touches and renders run between. */
import type { AppAdapters } from '@/adapters';

export interface TimeSlicer {
  isSliceExhausted(): boolean;
  /** Yields to the event loop if the slice is exhausted. Rejects once the signal is aborted. */
  yieldIfNeeded(): Promise<void>;
}

const SLICE_DURATION_MS = 10;

export function createTimeSlicer(
  { appLifecycle, clock }: Pick<AppAdapters, 'appLifecycle' | 'clock'>,
  signal: AbortSignal,
): TimeSlicer {
  let sliceStartMs = clock.getTimeMs();

  // Android suspends timers in the background, where there is also nothing to render.
  const isSliceExhausted = (): boolean =>
    Math.abs(clock.getTimeMs() - sliceStartMs) >= SLICE_DURATION_MS &&
    appLifecycle.getState() === 'active';

  /** React Native's `setImmediate` is a microtask, so only a timer yields. */
  function waitForNextTask(): Promise<void> {
    return new Promise((resolve) => {
      const resumeWork = (): void => {
        cancelTimeout();
        unsubscribe();
        resolve();
      };
      const cancelTimeout = clock.scheduleTimeout(resumeWork, 0);
      const unsubscribe = appLifecycle.subscribe(resumeWork);
    });
  }

  return {
    isSliceExhausted,
    async yieldIfNeeded(): Promise<void> {
      if (isSliceExhausted()) {
        await waitForNextTask();
        sliceStartMs = clock.getTimeMs();
      }
      if (signal.aborted) throw new Error('the install was cancelled');
    },
  };
}
