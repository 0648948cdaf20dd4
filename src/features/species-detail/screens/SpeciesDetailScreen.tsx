import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Screen, ScrollPage } from '@/components/ui';
import { CallPlayerCard } from '@/features/calls/ui';
import { getSpeciesName } from '@/features/content-pack';
import { SpeciesPhoto, useCatalog } from '@/features/content-pack/ui';
import { localizeField, useLanguage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { RADII } from '@/theme';

export function SpeciesDetailScreen({ route }: RootScreenProps<'SpeciesDetail'>): ReactElement {
  const language = useLanguage();
  const catalog = useCatalog();
  const species = catalog?.getSpecies(route.params.speciesId);
  const calls = species?.callIds.flatMap((callId) => catalog?.getCall(callId) ?? []) ?? [];
  return (
    <Screen title={species ? getSpeciesName(species, language) : ''} hasBackButton>
      {species && (
        <ScrollPage>
          <SpeciesPhoto species={species} isThumbnail={false} style={styles.photo} />
          {calls.length > 0 && <CallPlayerCard calls={calls} />}
          <Card>
            <AppText variant="scientific">{species.scientificName}</AppText>
            <AppText>{localizeField(species, 'description', language)}</AppText>
          </Card>
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: RADII.card } });
