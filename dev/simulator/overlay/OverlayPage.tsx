import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Button } from '@/components/ui';
import { defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

interface OverlayPageProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A scrolling page that covers the app. */
export function OverlayPage({ title, onClose, children }: OverlayPageProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <SafeAreaView
      role="dialog"
      aria-label={title}
      aria-modal
      style={[StyleSheet.absoluteFill, styles.page]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <Button isCompact label="Back to app" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.screenBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.md },
}));
