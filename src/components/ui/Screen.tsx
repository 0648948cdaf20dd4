import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import { defineThemedStyles, MIN_TOUCH_TARGET, SPACING, useThemedStyles } from '@/theme';

import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  titleIcon?: ReactNode;
  hasBackButton?: boolean;
  /** One `IconButton` of the `header` variant. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The header and the page beneath it. */
export function Screen({
  title,
  titleIcon,
  hasBackButton = false,
  headerAction,
  children,
}: ScreenProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(COMMON_STRINGS);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <View style={styles.headerSide}>
            {hasBackButton && (
              <IconButton
                variant="header"
                icon="chevron-back"
                accessibilityLabel={strings.back}
                onPress={navigation.goBack}
              />
            )}
          </View>
          <View style={styles.titleRow}>
            {titleIcon}
            <HeaderTitle title={title} />
          </View>
          <View style={styles.headerSide}>{headerAction}</View>
        </View>
      </View>
      <View style={[styles.screen, sideInsets]}>{children}</View>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  header: { backgroundColor: colors.headerBackground },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  headerSide: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
}));
