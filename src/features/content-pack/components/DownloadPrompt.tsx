import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ProgressBar, StatusLine } from '@/components/ui';

import { usePackNotice } from '../hooks/usePackNotice';

/** Fills a screen that needs the pack, with the download's button, progress and failure. */
export function DownloadPrompt({ title }: { title: string }): ReactElement | null {
  const notice = usePackNotice();
  if (!notice) return null;
  const hasFailed = notice.status === 'error';
  return (
    <EmptyState
      illustration="download"
      title={title}
      message={hasFailed ? undefined : notice.detail}
    >
      {hasFailed && (
        <StatusLine
          isInset
          tone="error"
          icon={notice.icon}
          message={notice.title}
          detail={notice.detail}
          style={styles.fullWidth}
        />
      )}
      {notice.progressFraction !== undefined && (
        <View style={styles.fullWidth}>
          <ProgressBar fraction={notice.progressFraction} accessibilityLabel={notice.title} />
        </View>
      )}
      <Button
        variant={notice.status === 'downloading' ? 'outlined' : 'filled'}
        label={notice.actionLabel}
        onPress={notice.onAction}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  fullWidth: { alignSelf: 'stretch' },
  button: { minWidth: 180 },
});
