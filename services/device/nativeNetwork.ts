import { getNetworkStateAsync } from 'expo-network';

import type { Network } from './network';

export function createNativeNetwork(): Network {
  return {
    // `isInternetReachable` is not used: the server may be on a network with no internet access.
    // An unknown state counts as connected, so that the request's own result decides.
    isConnected: async () => (await getNetworkStateAsync()).isConnected ?? true,
  };
}
