import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { ICON_SIZES, SPACING } from '@/theme';

import type { AreaSnapshot } from '../domain/sighting';
import { getAreaLabel } from '../domain/sightingLabels';

export function AreaLabel({ area }: { area: AreaSnapshot | null }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={ICON_SIZES.inline} color="secondaryText" />
      <AppText variant="detail" color="secondaryText" style={styles.name}>
        {getAreaLabel(area, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
