import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, Card } from '@/components/ui';
import { formatDate, useLanguage } from '@/i18n';
import { defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

import { AreaLabel } from './AreaLabel';
import { DeleteSightingDialog } from './DeleteSightingDialog';
import { LoadFailureLine } from './LoadFailureLine';
import { SightingActions } from './SightingActions';
import type { Sighting } from '../domain/sighting';
import { useSeenSpeciesIds } from '../hooks/useSeenSpeciesIds';
import { useSightingList } from '../hooks/useSightingList';
import { SIGHTING_STRINGS } from '../strings';

const INITIAL_ROW_COUNT = 5;

/** A card with one species' sightings. It renders nothing when there are none. */
export function SpeciesSightingList({ speciesId }: { speciesId: string }): ReactElement | null {
  const isSeen = useSeenSpeciesIds().has(speciesId);
  return isSeen ? <SeenSpeciesCard key={speciesId} speciesId={speciesId} /> : null;
}

function SeenSpeciesCard({ speciesId }: { speciesId: string }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const { data, hasFailed, retryQuery, loadMore } = useSightingList(INITIAL_ROW_COUNT, speciesId);
  const [sightingToDelete, setSightingToDelete] = useState<Sighting | null>(null);
  return (
    <Card title={strings.speciesListTitle}>
      {hasFailed && <LoadFailureLine onRetry={retryQuery} />}
      {data?.sightings.map((sighting) => (
        <View key={sighting.id} style={styles.sighting}>
          <View style={styles.row}>
            <View style={styles.details}>
              <AppText variant="label">{formatDate(sighting.seenOn, language)}</AppText>
              {sighting.area && <AreaLabel area={sighting.area} />}
            </View>
            <SightingActions sighting={sighting} onRequestDelete={setSightingToDelete} />
          </View>
          {sighting.note !== '' && <AppText>{sighting.note}</AppText>}
        </View>
      ))}
      {data?.hasMore && (
        <Button variant="text" isCompact label={strings.showMore} onPress={loadMore} />
      )}
      {sightingToDelete && (
        <DeleteSightingDialog
          sighting={sightingToDelete}
          onClose={() => setSightingToDelete(null)}
        />
      )}
    </Card>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  sighting: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: SPACING.xs },
}));
