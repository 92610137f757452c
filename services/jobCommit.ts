import type { AppServices } from './appServices';
import type { Change } from './storage/repository';

import type { Job } from '~/types/job';
import type { JobDetails, JobStores } from '~/types/jobDetails';
import type { Records } from '~/types/records';
import { UserError } from '~/utils/userError';

/** The job fields and stores to replace, plus anything else that must commit with them. */
export type JobChange = Omit<Change, 'jobDetails' | 'deletedJobId'> & {
  job?: Partial<Job>;
  stores?: Partial<JobStores>;
};

/** Applies a change to the job's current state and sets `updatedAt`. */
export async function commitJobChange(
  { repository, getCurrentTime }: Pick<AppServices, 'repository' | 'getCurrentTime'>,
  jobId: string,
  createChange: (details: JobDetails, records: Records) => JobChange | Promise<JobChange>
): Promise<JobDetails> {
  const { jobDetails } = await repository.commit(async ({ records, readJobDetails }) => {
    const details = await readJobDetails(jobId);
    const { job, stores, ...otherChanges } = await createChange(details, records);
    const updatedJob = { ...details.job, ...job, updatedAt: getCurrentTime().toISOString() };
    return { ...otherChanges, jobDetails: { ...details, ...stores, job: updatedJob } };
  });
  return jobDetails;
}

/** Guards the notes and line items, which are read-only while a job is completed. */
export function assertJobUnlocked(job: Job): void {
  if (job.status === 'completed') {
    throw new UserError(
      `Job ${job.id} is completed and cannot be edited`,
      'common.errors.jobLocked'
    );
  }
}
