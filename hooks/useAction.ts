import { useRef, useState } from 'react';

import { useLatestCallback } from './useLatestCallback';
import { useNotice } from './useNotice';

export type Action<Args extends unknown[]> = {
  /** Keeps its identity across renders, and never rejects. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
};

/** Wraps a user action: a call made while it runs is ignored, and a failure shows a notice. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
): Action<Args> {
  const { showError } = useNotice();
  const [isPending, setIsPending] = useState(false);
  // State updates only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  const run = useLatestCallback(async (...args: Args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  });

  return { run, isPending };
}
