import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/artwork';
import { AppText, Button, Dialog } from '@/components/ui';
import { useWalkDeliveries } from '@/features/beacons/ui';
import { SpeciesStrip, useCatalog } from '@/features/content-pack/ui';
import { formatDistance, type Walk } from '@/features/walk';
import { formatDate, useLanguage } from '@/i18n';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { Statistic } from './Statistic';
import { formatDuration } from '../formatters';
import { MAP_STRINGS } from '../strings';

export interface WalkSummary {
  walk: Walk;
  durationMs: number;
  walkedM: number;
  speciesIds: readonly string[];
}

interface WalkSummaryDialogProps {
  areaName: string;
  summary: WalkSummary;
  onClose(): void;
}

/** Scaled with the text size, so that large text gets a single column. */
const MIN_COLUMN_WIDTH = 116;

export function WalkSummaryDialog({
  areaName,
  summary: { walk, durationMs, walkedM, speciesIds },
  onClose,
}: WalkSummaryDialogProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const catalog = useCatalog();
  const species = speciesIds.flatMap((id) => catalog?.getSpecies(id) ?? []);
  const statistics = [
    { label: strings.time, value: formatDuration(durationMs, language) },
    { label: strings.distanceWalked, value: formatDistance(walkedM) },
    { label: strings.guidanceReceived, value: String(useWalkDeliveries(walk.id).length) },
    { label: strings.speciesSeen, value: String(speciesIds.length) },
  ];
  return (
    <Dialog
      title={strings.summaryTitle}
      footer={<Button label={strings.done} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.heading}>
        <Illustration name="walkFinished" size={96} />
        <View style={[styles.headingText, { flexBasis }]}>
          <AppText variant="rowTitle">{areaName}</AppText>
          <AppText variant="detail" color="secondaryText">
            {formatDate(walk.startedAtMs, language)}
          </AppText>
        </View>
      </View>
      <View style={styles.grid}>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} style={[styles.cell, { flexBasis }]} />
        ))}
      </View>
      {species.length > 0 && <SpeciesStrip species={species} parentPadding={SPACING.xl} />}
    </Dialog>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  headingText: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.insetBackground,
  },
}));
