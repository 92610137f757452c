import { router } from 'expo-router';

import { useAction } from './useAction';
import { useRequireSavedJob } from './useAutosave';

import type { DocumentKind } from '~/types/generatedDocument';

/** Saves the job's pending edits first, and stays on the job if one of them cannot be saved. */
export function useOpenPreview(jobId: string): (kind: DocumentKind) => void {
  const requireSavedJob = useRequireSavedJob();
  return useAction(async (kind: DocumentKind) => {
    await requireSavedJob(jobId);
    router.navigate(`/jobs/${jobId}/preview?kind=${kind}`);
  }).run;
}
