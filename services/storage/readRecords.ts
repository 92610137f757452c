import { addJobSummary, sortJobs } from './applyChange';
import type { DataDirectory } from './dataDirectory';
import { getJobDirectoryPath, getJobStorePath, getStorePath, MONTH_DIRECTORY } from './paths';
import type { StoreReader } from './storeFile';
import { JOB_STORE_NAMES, monthSchema, ROOT_STORE_NAMES, rootStoresSchema } from './storeSchemas';

import type { Job } from '~/types/job';
import { EMPTY_JOB_STORES, type JobDetails, jobStoresSchema } from '~/types/jobDetails';
import { EMPTY_RECORDS, type Records } from '~/types/records';

/** Returns the stores in a directory, including those of which only the `.bak` remains. */
async function listStorePaths(directory: DataDirectory, path: string): Promise<Set<string>> {
  const entries = await directory.fileSystem.listDirectory(directory.getUri(path));
  return new Set(entries.map(({ name }) => `${path}/${name.replace(/\.bak$/, '')}`));
}

export async function readJobStores(
  directory: DataDirectory,
  reader: StoreReader,
  job: Job
): Promise<JobDetails> {
  const storePaths = await listStorePaths(directory, getJobDirectoryPath(job.id));
  const details = { ...EMPTY_JOB_STORES, job };
  for (const name of JOB_STORE_NAMES) {
    const path = getJobStorePath(job.id, name);
    if (!storePaths.has(path)) continue;
    const store = await reader.readStore<unknown>(path, jobStoresSchema.shape[name]);
    Object.assign(details, { [name]: store });
  }
  return details;
}

async function readMonth(
  directory: DataDirectory,
  reader: StoreReader,
  path: string
): Promise<Job[]> {
  const jobs = (await reader.readStore(path, monthSchema)) ?? [];
  if (!reader.recoveredValues.has(path)) return jobs;
  // The previous version of a month can hold amounts that are older than the jobs' own stores.
  const summarizedJobs: Job[] = [];
  for (const job of jobs) {
    summarizedJobs.push(addJobSummary(await readJobStores(directory, reader, job)).job);
  }
  reader.recoveredValues.set(path, summarizedJobs);
  return summarizedJobs;
}

/** Reads the top-level stores and the month files, and no job's directory. */
export async function readRecords(directory: DataDirectory, reader: StoreReader): Promise<Records> {
  const records = { ...EMPTY_RECORDS };
  for (const name of ROOT_STORE_NAMES) {
    const store = await reader.readStore<unknown>(getStorePath(name), rootStoresSchema.shape[name]);
    if (store !== undefined) Object.assign(records, { [name]: store });
  }

  const profilePath = getStorePath('profile');
  if (records.profile && reader.recoveredValues.has(profilePath)) {
    // The lost version may have issued a document, whose number must not be used again.
    records.profile.nextEstimateNo += 1;
    records.profile.nextInvoiceNo += 1;
  }

  const monthPaths = [...(await listStorePaths(directory, MONTH_DIRECTORY))]
    .filter((path) => /\/\d{4}-\d\d\.json$/.test(path))
    .sort()
    .reverse();
  const months: Job[][] = [];
  for (const path of monthPaths) months.push(await readMonth(directory, reader, path));
  return { ...records, jobs: sortJobs(months.flat()) };
}
