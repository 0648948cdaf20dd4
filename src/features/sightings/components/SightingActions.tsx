import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import type { Sighting } from '../domain/sighting';
import { describeSighting } from '../domain/sightingLabels';
import { SIGHTING_STRINGS } from '../strings';

export interface SightingActionsProps {
  sighting: Sighting;
  /** The list owns the confirmation dialog, because a recycled row cannot hold state. */
  onRequestDelete(sighting: Sighting): void;
}

export function SightingActions({ sighting, onRequestDelete }: SightingActionsProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const description = describeSighting(sighting, language);
  return (
    <View style={styles.row}>
      <IconButton
        icon="create-outline"
        accessibilityLabel={strings.formatEditLabel(description)}
        onPress={() =>
          navigation.navigate('SightingForm', {
            speciesId: sighting.species.id,
            sightingId: sighting.id,
          })
        }
      />
      <IconButton
        icon="trash-outline"
        accessibilityLabel={strings.formatDeleteLabel(description)}
        onPress={() => onRequestDelete(sighting)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginRight: -SPACING.sm } });
