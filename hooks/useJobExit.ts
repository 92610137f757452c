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
  const hasPendingSaves = useInterfaceState((state) => state.hasPendingSaves);
  const hasInvalidEdit = useInterfaceState(({ invalidEdits }) =>
    invalidEdits.some(({ key }) => key.startsWith(jobId))
  );

  const finishEditing = useLatestCallback(async () => {
    if (await autosave.flush()) await discardJobIfBlank(services, jobId).catch(showError);
  });
  useEffect(() => () => void finishEditing(), [finishEditing]);

  // A save that failed after leaving would be overwritten by the form of the reopened job.
  return useLeaveGuard(hasPendingSaves || hasInvalidEdit, {
    saveChanges: async () => (await autosave.flush()) && !hasInvalidEdit,
    onDiscard: () => autosave.cancel(jobId),
  });
}
