import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder as ExpoRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { AppState, Platform } from 'react-native';

import {
  convertDecibelsToLevel,
  type ActiveRecording,
  type AudioRecorder,
  type RecordingListener,
} from './audioRecorder';
import { setAudioMode } from './nativeAudioMode';

import { withTimeout } from '~/utils/timeout';

const POLL_INTERVAL_MS = 100;
const FINISH_TIMEOUT_MS = 5_000;
/** What Android reports when every sample since the last poll was zero. */
const MUTED_DECIBELS = -160;
const MAX_MUTED_DURATION_MS = 3_000;

// LOW_QUALITY is AMR on Android, which an iPhone cannot play.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  // The system may purge the cache while a recording is still unsaved.
  directory: 'document',
};

/**
 * Android reports no phone call, but since Android 10 it feeds the recorder zeros during one.
 * A microphone that never reported a level is not muted: some drivers have no metering.
 */
function createMuteDetector(): (decibels: number, durationMs: number) => boolean {
  let lastSoundMs: number | null = null;
  return (decibels, durationMs) => {
    if (decibels > MUTED_DECIBELS) {
      lastSoundMs = durationMs;
    }
    return lastSoundMs !== null && durationMs - lastSoundMs >= MAX_MUTED_DURATION_MS;
  };
}

function monitorRecording(recorder: ExpoRecorder, listener: RecordingListener): ActiveRecording {
  const detectMute = createMuteDetector();
  let durationMs = 0;
  let isMonitoring = true;

  // Stopping zeroes the native duration, also when the recorder stops by itself.
  function readStatus(): { isCapturing: boolean; decibels: number } {
    const status = recorder.getStatus();
    durationMs = Math.max(durationMs, status.durationMillis);
    // When a call pauses the iOS recorder, the status can still say that it is recording.
    const isCapturing = status.isRecording && recorder.isRecording;
    return { isCapturing, decibels: status.metering ?? MUTED_DECIBELS };
  }

  function stopMonitoring(): void {
    isMonitoring = false;
    clearInterval(pollTimer);
    appStateSubscription.remove();
  }

  function reportInterruption(): void {
    if (isMonitoring) {
      stopMonitoring();
      listener.onInterruption();
    }
  }

  const pollTimer = setInterval(() => {
    const { isCapturing, decibels } = readStatus();
    if (!isCapturing || (Platform.OS === 'android' && detectMute(decibels, durationMs))) {
      reportInterruption();
    } else {
      listener.onProgress({ durationMs, level: convertDecibelsToLevel(decibels) });
    }
  }, POLL_INTERVAL_MS);

  // Backgrounding pauses the recorder and foregrounding resumes it, both without an event.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      reportInterruption();
    }
  });

  // A failure arrives only as this event, even when `stop` resolves.
  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.isFinished) {
        resolve(status);
        reportInterruption();
      }
    });
  });

  return {
    // Both platforms write to one subdirectory of the document directory.
    path: (recorder.uri ?? '').split('/').slice(-2).join('/'),

    async stop() {
      stopMonitoring();
      try {
        readStatus();
        await recorder.stop();
        const { url, error } = await withTimeout(finalStatus, FINISH_TIMEOUT_MS, 'recorder.stop');
        if (!url) {
          throw new Error(`The recorder failed after ${durationMs} ms: ${error}`);
        }
        return durationMs;
      } finally {
        // On Android, releasing a running recorder leaves the file unfinalized.
        recorder.removeAllListeners('recordingStatusUpdate');
        recorder.release();
      }
    },
  };
}

export function createNativeAudioRecorder(): AudioRecorder {
  return {
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted;
    },

    // One recorder per clip, prepared at the last moment: iOS starts a prepared one on foregrounding.
    async start(maxDurationSec, listener) {
      await setAudioMode('recording');
      // The constructor takes the platform's options flattened; `prepareToRecordAsync` flattens them.
      const { ios, android } = RECORDING_OPTIONS;
      // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
      const recorder = new AudioModule.AudioRecorder({
        ...RECORDING_OPTIONS,
        ...(Platform.OS === 'ios' ? ios : android),
      });
      try {
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        if (AppState.currentState === 'background') {
          throw new Error('The app entered the background before the recording started');
        }
        if (!recorder.uri) throw new Error('recorder.uri is empty after prepareToRecordAsync');
        recorder.record({ forDuration: maxDurationSec });
      } catch (error) {
        recorder.release();
        throw error;
      }
      return monitorRecording(recorder, listener);
    },
  };
}
