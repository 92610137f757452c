import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetReader } from './assetReader';

export function createNativeAssetReader(): AssetReader {
  return {
    async readBytes(assetModule) {
      // An Android release keeps the asset inside the APK; this copies it to the cache, offline.
      const { name, localUri } = await Asset.fromModule(assetModule).downloadAsync();
      if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
      return new File(localUri).bytes();
    },
  };
}
