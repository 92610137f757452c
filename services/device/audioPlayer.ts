/** `interrupted` means that the system paused it: a call, backgrounding or removed headphones. */
export type PlaybackEndReason = 'finished' | 'interrupted' | 'failed';

export interface PlaybackListener {
  onProgress(positionSec: number): void;
  /** Called at most once, and never after `stop`. The playback is already released. */
  onEnd(reason: PlaybackEndReason): void;
}

export interface Playback {
  seekTo(positionSec: number): void;
  /** Releases the playback. To resume, call `play` again with the last position. */
  stop(): void;
}

export interface AudioPlayer {
  play(uri: string, startSec: number, listener: PlaybackListener): Playback;
  /** Resolves to null if the file cannot be decoded, and rejects if that stays unknown. */
  readDurationSec(uri: string): Promise<number | null>;
}
