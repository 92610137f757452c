import { writeCacheBlob, type BlobFileServices } from '~/dev/blobFiles';
import { getDevSettings } from '~/dev/devSettings';
import { convertDecibelsToLevel, type AudioRecorder } from '~/services/device/audioRecorder';
import { joinUri } from '~/utils/uri';

const PROGRESS_INTERVAL_MS = 100;

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function readLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return convertDecibelsToLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

/** Records WebM with MediaRecorder. Hiding the page stands in for backgrounding the app. */
export function createBrowserAudioRecorder(services: BlobFileServices): AudioRecorder {
  const { fileSystem, createId } = services;
  return {
    async requestPermission() {
      if (getDevSettings().isMicrophoneDenied) {
        return false;
      }
      const [request] = await Promise.allSettled([
        navigator.mediaDevices.getUserMedia({ audio: true }).then(stopTracks),
      ]);
      return request.status === 'fulfilled';
    },

    async start(_maxDurationSec, listener) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
      audioContext.createMediaStreamSource(stream).connect(analyser);

      const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
      const recordedBlob = new Promise<Blob>((resolve) => {
        recorder.addEventListener('dataavailable', (event) => resolve(event.data));
      });
      recorder.start();

      const startTime = performance.now();
      const progressTimer = setInterval(() => {
        const durationMs = performance.now() - startTime;
        listener.onProgress({ durationMs, level: readLevel(analyser) });
      }, PROGRESS_INTERVAL_MS);
      document.addEventListener('visibilitychange', listener.onInterruption, { once: true });

      const path = `Audio/${createId()}.webm`;
      return {
        path,
        async stop() {
          const durationMs = performance.now() - startTime;
          clearInterval(progressTimer);
          document.removeEventListener('visibilitychange', listener.onInterruption);
          recorder.stop();
          stopTracks(stream);
          await audioContext.close();
          const cacheUri = await writeCacheBlob(services, 'recording.webm', await recordedBlob);
          await fileSystem.moveFile(cacheUri, joinUri(fileSystem.documentDirectoryUri, path));
          return durationMs;
        },
      };
    },
  };
}
