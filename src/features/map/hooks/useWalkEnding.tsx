import { type ReactNode, useState } from 'react';

import { ConfirmDialog, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import type { WalkProgress } from '@/features/walk/ui';
import { useLocalizedStrings } from '@/i18n';

import { type WalkSummary, WalkSummaryDialog } from '../components/WalkSummaryDialog';
import { computeWalkDurationMs, isBriefWalk } from '../domain/walkDuration';
import { MAP_STRINGS } from '../strings';

interface WalkEnding {
  /** Asks first, unless the walk is brief. */
  requestStop(): void;
  /** Ends the walk at once, for a walker who accepts the offer at the finish. */
  acceptFinish(): void;
  dialog: ReactNode;
}

export function useWalkEnding(areaName: string, progress: WalkProgress | null): WalkEnding {
  const { clock, sightings, walks } = useAppServices();
  const strings = useLocalizedStrings(MAP_STRINGS);
  const [isConfirming, setIsConfirming] = useState(false);
  const [summary, setSummary] = useState<WalkSummary | null>(null);

  const { runAction, isPending, hasFailed } = useAsyncAction('endWalk', async () => {
    if (!progress) return;
    const { walk, walkedM, isFinished } = progress;
    const nowMs = clock.getTimeMs();
    try {
      await walks.endWalk();
    } catch (error) {
      setIsConfirming(true);
      throw error;
    }
    setIsConfirming(false);
    if (isBriefWalk(walk, nowMs) && !isFinished) return;
    const speciesIds = await sightings.listSpeciesIdsRecordedSince(walk.startedAtMs);
    setSummary({ walk, walkedM, speciesIds, durationMs: computeWalkDurationMs(walk, nowMs) });
  });

  return {
    requestStop: () =>
      progress && isBriefWalk(progress.walk, clock.getTimeMs())
        ? runAction()
        : setIsConfirming(true),
    acceptFinish: runAction,
    dialog: summary ? (
      <WalkSummaryDialog areaName={areaName} summary={summary} onClose={() => setSummary(null)} />
    ) : (
      isConfirming &&
      progress && (
        <ConfirmDialog
          title={strings.endWalkTitle}
          message={strings.endWalkMessage}
          confirmLabel={strings.endWalk}
          cancelLabel={strings.keepWalking}
          isBusy={isPending}
          errorMessage={hasFailed ? strings.endWalkFailed : undefined}
          onConfirm={runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )
    ),
  };
}
