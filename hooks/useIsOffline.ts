import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsOffline(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    // An unreadable state counts as connected, as an unknown one does.
    network.isConnected().then(setIsConnected, () => setIsConnected(true));
    return network.addListener(setIsConnected);
  }, [network]);
  return !isConnected;
}
