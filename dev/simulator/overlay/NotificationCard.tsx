import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/artwork';
import { AppText, IconButton, Touchable } from '@/components/ui';
import { defineThemedStyles, RADII, SHADOWS, SPACING, useThemedStyles } from '@/theme';

import type { DeliveredNotification } from '../deviceStore';
import { useSimulator } from '../simulatorContext';

interface NotificationCardProps {
  notification: DeliveredNotification;
  onOpen?(): void;
  onDismiss?(): void;
}

/** A notification as the operating system draws it. */
export function NotificationCard({
  notification,
  onOpen,
  onDismiss,
}: NotificationCardProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const { notificationScheduler } = useSimulator().adapters;
  const { id, title, body, deliveredAtMs } = notification;

  function openNotification(): void {
    notificationScheduler.openNotification(id);
    onOpen?.();
  }

  return (
    <View style={styles.card}>
      <Touchable
        testID="simulator-notification"
        aria-label={`${title}. ${body}`}
        onPress={openNotification}
        style={styles.content}
      >
        <Logo size={40} />
        <View style={styles.text}>
          <AppText variant="caption" color="secondaryText">
            Yamabiko · {dayjs(deliveredAtMs).format('HH:mm')}
          </AppText>
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </Touchable>
      {onDismiss && (
        <IconButton icon="close" accessibilityLabel="Dismiss notification" onPress={onDismiss} />
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.insetBackground,
    boxShadow: SHADOWS.banner,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
}));
