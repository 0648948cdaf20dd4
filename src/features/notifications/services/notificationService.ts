/** Delivers a message as a system notification or an in-app banner, and records taps on either. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppAdapters } from '@/adapters';
import type { PermissionService } from '@/features/permissions';
import type { PreferencesService } from '@/preferences';
import { reportError } from '@/utils';

import { type NotificationTarget, parseNotificationTarget } from '../domain/notificationTarget';
import { NOTIFICATION_STRINGS } from '../strings';

export interface AppNotification {
  /** Unique for each delivery. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Waits inside the app without an alert, whatever the permission. */
  isBannerOnly?: boolean;
  /** Called once process death cannot lose it: the OS has accepted it, or its banner was closed. */
  onDelivered?(): void;
}

interface NotificationState {
  /** Walk alerts, then guidance from the oldest. Each stays until it is opened or dismissed. */
  banners: readonly AppNotification[];
  /** Set by a tap, and cleared when the navigator has opened it. */
  pendingTarget: NotificationTarget | null;
}

export interface NotificationService {
  store: StoreApi<NotificationState>;
  initialize(): Promise<void>;
  /** Never rejects: a notification that the OS does not accept becomes a banner. */
  deliverNotification(notification: AppNotification): Promise<void>;
  /** Delivers a notification unless an earlier process has already presented it. Never rejects. */
  redeliverNotification(notification: AppNotification): Promise<void>;
  /** Removes a message that is no longer true, from the OS and from the banners. Never rejects. */
  withdrawNotification(id: string): Promise<void>;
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

  function configureChannel(): Promise<void> {
    return notificationScheduler
      .configureChannel(NOTIFICATION_STRINGS[preferences.store.getState().language].channelName)
      .catch((error: unknown) => reportError('configureChannel', error));
  }

  async function deliverNotification(notification: AppNotification): Promise<void> {
    const { id, title, body, target, isBannerOnly } = notification;
    if (!isBannerOnly && permissions.store.getState().notifications.state === 'granted') {
      try {
        await notificationScheduler.presentNotification({ id, title, body, data: target });
        return notification.onDelivered?.();
      } catch (error) {
        reportError('presentNotification', error);
      }
    }
    store.setState(({ banners }) => ({
      banners:
        target.screen === 'AreaMap' ? [notification, ...banners] : [...banners, notification],
    }));
  }

  async function wasPresented({ id, target }: AppNotification): Promise<boolean> {
    // The tap that launched this process has removed its notification from the OS's list.
    if (shallow(store.getState().pendingTarget, target)) return true;
    try {
      return (await notificationScheduler.listPresentedIds()).includes(id);
    } catch (error) {
      reportError('listPresentedIds', error);
      return false;
    }
  }

  function dismissBanner(id: string): void {
    const { banners } = store.getState();
    const dismissedBanner = banners.find((banner) => banner.id === id);
    if (!dismissedBanner) return;
    store.setState({ banners: banners.filter((banner) => banner !== dismissedBanner) });
    dismissedBanner.onDelivered?.();
  }

  notificationScheduler.subscribeToTaps((data) =>
    store.setState({ pendingTarget: parseNotificationTarget(data) }),
  );

  return {
    store,
    initialize(): Promise<void> {
      preferences.store.subscribe(({ language }, previousPreferences) => {
        if (language !== previousPreferences.language) void configureChannel();
      });
      return configureChannel();
    },
    deliverNotification,
    async redeliverNotification(notification): Promise<void> {
      if (await wasPresented(notification)) notification.onDelivered?.();
      else await deliverNotification(notification);
    },
    withdrawNotification(id): Promise<void> {
      dismissBanner(id);
      return notificationScheduler
        .dismissNotification(id)
        .catch((error: unknown) => reportError('dismissNotification', error));
    },
    dismissBanner,
    setPendingTarget: (pendingTarget) => store.setState({ pendingTarget }),
  };
}
