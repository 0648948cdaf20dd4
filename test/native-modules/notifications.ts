import { Platform } from 'react-native';

import { registerExpoModule } from './moduleRegistry';

export const presentedNotifications = [];

const channels = new Map<string, object>();

registerExpoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id: string, channel: object) =>
    void channels.set(id, channel),
  getNotificationChannelAsync: async (id: string) => channels.get(id) ?? null,
});

registerExpoModule('ExpoNotificationChannelGroupManager', {});

registerExpoModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier: string, { data, ...text }, trigger) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !channels.has(trigger.channelId))
      throw new Error(`channel "${trigger.channelId}" does not exist`);
    const content = isAndroid ? { ...text, dataString: JSON.stringify(data) } : { ...text, data };
    presentedNotifications.push({ date: Date.now(), request: { identifier, content, trigger } });
    return identifier;
  },
});

registerExpoModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () => presentedNotifications,
  async dismissNotificationAsync(identifier: string) {
    const index = presentedNotifications.findIndex(
      ({ request }) => request.identifier === identifier,
    );
    if (index >= 0) presentedNotifications.splice(index, 1);
  },
});

const emitter = registerExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
});

export function tapLatestNotification() {
  emitter.emit('onDidReceiveNotificationResponse', {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: presentedNotifications.pop(),
  });
}
