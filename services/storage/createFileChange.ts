import { getChangedJobStoreNames } from './applyChange';
import type { DataDirectory } from './dataDirectory';
import type { FileChange, WrittenFile } from './fileCommit';
import {
  getBakPath,
  getJobDirectoryPath,
  getJobStorePath,
  getMonthPath,
  getStorePath,
} from './paths';
import type { PendingWrite } from './queuedRepository';
import { createStoreAndBakFiles, createStoreFiles } from './storeFile';
import { ROOT_STORE_NAMES, toStoredMonth } from './storeSchemas';

import type { Job } from '~/types/job';

/** Returns the jobs that share a month file with `job`. */
export function getMonthJobs(jobs: Job[], job: Job): Job[] {
  const month = job.createdAt.slice(0, 7);
  return jobs.filter(({ createdAt }) => createdAt.startsWith(month));
}

/** Translates a change of records into the files to write and delete. */
export async function createFileChange(
  directory: DataDirectory,
  { change, records, nextRecords, previousStores }: PendingWrite
): Promise<FileChange> {
  const { jobDetails, deletedJobId } = change;
  const writtenFiles: WrittenFile[] = [...(change.addedFiles ?? [])];
  // A path that is both added and deleted is being replaced.
  const deletedPaths = (change.deletedPaths ?? []).filter(
    (deletedPath) => !writtenFiles.some(({ path }) => path === deletedPath)
  );

  async function writeStore(path: string, value: unknown): Promise<void> {
    writtenFiles.push(...(await createStoreFiles(directory, path, value)));
  }

  for (const name of ROOT_STORE_NAMES) {
    if (nextRecords[name] !== records[name])
      await writeStore(getStorePath(name), nextRecords[name]);
  }

  if (jobDetails) {
    const { job } = jobDetails;
    for (const name of getChangedJobStoreNames(jobDetails, previousStores)) {
      await writeStore(getJobStorePath(job.id, name), jobDetails[name]);
    }
    await writeStore(
      getMonthPath(job.createdAt),
      toStoredMonth(getMonthJobs(nextRecords.jobs, job))
    );
  }

  const deletedJob = deletedJobId && records.jobs.find(({ id }) => id === deletedJobId);
  if (deletedJob) {
    const monthPath = getMonthPath(deletedJob.createdAt);
    const monthJobs = toStoredMonth(getMonthJobs(nextRecords.jobs, deletedJob));
    if (monthJobs.length > 0) writtenFiles.push(...createStoreAndBakFiles(monthPath, monthJobs));
    else deletedPaths.push(getBakPath(monthPath), monthPath);
    deletedPaths.push(getJobDirectoryPath(deletedJob.id));
  }

  return { writtenFiles, deletedPaths };
}
