import { FORMAT_PATH, FORMAT_VERSION } from './migrations';
import { getJobStorePath, getMonthPath, getStorePath } from './paths';
import { JOB_STORE_NAMES, ROOT_STORE_NAMES, toStoredMonth } from './storeSchemas';

import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { Records } from '~/types/records';

export type StoreFile = { path: string; text: string };

/** Returns the files that startup reads: the format, the top-level stores and the months. */
export function listRecordFiles(records: Records): StoreFile[] {
  const jobsByPath = new Map<string, Job[]>();
  for (const job of records.jobs) {
    const path = getMonthPath(job.createdAt);
    const monthJobs = jobsByPath.get(path) ?? [];
    monthJobs.push(job);
    jobsByPath.set(path, monthJobs);
  }
  return [
    { path: FORMAT_PATH, text: JSON.stringify({ formatVersion: FORMAT_VERSION }) },
    ...ROOT_STORE_NAMES.map((name) => ({
      path: getStorePath(name),
      text: JSON.stringify(records[name]),
    })),
    ...[...jobsByPath].map(([path, jobs]) => ({ path, text: JSON.stringify(toStoredMonth(jobs)) })),
  ];
}

/** Returns the stores of one job's directory. An empty store has no file. */
export function listJobStoreFiles(details: JobDetails): StoreFile[] {
  return JOB_STORE_NAMES.filter((name) => details[name].length > 0).map((name) => ({
    path: getJobStorePath(details.job.id, name),
    text: JSON.stringify(details[name]),
  }));
}
