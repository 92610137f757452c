import type {
  AudioPlayer,
  PlaybackEndReason,
  PlaybackListener,
} from '~/services/device/audioPlayer';
import type { FileSystem } from '~/services/device/fileSystem';

type FakePlayback = { uri: string; positionSec: number; listener: PlaybackListener };

export type FakeAudioPlayer = AudioPlayer & {
  /** The playbacks that are audible now. */
  playbacks: FakePlayback[];
  advanceTime(seconds: number): void;
  end(reason: PlaybackEndReason): void;
};

export function createFakeAudioPlayer(fileSystem: FileSystem): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    playbacks: [],

    play(uri, startSec, listener) {
      const playback = { uri, positionSec: startSec, listener };
      player.playbacks.push(playback);
      return {
        seekTo(positionSec) {
          playback.positionSec = positionSec;
        },
        stop() {
          player.playbacks = player.playbacks.filter((other) => other !== playback);
        },
      };
    },

    async readDurationSec(uri) {
      const durationSec = Number(await fileSystem.readText(uri));
      return Number.isNaN(durationSec) ? null : durationSec;
    },

    advanceTime(seconds) {
      for (const playback of player.playbacks) {
        playback.positionSec += seconds;
        playback.listener.onProgress(playback.positionSec);
      }
    },

    end(reason) {
      player.playbacks.splice(0).forEach(({ listener }) => listener.onEnd(reason));
    },
  };
  return player;
}
