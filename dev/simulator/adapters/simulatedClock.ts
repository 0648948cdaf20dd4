import type { Clock, Unsubscribe } from '@/adapters';

import type { DeviceStore } from '../deviceStore';

export interface SimulatedClock extends Clock {
  /** Moves the time forward in one step, then fires the due timeouts in order. */
  advanceTime(durationMs: number): void;
}

interface PendingTimeout {
  dueAtMs: number;
  callback(): void;
}

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Runs at the speed of real time, ahead of it by the store's `clockOffsetMs`. */
export function createSimulatedClock(store: DeviceStore): SimulatedClock {
  let pendingTimeouts: PendingTimeout[] = [];
  let timerId: ReturnType<typeof setTimeout> | undefined;

  const getTimeMs = (): number => Date.now() + store.getState().clockOffsetMs;

  function restartTimer(): void {
    clearTimeout(timerId);
    if (pendingTimeouts.length === 0) return;
    const delayMs = Math.max(0, pendingTimeouts[0].dueAtMs - getTimeMs());
    timerId = setTimeout(fireDueTimeouts, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  function removeTimeout(timeout: PendingTimeout): void {
    pendingTimeouts = pendingTimeouts.filter((candidate) => candidate !== timeout);
    restartTimer();
  }

  function fireDueTimeouts(): void {
    const timeMs = getTimeMs();
    for (const timeout of pendingTimeouts.filter(({ dueAtMs }) => dueAtMs <= timeMs)) {
      // An earlier callback may have cancelled it.
      if (!pendingTimeouts.includes(timeout)) continue;
      removeTimeout(timeout);
      timeout.callback();
    }
    restartTimer();
  }

  return {
    getTimeMs,
    scheduleTimeout(callback, delayMs): Unsubscribe {
      const timeout = { dueAtMs: getTimeMs() + delayMs, callback };
      pendingTimeouts = [...pendingTimeouts, timeout].sort(
        (first, second) => first.dueAtMs - second.dueAtMs,
      );
      restartTimer();
      return () => removeTimeout(timeout);
    },
    advanceTime(durationMs): void {
      if (!Number.isFinite(durationMs) || durationMs < 0) {
        throw new RangeError(`durationMs must be finite and not negative, received ${durationMs}`);
      }
      store.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + Math.round(durationMs) }));
      fireDueTimeouts();
    },
  };
}
