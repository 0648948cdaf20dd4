import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

interface StepperProps {
  title: string;
  caption: string;
  decrement: ComponentProps<typeof IconButton>;
  increment: ComponentProps<typeof IconButton>;
}

export function Stepper({ title, caption, decrement, increment }: StepperProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={styles.stepper}>
      <IconButton {...decrement} />
      <View aria-live="polite" style={styles.value}>
        <AppText variant="label" isCentered numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {caption}
        </AppText>
      </View>
      <IconButton {...increment} />
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.insetBackground,
  },
  value: { flex: 1 },
}));
