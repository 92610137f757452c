import { type BackupArchive, readBackupArchive } from './backupArchive';
import { createBackupError } from './backupError';
import type { BackupManifest } from './manifest';
import { type TaskOptions, trackProgress } from './progress';
import { expandStoreBundles } from './storeBundles';

import { type DocumentCounters, raiseDocumentCounters } from '~/domain/documentNumber';
import type { AppServices } from '~/services/appServices';
import type { DataDirectory } from '~/services/storage/dataDirectory';
import { commitFiles, finishPendingCommit } from '~/services/storage/fileCommit';
import { assertFreeSpace } from '~/services/storage/freeSpace';
import { migrateData } from '~/services/storage/migrations';
import {
  getBakPath,
  getJobDirectoryPath,
  getJobFileDirectoryPath,
  getJobStorePath,
  getStorePath,
} from '~/services/storage/paths';
import { readJobStores, readRecords } from '~/services/storage/readRecords';
import {
  createStoreAndBakFiles,
  createStoreReader,
  isDamagedStoreError,
} from '~/services/storage/storeFile';
import { type BusinessProfile, businessProfileSchema } from '~/types/businessProfile';
import type { Job } from '~/types/job';
import { DEFAULT_PREFERENCES } from '~/types/preferences';

type RestoreServices = Pick<AppServices, 'repository' | 'fileSystem' | 'getCurrentTime'>;

const PROFILE_PATH = getStorePath('profile');
/** A file system allocates whole blocks, which matters for many small stores. */
const BLOCK_BYTE_COUNT = 4_096;
const BLOCK_COUNT_PER_JOB = 8;

function assertSpaceForRestore(
  { fileSystem }: Pick<AppServices, 'fileSystem'>,
  { byteCount, fileCount, counts }: BackupManifest
): Promise<void> {
  const blockCount = fileCount + counts.jobs * BLOCK_COUNT_PER_JOB;
  return assertFreeSpace(fileSystem, byteCount + blockCount * BLOCK_BYTE_COUNT);
}

/** Resolves to what the backup holds, or rejects with a `UserError` that names its fault. */
export function inspectBackup(
  services: Pick<AppServices, 'fileSystem'>,
  uri: string
): Promise<BackupManifest> {
  return readBackupArchive(services.fileSystem, uri, async ({ manifest }) => {
    await assertSpaceForRestore(services, manifest);
    return manifest;
  });
}

async function unpackArchive(
  { manifest, entries }: BackupArchive,
  { fileSystem, getUri }: DataDirectory,
  options: TaskOptions
): Promise<void> {
  const advanceProgress = trackProgress('unpacking', manifest.byteCount, options);
  for (const { name, byteCount, extract } of entries) {
    const file = await fileSystem.openWriter(getUri(name));
    await extract(async (bytes) => {
      await file.write(bytes);
      await advanceProgress(bytes.length);
    }).finally(() => file.close());
    const storedByteCount = await fileSystem.getFileSize(getUri(name));
    if (storedByteCount !== byteCount) {
      throw new Error(`Unpacked ${storedByteCount} bytes of ${name}; expected ${byteCount}`);
    }
  }
}

/** Migrates the unpacked directory and reads every store in it. */
async function validateData(
  directory: DataDirectory,
  currentTime: Date,
  options: TaskOptions
): Promise<{ profile: BusinessProfile; jobs: Job[] }> {
  try {
    const reader = createStoreReader(directory, currentTime);
    await migrateData(directory, reader);
    const { profile, jobs } = await readRecords(directory, reader);
    if (!profile) throw createBackupError('damaged', `The backup has no ${PROFILE_PATH}`);
    const advanceProgress = trackProgress('checking', jobs.length, options);
    for (const job of jobs) {
      await readJobStores(directory, reader, job);
      await advanceProgress(1);
    }
    return { profile, jobs };
  } catch (error) {
    throw isDamagedStoreError(error) ? createBackupError('damaged', error.message) : error;
  }
}

/** Reads the file, because a restore is also the remedy for data that no longer opens. */
async function readLiveCounters(
  live: DataDirectory,
  currentTime: Date
): Promise<DocumentCounters | null | undefined> {
  try {
    const schema = businessProfileSchema.pick({ nextEstimateNo: true, nextInvoiceNo: true });
    return await createStoreReader(live, currentTime).readStore(PROFILE_PATH, schema.nullable());
  } catch (error) {
    if (isDamagedStoreError(error)) return null;
    throw error;
  }
}

/** Returns the photo and audio files and stores that this phone has for `jobs`. */
async function listLiveMediaPaths(live: DataDirectory, jobs: Job[]): Promise<string[]> {
  const mediaPaths: string[] = [];
  for (const { id } of jobs) {
    const jobPath = getJobDirectoryPath(id);
    const entries = await live.fileSystem.listDirectory(live.getUri(jobPath));
    const storePaths = [getJobStorePath(id, 'photos'), getJobStorePath(id, 'audioClips')];
    const candidatePaths = [
      getJobFileDirectoryPath(id, 'photos'),
      getJobFileDirectoryPath(id, 'audio'),
      ...storePaths,
      ...storePaths.map(getBakPath),
    ];
    const paths = entries.map(({ name }) => `${jobPath}/${name}`);
    mediaPaths.push(...paths.filter((path) => candidatePaths.includes(path)));
  }
  return mediaPaths;
}

/**
 * Replaces all data with the backup at `uri`; open the repository afterwards. Each counter
 * becomes the highest of the backup's, this phone's and `counters`.
 */
export function restoreBackup(
  services: RestoreServices,
  { uri, counters }: { uri: string; counters: DocumentCounters },
  options: TaskOptions = {}
): Promise<void> {
  const { repository, fileSystem, getCurrentTime } = services;
  return repository.replaceData(({ live, incoming }) =>
    readBackupArchive(fileSystem, uri, async (archive) => {
      const { manifest } = archive;
      await assertSpaceForRestore(services, manifest);
      await unpackArchive(archive, incoming, options);
      await expandStoreBundles(incoming, options);
      const { profile, jobs } = await validateData(incoming, getCurrentTime(), options);

      const liveCounters = (await readLiveCounters(live, getCurrentTime())) ?? counters;
      const raisedProfile = [counters, liveCounters].reduce(raiseDocumentCounters, profile);
      await commitFiles(incoming, {
        writtenFiles: createStoreAndBakFiles(PROFILE_PATH, raisedProfile),
        deletedPaths: [],
      });
      await finishPendingCommit(incoming);

      return {
        // The defaults leave the assistant off: consent to sending text is not restored.
        preferences: {
          ...DEFAULT_PREFERENCES,
          ...manifest.preferences,
          lastBackupAt: manifest.createdAt,
        },
        keptPaths: manifest.includesMedia ? [] : await listLiveMediaPaths(live, jobs),
      };
    })
  );
}
