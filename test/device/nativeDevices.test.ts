// The adapters that wrap one or two library calls.
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createNativeAssetReader } from '~/services/device/nativeAssetReader';
import { getNativeDeviceLocale } from '~/services/device/nativeDeviceLocale';
import { createNativeFilePicker } from '~/services/device/nativeFilePicker';
import { createNativeHaptics } from '~/services/device/nativeHaptics';
import { createNativeLinking } from '~/services/device/nativeLinking';
import { createNativeNetwork } from '~/services/device/nativeNetwork';
import { createNativeScreenLock } from '~/services/device/nativeScreenLock';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('device locale', () => {
  test('formats numbers by the Region setting, not by the region of the language', () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([
        { languageTag: 'es-ES', languageCode: 'es', regionCode: 'MX', currencyCode: 'MXN' },
      ]);

    expect(getNativeDeviceLocale()).toEqual({
      languageCode: 'es',
      regionCode: 'MX',
      regionTag: 'es-MX',
      currencyCode: 'MXN',
    });
  });

  test.each([null, ''])('uses the language alone when regionCode is %p', (regionCode) => {
    jest.mocked(getLocales).mockReturnValue([{ languageCode: 'es', regionCode }]);

    expect(getNativeDeviceLocale().regionTag).toBe('es');
  });
});

describe('network', () => {
  test.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{}, true],
  ])('reads the state %j as isConnected %s', async (state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

    expect(await createNativeNetwork().isConnected()).toBe(expected);
  });

  test('tells a listener that the connection is lost', () => {
    const listener = jest.fn();
    createNativeNetwork().addListener(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
  });
});

describe('file picker', () => {
  test('resolves to the cache copy and the original name', async () => {
    const assets = [{ uri: 'file:///cache/1.zip', name: 'Backup.zip', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await createNativeFilePicker().pickFile()).toEqual({
      uri: 'file:///cache/1.zip',
      name: 'Backup.zip',
    });
  });

  test('resolves to null on cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createNativeFilePicker().pickFile()).toBeNull();
  });
});

describe('asset reader', () => {
  test('reads the local copy of the asset', async () => {
    const downloadAsync = async () => ({ localUri: 'file:///cache/es.bin' });
    jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync });

    expect(await createNativeAssetReader().readBytes(1)).toBe('bytes of file:///cache/es.bin');
  });
});

describe('linking', () => {
  test('rejects when no app handles the URL', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('No Activity found'));

    await expect(createNativeLinking().openUrl('tel:5550142')).rejects.toThrow('No Activity found');
  });
});

describe('haptics', () => {
  test('uses the vibrator on iOS only, since Android has no VIBRATE permission', () => {
    createNativeHaptics().playSuccess();

    expect({
      vibratorCalls: jest.mocked(Haptics.notificationAsync).mock.calls,
      viewFeedbackCalls: jest.mocked(Haptics.performAndroidHapticsAsync).mock.calls,
    }).toEqual(
      Platform.select({
        ios: { vibratorCalls: [['success']], viewFeedbackCalls: [] },
        android: { vibratorCalls: [], viewFeedbackCalls: [['confirm']] },
      })
    );
  });
});

describe('screen lock', () => {
  test('releasing one lock leaves the other in force', () => {
    const screenLock = createNativeScreenLock();
    const releaseFirstLock = screenLock.keepAwake();
    screenLock.keepAwake();

    releaseFirstLock();

    expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([
      ['screen-lock-1'],
      ['screen-lock-2'],
    ]);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['screen-lock-1']]);
  });
});
