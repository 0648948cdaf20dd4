import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, ProgressBar } from '@/components/ui';
import { SPACING } from '@/theme';
import { MS_PER_MINUTE } from '@/utils';

import { ControlRow } from './PanelCard';
import { SetupButton } from './SetupButton';
import { computeSpeedFactor, type ReplayProgress } from '../routeReplayer';
import { useAppSnapshot, useSimulator } from '../simulatorContext';

interface ReplayControlsProps {
  /** Undefined until a pack is installed. */
  area: Area | undefined;
  isWalkStarted: boolean;
  onReplayStart?(): void;
}

function describeProgress(progress: ReplayProgress | null): string {
  if (!progress) return 'Takes about a minute. The clock runs fast to match.';
  const [distanceKm, lengthKm] = [progress.distanceM, progress.lengthM].map((meters) =>
    (meters / 1000).toFixed(2),
  );
  return `Walked ${distanceKm} of ${lengthKm} km`;
}

function findWarning(area: Area, isWalkStarted: boolean): string | null {
  if (!area.hasBeacons) return 'This area has no beacons, so no guidance will arrive.';
  return isWalkStarted ? null : 'Start walk is still needed: until then, beacons are ignored.';
}

export function ReplayControls({
  area,
  isWalkStarted,
  onReplayStart,
}: ReplayControlsProps): ReactElement {
  const { replayer } = useSimulator();
  const { beacons } = useAppSnapshot();
  const { progress: lastProgress } = useStore(replayer.store);
  const isRunning = lastProgress?.isRunning ?? false;
  const progress = isRunning || lastProgress?.areaId === area?.id ? lastProgress : null;
  const isPaused = progress !== null && !isRunning && progress.distanceM < progress.lengthM;
  const warning = area && findWarning(area, isWalkStarted);

  function startReplay(startDistanceM: number): void {
    if (!area) return;
    const speedFactor = computeSpeedFactor(area, MS_PER_MINUTE);
    replayer.startReplay({ area, beacons, speedFactor, startDistanceM });
    onReplayStart?.();
  }

  return (
    <ControlRow>
      {isPaused && (
        <Button
          isCompact
          label="Keep walking"
          icon="play"
          onPress={() => startReplay(progress.distanceM)}
        />
      )}
      {isRunning ? (
        <Button isCompact label="Stand still" icon="pause" onPress={replayer.stopReplay} />
      ) : (
        <Button
          isCompact
          label={isPaused ? 'Start over' : 'Walk this route'}
          icon={isPaused ? 'refresh' : 'walk'}
          variant={isPaused ? 'outlined' : 'filled'}
          isDisabled={!area}
          onPress={() => startReplay(0)}
        />
      )}
      <View style={styles.status}>
        {progress && (
          <ProgressBar
            fraction={progress.distanceM / progress.lengthM}
            accessibilityLabel="Simulated walk"
          />
        )}
        <AppText variant="caption" color={warning ? 'warning' : 'secondaryText'}>
          {area ? (warning ?? describeProgress(progress)) : 'Download is still needed.'}
        </AppText>
      </View>
      {!area && <SetupButton />}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexBasis: 180, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
