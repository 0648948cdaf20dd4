import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorRole,
  defineThemedStyles,
  TEXT_STYLES,
  type TextVariant,
  useThemedStyles,
} from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useThemedStyles(themedColorStyles);
  return (
    <Text
      {...textProps}
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });

const themedColorStyles = defineThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
