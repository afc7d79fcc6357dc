import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from './types';

/** An unknown state is worth a try. */
const hasLink = (state: NetInfoState) => state.isConnected !== false;

export function createNetwork(): Network {
  // Left alone, NetInfo calls a Google host every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // fetch() answers from memory, which is stale after iOS has suspended the app.
    isOnline: async () => hasLink(await NetInfo.refresh()),
    onChange(listener) {
      let last: boolean | undefined;
      // NetInfo first reports the present state, and later every change of detail too.
      return NetInfo.addEventListener((state) => {
        const online = hasLink(state);
        const changed = last === !online;
        last = online;
        if (changed) listener(online);
      });
    },
  };
}
