import { shallow } from 'zustand/vanilla/shallow';

import type { Clock, LocationFix } from '@/adapters';

/**
 * Returns a predicate that accepts each fix once and in time order. The foreground watch and the
 * background task report the same fixes, and the task reports them later.
 */
export function createFixFilter(clock: Clock): (fix: LocationFix) => boolean {
  let lastFix: LocationFix | null = null;
  let lastAcceptedAtMs = 0;

  return (fix) => {
    const nowMs = clock.getTimeMs();
    // After the system clock is set back, every new fix is older than `lastFix`.
    if (nowMs < lastAcceptedAtMs) lastFix = null;
    if (lastFix && (fix.timestampMs < lastFix.timestampMs || shallow(fix, lastFix))) return false;
    lastFix = fix;
    lastAcceptedAtMs = nowMs;
    return true;
  };
}
