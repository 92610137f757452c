import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImagePicker, PickResult } from './imagePicker';

/** Android's photo picker throws when the limit exceeds `MediaStore.getPickImagesMaxLimit()`. */
const ANDROID_MAX_SELECTION_COUNT = 100;

// At quality 1 the picker copies the original instead of decoding it; the app encodes it later.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function getAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function getPickResult(pickerResult: Promise<ImagePickerResult>): Promise<PickResult> {
  try {
    const uris = getAssetUris(await pickerResult);
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
  } catch (error) {
    // Android 9 and earlier ask for the storage permission while launching the camera.
    if (isPermissionRejection(error)) {
      return { status: 'denied' };
    }
    throw error;
  }
}

export function createNativeImagePicker(): ImagePicker {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? getPickResult(launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
    },

    // The system's photo picker runs outside the app and needs no permission.
    pickFromLibrary(selectionLimit) {
      const platformLimit = Platform.OS === 'android' ? ANDROID_MAX_SELECTION_COUNT : Infinity;
      return getPickResult(
        launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: selectionLimit > 1,
          orderedSelection: true,
          selectionLimit: Math.min(selectionLimit, platformLimit),
        })
      );
    },

    async getPendingUris() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`The pending image result failed with ${result.code}: ${result.message}`);
      }
      return result ? getAssetUris(result) : [];
    },
  };
}
