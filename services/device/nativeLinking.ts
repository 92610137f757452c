import { openSettings, openURL } from 'expo-linking';

import type { Linking } from './linking';

export function createNativeLinking(): Linking {
  return {
    // `canOpenURL` is not called first: it is false for any scheme that the app has not declared.
    async openUrl(url) {
      await openURL(url);
    },
    openAppSettings: openSettings,
  };
}
