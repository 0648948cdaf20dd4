import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorRole, ICON_SIZES, RADII, SPACING, useDesignTokens } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  neutral: { fill: 'insetBackground', content: 'primaryText' },
  action: { fill: 'actionTint', content: 'actionText' },
  accent: { fill: 'accentBackground', content: 'onAction' },
  success: { fill: 'success', content: 'onStatus' },
  warning: { fill: 'warning', content: 'onStatus' },
  error: { fill: 'error', content: 'onStatus' },
  onPhoto: { fill: 'photoScrim', content: 'onPhoto' },
} as const satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A short label that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors } = useDesignTokens();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={ICON_SIZES.caption} color={content} />}
      <AppText variant="badge" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
