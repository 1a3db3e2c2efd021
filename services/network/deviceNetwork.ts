import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from './network';

export function createDeviceNetwork(): Network {
  // The default reachability probe calls a Google host, which is blocked in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The cached state of `fetch` can be stale after iOS has suspended the app.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isOnline = isConnected(state);
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}

/** An unknown state counts as connected, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}
