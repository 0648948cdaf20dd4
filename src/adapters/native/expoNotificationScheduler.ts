import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationScheduler } from '../notificationScheduler';

const CHANNEL_ID = 'walk-guidance';

/** Android discards a notification on a blocked channel while the permission remains granted. */
async function assertChannelEnabled(): Promise<void> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    throw new Error(`notification channel "${CHANNEL_ID}" is blocked`);
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler a foreground notification is dropped, and Android shows no banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannel(channelName) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    },
    async presentNotification({ id, title, body, data }) {
      if (Platform.OS === 'android') await assertChannelEnabled();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        // A trigger with only a channel is immediate on both platforms.
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    async listPresentedIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    subscribeToTaps(listener) {
      let lastTapKey: string | null = null;

      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
        const { request, date } = response.notification;
        // The tap that launches the process can arrive both as the last response and as an event.
        const tapKey = `${request.identifier}@${date}`;
        Notifications.clearLastNotificationResponse();
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener((request.content.data ?? {}) as LocalNotification['data']);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
