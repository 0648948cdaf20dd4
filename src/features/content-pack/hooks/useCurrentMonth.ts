import { useSyncExternalStore } from 'react';

import { useAppServices } from '@/context';

/** The local month, from 1 to 12. It is read again on each return to the foreground. */
export function useCurrentMonth(): number {
  const { appLifecycle, clock } = useAppServices();
  return useSyncExternalStore(
    appLifecycle.subscribe,
    () => new Date(clock.getTimeMs()).getMonth() + 1,
  );
}
