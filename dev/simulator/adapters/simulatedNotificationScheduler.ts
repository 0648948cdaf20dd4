import EventEmitter from 'eventemitter3';

import type { Clock, LocalNotification, NotificationScheduler, Unsubscribe } from '@/adapters';

import type { DeviceStore } from '../deviceStore';

export interface SimulatedNotificationScheduler extends NotificationScheduler {
  /** Unlocks the screen and reports a tap. */
  openNotification(id: string): void;
}

export function createSimulatedNotificationScheduler(
  store: DeviceStore,
  clock: Clock,
): SimulatedNotificationScheduler {
  const emitter = new EventEmitter<{ tap: [LocalNotification['data']] }>();

  return {
    // The simulated phone has no notification channels.
    configureChannel: async () => {},
    async presentNotification(notification): Promise<void> {
      const { permissions, notifications } = store.getState();
      // Without permission, a phone discards the notification and reports no error.
      if (permissions.notifications !== 'granted') return;
      store.setState({
        notifications: [
          ...notifications.filter(({ id }) => id !== notification.id),
          { ...notification, deliveredAtMs: clock.getTimeMs(), status: 'presented' },
        ],
      });
    },
    async dismissNotification(id): Promise<void> {
      store.setState(({ notifications }) => ({
        notifications: notifications.map((notification) =>
          notification.id === id && notification.status === 'presented'
            ? { ...notification, status: 'dismissed' }
            : notification,
        ),
      }));
    },
    listPresentedIds: async () =>
      store
        .getState()
        .notifications.flatMap(({ id, status }) => (status === 'presented' ? [id] : [])),
    subscribeToTaps(listener): Unsubscribe {
      emitter.on('tap', listener);
      return () => emitter.off('tap', listener);
    },
    openNotification(id): void {
      const { notifications } = store.getState();
      const notification = notifications.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`no delivered notification has id "${id}"`);
      store.setState({
        isScreenLocked: false,
        isSystemSettingsOpen: false,
        notifications: notifications.map((candidate) =>
          candidate === notification ? { ...candidate, status: 'opened' } : candidate,
        ),
      });
      emitter.emit('tap', notification.data);
    },
  };
}
