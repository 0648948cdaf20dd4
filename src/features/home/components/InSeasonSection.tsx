import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import { listSpeciesInSeason } from '@/features/content-pack';
import { SpeciesStrip, useCatalog, useCurrentMonth } from '@/features/content-pack/ui';
import { formatMonth, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { HOME_STRINGS } from '../strings';

const MAX_SPECIES_COUNT = 12;

export function InSeasonSection(): ReactElement | null {
  const catalog = useCatalog();
  const month = useCurrentMonth();
  const language = useLanguage();
  const species = useMemo(
    () =>
      listSpeciesInSeason(catalog?.species ?? [], month)
        .filter(({ photoIds }) => photoIds.length > 0)
        .slice(0, MAX_SPECIES_COUNT),
    [catalog, month],
  );
  if (species.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {HOME_STRINGS[language].inSeasonNow}
        </AppText>
        <Badge tone="action" label={formatMonth(month, language, 'long')} />
      </View>
      <SpeciesStrip species={species} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
