import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, BannerCard, Icon, IconButton, Touchable } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import { ICON_SIZES, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

import { NOTIFICATION_STRINGS } from '../strings';

/** The oldest queued message, above every screen. */
export function InAppBanner(): ReactElement | null {
  const { notifications } = useAppServices();
  const banner = useStore(notifications.store, (state) => state.banners.at(0));
  const strings = useLocalizedStrings(NOTIFICATION_STRINGS);
  const insets = useSafeAreaInsets();
  if (!banner) return null;
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <BannerCard role="alert" tone="accent" style={styles.card}>
        <Touchable
          aria-label={`${banner.title}. ${banner.body}`}
          onPress={() => {
            notifications.dismissBanner(banner.id);
            notifications.setPendingTarget(banner.target);
          }}
          style={styles.message}
        >
          <Icon name="radio-outline" size={ICON_SIZES.header} color="onAction" />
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
        />
      </BannerCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.xs,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
