import { useFocusEffect } from '@react-navigation/native';
import type { Call } from '@yamabiko/schema';
import { useCallback, useRef } from 'react';

import { useAppServices } from '@/context';

/** Keeps `calls` playable while the screen has focus. A new array stops playback. */
export function useOpenCalls(calls: readonly Call[]): void {
  const { callPlayer } = useAppServices();
  const hasOpenedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const closeCalls = callPlayer.openCalls(calls, { isReturnVisit: hasOpenedRef.current });
      hasOpenedRef.current = true;
      return closeCalls;
    }, [callPlayer, calls]),
  );
}
