import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  type ColorRole,
  defineThemedStyles,
  ICON_SIZES,
  RADII,
  SPACING,
  useDesignTokens,
  useThemedStyles,
} from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onAction',
  outlined: 'primaryText',
  text: 'actionText',
  destructive: 'onStatus',
  destructiveOutlined: 'error',
  /** A white pill on a `BannerCard`. */
  inverse: 'headerBackground',
} as const satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the visible text needs its context. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useDesignTokens();
  const styles = useThemedStyles(themedStyles);
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && (
        <Icon
          name={icon}
          color={contentColor}
          size={isCompact ? ICON_SIZES.inline : ICON_SIZES.row}
        />
      )}
      <AppText
        variant={isCompact ? 'label' : 'rowTitle'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  compact: { paddingVertical: SPACING.sm, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.actionBackground },
  outlined: { borderColor: colors.controlBorder },
  text: { paddingHorizontal: SPACING.sm },
  destructive: { backgroundColor: colors.error },
  destructiveOutlined: { borderColor: colors.error },
  inverse: { backgroundColor: colors.onAction, borderRadius: RADII.pill },
}));
