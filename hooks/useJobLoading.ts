import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppInstance } from './appInstance';

type JobLoading = { isLoaded: boolean; failure: { error: unknown } | null; retry(): void };

/** Reads the job's stores, which reach the record store through the repository's event. */
export function useJobLoading(jobId: string): JobLoading {
  const { services, recordStore } = useAppInstance();
  const isLoaded = useStore(recordStore, (state) => Object.hasOwn(state.jobDetailsById, jobId));
  const [failure, setFailure] = useState<JobLoading['failure']>(null);

  useEffect(() => {
    if (isLoaded || failure) return;
    services.repository.readJobDetails(jobId).catch((error: unknown) => setFailure({ error }));
  }, [services, jobId, isLoaded, failure]);

  return { isLoaded, failure, retry: () => setFailure(null) };
}
