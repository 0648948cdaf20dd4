import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type Ref, use } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

interface ScrollPageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A padded, centred column that scrolls and stays clear of the home indicator. */
export function ScrollPage({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACING.xxl + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
});
