import { getDevSettings, useDevSettings } from '~/dev/devSettings';
import type { Network } from '~/services/device/network';

function hasConnection(): boolean {
  return navigator.onLine && !getDevSettings().isOffline;
}

export const browserNetwork: Network = {
  isConnected: async () => hasConnection(),
  addListener(listener) {
    const notifyListener = (): void => listener(hasConnection());
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    const unsubscribeFromSettings = useDevSettings.subscribe(notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
      unsubscribeFromSettings();
    };
  },
};
