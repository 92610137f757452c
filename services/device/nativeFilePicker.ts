import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './filePicker';

export function createNativeFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No type filter: mail and storage apps give a ZIP file various MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name } : null;
    },
  };
}
