import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { localizeField, useLanguage } from '@/i18n';
import { ICON_SIZES, SPACING } from '@/theme';

import type { AreaSnapshot } from '../domain/sighting';
import { SIGHTING_STRINGS } from '../strings';

export function AreaLabel({ area }: { area: AreaSnapshot | null }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={ICON_SIZES.inline} color="secondaryText" />
      <AppText variant="detail" color="secondaryText" style={styles.name}>
        {area ? localizeField(area, 'name', language) : SIGHTING_STRINGS[language].noArea}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
