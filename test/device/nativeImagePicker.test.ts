import * as ExpoImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createNativeImagePicker } from '~/services/device/nativeImagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const library = ExpoImagePicker as unknown as Record<keyof typeof ExpoImagePicker, jest.Mock>;
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/1.heic' }] };
const picker = createNativeImagePicker();

beforeEach(() => {
  jest.resetAllMocks();
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  library.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  library.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

test('does not launch the camera without its permission', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
  expect(library.launchCameraAsync).not.toHaveBeenCalled();
});

test('notices a camera permission that is granted later', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await picker.takePhoto();

  expect(await picker.takePhoto()).toEqual({ status: 'picked', uris: ['file:///cache/1.heic'] });
});

test('reports the storage permission that Android 9 refuses at launch as a denial', async () => {
  const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  library.launchCameraAsync.mockRejectedValue(error);

  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
});

test('opens the library without requesting a permission', async () => {
  expect(await picker.pickFromLibrary(5)).toMatchObject({ status: 'picked' });
  expect(library.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancellation', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickFromLibrary(5)).toEqual({ status: 'cancelled' });
});

test("keeps the selection limit within the system picker's maximum", async () => {
  await picker.pickFromLibrary(200);

  expect(library.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: Platform.select({ android: 100, ios: 200 }),
  });
});

test.each([
  [PICKED_RESULT, ['file:///cache/1.heic']],
  [null, []],
])('reads the pending result %j', async (pendingResult, expectedUris) => {
  library.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await picker.getPendingUris()).toEqual(expectedUris);
});

test('rejects when the pending result is an error', async () => {
  library.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'unreadable' });

  await expect(picker.getPendingUris()).rejects.toThrow('ERR_READ');
});
