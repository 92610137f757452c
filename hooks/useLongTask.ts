import { useState } from 'react';

import { useServices } from './useServices';

import type { TaskOptions, TaskProgress } from '~/services/backup/progress';

export type RunningTask = { progress: TaskProgress | null; isCancelling: boolean; cancel(): void };

export type LongTask = {
  runningTask: RunningTask | null;
  /** Keeps the screen awake while `task` runs. Resolves to null if the user cancelled it. */
  runTask<Result>(
    task: (options: TaskOptions) => Promise<Result>
  ): Promise<{ result: Result } | null>;
};

export function useLongTask(): LongTask {
  const { screenLock } = useServices();
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);

  function updateTask(changes: Partial<RunningTask>): void {
    setRunningTask((current) => current && { ...current, ...changes });
  }

  return {
    runningTask,
    async runTask(task) {
      const controller = new AbortController();
      const releaseScreenLock = screenLock.keepAwake();
      setRunningTask({
        progress: null,
        isCancelling: false,
        cancel() {
          controller.abort();
          updateTask({ isCancelling: true });
        },
      });
      try {
        const onProgress = (progress: TaskProgress): void => updateTask({ progress });
        return { result: await task({ signal: controller.signal, onProgress }) };
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        releaseScreenLock();
        setRunningTask(null);
      }
    },
  };
}
