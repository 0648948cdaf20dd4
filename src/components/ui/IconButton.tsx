import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  type ColorRole,
  defineThemedStyles,
  ICON_SIZES,
  RADII,
  SHADOWS,
  useThemedStyles,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'secondaryText',
  header: 'onHeader',
  floating: 'primaryText',
  onPhoto: 'onPhoto',
} as const satisfies Record<string, ColorRole>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon name={icon} size={ICON_SIZES.header} color={color} />
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  plain: { alignItems: 'center', justifyContent: 'center' },
  header: { backgroundColor: colors.headerButtonBackground, borderRadius: RADII.control },
  floating: {
    backgroundColor: colors.surfaceBackground,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
  onPhoto: { backgroundColor: colors.photoScrim, borderRadius: RADII.pill },
}));
