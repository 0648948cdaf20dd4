import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen, ScrollPage } from '@/components/ui';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import type { MapsScreenProps } from '@/navigation/routes';
import { MAX_CONTENT_WIDTH, SPACING, useWindowSizeClass } from '@/theme';

import { AreaCard } from '../components/AreaCard';
import { MAP_STRINGS } from '../strings';

export function AreaListScreen({ navigation }: MapsScreenProps<'AreaList'>): ReactElement {
  const strings = useLocalizedStrings(MAP_STRINGS);
  const commonStrings = useLocalizedStrings(COMMON_STRINGS);
  const sizeClass = useWindowSizeClass();
  const areas = useCatalog()?.areas;
  return (
    <Screen title={commonStrings.walkingMaps}>
      {!areas && <DownloadPrompt title={strings.downloadPrompt} />}
      {areas?.length === 0 && <EmptyState illustration="notFound" title={strings.noAreas} />}
      {areas && areas.length > 0 && (
        <ScrollPage contentContainerStyle={styles.grid}>
          {areas.map((area) => (
            <View key={area.id} style={styles[sizeClass]}>
              <AreaCard
                area={area}
                onPress={() => navigation.navigate('AreaMap', { areaId: area.id })}
              />
            </View>
          ))}
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    maxWidth: 2 * MAX_CONTENT_WIDTH,
    gap: 0,
    padding: SPACING.sm,
  },
  phone: { width: '100%', padding: SPACING.sm },
  tablet: { width: '50%', padding: SPACING.sm },
});
