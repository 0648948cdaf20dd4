import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { formatDate, formatMegabytes, useLanguage } from '@/i18n';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import type { InstalledPack } from '../domain/packStatus';
import { CONTENT_PACK_STRINGS } from '../strings';

export function InstalledPackDetails({ pack }: { pack: InstalledPack }): ReactElement {
  const language = useLanguage();
  const styles = useThemedStyles(themedStyles);
  const strings = CONTENT_PACK_STRINGS[language];
  const rows = [
    [strings.version, String(pack.version)],
    [strings.size, formatMegabytes(pack.sizeMb)],
    [strings.downloadedOn, formatDate(pack.downloadedAtMs, language)],
  ];
  return (
    <View style={styles.table}>
      {rows.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  table: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.insetBackground,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
