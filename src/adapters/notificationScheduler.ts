import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** Unique for each delivery. Presenting an id again replaces that notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel. `channelName` is shown in the system settings. */
  configureChannel(channelName: string): Promise<void>;
  /** Rejects when the user has blocked the Android channel. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Does nothing when the system no longer shows `id`. */
  dismissNotification(id: string): Promise<void>;
  /** The notifications that the system still shows, including those of an earlier process. */
  listPresentedIds(): Promise<string[]>;
  /** Reports each tap once, including the tap that launched the process. */
  subscribeToTaps(listener: (data: LocalNotification['data']) => void): Unsubscribe;
}
