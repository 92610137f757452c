import { z } from 'zod';

import type { Change } from './repository';
import { JOB_STORE_NAMES, ROOT_STORE_NAMES, rootStoresSchema } from './storeSchemas';

import { summarizeJob } from '~/domain/jobSummary';
import { type Job, jobSchema } from '~/types/job';
import { type JobDetails, type JobStores, jobStoresSchema } from '~/types/jobDetails';
import type { Records } from '~/types/records';
import { idSchema, relativePathSchema } from '~/types/scalars';

const changedPathsSchema = z.object({
  deletedJobId: idSchema.optional(),
  addedFiles: z.array(z.object({ path: relativePathSchema })).optional(),
  deletedPaths: z.array(relativePathSchema).optional(),
});

export function addJobSummary(details: JobDetails): JobDetails {
  return { ...details, job: { ...details.job, ...summarizeJob(details) } };
}

/** Sorts in place, newest first; the id breaks ties so that the order survives a restart. */
export function sortJobs(jobs: Job[]): Job[] {
  return jobs.sort((first, second) => {
    if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
    return first.id < second.id ? 1 : -1;
  });
}

export function replaceJob(jobs: Job[], job: Job): Job[] {
  const index = jobs.findIndex(({ id }) => id === job.id);
  if (index === -1) return sortJobs([job, ...jobs]);
  if (jobs[index]?.createdAt !== job.createdAt) {
    throw new Error(`createdAt of job ${job.id} cannot change, because it selects the month file`);
  }
  const nextJobs = jobs.slice();
  nextJobs[index] = job;
  return nextJobs;
}

export function getChangedJobStoreNames(
  details: JobDetails,
  previousStores: JobStores
): (keyof JobStores)[] {
  return JOB_STORE_NAMES.filter(
    (name) =>
      details[name] !== previousStores[name] &&
      details[name].length + previousStores[name].length > 0
  );
}

/** Returns the records after `change`. Throws on a value that could not be read back. */
export function applyChange(records: Records, change: Change, previousStores: JobStores): Records {
  const { jobDetails, deletedJobId } = change;
  const nextRecords = { ...records };
  changedPathsSchema.parse(change);

  for (const name of ROOT_STORE_NAMES) {
    if (change[name] === undefined || change[name] === records[name]) continue;
    rootStoresSchema.shape[name].parse(change[name]);
    Object.assign(nextRecords, { [name]: change[name] });
  }
  if (jobDetails) {
    jobSchema.parse(jobDetails.job);
    for (const name of getChangedJobStoreNames(jobDetails, previousStores)) {
      jobStoresSchema.shape[name].parse(jobDetails[name]);
    }
    nextRecords.jobs = replaceJob(records.jobs, jobDetails.job);
  }
  if (deletedJobId) nextRecords.jobs = nextRecords.jobs.filter(({ id }) => id !== deletedJobId);
  return nextRecords;
}
