import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui';
import { defineThemedStyles, RADII, useThemedStyles } from '@/theme';

interface PointNumberProps {
  number: number;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A point's number, in the look of its map marker. */
export function PointNumber({ number, size = 24, style }: PointNumberProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={[styles.disc, { width: size, height: size }, style]}>
      <AppText variant="badge" color="onAction" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.actionBackground,
  },
}));
