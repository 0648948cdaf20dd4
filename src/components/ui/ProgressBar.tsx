import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, RADII, useDesignTokens } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorRole;
  trackColor?: ColorRole;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'actionText',
  trackColor = 'divider',
}: ProgressBarProps): ReactElement {
  const { colors } = useDesignTokens();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
