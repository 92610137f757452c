import pLimit from 'p-limit';

export const AUTOSAVE_DELAY_MS = 600;

type Save = () => Promise<unknown>;

export type AutosaveQueue = {
  /** Runs `save` after a short delay, replacing the pending save that has the same `key`. */
  schedule(key: string, save: Save): void;
  /** Runs the pending saves now. Resolves to false if one failed; it stays pending for a retry. */
  flush(): Promise<boolean>;
  /** Drops the pending saves whose key starts with `keyPrefix`. */
  cancel(keyPrefix: string): void;
};

type AutosaveListener = {
  onSuccess(): void;
  onFailure(error: unknown): void;
  onPendingChange(hasPendingSaves: boolean): void;
};

export function createAutosaveQueue(listener: AutosaveListener): AutosaveQueue {
  const pendingSaves = new Map<string, Save>();
  const runSerially = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runPendingSaves(): Promise<boolean> {
    const errors: unknown[] = [];
    for (const [key, save] of [...pendingSaves]) {
      try {
        await save();
        // An edit typed during the write has replaced this entry, and must stay pending.
        if (pendingSaves.get(key) === save) pendingSaves.delete(key);
      } catch (error) {
        errors.push(error);
      }
    }
    listener.onPendingChange(pendingSaves.size > 0);
    if (errors.length > 0) listener.onFailure(errors[0]);
    else listener.onSuccess();
    return errors.length === 0;
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    return runSerially(runPendingSaves);
  }

  return {
    flush,
    schedule(key, save) {
      if (pendingSaves.size === 0) listener.onPendingChange(true);
      pendingSaves.set(key, save);
      // The timer is not restarted, so continuous typing is still saved once per delay.
      timer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
    },
    cancel(keyPrefix) {
      for (const key of pendingSaves.keys()) {
        if (key.startsWith(keyPrefix)) pendingSaves.delete(key);
      }
      listener.onPendingChange(pendingSaves.size > 0);
      if (pendingSaves.size === 0) listener.onSuccess();
    },
  };
}
