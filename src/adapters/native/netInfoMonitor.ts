import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';

/** An unknown state counts as online, so that a request is attempted. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** Create it once: `NetInfo.configure` discards existing listeners. */
export function createNetInfoMonitor(): NetworkMonitor {
  // The default reachability check polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => hasConnection(await NetInfo.fetch()),
    subscribe(listener) {
      // NetInfo's first event is the current state, not a change.
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener((state) => {
        const isOnline = hasConnection(state);
        const hasChanged = wasOnline !== null && wasOnline !== isOnline;
        wasOnline = isOnline;
        if (hasChanged) listener(isOnline);
      });
    },
  };
}
