import { createMemoryKeyValueStorage } from './fakeDevices';
import { createMemoryFileSystem } from './memoryFileSystem';

import { writeDataDirectory } from '~/dev/sampleData/writeDataDirectory';
import type { AppServices } from '~/services/appServices';
import { addJobSummary, sortJobs } from '~/services/storage/applyChange';
import { getDataDirectory } from '~/services/storage/dataDirectory';
import { assertSpaceForChange } from '~/services/storage/freeSpace';
import { createJsonFileRepository } from '~/services/storage/jsonFileRepository';
import { getJobDirectoryPath } from '~/services/storage/paths';
import { createQueuedRepository } from '~/services/storage/queuedRepository';
import type { Repository } from '~/services/storage/repository';
import { EMPTY_JOB_STORES, type JobDetails } from '~/types/jobDetails';
import { EMPTY_RECORDS, type Records } from '~/types/records';

/** The summary fields of each job are recomputed from its stores, as a commit does. */
export type RepositorySeed = Partial<Omit<Records, 'jobs'>> & { jobDetails?: JobDetails[] };

/** Keeps records in memory, and added files in `fileSystem`. It is usable without `open`. */
export function createInMemoryRepository({
  fileSystem = createMemoryFileSystem(),
  keyValueStorage = createMemoryKeyValueStorage(),
  jobDetails = [],
  ...stores
}: RepositorySeed & Partial<Pick<AppServices, 'fileSystem' | 'keyValueStorage'>> = {}): Repository {
  const directory = getDataDirectory(fileSystem);
  const seededDetails = jobDetails.map(addJobSummary);
  const detailsById = new Map(seededDetails.map((details) => [details.job.id, details]));
  let records: Records = {
    ...EMPTY_RECORDS,
    ...stores,
    jobs: sortJobs(seededDetails.map(({ job }) => job)),
  };

  return createQueuedRepository(
    {
      load: async () => ({ records, recoveredPaths: [] }),
      readJob: async (job) => ({
        details: detailsById.get(job.id) ?? { ...EMPTY_JOB_STORES, job },
        recoveredPaths: [],
      }),
      async write({ change, nextRecords }) {
        const { addedFiles = [], deletedPaths = [], deletedJobId } = change;
        await assertSpaceForChange(fileSystem, change);
        for (const { sourceUri, path } of addedFiles) {
          await fileSystem.copyFile(sourceUri, directory.getUri(path));
        }
        for (const path of deletedPaths) await fileSystem.delete(directory.getUri(path));
        if (deletedJobId) {
          await fileSystem.delete(directory.getUri(getJobDirectoryPath(deletedJobId)));
          detailsById.delete(deletedJobId);
        }
        if (change.jobDetails) detailsById.set(change.jobDetails.job.id, change.jobDetails);
        records = nextRecords;
      },
      // A replacement arrives as files, so it passes through a file repository.
      async replace(prepare) {
        const files = createJsonFileRepository({
          fileSystem,
          keyValueStorage,
          getCurrentTime: () => new Date(),
        });
        await writeDataDirectory(fileSystem, { ...records, jobDetails: [...detailsById.values()] });
        await files.replaceData(prepare);
        await files.open();
        records = files.getRecords();
        detailsById.clear();
        for (const { id } of records.jobs) detailsById.set(id, await files.readJobDetails(id));
      },
      getFileUri: directory.getUri,
    },
    records
  );
}
