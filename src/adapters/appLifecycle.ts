import type { Unsubscribe } from './subscription';

export type AppLifecycleState = 'active' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** `active` can repeat: it also fires when a system dialog or Control Center closes. */
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}
