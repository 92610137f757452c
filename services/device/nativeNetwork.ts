import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './network';

// `isInternetReachable` is not used: the server may be on a network with no internet access.
// An unknown state counts as connected, so that the request's own result decides.
function hasConnection({ isConnected }: NetworkState): boolean {
  return isConnected ?? true;
}

export function createNativeNetwork(): Network {
  return {
    isConnected: async () => hasConnection(await getNetworkStateAsync()),
    addListener(listener) {
      const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
      return () => subscription.remove();
    },
  };
}
