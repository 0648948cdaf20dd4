import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';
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
        <FlatList
          // `numColumns` cannot change on a mounted list.
          key={sizeClass}
          numColumns={sizeClass === 'tablet' ? 2 : 1}
          data={areas}
          initialNumToRender={5}
          windowSize={5}
          renderItem={({ item: area }) => (
            <View style={styles[sizeClass]}>
              <AreaCard
                area={area}
                onPress={() => navigation.navigate('AreaMap', { areaId: area.id })}
              />
            </View>
          )}
          contentContainerStyle={styles.grid}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 2 * MAX_CONTENT_WIDTH,
    padding: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  phone: { width: '100%', padding: SPACING.sm },
  tablet: { width: '50%', padding: SPACING.sm },
});
