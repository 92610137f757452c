import type { AssistantClient } from './assistant/assistantClient';
import type { AssetReader } from './device/assetReader';
import type { AudioPlayer } from './device/audioPlayer';
import type { AudioRecorder } from './device/audioRecorder';
import type { DatePicker } from './device/datePicker';
import type { DeviceLocale } from './device/deviceLocale';
import type { FilePicker } from './device/filePicker';
import type { FileSystem } from './device/fileSystem';
import type { Haptics } from './device/haptics';
import type { ImagePicker } from './device/imagePicker';
import type { ImageProcessor } from './device/imageProcessor';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { Linking } from './device/linking';
import type { Network } from './device/network';
import type { Printer } from './device/printer';
import type { ScreenLock } from './device/screenLock';
import type { ShareSheet } from './device/shareSheet';
import type { Repository } from './storage/repository';

/** Everything that the app needs from outside. Each entry point supplies its own. */
export type AppServices = {
  repository: Repository;
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  printer: Printer;
  shareSheet: ShareSheet;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  filePicker: FilePicker;
  datePicker: DatePicker;
  assetReader: AssetReader;
  linking: Linking;
  network: Network;
  assistant: AssistantClient;
  haptics: Haptics;
  screenLock: ScreenLock;
  deviceLocale: DeviceLocale;
  createId(): string;
  getCurrentTime(): Date;
};

/** What a use case needs to create or change records. */
export type RecordServices = Pick<AppServices, 'repository' | 'createId' | 'getCurrentTime'>;
