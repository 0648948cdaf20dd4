import { useNavigation } from '@react-navigation/native';
import type { Species } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { RADII, SPACING } from '@/theme';

import { SpeciesPhoto } from './PackPhoto';
import { getSpeciesName } from '../domain/displayNames';

interface SpeciesStripProps {
  species: readonly Species[];
  /** The parent's side padding, which the strip extends across. */
  parentPadding?: number;
}

/** A horizontal list of species photos that open Species Detail. */
export function SpeciesStrip({
  species,
  parentPadding = SPACING.lg,
}: SpeciesStripProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <FlatList
      horizontal
      data={species}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={{ paddingHorizontal: parentPadding - ITEM_MARGIN }}
      renderItem={({ item }) => {
        const name = getSpeciesName(item, language);
        return (
          <Touchable
            aria-label={name}
            onPress={() =>
              navigation.navigate('SpeciesDetail', {
                speciesId: item.id,
                listedSpeciesIds: species.map(({ id }) => id),
              })
            }
            style={styles.item}
          >
            <SpeciesPhoto species={item} style={styles.photo} />
            <AppText variant="label">{name}</AppText>
            {name !== item.nameJa && (
              <AppText variant="caption" color="secondaryText">
                {item.nameJa}
              </AppText>
            )}
          </Touchable>
        );
      }}
    />
  );
}

const ITEM_MARGIN = SPACING.md / 2;

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  item: { width: 132, marginHorizontal: ITEM_MARGIN },
  photo: { aspectRatio: 4 / 3, marginBottom: SPACING.sm, borderRadius: RADII.control },
});
