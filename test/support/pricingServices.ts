import { randomUUID } from 'node:crypto';

import { buildJobDetails } from './builders';

import { createInMemoryRepository } from '~/test/fakes/inMemoryRepository';
import type { JobDetails } from '~/types/jobDetails';

/** Services whose repository holds one job, `job-1`. */
export function createServicesWithJob(details: Partial<JobDetails> = {}) {
  return {
    repository: createInMemoryRepository({ jobDetails: [buildJobDetails(details)] }),
    createId: randomUUID,
    getCurrentTime: () => new Date('2027-01-10T16:00:00Z'),
  };
}
