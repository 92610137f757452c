import { shareAsync } from 'expo-sharing';
import { Platform, Share, TurboModuleRegistry } from 'react-native';

import { createNativeShareSheet } from '~/services/device/nativeShareSheet';

const mockOpen = jest.fn();
const mockLoadLibrary = jest.fn(() => ({ open: mockOpen }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  get default() {
    return mockLoadLibrary();
  },
}));

const PDF_FILE = { uri: 'file:///cache/Report%20Ana.pdf', mimeType: 'application/pdf' };
const AUDIO_FILE = { uri: 'file:///cache/Audio%201.m4a', mimeType: 'audio/mp4' };

function createShareSheet({ hasNativeModule }: { hasNativeModule: boolean }) {
  const getModule = jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockReturnValue(hasNativeModule ? {} : null);
  const shareSheet = createNativeShareSheet();
  getModule.mockRestore();
  return shareSheet;
}

beforeEach(() => jest.clearAllMocks());

test('opens one sheet for several files, with cancellation not an error', async () => {
  await createShareSheet({ hasNativeModule: true }).shareFiles([PDF_FILE, AUDIO_FILE]);

  expect(mockOpen.mock.calls).toEqual([
    [{ urls: [PDF_FILE.uri, AUDIO_FILE.uri], failOnCancel: false }],
  ]);
});

test('shares a single file with its MIME type', async () => {
  await createShareSheet({ hasNativeModule: true }).shareFiles([PDF_FILE]);

  expect(shareAsync).toHaveBeenCalledWith(PDF_FILE.uri, { mimeType: 'application/pdf' });
});

test.each([true, false])('reports supportsMultipleFiles as %s', (hasNativeModule) => {
  expect(createShareSheet({ hasNativeModule }).supportsMultipleFiles).toBe(hasNativeModule);
});

test('does not load react-native-share without its native module', () => {
  createShareSheet({ hasNativeModule: false });

  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test('opens one sheet per file without the native module', async () => {
  await createShareSheet({ hasNativeModule: false }).shareFiles([PDF_FILE, AUDIO_FILE]);

  expect(jest.mocked(shareAsync).mock.calls.map(([uri]) => uri)).toEqual([
    PDF_FILE.uri,
    AUDIO_FILE.uri,
  ]);
});

test('queues a share behind an unsettled one on Android only', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  const shareSheet = createShareSheet({ hasNativeModule: false });

  void shareSheet.shareFiles([PDF_FILE]);
  void shareSheet.shareFiles([AUDIO_FILE]);
  await new Promise((resolve) => setTimeout(resolve));

  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 2);
});

test('shares text as the message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createShareSheet({ hasNativeModule: true }).shareText('Llego a las 9.');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Llego a las 9.' });
});
