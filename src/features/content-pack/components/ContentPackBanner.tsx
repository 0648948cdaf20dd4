import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BannerCard,
  Button,
  Icon,
  ProgressBar,
  useLiveRegionAnnouncement,
} from '@/components/ui';
import { SPACING } from '@/theme';

import { usePackNotice } from '../hooks/usePackNotice';

/** Offers the download, update or retry, and shows progress. It renders nothing when the pack is ready. */
export function ContentPackBanner(): ReactElement | null {
  const notice = usePackNotice();
  useLiveRegionAnnouncement(notice?.title);
  if (!notice) return null;
  return (
    <BannerCard tone={notice.status === 'error' ? 'alert' : 'action'} style={styles.card}>
      <View aria-live="polite" style={styles.row}>
        <Icon name={notice.icon} color="onAction" />
        <AppText variant="rowTitle" color="onAction" style={styles.title}>
          {notice.title}
        </AppText>
      </View>
      <View style={[styles.row, styles.wrappingRow]}>
        <View style={styles.detail}>
          <AppText variant="detail" color="onAction">
            {notice.detail}
          </AppText>
          {notice.progressFraction !== undefined && (
            <ProgressBar
              fraction={notice.progressFraction}
              accessibilityLabel={notice.title}
              color="onAction"
              trackColor="headerButtonBackground"
            />
          )}
        </View>
        <Button variant="inverse" isCompact label={notice.actionLabel} onPress={notice.onAction} />
      </View>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.md },
  title: { flex: 1 },
  detail: { flexGrow: 1, flexBasis: 150, gap: SPACING.sm },
});
