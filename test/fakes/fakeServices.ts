import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import { createFakeDatePicker } from './fakeDatePicker';
import {
  createFakeAssetReader,
  createFakeFilePicker,
  createFakeHaptics,
  createFakeLinking,
  createFakeNetwork,
  createFakeScreenLock,
  createMemoryKeyValueStorage,
} from './fakeDevices';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakePrinter } from './fakePrinter';
import { createFakeShareSheet } from './fakeShareSheet';
import { createInMemoryRepository, type RepositorySeed } from './inMemoryRepository';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';

import { createFakeAssistant } from '~/dev/fakeAssistant';
import type { AppServices } from '~/services/appServices';
import type { DeviceLocale } from '~/services/device/deviceLocale';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';

/** 10 January 2027 in every time zone from UTC−12 to UTC+11. */
export const FAKE_CURRENT_TIME = '2027-01-10T12:00:00.000Z';

const DEVICE_LOCALE: DeviceLocale = {
  languageCode: 'en',
  regionCode: 'US',
  regionTag: 'en-US',
  currencyCode: 'USD',
};

function createFakes(fileSystem: MemoryFileSystem, seed?: RepositorySeed) {
  let idCount = 0;
  let currentTime = FAKE_CURRENT_TIME;
  const fakes = {
    repository: createInMemoryRepository({ ...seed, fileSystem }),
    fileSystem,
    keyValueStorage: createMemoryKeyValueStorage(),
    printer: createFakePrinter(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    audioPlayer: createFakeAudioPlayer(fileSystem),
    filePicker: createFakeFilePicker(),
    datePicker: createFakeDatePicker(),
    assetReader: createFakeAssetReader(),
    linking: createFakeLinking(),
    network: createFakeNetwork(),
    assistant: createFakeAssistant(),
    haptics: createFakeHaptics(),
    screenLock: createFakeScreenLock(),
    deviceLocale: DEVICE_LOCALE,
    createId: () => `id-${++idCount}`,
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime(timestamp: string) {
      currentTime = timestamp;
    },
  };
  return fakes satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakes>;

/** `seed` fills the in-memory repository; any other member replaces that fake. */
export function createFakeServices({
  seed,
  fileSystem = createMemoryFileSystem(),
  ...overrides
}: Partial<FakeServices> & { seed?: RepositorySeed } = {}): FakeServices {
  return { ...createFakes(fileSystem, seed), ...overrides };
}

/** Returns `services` with a new JSON repository opened on the same files, as after a restart. */
export async function restartServices(services: FakeServices): Promise<FakeServices> {
  const repository = createJsonFileRepository(services);
  await repository.open();
  return { ...services, repository };
}

/** Like `createFakeServices`, but with the JSON repository, so `restartServices` keeps the data. */
export function createPersistentServices(overrides?: Partial<FakeServices>): Promise<FakeServices> {
  return restartServices(createFakeServices(overrides));
}
