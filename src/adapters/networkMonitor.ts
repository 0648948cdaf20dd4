import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Whether the device has a connection. It does not prove that the server is reachable. */
  isOnline(): Promise<boolean>;
  /** Fires only when the value changes. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
