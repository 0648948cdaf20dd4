import { useNavigation } from '@react-navigation/native';
import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/ui';
import { PackPhoto } from '@/features/content-pack/ui';
import { COMMON_STRINGS, formatKilometers, localizeField, useLanguage } from '@/i18n';
import { openAreaMap } from '@/navigation/routes';
import { RADII, SPACING } from '@/theme';

import { SPECIES_DETAIL_STRINGS } from '../strings';

const THUMBNAIL_SIZE = 52;

export function AreaLinksCard({ areas }: { areas: readonly Area[] }): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = SPECIES_DETAIL_STRINGS[language];
  return (
    <Card title={strings.areas}>
      {areas.map((area) => {
        const name = localizeField(area, 'name', language);
        const duration = COMMON_STRINGS[language].formatMinutes(area.durationMin);
        return (
          <Touchable
            key={area.id}
            aria-label={strings.formatAreaLabel(name)}
            onPress={() => openAreaMap(navigation, { areaId: area.id })}
            style={styles.row}
          >
            <PackPhoto photoId={area.coverPhotoId} isThumbnail style={styles.thumbnail} />
            <View style={styles.text}>
              <AppText variant="label">{name}</AppText>
              {name !== area.name && <AppText variant="caption">{area.name}</AppText>}
              <AppText variant="caption" color="secondaryText">
                {`${formatKilometers(area.lengthKm)} · ${duration}`}
              </AppText>
            </View>
            <Icon name="chevron-forward" color="secondaryText" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
  text: { flex: 1 },
});
