import { router } from 'expo-router';

import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

import { createJob, type JobSource } from '~/services/jobCreationService';

/** Creates a draft and opens it. */
export function useNewJob(): Action<[source?: JobSource]> {
  const services = useServices();
  return useAction(async (source?: JobSource) => {
    router.push(`/jobs/${await createJob(services, source)}`);
  });
}
