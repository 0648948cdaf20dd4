import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

/** Padding that gives a full-width virtualized list in a tab the column of a `ScrollPage`. */
export function useListPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  return useMemo(
    () => ({
      paddingHorizontal: SPACING.lg + Math.max(0, pageWidth - MAX_CONTENT_WIDTH) / 2,
      paddingBottom: SPACING.xxl,
    }),
    [pageWidth],
  );
}
