export type RecordingProgress = {
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
};

export interface RecordingListener {
  onProgress(progress: RecordingProgress): void;
  /**
   * Called at most once, when capturing cannot continue: the duration limit, a phone call,
   * backgrounding or a recorder failure. The listener must then call `stop`.
   */
  onInterruption(): void;
}

export interface ActiveRecording {
  /** The output file, relative to the document directory. The caller deletes it. */
  readonly path: string;
  /** Finalizes the file and resolves to its duration in milliseconds. Call it exactly once. */
  stop(): Promise<number>;
}

export interface AudioRecorder {
  /** Asks the system on every call, so a permission granted later in Settings is noticed. */
  requestPermission(): Promise<boolean>;
  start(maxDurationSec: number, listener: RecordingListener): Promise<ActiveRecording>;
}

const SILENCE_DECIBELS = -60;

/** Maps decibels relative to full scale onto `RecordingProgress.level`. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
