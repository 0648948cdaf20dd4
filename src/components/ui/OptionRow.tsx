import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SELECTED_ICONS = { radio: 'radio-button-on', checkbox: 'checkbox' } as const;
const UNSELECTED_ICONS = { radio: 'radio-button-off', checkbox: 'square-outline' } as const;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a form's single or multiple choice. */
export function OptionRow({
  role,
  label,
  isSelected,
  onPress,
  style,
}: OptionRowProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected, style]}
    >
      <Icon
        name={(isSelected ? SELECTED_ICONS : UNSELECTED_ICONS)[role]}
        size={ICON_SIZES.header}
        color={isSelected ? 'actionText' : 'secondaryText'}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
  label: { flexShrink: 1 },
}));
