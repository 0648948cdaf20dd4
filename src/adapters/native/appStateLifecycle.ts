import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/** iOS is `inactive` at launch and under a system dialog; the app is still visible then. */
export function createAppStateLifecycle(): AppLifecycle {
  return {
    getState: () => (AppState.currentState === 'background' ? 'background' : 'active'),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },
  };
}
