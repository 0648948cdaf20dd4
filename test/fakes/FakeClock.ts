import { setImmediate } from 'node:timers';

import type { Clock } from '@/adapters';

/** Lets every promise chain that does not wait for a real timer run to its end. */
export function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}

export class FakeClock implements Clock {
  /** Assign it to change the time without firing timers, as Android does in the background. */
  timeMs = new Date(2027, 4, 15, 9).getTime();
  private readonly timers = new Set<{ dueAtMs: number; callback(): void }>();

  getTimeMs = () => this.timeMs;

  scheduleTimeout = (callback: () => void, delayMs: number) => {
    const timer = { dueAtMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Moves the time forward, and fires each due timer at its own time. */
  async advanceTime(durationMs: number) {
    const endTimeMs = this.timeMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((first, second) => first.dueAtMs - second.dueAtMs);
      if (!timer || timer.dueAtMs > endTimeMs) break;
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueAtMs);
      timer.callback();
    }
    this.timeMs = endTimeMs;
  }

  terminateProcess() {
    this.timers.clear();
  }
}
