// The device fakes that only record their calls or return a value that the test sets.
import type { AssetReader } from '~/services/device/assetReader';
import type { FilePicker } from '~/services/device/filePicker';
import type { Haptics } from '~/services/device/haptics';
import type { KeyValueStorage } from '~/services/device/keyValueStorage';
import type { Linking } from '~/services/device/linking';
import type { Network } from '~/services/device/network';
import type { ScreenLock } from '~/services/device/screenLock';

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeFilePicker() {
  const filePicker = {
    /** Null is a cancellation. */
    nextFile: null as Awaited<ReturnType<FilePicker['pickFile']>>,
    pickFile: async () => filePicker.nextFile,
  };
  return filePicker satisfies FilePicker;
}

export function createFakeAssetReader() {
  const assetReader = {
    /** The contents of every asset; Jest gives all asset modules the same value. */
    bytes: null as Uint8Array | null,
    async readBytes(assetModule: number): Promise<Uint8Array> {
      if (!assetReader.bytes) throw new Error(`No bytes are set for asset module ${assetModule}`);
      return assetReader.bytes;
    },
  };
  return assetReader satisfies AssetReader;
}

export function createFakeLinking() {
  const linking = {
    openedUrls: [] as string[],
    openAppSettingsCallCount: 0,
    async openUrl(url: string): Promise<void> {
      linking.openedUrls.push(url);
    },
    async openAppSettings(): Promise<void> {
      linking.openAppSettingsCallCount += 1;
    },
  };
  return linking satisfies Linking;
}

export function createFakeNetwork() {
  let isConnected = true;
  const listeners = new Set<(isConnected: boolean) => void>();
  const network = {
    isConnected: async () => isConnected,
    addListener(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOffline(isOffline: boolean) {
      isConnected = !isOffline;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
  return network satisfies Network;
}

export function createFakeHaptics() {
  const playedEffects: ('success' | 'selection')[] = [];
  const haptics = {
    playedEffects,
    playSuccess: () => void playedEffects.push('success'),
    playSelection: () => void playedEffects.push('selection'),
  };
  return haptics satisfies Haptics;
}

export function createFakeScreenLock() {
  const screenLock = {
    activeLockCount: 0,
    keepAwake(): () => void {
      screenLock.activeLockCount += 1;
      return () => {
        screenLock.activeLockCount -= 1;
      };
    },
  };
  return screenLock satisfies ScreenLock;
}
