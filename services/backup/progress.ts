import { createTimeSlicer } from '~/utils/timeSlicer';

export type TaskProgress = {
  stage: 'packing' | 'unpacking' | 'expanding' | 'checking' | 'exporting';
  /** Jobs while checking and exporting; bytes otherwise. */
  completedCount: number;
  totalCount: number;
};

/** A long task rejects soon after `signal` aborts, and leaves nothing changed. */
export type TaskOptions = { signal?: AbortSignal; onProgress?(progress: TaskProgress): void };

export type AdvanceProgress = (count: number) => Promise<void>;

// A timer can take a whole frame to fire, so short slices would leave the task mostly idle.
const SLICE_DURATION_MS = 80;

/** Returns the function to await after each step: it reports, yields and checks `signal`. */
export function trackProgress(
  stage: TaskProgress['stage'],
  totalCount: number,
  { signal, onProgress }: TaskOptions
): AdvanceProgress {
  const yieldIfDue = createTimeSlicer(SLICE_DURATION_MS);
  let completedCount = 0;
  let reportedCount = 0;
  onProgress?.({ stage, completedCount, totalCount });

  return async (count) => {
    completedCount = Math.min(completedCount + count, totalCount);
    if (completedCount - reportedCount > totalCount / 100) {
      reportedCount = completedCount;
      onProgress?.({ stage, completedCount, totalCount });
    }
    await yieldIfDue();
    if (signal?.aborted) throw new Error(`The task was aborted while ${stage}`);
  };
}
