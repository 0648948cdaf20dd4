import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING, useDesignTokens } from '@/theme';

interface BannerCardProps extends ViewProps {
  tone?: 'action' | 'accent' | 'alert';
}

/** A card with a gradient fill. Its content uses the `onAction` colour in every tone. */
export function BannerCard({
  tone = 'action',
  style,
  children,
  ...viewProps
}: BannerCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const backgroundColor = colors[`${tone}Background`];
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor }, style]}>
      <LinearGradient
        colors={[backgroundColor, colors[`${tone}GradientEnd`]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.banner,
  },
  gradient: { borderRadius: RADII.card, pointerEvents: 'none' },
});
