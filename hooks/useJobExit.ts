import { useEffect } from 'react';

import { useAutosave } from './useAutosave';
import { useInterfaceState } from './useInterfaceState';
import { useLatestCallback } from './useLatestCallback';
import { useLeaveGuard } from './useLeaveGuard';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import { discardJobIfBlank } from '~/services/jobService';

/**
 * Asks before the job's screen is left with text that could not be saved. When it is left,
 * saves the pending edits and discards the job if it is still a blank draft.
 */
export function useJobExit(jobId: string): { allowLeaving(): void } {
  const services = useServices();
  const autosave = useAutosave();
  const { showError } = useNotice();
  const hasUnsavedEdit = useInterfaceState(
    ({ autosaveFailure, invalidEdits }) =>
      autosaveFailure !== null || invalidEdits.some(({ key }) => key.startsWith(jobId))
  );

  const finishEditing = useLatestCallback(async () => {
    if (await autosave.flush()) await discardJobIfBlank(services, jobId).catch(showError);
  });
  useEffect(() => () => void finishEditing(), [finishEditing]);

  return useLeaveGuard(hasUnsavedEdit, async () => {
    // Saves what is valid, then drops what still fails.
    await autosave.flush();
    autosave.cancel(jobId);
  });
}
