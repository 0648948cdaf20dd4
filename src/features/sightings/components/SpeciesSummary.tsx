import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { getSpeciesName } from '@/features/content-pack';
import { SpeciesPhoto } from '@/features/content-pack/ui';
import { useLanguage } from '@/i18n';
import { RADII, SPACING } from '@/theme';

import type { SpeciesSnapshot } from '../domain/sighting';

interface SpeciesSummaryProps {
  /** A pack record, or a snapshot, which has no photo. */
  species: SpeciesSnapshot & { photoIds?: string[] };
  /** Follows the names. */
  children?: ReactNode;
}

/** A species' thumbnail and names in one row. */
export function SpeciesSummary(props: SpeciesSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <SpeciesSummaryCells {...props} />
    </View>
  );
}

/** The content of `SpeciesSummary`, for a parent that is already a row. */
export function SpeciesSummaryCells({ species, children }: SpeciesSummaryProps): ReactElement {
  const name = getSpeciesName(species, useLanguage());
  const { kind, nameJa, scientificName, photoIds = [] } = species;
  return (
    <>
      <SpeciesPhoto species={{ kind, photoIds }} style={styles.thumbnail} />
      <View style={styles.names}>
        <AppText variant="rowTitle">{name}</AppText>
        {name !== nameJa && <AppText variant="detail">{nameJa}</AppText>}
        <AppText variant="scientific" color="secondaryText">
          {scientificName}
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.control },
  names: { flex: 1 },
});
