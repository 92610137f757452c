import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserAssistant } from './standIns/browserAssistant';
import { createBrowserAudioPlayer } from './standIns/browserAudioPlayer';
import { createBrowserAudioRecorder } from './standIns/browserAudioRecorder';
import { browserDatePicker } from './standIns/browserDatePicker';
import {
  browserAssetReader,
  browserLinking,
  createBrowserFilePicker,
  fakeHaptics,
  fakeScreenLock,
} from './standIns/browserDevices';
import { createBrowserImagePicker } from './standIns/browserImagePicker';
import { createBrowserImageProcessor } from './standIns/browserImageProcessor';
import { browserNetwork } from './standIns/browserNetwork';
import { createBrowserPrinter } from './standIns/browserPrinter';
import { browserShareSheet } from './standIns/browserShareSheet';

import type { AppServices } from '~/services/appServices';
import type { FileSystem } from '~/services/device/fileSystem';
import { getNativeDeviceLocale } from '~/services/device/nativeDeviceLocale';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';

export function createBrowserServices(fileSystem: FileSystem): AppServices {
  const baseServices = {
    fileSystem,
    keyValueStorage: AsyncStorage,
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  };
  return {
    ...baseServices,
    repository: createJsonFileRepository(baseServices),
    printer: createBrowserPrinter(baseServices),
    shareSheet: browserShareSheet,
    imagePicker: createBrowserImagePicker(baseServices),
    imageProcessor: createBrowserImageProcessor(baseServices),
    audioRecorder: createBrowserAudioRecorder(baseServices),
    audioPlayer: createBrowserAudioPlayer(),
    filePicker: createBrowserFilePicker(baseServices),
    datePicker: browserDatePicker,
    assetReader: browserAssetReader,
    linking: browserLinking,
    network: browserNetwork,
    assistant: browserAssistant,
    haptics: fakeHaptics,
    screenLock: fakeScreenLock,
    deviceLocale: getNativeDeviceLocale(),
  };
}
