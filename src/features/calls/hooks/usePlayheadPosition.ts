import type { Call } from '@yamabiko/schema';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context';
import { MS_PER_SECOND } from '@/utils';

/** The playhead waits here when the player stalls. */
const MAX_EXTRAPOLATION_MS = 400;

/** The position in `call`, in seconds. It advances on every frame between the player's reports. */
export function usePlayheadPosition(call: Call): number {
  const { callPlayer, clock } = useAppServices();
  const reportedSec = useStore(callPlayer.store, (state) =>
    state.selectedCall === call ? state.positionSec : 0,
  );
  const rate = useStore(callPlayer.store, (state) =>
    state.selectedCall === call && state.isPlaying ? state.playbackRate : 0,
  );
  const [estimate, setEstimate] = useState<{ reportedSec: number; offsetSec: number } | null>(null);

  useEffect(() => {
    if (rate === 0) return undefined;
    const reportedAtMs = clock.getTimeMs();
    let frameId = requestAnimationFrame(function advancePlayhead(): void {
      const elapsedMs = Math.min(clock.getTimeMs() - reportedAtMs, MAX_EXTRAPOLATION_MS);
      if (elapsedMs > 0)
        setEstimate({ reportedSec, offsetSec: (rate * elapsedMs) / MS_PER_SECOND });
      if (elapsedMs < MAX_EXTRAPOLATION_MS) frameId = requestAnimationFrame(advancePlayhead);
    });
    return () => {
      cancelAnimationFrame(frameId);
      setEstimate(null);
    };
  }, [clock, rate, reportedSec]);

  const offsetSec = estimate?.reportedSec === reportedSec ? estimate.offsetSec : 0;
  return Math.min(reportedSec + offsetSec, call.durationSec);
}
