import type { AppServices } from './appServices';
import type { FileSystem } from './device/fileSystem';
import { getDataDirectory } from './storage/dataDirectory';
import { getJobDirectoryPath, JOB_DATA_DIRECTORY } from './storage/paths';

import type { Job } from '~/types/job';
import { createTimeSlicer } from '~/utils/timeSlicer';
import { joinUri } from '~/utils/uri';

export const STORAGE_KINDS = ['photos', 'audio', 'documents', 'records'] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];
type ByteCounts = Record<StorageKind, number>;

export type StorageUsage = {
  byteCounts: ByteCounts;
  totalByteCount: number;
  /** Null if the platform cannot tell. */
  freeByteCount: number | null;
};

export type MeasurementProgress = { measuredJobCount: number; jobCount: number };

const PROGRESS_INTERVAL_JOB_COUNT = 100;

/** Files in any other directory count as records. */
const KIND_BY_DIRECTORY_NAME: Partial<Record<string, StorageKind>> = {
  photos: 'photos',
  logo: 'photos',
  audio: 'audio',
  documents: 'documents',
  signatures: 'documents',
};

// Every change to a job's directory replaces its Job object, which invalidates the entry.
const byteCountsByJob = new WeakMap<Job, ByteCounts>();

function addByteCounts(sums: ByteCounts, addends: ByteCounts): void {
  for (const kind of STORAGE_KINDS) sums[kind] += addends[kind];
}

/** Skips the job directories, which are measured one at a time. */
async function measureDirectory(
  fileSystem: FileSystem,
  uri: string,
  kind: StorageKind = 'records'
): Promise<ByteCounts> {
  const byteCounts = { photos: 0, audio: 0, documents: 0, records: 0 };
  for (const { name, isDirectory, byteCount } of await fileSystem.listDirectory(uri)) {
    if (!isDirectory) {
      byteCounts[kind] += byteCount;
    } else if (name !== JOB_DATA_DIRECTORY) {
      const childKind = KIND_BY_DIRECTORY_NAME[name];
      addByteCounts(byteCounts, await measureDirectory(fileSystem, joinUri(uri, name), childKind));
    }
  }
  return byteCounts;
}

/** Resolves to null once `signal` aborts. A later call reuses the jobs measured so far. */
export async function measureStorageUsage(
  { fileSystem, repository }: Pick<AppServices, 'fileSystem' | 'repository'>,
  options: { signal?: AbortSignal; onProgress?(progress: MeasurementProgress): void } = {}
): Promise<StorageUsage | null> {
  const { jobs } = repository.getRecords();
  const dataDirectory = getDataDirectory(fileSystem);
  const yieldIfDue = createTimeSlicer();
  const byteCounts = await measureDirectory(fileSystem, dataDirectory.uri);

  for (const [index, job] of jobs.entries()) {
    let jobByteCounts = byteCountsByJob.get(job);
    if (!jobByteCounts) {
      await yieldIfDue();
      if (options.signal?.aborted) return null;
      if (index % PROGRESS_INTERVAL_JOB_COUNT === 0) {
        options.onProgress?.({ measuredJobCount: index, jobCount: jobs.length });
      }
      const jobUri = dataDirectory.getUri(getJobDirectoryPath(job.id));
      jobByteCounts = await measureDirectory(fileSystem, jobUri);
      byteCountsByJob.set(job, jobByteCounts);
    }
    addByteCounts(byteCounts, jobByteCounts);
  }

  return {
    byteCounts,
    totalByteCount: STORAGE_KINDS.reduce((sum, kind) => sum + byteCounts[kind], 0),
    freeByteCount: await fileSystem.getFreeByteCount(),
  };
}
