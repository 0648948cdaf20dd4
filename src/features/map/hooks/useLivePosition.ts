import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { LocationFix, Unsubscribe } from '@/adapters';
import { useAppServices } from '@/context';
import { isFixStale } from '@/features/walk';

export interface LivePosition {
  isAvailable: boolean;
  fix: LocationFix | null;
  /** Null while the fix is current. */
  staleAgeMs: number | null;
}

const AGE_REFRESH_INTERVAL_MS = 5000;

/** Watches the position while the screen has focus. */
export function useLivePosition(): LivePosition {
  const { appLifecycle, clock, location } = useAppServices();
  const readPosition = useCallback((): LivePosition => {
    const { fix, isAvailable } = location.store.getState();
    const nowMs = clock.getTimeMs();
    return {
      isAvailable,
      fix,
      staleAgeMs: fix && isFixStale(fix, nowMs) ? nowMs - fix.timestampMs : null,
    };
  }, [clock, location]);
  const [position, setPosition] = useState(readPosition);

  useFocusEffect(
    useCallback(() => {
      let cancelTimeout: Unsubscribe | undefined;
      function refreshPosition(): void {
        cancelTimeout?.();
        if (appLifecycle.getState() !== 'active') return;
        setPosition(readPosition());
        cancelTimeout = clock.scheduleTimeout(refreshPosition, AGE_REFRESH_INTERVAL_MS);
      }
      refreshPosition();
      const subscriptions = [
        location.store.subscribe(refreshPosition),
        appLifecycle.subscribe(refreshPosition),
        location.acquirePosition(),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        cancelTimeout?.();
      };
    }, [appLifecycle, clock, location, readPosition]),
  );
  return position;
}
