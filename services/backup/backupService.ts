import { type BackupManifest, DATA_PREFIX, MANIFEST_NAME, manifestSchema } from './manifest';
import { type AdvanceProgress, type TaskOptions, trackProgress } from './progress';
import { readNamedJob, readSnapshot } from './readSnapshot';
import { createStoreBundler } from './storeBundles';
import { writeZipFile, type ZipBuilder } from './zipWriter';

import { createSafeFileName } from '~/domain/fileName';
import type { AppServices } from '~/services/appServices';
import { loadPreferences } from '~/services/preferenceService';
import { assertFreeSpace } from '~/services/storage/freeSpace';
import {
  listJobStoreFiles,
  listRecordFiles,
  type StoreFile,
} from '~/services/storage/listStoreFiles';
import { FORMAT_VERSION } from '~/services/storage/migrations';
import type { CommitContext } from '~/services/storage/repository';
import { measureStorageUsage, type StorageUsage } from '~/services/storageUsageService';
import { createTemporaryUri } from '~/services/temporaryFiles';
import type { JobStores } from '~/types/jobDetails';
import { toCalendarDate } from '~/utils/calendarDate';
import type { Localizer } from '~/utils/localizer';

type BackupServices = Pick<
  AppServices,
  'repository' | 'fileSystem' | 'keyValueStorage' | 'createId' | 'getCurrentTime'
>;

export type BackupFile = { uri: string; byteCount: number; createdAt: string };

export function estimateBackupSize(
  { byteCounts, totalByteCount }: StorageUsage,
  includesMedia: boolean
): number {
  return includesMedia ? totalByteCount : totalByteCount - byteCounts.photos - byteCounts.audio;
}

function listFilePaths({ photos, audioClips, documents, signatures }: JobStores): string[] {
  return [
    ...[...photos, ...audioClips, ...documents, ...signatures].map(({ filePath }) => filePath),
    ...photos.map(({ thumbnailPath }) => thumbnailPath),
  ];
}

/** Stores are written from validated records, so a backup never holds a damaged one. */
async function addData(
  { repository, fileSystem }: BackupServices,
  zip: ZipBuilder,
  context: CommitContext,
  { includesMedia, advanceProgress }: { includesMedia: boolean; advanceProgress: AdvanceProgress }
): Promise<Pick<BackupManifest, 'counts' | 'fileCount' | 'byteCount'>> {
  const { profile, jobs, customers } = context.records;
  const counts = {
    jobs: jobs.length,
    customers: customers.length,
    documents: 0,
    photos: 0,
    audioClips: 0,
  };
  const bundler = createStoreBundler();
  let fileCount = 0;
  let byteCount = 0;

  async function addFiles(storeFiles: StoreFile[], filePaths: string[]): Promise<void> {
    for (const { path, text } of storeFiles) {
      byteCount += await zip.addText(DATA_PREFIX + path, text);
      fileCount += 1;
    }
    for (const path of new Set(filePaths)) {
      const uri = repository.getFileUri(path);
      // A file that is already lost must not prevent saving everything else.
      if ((await fileSystem.getFileSize(uri)) === null) continue;
      byteCount += await zip.addFile(DATA_PREFIX + path, uri);
      fileCount += 1;
    }
  }

  await addFiles(listRecordFiles(context.records), profile?.logoPath ? [profile.logoPath] : []);
  for (const job of jobs) {
    const storedDetails = await readNamedJob(context, job);
    const details = includesMedia
      ? storedDetails
      : { ...storedDetails, photos: [], audioClips: [] };
    await addFiles(bundler.add(listJobStoreFiles(details)), listFilePaths(details));
    counts.documents += details.documents.length;
    counts.photos += details.photos.length;
    counts.audioClips += details.audioClips.length;
    // A job without files writes nothing yet, but must still yield and notice a cancellation.
    await advanceProgress(0);
  }
  await addFiles(bundler.flush(), []);
  return { counts, fileCount, byteCount };
}

/** Writes a backup to the cache, under the name that the share sheet will show. */
export async function createBackup(
  services: BackupServices,
  { includesMedia, t }: { includesMedia: boolean } & Pick<Localizer, 't'>,
  options: TaskOptions = {}
): Promise<BackupFile> {
  const { repository, fileSystem } = services;
  const usage = await measureStorageUsage(services, { signal: options.signal });
  if (!usage) throw new Error('The backup was aborted while measuring');
  const estimatedByteCount = estimateBackupSize(usage, includesMedia);
  await assertFreeSpace(fileSystem, estimatedByteCount);

  return readSnapshot(repository, async (context) => {
    const currentTime = services.getCurrentTime();
    const createdAt = currentTime.toISOString();
    const baseName = t(includesMedia ? 'backup.fileNames.full' : 'backup.fileNames.withoutMedia', {
      date: toCalendarDate(currentTime),
    });
    const uri = createTemporaryUri(services, createSafeFileName(baseName, 'zip'));
    const advanceProgress = trackProgress('packing', estimatedByteCount, options);

    const byteCount = await writeZipFile(fileSystem, uri, advanceProgress, async (zip) => {
      // Parsing keeps only the profile fields and preferences that belong in a manifest.
      const manifest = manifestSchema.parse({
        app: 'faena',
        formatVersion: FORMAT_VERSION,
        createdAt,
        includesMedia,
        profile: context.records.profile,
        preferences: await loadPreferences(services.keyValueStorage),
        ...(await addData(services, zip, context, { includesMedia, advanceProgress })),
      });
      await zip.addText(MANIFEST_NAME, JSON.stringify(manifest, null, 2));
    });
    return { uri, byteCount, createdAt };
  });
}
