import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createNativeAssetReader } from './nativeAssetReader';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { createNativeAudioRecorder } from './nativeAudioRecorder';
import { createNativeDatePicker } from './nativeDatePicker';
import { getNativeDeviceLocale } from './nativeDeviceLocale';
import { createNativeFilePicker } from './nativeFilePicker';
import { createNativeFileSystem } from './nativeFileSystem';
import { createNativeHaptics } from './nativeHaptics';
import { createNativeImagePicker } from './nativeImagePicker';
import { createNativeImageProcessor } from './nativeImageProcessor';
import { createNativeLinking } from './nativeLinking';
import { createNativeNetwork } from './nativeNetwork';
import { createNativePrinter } from './nativePrinter';
import { createNativeScreenLock } from './nativeScreenLock';
import { createNativeShareSheet } from './nativeShareSheet';

import { getApiUrl } from '~/config/apiUrl';
import type { AppServices } from '~/services/appServices';
import { createHttpAssistantClient } from '~/services/assistant/httpAssistantClient';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';

export function createNativeServices(): AppServices {
  const baseServices = {
    fileSystem: createNativeFileSystem(),
    keyValueStorage: AsyncStorage,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
  return {
    ...baseServices,
    repository: createJsonFileRepository(baseServices),
    printer: createNativePrinter(),
    shareSheet: createNativeShareSheet(),
    imagePicker: createNativeImagePicker(),
    imageProcessor: createNativeImageProcessor(),
    audioRecorder: createNativeAudioRecorder(),
    audioPlayer: createNativeAudioPlayer(),
    filePicker: createNativeFilePicker(),
    datePicker: createNativeDatePicker(),
    assetReader: createNativeAssetReader(),
    linking: createNativeLinking(),
    network: createNativeNetwork(),
    assistant: createHttpAssistantClient(getApiUrl()),
    haptics: createNativeHaptics(),
    screenLock: createNativeScreenLock(),
    deviceLocale: getNativeDeviceLocale(),
  };
}
