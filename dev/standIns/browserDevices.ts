// The stand-ins that are one browser call each.
import { Asset } from 'expo-asset';

import { type BlobFileServices, writeCacheBlob } from '~/dev/blobFiles';
import { chooseFiles } from '~/dev/chooseFiles';
import { showSystemDialog } from '~/dev/panel/SystemDialog';
import type { AssetReader } from '~/services/device/assetReader';
import type { FilePicker } from '~/services/device/filePicker';
import type { Haptics } from '~/services/device/haptics';
import type { Linking } from '~/services/device/linking';
import type { ScreenLock } from '~/services/device/screenLock';

export function createBrowserFilePicker(services: BlobFileServices): FilePicker {
  return {
    async pickFile() {
      const [file] = await chooseFiles();
      if (!file) return null;
      return { uri: await writeCacheBlob(services, file.name, file), name: file.name };
    },
  };
}

export const browserAssetReader: AssetReader = {
  async readBytes(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

export const browserLinking: Linking = {
  openUrl: (url) => showSystemDialog({ title: 'Link', text: url }),
  openAppSettings: () =>
    showSystemDialog({
      title: 'System settings',
      text: 'In the browser, the dev panel holds the permissions.',
    }),
};

export const fakeHaptics: Haptics = { playSuccess() {}, playSelection() {} };

export const fakeScreenLock: ScreenLock = { keepAwake: () => () => {} };
