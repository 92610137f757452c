import type { AudioRecorder, RecordingListener } from '~/services/device/audioRecorder';
import type { FileSystem } from '~/services/device/fileSystem';
import { joinUri } from '~/utils/uri';

export type FakeAudioRecorder = AudioRecorder & {
  isDenied: boolean;
  isRecording: boolean;
  /** Makes `stop` reject and leave the file unplayable. */
  failsToStop: boolean;
  advanceTime(seconds: number): void;
  /** Simulates a phone call or backgrounding. */
  interrupt(): void;
};

/** In tests, a playable audio file holds its duration in seconds as text. */
export function createFakeAudioRecorder(fileSystem: FileSystem): FakeAudioRecorder {
  let fileCount = 0;
  let durationMs = 0;
  let activeListener: RecordingListener | null = null;

  const recorder: FakeAudioRecorder = {
    isDenied: false,
    isRecording: false,
    failsToStop: false,
    requestPermission: async () => !recorder.isDenied,

    async start(_maxDurationSec, listener) {
      fileCount += 1;
      const path = `Audio/recording-${fileCount}.m4a`;
      const uri = joinUri(fileSystem.documentDirectoryUri, path);
      await fileSystem.writeText(uri, 'unfinalized');
      durationMs = 0;
      activeListener = listener;
      recorder.isRecording = true;
      return {
        path,
        async stop() {
          activeListener = null;
          recorder.isRecording = false;
          if (recorder.failsToStop) {
            throw new Error(`The recorder failed to finalize ${path}`);
          }
          await fileSystem.writeText(uri, String(durationMs / 1000));
          return durationMs;
        },
      };
    },

    advanceTime(seconds) {
      durationMs += seconds * 1000;
      activeListener?.onProgress({ durationMs, level: 0.5 });
    },

    interrupt: () => activeListener?.onInterruption(),
  };
  return recorder;
}
