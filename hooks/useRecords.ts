import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppInstance } from './appInstance';

import type { RecordState } from '~/stores/recordStore';
import type { BusinessProfile } from '~/types/businessProfile';
import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { Records } from '~/types/records';

/** `selector` must return a stored value or a primitive; derive anything else with `useMemo`. */
export function useRecords<Value>(selector: (records: Records) => Value): Value {
  return useStore(useAppInstance().recordStore, (state) => selector(state.records));
}

export function useProfile(): BusinessProfile {
  const profile = useRecords((records) => records.profile);
  if (!profile) throw new Error('useProfile requires completed onboarding; profile is null');
  return profile;
}

/** All jobs, updated only while the screen is focused, so that autosaves do not render lists. */
export function useFocusedJobs(): Job[] {
  const { recordStore } = useAppInstance();
  const [jobs, setJobs] = useState(recordStore.getState().records.jobs);
  useFocusEffect(
    useCallback(() => {
      setJobs(recordStore.getState().records.jobs);
      return recordStore.subscribe((state) => setJobs(state.records.jobs));
    }, [recordStore])
  );
  return jobs;
}

/**
 * Selects from a job that `JobLoader` has loaded. The result is compared shallowly. Select only
 * the fields in use: `details.job` itself changes on every autosave.
 */
export function useJobDetails<Value>(
  jobId: string,
  selector: (details: JobDetails) => Value
): Value {
  return useStore(
    useAppInstance().recordStore,
    useShallow((state) => selector(getLoadedJobDetails(state, jobId)))
  );
}

/** Returns a function that reads the job's saved state without subscribing to it. */
export function useJobDetailsGetter(jobId: string): () => JobDetails {
  const { recordStore } = useAppInstance();
  return useCallback(
    () => getLoadedJobDetails(recordStore.getState(), jobId),
    [recordStore, jobId]
  );
}

function getLoadedJobDetails(state: RecordState, jobId: string): JobDetails {
  const details = state.jobDetailsById[jobId];
  if (!details) throw new Error(`Job ${jobId} is not loaded; render it inside JobLoader`);
  return details;
}
