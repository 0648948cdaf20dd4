import type { ReactElement, ReactNode } from 'react';

import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

import { Icon, Touchable } from './ui';

interface InsetLinkRowProps {
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
}

/** A row on a card or panel that opens its subject. It ends with a chevron. */
export function InsetLinkRow({
  accessibilityLabel,
  onPress,
  children,
}: InsetLinkRowProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {children}
      <Icon name="chevron-forward" size={ICON_SIZES.inline} color="secondaryText" />
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: colors.insetBackground,
  },
}));
