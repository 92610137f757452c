import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { createNativeAudioRecorder } from '~/services/device/nativeAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: {},
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      numberOfChannels: 2,
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    },
  },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const RECORDING_URI = 'file:///container/Documents/ExpoAudio/recording-1.m4a';

/** Behaves as AudioRecorder.swift and AudioRecorder.kt do: stopping zeroes the duration. */
function mockNativeRecorder() {
  let statusListener: (status: object) => void = () => {};
  const native = {
    uri: RECORDING_URI,
    isRecording: true,
    status: { isRecording: true, durationMillis: 0, metering: -30 },
    getStatus: () => native.status,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => native.finish({ url: RECORDING_URI })),
    finish(result: { url: string | null; error?: string }) {
      native.status = { ...native.status, isRecording: false, durationMillis: 0 };
      statusListener({ isFinished: true, ...result });
    },
    addListener: (_eventName: string, listener: typeof statusListener) =>
      (statusListener = listener),
    removeAllListeners: jest.fn(),
    release: jest.fn(),
  };
  const constructor = jest.fn((_options: object) => native);
  Object.assign(AudioModule, { AudioRecorder: constructor });
  return { native, constructor };
}

async function startRecorder() {
  const { native, constructor } = mockNativeRecorder();
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  addAppStateListener.mockReturnValue({ remove: jest.fn() });
  const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
  const recording = await createNativeAudioRecorder().start(1800, listener);

  function pollStatus(changes: Partial<typeof native.status>) {
    Object.assign(native.status, changes);
    jest.advanceTimersByTime(100);
  }
  const setAppState = (state: AppStateStatus) => addAppStateListener.mock.lastCall?.[1](state);
  return { native, constructor, listener, recording, pollStatus, setAppState };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.clearAllTimers());

test('notices a permission that is granted later', async () => {
  (requestRecordingPermissionsAsync as jest.Mock)
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  const recorder = createNativeAudioRecorder();

  expect(await recorder.requestPermission()).toBe(false);
  expect(await recorder.requestPermission()).toBe(true);
});

describe('start', () => {
  test('passes allowsRecording and playsInSilentMode together', async () => {
    await startRecorder();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true })
    );
  });

  test("constructs the recorder with the platform's options flattened", async () => {
    const { constructor } = await startRecorder();

    expect(constructor.mock.lastCall?.[0]).toMatchObject({
      outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }),
    });
  });

  test('prepares a mono m4a file with metering in the document directory', async () => {
    const { native } = await startRecorder();

    expect(native.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
      extension: '.m4a',
      numberOfChannels: 1,
      isMeteringEnabled: true,
      directory: 'document',
    });
  });

  test('records at once, with the duration limit', async () => {
    const { native } = await startRecorder();

    expect(native.record).toHaveBeenCalledWith({ forDuration: 1800 });
  });

  test('returns the path relative to the document directory', async () => {
    const { recording } = await startRecorder();

    expect(recording.path).toBe('ExpoAudio/recording-1.m4a');
  });

  test('releases a prepared recorder if the app has entered the background', async () => {
    const { native } = mockNativeRecorder();
    AppState.currentState = 'background';
    const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };

    await expect(createNativeAudioRecorder().start(1800, listener)).rejects.toThrow('background');
    expect(native.record).not.toHaveBeenCalled();
    expect(native.release).toHaveBeenCalled();
  });
});

test('reports the duration and the level', async () => {
  const { listener, pollStatus } = await startRecorder();

  pollStatus({ durationMillis: 1200, metering: -15 });

  expect(listener.onProgress).toHaveBeenCalledWith({ durationMs: 1200, level: 0.75 });
});

describe('interruption', () => {
  test.each([
    ['background', 1],
    ['inactive', 0],
  ] as const)('the app state %s is reported %i times', async (state, expectedCount) => {
    const { listener, setAppState } = await startRecorder();

    setAppState(state);

    expect(listener.onInterruption).toHaveBeenCalledTimes(expectedCount);
  });

  test('is reported once when the recorder pauses without an event', async () => {
    const { listener, pollStatus, recording } = await startRecorder();

    pollStatus({ isRecording: false });
    pollStatus({});
    await recording.stop();

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  test('is reported when a call pauses the recorder but not its status', async () => {
    const { native, listener, pollStatus } = await startRecorder();

    native.isRecording = false;
    pollStatus({});

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  test('is reported only on Android when the input is muted for three seconds', async () => {
    const { listener, pollStatus } = await startRecorder();
    pollStatus({ durationMillis: 1000 });

    pollStatus({ durationMillis: 3900, metering: -160 });
    expect(listener.onInterruption).not.toHaveBeenCalled();

    pollStatus({ durationMillis: 4000 });
    expect(listener.onInterruption).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('is not reported for a microphone that has no metering', async () => {
    const { listener, pollStatus } = await startRecorder();

    pollStatus({ durationMillis: 60_000, metering: -160 });

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('is reported for a failure event', async () => {
    const { native, listener } = await startRecorder();

    native.finish({ url: null, error: 'The media server has crashed' });

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });
});

describe('stop', () => {
  test('reads the duration before stopping zeroes it', async () => {
    const { native, recording } = await startRecorder();
    native.status.durationMillis = 10_050;

    expect(await recording.stop()).toBe(10_050);
  });

  test('keeps the last duration of a recorder that stopped at its limit', async () => {
    const { native, recording, pollStatus } = await startRecorder();
    pollStatus({ durationMillis: 1_799_950 });
    native.finish({ url: RECORDING_URI });

    expect(await recording.stop()).toBe(1_799_950);
  });

  test('rejects for a failure event that arrives after the native stop resolved', async () => {
    const { native, recording } = await startRecorder();
    native.stop.mockResolvedValue();

    const result = recording.stop();
    await jest.advanceTimersByTimeAsync(10);
    native.finish({ url: null, error: 'stop failed' });

    await expect(result).rejects.toThrow('stop failed');
  });

  test('rejects if no final event arrives', async () => {
    const { native, recording } = await startRecorder();
    native.stop.mockResolvedValue();

    await Promise.all([
      expect(recording.stop()).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(5000),
    ]);
  });

  test('releases the recorder only after the file is finalized', async () => {
    const { native, recording } = await startRecorder();

    const result = recording.stop();
    expect(native.release).not.toHaveBeenCalled();

    await result;
    expect(native.release).toHaveBeenCalledTimes(1);
  });
});
