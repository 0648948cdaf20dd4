import type { Species } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import { getSpeciesName } from '@/features/content-pack';
import { useSeenSpeciesIds } from '@/features/sightings/ui';
import { useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { listOtherNames } from '../domain/speciesFacts';
import { SPECIES_DETAIL_STRINGS } from '../strings';

export function SpeciesNames({ species }: { species: Species }): ReactElement {
  const language = useLanguage();
  const isSeen = useSeenSpeciesIds().has(species.id);
  return (
    <View style={styles.names}>
      <AppText role="heading" variant="title">
        {getSpeciesName(species, language)}
      </AppText>
      <View style={styles.otherNames}>
        {listOtherNames(species, language).map((name) => (
          <AppText key={name} variant="detail" style={styles.name}>
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.lastRow}>
        <AppText variant="scientific" color="secondaryText" style={styles.name}>
          {species.scientificName}
        </AppText>
        {isSeen && (
          <Badge
            tone="action"
            icon="checkmark-circle"
            label={SPECIES_DETAIL_STRINGS[language].seen}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { gap: SPACING.xs / 2, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xl },
  otherNames: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  lastRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
