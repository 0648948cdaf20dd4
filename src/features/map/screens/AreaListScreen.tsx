import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Screen, ScrollPage, Touchable } from '@/components/ui';
import { DownloadPrompt, PackPhoto, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, formatKilometers, localizeField, useLanguage } from '@/i18n';
import type { MapsScreenProps } from '@/navigation/routes';

import { MAP_STRINGS } from '../strings';

export function AreaListScreen({ navigation }: MapsScreenProps<'AreaList'>): ReactElement {
  const language = useLanguage();
  const catalog = useCatalog();
  const commonStrings = COMMON_STRINGS[language];
  return (
    <Screen title={commonStrings.walkingMaps}>
      {catalog ? (
        <ScrollPage>
          {catalog.areas.map((area) => (
            <Touchable
              key={area.id}
              aria-label={localizeField(area, 'name', language)}
              onPress={() => navigation.navigate('AreaMap', { areaId: area.id })}
            >
              <Card title={localizeField(area, 'name', language)}>
                <PackPhoto photoId={area.coverPhotoId} style={styles.cover} />
                <AppText>{`${formatKilometers(area.lengthKm)} · ${commonStrings.formatMinutes(area.durationMin)}`}</AppText>
              </Card>
            </Touchable>
          ))}
        </ScrollPage>
      ) : (
        <DownloadPrompt title={MAP_STRINGS[language].downloadPrompt} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9 } });
