import { type ReactElement, useCallback, useMemo } from 'react';

import { AppText, SheetLayout } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

import { LoadFailureLine } from '../components/LoadFailureLine';
import { SightingForm } from '../components/SightingForm';
import { useSightingQuery } from '../hooks/useSightingQuery';
import { SIGHTING_STRINGS } from '../strings';

export function SightingFormScreen({
  navigation,
  route,
}: RootScreenProps<'SightingForm'>): ReactElement | null {
  const { speciesId, sightingId } = route.params;
  const { contentPack, sightings } = useAppServices();
  const strings = useLocalizedStrings(SIGHTING_STRINGS);
  // Not subscribed: a pack update that removes the species must not discard the open form.
  const packSpecies = useMemo(
    () => contentPack.store.getState().catalog?.getSpecies(speciesId),
    [contentPack, speciesId],
  );
  const {
    data: sighting,
    hasFailed,
    retryQuery,
  } = useSightingQuery(
    useCallback(
      async () => (sightingId ? sightings.getSighting(sightingId) : null),
      [sightings, sightingId],
    ),
  );

  if (!sightingId && packSpecies) return <SightingForm key={speciesId} species={packSpecies} />;
  if (sighting)
    return <SightingForm key={sighting.id} species={sighting.species} sighting={sighting} />;
  if (sighting === undefined && !hasFailed) return null;
  return (
    <SheetLayout
      title={sightingId ? strings.editTitle : strings.createTitle}
      onClose={navigation.goBack}
    >
      {hasFailed ? <LoadFailureLine onRetry={retryQuery} /> : <AppText>{strings.notFound}</AppText>}
    </SheetLayout>
  );
}
