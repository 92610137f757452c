import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform, Share, TurboModuleRegistry } from 'react-native';
import type MultipleFileShare from 'react-native-share';

import type { ShareSheet } from './shareSheet';

// Expo Go lacks the native module, and loading react-native-share without it is a fatal error
// that try/catch cannot contain.
function loadMultipleFileShare(): typeof MultipleFileShare | null {
  return TurboModuleRegistry.get('RNShare') ? require('react-native-share').default : null;
}

export function createNativeShareSheet(): ShareSheet {
  const multipleFileShare = loadMultipleFileShare();
  // Android rejects a concurrent call. iOS never settles a call whose sheet could not be
  // presented, so a queue there would block every later share.
  const enqueue = pLimit(Platform.OS === 'android' ? 1 : Infinity);

  return {
    supportsMultipleFiles: multipleFileShare !== null,
    async shareFiles(files) {
      if (multipleFileShare && files.length > 1) {
        await multipleFileShare.open({ urls: files.map(({ uri }) => uri), failOnCancel: false });
        return;
      }
      for (const { uri, mimeType } of files) {
        await enqueue(() => shareAsync(uri, { mimeType }));
      }
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
