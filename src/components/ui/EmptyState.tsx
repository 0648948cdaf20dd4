import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { ScrollPage } from './ScrollPage';
import { Illustration, type IllustrationName } from '../artwork';

interface EmptyStateProps {
  illustration: IllustrationName;
  illustrationSize?: number;
  title: string;
  message?: string;
  /** The controls for what to do next. */
  children?: ReactNode;
}

/** Fills a page that has nothing to list, or that failed. */
export function EmptyState({
  illustration,
  illustrationSize = 150,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollPage contentContainerStyle={styles.page}>
      <Illustration name={illustration} size={illustrationSize} />
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.section,
  },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.md },
});
