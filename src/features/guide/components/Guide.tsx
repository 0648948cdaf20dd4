import type { SpeciesKind } from '@yamabiko/schema';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState, useListPadding } from '@/components/ui';
import type { PackCatalog } from '@/features/content-pack';
import { useSeenSpeciesIds } from '@/features/sightings/ui';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { FilterBar } from './FilterBar';
import { FilterChips } from './FilterChips';
import { FilterDialog } from './FilterDialog';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { SpeciesList } from './SpeciesList';
import { searchSpecies } from '../domain/searchSpecies';
import { filterSpecies } from '../domain/speciesFilters';
import { useRequestedQuery } from '../hooks/useRequestedQuery';
import { useSpeciesFilters } from '../hooks/useSpeciesFilters';
import { useSpeciesIndex } from '../hooks/useSpeciesIndex';
import { GUIDE_STRINGS } from '../strings';

/** The search field, filters and results for one kind of species. */
export function Guide({
  catalog,
  kind,
}: {
  catalog: PackCatalog;
  kind: SpeciesKind;
}): ReactElement {
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  const { paddingHorizontal } = useListPadding();
  const seenSpeciesIds = useSeenSpeciesIds();
  const index = useSpeciesIndex(catalog, kind);
  const filters = useSpeciesFilters(catalog, kind);
  const [query, setQuery] = useState('');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { selectedOptions } = filters;
  const queryMatches = useMemo(() => searchSpecies(index, query), [index, query]);
  const results = useMemo(
    () => filterSpecies(queryMatches, selectedOptions),
    [queryMatches, selectedOptions],
  );

  function restartSearch(text: string): void {
    setQuery(text);
    filters.clearOptions();
  }
  useRequestedQuery(restartSearch);

  const openDialog = useCallback(() => {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }, []);

  if (index.species.length === 0)
    return <EmptyState illustration="notFound" title={strings.emptyGuide} />;
  return (
    <>
      <View style={[styles.search, { paddingHorizontal }]}>
        <SearchField
          accessibilityLabel={strings.searchLabels[kind]}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SpeciesList
        species={results}
        header={
          <View style={styles.header}>
            <FilterBar
              resultCount={results.length}
              seenCount={results.filter(({ id }) => seenSpeciesIds.has(id)).length}
              filterCount={selectedOptions.length}
              onOpenFilters={openDialog}
            />
            <FilterChips filters={filters} />
          </View>
        }
        emptyState={
          <NoMatches
            catalog={catalog}
            kind={kind}
            query={query}
            hasFilters={selectedOptions.length > 0}
            hiddenCount={queryMatches.length}
            onClearFilters={filters.clearOptions}
            onClearAll={() => restartSearch('')}
          />
        }
      />
      {isDialogOpen && (
        <FilterDialog
          filters={filters}
          resultCount={results.length}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
