import { createAudioPlayer, type AudioPlayer as ExpoPlayer, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, Playback, PlaybackEndReason, PlaybackListener } from './audioPlayer';
import { setAudioMode } from './nativeAudioMode';

import { withTimeout } from '~/utils/timeout';

const PROGRESS_INTERVAL_MS = 200;
const LOAD_TIMEOUT_MS = 10_000;

/** Resolves to the first status that has either `isLoaded` or an `error`. */
function waitForLoad(player: ExpoPlayer): Promise<AudioStatus> {
  const loadStatus = new Promise<AudioStatus>((resolve) => {
    const checkStatus = (status: AudioStatus): void => {
      if (status.isLoaded || status.error) {
        resolve(status);
      }
    };
    player.addListener('playbackStatusUpdate', checkStatus);
    checkStatus(player.currentStatus);
  });
  return withTimeout(loadStatus, LOAD_TIMEOUT_MS, 'Loading the audio file');
}

function releasePlayer(player: ExpoPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  // `pause` gives the audio session back to other apps; `remove` only unregisters the player.
  player.pause();
  player.remove();
  player.release();
}

function seekExactly(player: ExpoPlayer, positionSec: number): Promise<void> {
  // The default tolerance on iOS is infinite.
  return player.seekTo(positionSec, 0, 0);
}

function play(uri: string, startSec: number, listener: PlaybackListener): Playback {
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
  let isReleased = false;
  let hasPlayed = false;

  function stop(): void {
    if (!isReleased) {
      isReleased = true;
      releasePlayer(player);
    }
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (!isReleased) {
      stop();
      listener.onEnd(reason);
    }
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) {
      endPlayback('failed');
    } else if (status.didJustFinish) {
      endPlayback('finished');
    } else if (status.playing) {
      hasPlayed = true;
      listener.onProgress(status.currentTime);
    } else if (hasPlayed && status.timeControlStatus === 'paused') {
      // A player that the system paused would resume by itself after the call or on foregrounding.
      endPlayback('interrupted');
    }
  }

  async function start(): Promise<void> {
    player.addListener('playbackStatusUpdate', handleStatus);
    await Promise.all([waitForLoad(player), setAudioMode('playback')]);
    if (!isReleased) {
      await seekExactly(player, startSec);
    }
    if (!isReleased) {
      player.play();
    }
  }

  start().catch(() => endPlayback('failed'));
  return {
    seekTo: (positionSec) =>
      void seekExactly(player, positionSec).catch(() => endPlayback('failed')),
    stop,
  };
}

export function createNativeAudioPlayer(): AudioPlayer {
  return {
    play,

    async readDurationSec(uri) {
      const player = createAudioPlayer({ uri });
      try {
        const { error, duration } = await waitForLoad(player);
        return error ? null : duration;
      } finally {
        releasePlayer(player);
      }
    },
  };
}
