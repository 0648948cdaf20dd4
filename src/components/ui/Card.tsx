import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineThemedStyles, RADII, SHADOWS, SPACING, useThemedStyles } from '@/theme';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
  },
}));
