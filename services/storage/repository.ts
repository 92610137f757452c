import type { DataDirectory } from './dataDirectory';

import type { JobDetails } from '~/types/jobDetails';
import type { Preferences } from '~/types/preferences';
import type { Records } from '~/types/records';

/** One atomic change. A store that is absent, or identical by reference, is not written. */
export type Change = Partial<Omit<Records, 'jobs'>> & {
  /** Creates or replaces one job. The repository recomputes its `JobSummary` fields. */
  jobDetails?: JobDetails;
  /** Deletes the job and its directory. */
  deletedJobId?: string;
  /** Copies each `sourceUri` to `path` in the data directory. The caller deletes the source. */
  addedFiles?: { sourceUri: string; path: string }[];
  deletedPaths?: string[];
};

/** The state at the start of a commit; no other commit runs until this one ends. */
export type CommitContext = {
  records: Records;
  readJobDetails(jobId: string): Promise<JobDetails>;
};

export type RepositoryEvent = {
  records: Records;
  /** The job that was committed, or read from its directory. */
  jobDetails?: JobDetails;
  /** Stores that were invalid and were replaced with their backups; the user must be told. */
  recoveredPaths?: string[];
};

/** Fills `incoming` with a complete, valid data directory, and only reads `live`. */
export type PrepareReplacement = (directories: {
  live: DataDirectory;
  incoming: DataDirectory;
}) => Promise<{
  preferences: Preferences;
  /** Files and directories that move from `live` into the new data. */
  keptPaths: string[];
}>;

export interface Repository {
  /** Finishes an interrupted commit, migrates, and loads the records. May be called again. */
  open(): Promise<void>;
  getRecords(): Records;
  /** Rejects with a `UserError` if no job has `jobId`. */
  readJobDetails(jobId: string): Promise<JobDetails>;
  /** Resolves to the change once it is stored. If it rejects, nothing has changed. */
  commit<Result extends Change>(
    createChange: (context: CommitContext) => Result | Promise<Result>
  ): Promise<Result>;
  /**
   * Replaces all data and preferences as one change, even if `open` has failed. If it rejects,
   * nothing has changed. Otherwise the repository is closed, and `open` loads the new data.
   */
  replaceData(prepare: PrepareReplacement): Promise<void>;
  getFileUri(path: string): string;
  /** Calls `listener` after every open, job read and commit, before that call resolves. */
  subscribe(listener: (event: RepositoryEvent) => void): () => void;
}
