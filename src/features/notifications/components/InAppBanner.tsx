import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, BannerCard, Icon, IconButton, Touchable, useAnnouncement } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import {
  defineThemedStyles,
  ICON_SIZES,
  MAX_CONTENT_WIDTH,
  SPACING,
  useThemedStyles,
} from '@/theme';

import { NOTIFICATION_STRINGS } from '../strings';

/** The first queued message, above every screen. */
export function InAppBanner(): ReactElement | null {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(NOTIFICATION_STRINGS);
  const insets = useSafeAreaInsets();
  const { notifications } = useAppServices();
  const banners = useStore(notifications.store, (state) => state.banners);
  const banner = banners.at(0);
  const label = banner ? `${banner.title}. ${banner.body}` : '';
  useAnnouncement(label);

  if (!banner) return null;
  return (
    <Animated.View
      key={banner.id}
      entering={FadeInUp}
      style={[styles.container, { top: insets.top + SPACING.sm }]}
    >
      <BannerCard role="alert" tone="accent" style={styles.card}>
        <View style={styles.row}>
          <Touchable
            aria-label={label}
            onPress={() => {
              notifications.dismissBanner(banner.id);
              notifications.setPendingTarget(banner.target);
            }}
            style={[styles.row, styles.message]}
          >
            <Icon
              name={banner.target.screen === 'AreaMap' ? 'walk-outline' : 'radio-outline'}
              size={ICON_SIZES.header}
              color="onAction"
            />
            <View style={styles.text}>
              <AppText variant="rowTitle" color="onAction" numberOfLines={2}>
                {banner.title}
              </AppText>
              <AppText variant="detail" color="onAction" numberOfLines={2}>
                {banner.body}
              </AppText>
            </View>
          </Touchable>
          <IconButton
            icon="close"
            color="onAction"
            accessibilityLabel={strings.dismiss}
            onPress={() => notifications.dismissBanner(banner.id)}
            style={styles.closeButton}
          />
        </View>
        {banners.length > 1 && (
          <View style={[styles.row, styles.footer]}>
            <AppText variant="detail" color="onAction" style={styles.queuedCount}>
              {strings.formatQueuedCount(banners.length - 1)}
            </AppText>
            <Touchable
              aria-label={strings.dismissAll}
              onPress={() => banners.forEach(({ id }) => notifications.dismissBanner(id))}
              style={styles.footerButton}
            >
              <AppText variant="label" color="onAction">
                {strings.dismissAll}
              </AppText>
            </Touchable>
          </View>
        )}
      </BannerCard>
    </Animated.View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 0, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  text: { flex: 1 },
  closeButton: { marginRight: SPACING.xs },
  footer: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.headerButtonBackground,
  },
  queuedCount: { maxWidth: '100%' },
  footerButton: { justifyContent: 'center', maxWidth: '100%' },
}));
