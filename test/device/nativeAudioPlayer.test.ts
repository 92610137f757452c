import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { createNativeAudioPlayer } from '~/services/device/nativeAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CLIP_URI = 'file:///documents/clip.m4a';

function mockNativePlayer() {
  const listeners: ((status: Partial<AudioStatus>) => void)[] = [];
  const native = {
    currentStatus: { isLoaded: false },
    addListener: (_eventName: string, listener: (typeof listeners)[number]) =>
      listeners.push(listener),
    removeAllListeners: () => listeners.splice(0),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(native);

  async function emitStatus(status: Partial<AudioStatus>) {
    [...listeners].forEach((listener) => listener(status));
    await jest.advanceTimersByTimeAsync(0);
  }
  return { native, emitStatus };
}

function startPlayback(startSec = 0) {
  const mocks = mockNativePlayer();
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  const playback = createNativeAudioPlayer().play(CLIP_URI, startSec, listener);
  return { ...mocks, listener, playback };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('play', () => {
  test('plays in silent mode, with recording off', () => {
    startPlayback();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false, playsInSilentMode: true })
    );
  });

  test('seeks exactly to the start position once the file has loaded', async () => {
    const { native, emitStatus } = startPlayback(18);

    await emitStatus({ isLoaded: true });

    expect(native.seekTo).toHaveBeenCalledWith(18, 0, 0);
    expect(native.play).toHaveBeenCalledTimes(1);
  });

  test('never starts after it was stopped while loading', async () => {
    const { native, listener, playback } = startPlayback();

    playback.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(native.play).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('reports the position', async () => {
    const { listener, emitStatus } = startPlayback();

    await emitStatus({ isLoaded: true, playing: true, currentTime: 2.4 });

    expect(listener.onProgress).toHaveBeenCalledWith(2.4);
  });

  test.each([
    ['finished', { didJustFinish: true }],
    ['interrupted', { playing: false, timeControlStatus: 'paused' }],
    ['failed', { error: 'Source error' }],
  ])('releases the player and reports "%s"', async (expectedReason, status) => {
    const { native, listener, emitStatus } = startPlayback();
    await emitStatus({ isLoaded: true, playing: true });

    await emitStatus(status);

    expect(listener.onEnd.mock.calls).toEqual([[expectedReason]]);
    expect(native.release).toHaveBeenCalledTimes(1);
  });

  test('does not take the paused state before playback for an interruption', async () => {
    const { listener, emitStatus } = startPlayback();

    await emitStatus({ isLoaded: true, playing: false, timeControlStatus: 'paused' });

    expect(listener.onEnd).not.toHaveBeenCalled();
  });
});

describe('readDurationSec', () => {
  test.each([
    [{ isLoaded: true, duration: 12.5 }, 12.5],
    [{ error: 'Source error' }, null],
  ])('resolves the status %j to %p', async (status, expectedDuration) => {
    const { emitStatus } = mockNativePlayer();

    const durationSec = createNativeAudioPlayer().readDurationSec(CLIP_URI);
    await emitStatus(status);

    expect(await durationSec).toBe(expectedDuration);
  });

  test('rejects when the player reports nothing, so that the file is not taken for damaged', async () => {
    mockNativePlayer();

    await Promise.all([
      expect(createNativeAudioPlayer().readDurationSec(CLIP_URI)).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(10_000),
    ]);
  });
});
