import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { defineThemedStyles, ICON_SIZES, SPACING, useThemedStyles } from '@/theme';

import { PanelCard } from './PanelCard';
import { useDeviceState, useSimulator } from '../simulatorContext';

const MAX_ROW_COUNT = 5;

export function NotificationsCard({ onOpen }: { onOpen?(): void }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const { notificationScheduler } = useSimulator().adapters;
  const notifications = useDeviceState((state) => state.notifications);
  const latestNotifications = notifications.slice(-MAX_ROW_COUNT).reverse();

  function openNotification(id: string): void {
    notificationScheduler.openNotification(id);
    onOpen?.();
  }

  return (
    <PanelCard
      title="Notifications"
      icon="notifications"
      iconColor="accentText"
      valueText={`${notifications.length} delivered`}
    >
      <View>
        {notifications.length === 0 && (
          <AppText variant="detail" color="secondaryText">
            Pass a beacon on a walk to get one.
          </AppText>
        )}
        {latestNotifications.map(({ id, title, deliveredAtMs, status }) => (
          <Touchable
            key={id}
            aria-label={title}
            onPress={() => openNotification(id)}
            style={styles.row}
          >
            <AppText
              variant={status === 'presented' ? 'label' : 'detail'}
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {dayjs(deliveredAtMs).format('HH:mm')}
            </AppText>
            <Icon name="chevron-forward" size={ICON_SIZES.caption} color="secondaryText" />
          </Touchable>
        ))}
      </View>
    </PanelCard>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  title: { flex: 1 },
}));
