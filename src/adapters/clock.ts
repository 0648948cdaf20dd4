import type { Unsubscribe } from './subscription';

/** Wall-clock time and timers. Android suspends timers in the background, so also compare timestamps. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
