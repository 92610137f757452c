import type { FileSystem } from '~/services/device/fileSystem';
import { getDataDirectory } from '~/services/storage/dataDirectory';
import { listJobStoreFiles, listRecordFiles } from '~/services/storage/listStoreFiles';
import type { JobDetails } from '~/types/jobDetails';
import { EMPTY_RECORDS, type Records } from '~/types/records';

export type SampleRecords = Partial<Omit<Records, 'jobs'>> & { jobDetails: JobDetails[] };

/** Writes the stores directly, far faster than one commit per job. Open the repository after. */
export async function writeDataDirectory(
  fileSystem: FileSystem,
  { jobDetails, ...stores }: SampleRecords
): Promise<void> {
  const { getUri } = getDataDirectory(fileSystem);
  const records = { ...EMPTY_RECORDS, ...stores, jobs: jobDetails.map(({ job }) => job) };
  const files = [...listRecordFiles(records), ...jobDetails.flatMap(listJobStoreFiles)];
  for (const { path, text } of files) await fileSystem.writeText(getUri(path), text);
}
