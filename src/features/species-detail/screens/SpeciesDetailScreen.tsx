import { type ReactElement, useState } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { getSpeciesName } from '@/features/content-pack';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { useLanguage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

import { SpeciesActionBar } from '../components/SpeciesActionBar';
import { SpeciesPage } from '../components/SpeciesPage';
import { SPECIES_DETAIL_STRINGS } from '../strings';

export function SpeciesDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SpeciesDetail'>): ReactElement {
  const { speciesId, listedSpeciesIds = [] } = route.params;
  const language = useLanguage();
  const strings = SPECIES_DETAIL_STRINGS[language];
  const catalog = useCatalog();
  const species = catalog?.getSpecies(speciesId);
  const [areNamesHidden, setAreNamesHidden] = useState(false);

  if (!catalog || !species) {
    return (
      <Screen title={strings.guide} hasBackButton>
        {catalog ? (
          <EmptyState
            illustration="notFound"
            title={strings.notFound}
            message={strings.notFoundDetail}
          />
        ) : (
          <DownloadPrompt title={strings.downloadPrompt} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={areNamesHidden ? getSpeciesName(species, language) : strings.guide}
      hasBackButton
    >
      <SpeciesPage
        key={speciesId}
        catalog={catalog}
        species={species}
        onNamesHiddenChange={setAreNamesHidden}
      />
      <SpeciesActionBar
        species={species}
        listedSpecies={listedSpeciesIds.flatMap((id) => catalog.getSpecies(id) ?? [])}
        onSelectSpecies={({ id }) => navigation.setParams({ speciesId: id })}
        onMarkAsSeen={() => navigation.navigate('SightingForm', { speciesId })}
      />
    </Screen>
  );
}
