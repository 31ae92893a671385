import {
  addEventListener,
  configure,
  fetch as fetchNetInfo,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/core';

/** An unknown state counts as online, so that the request is attempted. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host to test reachability, which the privacy policy excludes.
  configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isOnlineState(await fetchNetInfo()),
    subscribe: listener => {
      let wasOnline: boolean | undefined;
      return addEventListener(state => {
        const isOnline = isOnlineState(state);
        if (wasOnline === !isOnline) {
          listener(isOnline);
        }
        wasOnline = isOnline;
      });
    },
  };
}
