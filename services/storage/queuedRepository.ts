import pLimit from 'p-limit';

import { addJobSummary, applyChange, replaceJob } from './applyChange';
import type { Change, PrepareReplacement, Repository, RepositoryEvent } from './repository';

import type { Job } from '~/types/job';
import { EMPTY_JOB_STORES, type JobDetails, type JobStores } from '~/types/jobDetails';
import type { Records } from '~/types/records';
import { UserError } from '~/utils/userError';

export type PendingWrite = {
  change: Change;
  records: Records;
  nextRecords: Records;
  /** The stores of `change.jobDetails` before the change. */
  previousStores: JobStores;
};

/** Where a repository keeps its data. No two of these calls ever overlap. */
export interface RecordStorage {
  load(): Promise<{ records: Records; recoveredPaths: string[] }>;
  readJob(job: Job, records: Records): Promise<{ details: JobDetails; recoveredPaths: string[] }>;
  write(pendingWrite: PendingWrite): Promise<void>;
  replace(prepare: PrepareReplacement): Promise<void>;
  getFileUri(path: string): string;
}

/** Runs every operation on `storage` in one queue, and tells subscribers of each result. */
export function createQueuedRepository(
  storage: RecordStorage,
  initialRecords?: Records
): Repository {
  const enqueue = pLimit(1);
  const listeners = new Set<(event: RepositoryEvent) => void>();
  let records = initialRecords;
  // Successive edits of one job read no files, and its unchanged stores keep their identity.
  let lastDetails: JobDetails | undefined;

  function getRecords(): Records {
    if (!records) throw new Error('The repository is not open');
    return records;
  }

  function emitEvent(jobDetails?: JobDetails, recoveredPaths: string[] = []): void {
    const event = {
      records: getRecords(),
      ...(jobDetails && { jobDetails }),
      ...(recoveredPaths.length > 0 && { recoveredPaths }),
    };
    listeners.forEach((listener) => listener(event));
  }

  async function findJobDetails(jobId: string): Promise<JobDetails | undefined> {
    if (lastDetails?.job.id === jobId) return lastDetails;
    const job = getRecords().jobs.find(({ id }) => id === jobId);
    if (!job) return undefined;
    const { details, recoveredPaths } = await storage.readJob(job, getRecords());
    lastDetails = details;
    if (recoveredPaths.length > 0) {
      records = { ...getRecords(), jobs: replaceJob(getRecords().jobs, details.job) };
      emitEvent(details, recoveredPaths);
    }
    return details;
  }

  async function getJobDetails(jobId: string): Promise<JobDetails> {
    const details = await findJobDetails(jobId);
    if (!details) throw new UserError(`No job has id ${jobId}`, 'common.errors.jobNotFound');
    return details;
  }

  async function commitChange<Result extends Change>(result: Result): Promise<Result> {
    const jobDetails = result.jobDetails && addJobSummary(result.jobDetails);
    const change = jobDetails ? { ...result, jobDetails } : result;
    const previousStores =
      (jobDetails && (await findJobDetails(jobDetails.job.id))) ?? EMPTY_JOB_STORES;
    const nextRecords = applyChange(getRecords(), change, previousStores);
    await storage.write({ change, records: getRecords(), nextRecords, previousStores });
    records = nextRecords;
    lastDetails = change.deletedJobId ? undefined : (jobDetails ?? lastDetails);
    emitEvent(jobDetails);
    return change;
  }

  async function loadRecords(): Promise<void> {
    const result = await storage.load();
    records = result.records;
    lastDetails = undefined;
    emitEvent(undefined, result.recoveredPaths);
  }

  return {
    open: () => enqueue(loadRecords),
    getRecords,
    readJobDetails: (jobId) =>
      enqueue(async () => {
        const details = await getJobDetails(jobId);
        emitEvent(details);
        return details;
      }),
    commit: (createChange) =>
      enqueue(async () =>
        commitChange(await createChange({ records: getRecords(), readJobDetails: getJobDetails }))
      ),
    replaceData: (prepare) =>
      enqueue(async () => {
        await storage.replace(prepare);
        records = undefined;
        lastDetails = undefined;
      }),
    getFileUri: storage.getFileUri,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
