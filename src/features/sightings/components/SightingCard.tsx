import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, Icon, Touchable } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { useLanguage } from '@/i18n';
import { RADII, SPACING } from '@/theme';

import { AreaLabel } from './AreaLabel';
import { SightingActions, type SightingActionsProps } from './SightingActions';
import { SpeciesSummary } from './SpeciesSummary';
import { describeSighting } from '../domain/sightingLabels';
import { SIGHTING_STRINGS } from '../strings';

export function SightingCard({ sighting, onRequestDelete }: SightingActionsProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const catalog = useCatalog();
  const { species, area, note } = sighting;
  const isInGuide = catalog?.getSpecies(species.id) !== undefined;
  return (
    <Card style={styles.card}>
      {isInGuide ? (
        <Touchable
          aria-label={describeSighting(sighting, language)}
          onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
        >
          <SpeciesSummary species={species}>
            <Icon name="chevron-forward" color="secondaryText" />
          </SpeciesSummary>
        </Touchable>
      ) : (
        <SpeciesSummary species={species} />
      )}
      {catalog && !isInGuide && (
        <Badge label={SIGHTING_STRINGS[language].notInGuide} style={styles.badge} />
      )}
      {note !== '' && <AppText>{note}</AppText>}
      <View style={styles.footer}>
        <AreaLabel area={area} />
        <SightingActions sighting={sighting} onRequestDelete={onRequestDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, padding: SPACING.md, borderRadius: RADII.row },
  badge: { alignSelf: 'flex-start' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
});
