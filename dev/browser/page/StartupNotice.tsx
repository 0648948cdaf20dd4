import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { defineThemedStyles, ICON_SIZES, SPACING, useAppFonts, useThemedStyles } from '@/theme';

interface StartupNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains why the app is not running. */
export function StartupNotice({ icon, title, message }: StartupNoticeProps): ReactElement | null {
  const styles = useThemedStyles(themedStyles);
  if (!useAppFonts()) return null;
  return (
    <View role="alert" style={styles.page}>
      <Icon name={icon} size={ICON_SIZES.emptyState} color="secondaryText" />
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.section,
    backgroundColor: colors.screenBackground,
  },
}));
