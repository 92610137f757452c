import type { AudioPlayer } from '~/services/device/audioPlayer';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createBrowserAudioPlayer(): AudioPlayer {
  return {
    play(uri, startSec, listener) {
      const audio = new Audio();
      const controller = new AbortController();
      const { signal } = controller;

      function stop(): void {
        controller.abort();
        audio.pause();
        URL.revokeObjectURL(audio.src);
      }

      function end(reason: 'finished' | 'failed'): void {
        if (!signal.aborted) {
          stop();
          listener.onEnd(reason);
        }
      }

      async function start(): Promise<void> {
        // A blob URL can be seeked without range requests.
        const blob = await fetchBlob(uri);
        signal.throwIfAborted();
        audio.src = URL.createObjectURL(blob);
        audio.currentTime = startSec;
        await audio.play();
      }

      audio.addEventListener('timeupdate', () => listener.onProgress(audio.currentTime), {
        signal,
      });
      audio.addEventListener('ended', () => end('finished'), { signal });
      start().catch(() => end('failed'));
      return {
        seekTo(positionSec) {
          audio.currentTime = positionSec;
        },
        stop,
      };
    },

    async readDurationSec(uri) {
      const bytes = await (await fetchBlob(uri)).arrayBuffer();
      return new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes).then(
        (audioBuffer) => audioBuffer.duration,
        () => null
      );
    },
  };
}
