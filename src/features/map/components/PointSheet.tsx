import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Sheet } from '@/components/ui';
import type { PackCatalog } from '@/features/content-pack';
import { PackPhoto, SpeciesStrip } from '@/features/content-pack/ui';
import type { CoursePoint } from '@/features/walk';
import { localizeField, useLanguage } from '@/i18n';
import { RADII, SPACING } from '@/theme';

import { MAP_STRINGS } from '../strings';

interface PointSheetProps {
  catalog: PackCatalog;
  point: CoursePoint;
  onShowOnMap(): void;
  onClose(): void;
}

export function PointSheet({
  catalog,
  point,
  onShowOnMap,
  onClose,
}: PointSheetProps): ReactElement {
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const title = localizeField(point, 'title', language);
  const photo = point.photoId ? catalog.getPhoto(point.photoId) : undefined;
  const species = point.speciesIds.flatMap((id) => catalog.getSpecies(id) ?? []);
  return (
    <Sheet
      title={`${point.number}. ${title}`}
      headerAction={
        <IconButton
          icon="map-outline"
          color="actionText"
          accessibilityLabel={strings.showOnMap}
          onPress={onShowOnMap}
        />
      }
      onClose={onClose}
    >
      {photo && (
        <View style={styles.group}>
          <PackPhoto photoId={photo.id} style={styles.photo} />
          <AppText variant="caption" color="secondaryText">
            {localizeField(photo, 'credit', language)}
          </AppText>
        </View>
      )}
      <View style={styles.group}>
        {title !== point.title && (
          <AppText variant="label" color="secondaryText">
            {point.title}
          </AppText>
        )}
        <AppText>{localizeField(point, 'body', language)}</AppText>
      </View>
      {species.length > 0 && (
        <View style={styles.group}>
          <AppText role="heading" variant="rowTitle">
            {strings.linkedSpecies}
          </AppText>
          <SpeciesStrip species={species} parentPadding={SPACING.xl} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  photo: { aspectRatio: 16 / 9, borderRadius: RADII.control },
});
