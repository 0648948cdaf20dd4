import type { LocalNotification, NotificationScheduler } from '@/adapters';

import { ListenerSet } from './ListenerSet';

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly presentedNotifications: LocalNotification[] = [];
  channelName: string | null = null;
  private readonly removedIds = new Set<string>();
  private launchTapData: LocalNotification['data'] | null = null;
  private readonly tapListeners = new ListenerSet<LocalNotification['data']>();

  configureChannel = async (channelName: string) => void (this.channelName = channelName);
  presentNotification = async (notification: LocalNotification) =>
    void this.presentedNotifications.push(notification);
  dismissNotification = async (id: string) => void this.removedIds.add(id);
  listPresentedIds = async () =>
    this.presentedNotifications.map(({ id }) => id).filter((id) => !this.removedIds.has(id));

  subscribeToTaps = (listener: (data: LocalNotification['data']) => void) => {
    if (this.launchTapData) listener(this.launchTapData);
    this.launchTapData = null;
    return this.tapListeners.addListener(listener);
  };

  /** With no process running, the tap is reported to the next launch. */
  tapNotification({ id, data }: LocalNotification) {
    this.removedIds.add(id);
    if (this.tapListeners.size > 0) this.tapListeners.emitValue(data);
    else this.launchTapData = data;
  }

  terminateProcess() {
    this.tapListeners.removeListeners();
  }
}
