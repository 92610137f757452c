import { addJobSummary, replaceJob } from './applyChange';
import { createFileChange, getMonthJobs } from './createFileChange';
import { type DataDirectory, getDataDirectory } from './dataDirectory';
import { commitDataReplacement, finishDataReplacement } from './dataReplacement';
import { commitFiles, deleteStagedFiles, finishPendingCommit } from './fileCommit';
import { assertSpaceForChange } from './freeSpace';
import { assertSupportedFormat, migrateData } from './migrations';
import { getMonthPath } from './paths';
import { createQueuedRepository } from './queuedRepository';
import { readJobStores, readRecords } from './readRecords';
import type { Repository } from './repository';
import { createStoreAndBakFiles, createStoreReader } from './storeFile';

import type { AppServices } from '~/services/appServices';

function commitRecoveredStores(
  directory: DataDirectory,
  valuesByPath: Map<string, unknown>
): Promise<void> {
  return commitFiles(directory, {
    writtenFiles: [...valuesByPath].flatMap(([path, value]) => createStoreAndBakFiles(path, value)),
    deletedPaths: [],
  });
}

/** Stores the records as JSON files under `<documents>/data/`; see docs/storage-format.md. */
export function createJsonFileRepository({
  fileSystem,
  keyValueStorage,
  getCurrentTime,
}: Pick<AppServices, 'fileSystem' | 'keyValueStorage' | 'getCurrentTime'>): Repository {
  const directory = getDataDirectory(fileSystem);

  return createQueuedRepository({
    async load() {
      await finishDataReplacement({ fileSystem, keyValueStorage });
      await assertSupportedFormat(directory);
      await finishPendingCommit(directory);
      await deleteStagedFiles(directory);
      const reader = createStoreReader(directory, getCurrentTime());
      await migrateData(directory, reader);
      const records = await readRecords(directory, reader);
      await commitRecoveredStores(directory, reader.recoveredValues);
      return { records, recoveredPaths: [...reader.recoveredValues.keys()] };
    },

    async readJob(job, records) {
      await finishPendingCommit(directory);
      const reader = createStoreReader(directory, getCurrentTime());
      const storedDetails = await readJobStores(directory, reader, job);
      const recoveredPaths = [...reader.recoveredValues.keys()];
      if (recoveredPaths.length === 0) return { details: storedDetails, recoveredPaths };

      const details = addJobSummary(storedDetails);
      const monthJobs = replaceJob(getMonthJobs(records.jobs, job), details.job);
      reader.recoveredValues.set(getMonthPath(job.createdAt), monthJobs);
      await commitRecoveredStores(directory, reader.recoveredValues);
      return { details, recoveredPaths };
    },

    async write(pendingWrite) {
      await finishPendingCommit(directory);
      const fileChange = await createFileChange(directory, pendingWrite);
      if (fileChange.writtenFiles.length > 0) {
        await assertSpaceForChange(fileSystem, pendingWrite.change);
      }
      await commitFiles(directory, fileChange);
    },

    replace: (prepare) => commitDataReplacement({ fileSystem, keyValueStorage }, prepare),
    getFileUri: directory.getUri,
  });
}
