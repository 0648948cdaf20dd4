import type { Species, SpeciesKind } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, ProgressBar } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { formatInteger, useLocalizedStrings } from '@/i18n';
import { ICON_SIZES, SPACING, TEXT_STYLES } from '@/theme';

import { useSeenSpeciesIds } from '../hooks/useSeenSpeciesIds';
import { useSightingCount } from '../hooks/useSightingCount';
import { SIGHTING_STRINGS } from '../strings';

const KIND_ICONS = { bird: 'bird', plant: 'leaf' } as const;

/** The number of sightings and, while a pack is installed, how much of each guide has been seen. */
export function SightingSummary(): ReactElement {
  const strings = useLocalizedStrings(SIGHTING_STRINGS);
  const catalog = useCatalog();
  return (
    <Card title={strings.formatSightingCount(useSightingCount())} style={styles.card}>
      {catalog && (
        <View style={styles.columns}>
          <GuideProgress kind="bird" species={catalog.listSpecies('bird')} />
          <GuideProgress kind="plant" species={catalog.listSpecies('plant')} />
        </View>
      )}
    </Card>
  );
}

function GuideProgress({
  kind,
  species,
}: {
  kind: SpeciesKind;
  species: readonly Species[];
}): ReactElement | null {
  const strings = useLocalizedStrings(SIGHTING_STRINGS);
  const seenSpeciesIds = useSeenSpeciesIds();
  if (species.length === 0) return null;
  const seenCount = species.filter(({ id }) => seenSpeciesIds.has(id)).length;
  return (
    <View style={styles.column}>
      <View style={styles.labelRow}>
        <Icon name={KIND_ICONS[kind]} size={ICON_SIZES.inline} color="actionText" />
        <AppText variant="detail" color="secondaryText" style={styles.label}>
          {strings.seenLabels[kind]}
        </AppText>
      </View>
      <AppText variant="display">
        {formatInteger(seenCount)}
        <AppText variant="detail" color="secondaryText" style={styles.total}>
          {strings.formatGuideTotal(species.length)}
        </AppText>
      </AppText>
      <ProgressBar
        fraction={seenCount / species.length}
        accessibilityLabel={strings.seenLabels[kind]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg, padding: SPACING.lg },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  column: { flexGrow: 1, minWidth: '46%', gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  // A smaller line height on a nested span clips the whole line on Android.
  total: { lineHeight: TEXT_STYLES.display.lineHeight },
});
