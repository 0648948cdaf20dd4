import type { NetworkMonitor } from '@/adapters';

import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  isOnline = async () => this.isConnected;
  subscribe = this.listeners.addListener;

  setOnline(isOnline: boolean) {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    this.listeners.emitValue(isOnline);
  }

  terminateProcess() {
    this.listeners.removeListeners();
  }
}
