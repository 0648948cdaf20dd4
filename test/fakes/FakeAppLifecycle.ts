import type { AppLifecycle, AppLifecycleState } from '@/adapters';

import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private state: AppLifecycleState = 'active';
  private readonly listeners = new ListenerSet<AppLifecycleState>();

  getState = () => this.state;
  subscribe = this.listeners.addListener;

  setState(state: AppLifecycleState) {
    this.state = state;
    this.listeners.emitValue(state);
  }

  terminateProcess() {
    this.listeners.removeListeners();
  }
}
