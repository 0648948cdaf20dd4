import type { Clock } from '../clock';

export function createSystemClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
