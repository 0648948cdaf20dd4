/** Delivers a message as a system notification or an in-app banner, and records taps on either. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters';
import type { PermissionService } from '@/features/permissions';
import type { PreferencesService } from '@/preferences';

import { NOTIFICATION_STRINGS } from '../strings';

export type NotificationTarget =
  { screen: 'NotificationDetail'; deliveryId: string } | { screen: 'AreaMap'; areaId: string };

export interface AppNotification {
  /** Unique for each delivery. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

interface NotificationState {
  banners: readonly AppNotification[];
  /** Set by a tap, and cleared when the navigator has opened it. */
  pendingTarget: NotificationTarget | null;
}

export interface NotificationService {
  store: StoreApi<NotificationState>;
  initialize(): Promise<void>;
  deliverNotification(notification: AppNotification): Promise<void>;
  dismissBanner(id: string): void;
  setPendingTarget(target: NotificationTarget | null): void;
}

interface NotificationDependencies extends Pick<AppAdapters, 'notificationScheduler'> {
  permissions: PermissionService;
  preferences: PreferencesService;
}

export function createNotificationService({
  notificationScheduler,
  permissions,
  preferences,
}: NotificationDependencies): NotificationService {
  const store = createStore<NotificationState>(() => ({ banners: [], pendingTarget: null }));

  notificationScheduler.subscribeToTaps((data) =>
    store.setState({ pendingTarget: data as NotificationTarget }),
  );

  return {
    store,
    initialize: () =>
      notificationScheduler.configureChannel(
        NOTIFICATION_STRINGS[preferences.store.getState().language].channelName,
      ),
    async deliverNotification(notification): Promise<void> {
      const { target, ...content } = notification;
      if (permissions.store.getState().notifications.state === 'granted') {
        await notificationScheduler.presentNotification({ ...content, data: target });
      } else {
        store.setState(({ banners }) => ({ banners: [...banners, notification] }));
      }
    },
    dismissBanner: (id) =>
      store.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) })),
    setPendingTarget: (pendingTarget) => store.setState({ pendingTarget }),
  };
}
