import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import { useDesignTokens } from '@/theme';

export function LoadingIndicator(): ReactElement {
  const { colors } = useDesignTokens();
  const strings = useLocalizedStrings(COMMON_STRINGS);
  return (
    <ActivityIndicator
      aria-label={strings.loading}
      size="large"
      color={colors.actionText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
