import type { Species } from '@yamabiko/schema';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, ScrollPage } from '@/components/ui';
import { CallPlayerCard } from '@/features/calls/ui';
import type { PackCatalog } from '@/features/content-pack';
import { SpeciesSightingList } from '@/features/sightings/ui';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { AboutCard } from './AboutCard';
import { AreaLinksCard } from './AreaLinksCard';
import { PhotoCarousel } from './PhotoCarousel';
import { SeasonCard } from './SeasonCard';
import { SpeciesNames } from './SpeciesNames';
import { SPECIES_DETAIL_STRINGS } from '../strings';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface SpeciesPageProps {
  catalog: PackCatalog;
  species: Species;
  /** Reports whether the names have scrolled under the header. */
  onNamesHiddenChange(areNamesHidden: boolean): void;
}

export const SpeciesPage = memo(function SpeciesPage({
  catalog,
  species,
  onNamesHiddenChange,
}: SpeciesPageProps): ReactElement {
  const strings = useLocalizedStrings(SPECIES_DETAIL_STRINGS);
  const calls = useMemo(
    () => species.callIds.flatMap((id) => catalog.getCall(id) ?? []),
    [catalog, species],
  );
  const photos = species.photoIds.flatMap((id) => catalog.getPhoto(id) ?? []);
  const storePaths = photos.map(({ localPath }) => catalog.getStorePath(localPath));
  const areas = catalog.areas.filter(({ id }) => species.areaIds.includes(id));
  const heroHeightRef = useRef(Infinity);
  useEffect(() => () => onNamesHiddenChange(false), [onNamesHiddenChange]);
  return (
    <ScrollPage
      contentContainerStyle={styles.page}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) =>
        onNamesHiddenChange(nativeEvent.contentOffset.y > heroHeightRef.current)
      }
    >
      <Card
        style={styles.hero}
        onLayout={({ nativeEvent }) => {
          heroHeightRef.current = nativeEvent.layout.height;
        }}
      >
        <PhotoCarousel key={storePaths.join()} photos={photos} storePaths={storePaths} />
        <SpeciesNames species={species} />
      </Card>
      {calls.length > 0 && <CallPlayerCard calls={calls} />}
      {calls.length === 0 && species.kind === 'bird' && (
        <Card style={styles.noCall}>
          <Icon name="musical-notes-outline" color="secondaryText" />
          <AppText variant="detail" color="secondaryText" style={styles.noCallText}>
            {strings.noCall}
          </AppText>
        </Card>
      )}
      <AboutCard park={catalog.park} species={species} />
      {species.seasonMonths.length > 0 && <SeasonCard species={species} />}
      {areas.length > 0 && <AreaLinksCard areas={areas} />}
      <SpeciesSightingList speciesId={species.id} />
    </ScrollPage>
  );
});

const styles = StyleSheet.create({
  // The action bar, not the page, clears the home indicator.
  page: { gap: SPACING.md, paddingBottom: SPACING.lg },
  hero: { gap: 0, padding: 0 },
  noCall: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg },
  noCallText: { flex: 1 },
});
