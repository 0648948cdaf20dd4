import { useNavigation } from '@react-navigation/native';
import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { StatusLine } from '@/components/ui';
import { useAppServices } from '@/context';
import { GuidanceStatusBar } from '@/features/beacons/ui';
import { COMMON_STRINGS, useLanguage } from '@/i18n';

import { MAP_STRINGS } from '../strings';

/** The bars under the header. With large text they scroll, so that the map stays visible. */
export function MapStatusBars({ area }: { area: Area }): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const isAvailable = useStore(useAppServices().location.store, (state) => state.isAvailable);
  return (
    <ScrollView bounces={false} style={styles.bars}>
      {!isAvailable && (
        <StatusLine
          tone="warning"
          icon="location-outline"
          message={MAP_STRINGS[language].locationOff}
          action={{
            label: COMMON_STRINGS[language].settings,
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      )}
      <GuidanceStatusBar area={area} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ bars: { flexGrow: 0, maxHeight: '40%' } });
