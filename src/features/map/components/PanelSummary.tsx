import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar } from '@/components/ui';
import { formatDistance, PROGRESS_STRINGS } from '@/features/walk';
import { StartWalkButton, type WalkProgress } from '@/features/walk/ui';
import { COMMON_STRINGS, formatKilometers, useLanguage } from '@/i18n';
import { RADII, SPACING } from '@/theme';

import { Statistic } from './Statistic';
import { MAP_STRINGS } from '../strings';

interface PanelSummaryProps {
  area: Area;
  progress: WalkProgress | null;
  onStop(): void;
}

/** The route's figures, or the walk's, beside the button that starts or stops it. */
export function PanelSummary({ area, progress, onStop }: PanelSummaryProps): ReactElement {
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const { formatMinutes } = COMMON_STRINGS[language];
  const statistics = progress?.position
    ? [
        { label: strings.distanceLeft, value: formatDistance(progress.position.remainingM) },
        { label: strings.timeLeft, value: formatMinutes(progress.position.remainingMin) },
        { label: strings.distanceWalked, value: formatDistance(progress.walkedM) },
      ]
    : [
        { label: strings.distance, value: formatKilometers(area.lengthKm) },
        { label: strings.time, value: formatMinutes(area.durationMin) },
      ];
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} style={styles.cell} />
        ))}
        {progress && (
          <Button
            isCompact
            variant="destructiveOutlined"
            label={strings.stop}
            onPress={onStop}
            style={styles.stopButton}
          />
        )}
        {!progress && (
          <View style={styles.cell}>
            <StartWalkButton areaId={area.id} />
          </View>
        )}
      </View>
      {progress?.position && (
        <ProgressBar
          fraction={progress.walkedFraction}
          accessibilityLabel={PROGRESS_STRINGS[language].routeProgress}
        />
      )}
      {progress?.walk.status === 'expired' && <StartWalkButton areaId={area.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
  stopButton: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
});
