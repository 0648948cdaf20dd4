import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Species } from '@yamabiko/schema';
import { type ReactElement, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useListPadding } from '@/components/ui';
import { useSeenSpeciesIds } from '@/features/sightings/ui';

import { SpeciesRow } from './SpeciesRow';

/**
 * About two rows are rendered ahead, and none before the first scroll, because a keystroke can
 * replace every rendered row.
 */
const DRAW_DISTANCE = 100;

interface SpeciesListProps {
  /** A new array scrolls the list to its start. */
  species: readonly Species[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function SpeciesList({ species, header, emptyState }: SpeciesListProps): ReactElement {
  const navigation = useNavigation();
  const listPadding = useListPadding();
  const seenSpeciesIds = useSeenSpeciesIds();
  const listRef = useRef<FlashListRef<Species>>(null);
  useScrollToTop(listRef);
  const [hasScrolled, setHasScrolled] = useState(false);

  // Read through a ref, so that a keystroke re-renders only the rows whose species changed.
  const speciesRef = useRef(species);
  useLayoutEffect(() => {
    speciesRef.current = species;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [species]);

  const openSpecies = useCallback(
    (speciesId: string) => {
      Keyboard.dismiss();
      const listedSpeciesIds = speciesRef.current.map(({ id }) => id);
      navigation.navigate('SpeciesDetail', { speciesId, listedSpeciesIds });
    },
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Species>) => (
      <SpeciesRow species={item} isSeen={seenSpeciesIds.has(item.id)} onPress={openSpecies} />
    ),
    [openSpecies, seenSpeciesIds],
  );

  return (
    <FlashList
      ref={listRef}
      testID="species-list"
      data={species}
      drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      onScroll={hasScrolled ? undefined : () => setHasScrolled(true)}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={listPadding}
    />
  );
}
