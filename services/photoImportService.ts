import type { AppServices } from './appServices';
import type { PickResult } from './device/imagePicker';
import { clearPendingImport, readPendingImport, runAsPendingImport } from './pendingMedia';
import { addPhoto, assertPhotoCapacity } from './photoService';
import { assertFreeSpace } from './storage/freeSpace';
import { deleteCacheFiles } from './temporaryFiles';

import { MAX_PHOTO_COUNT } from '~/constants/limits';
import { PHOTO_ENCODING, THUMBNAIL_ENCODING } from '~/constants/media';

export type PhotoSource = 'camera' | 'library';

export type PhotoImportOptions = {
  /** Called before each photo is processed. */
  onProgress?(processedCount: number): void;
  /** Stops the import after the current photo; the photos already added stay. */
  signal?: AbortSignal;
};

export type PhotoImportResult = {
  totalCount: number;
  addedCount: number;
  unreadableCount: number;
  /** Set when a failure that the remaining photos would share, such as low space, ended it. */
  error?: unknown;
};

/** A stored photo with its thumbnail, and their cache copies. */
const PHOTO_BYTE_ESTIMATE = 4_000_000;

/** Refuses before the picker opens if the job could not store another photo. */
export async function pickPhotos(
  services: AppServices,
  jobId: string,
  source: PhotoSource
): Promise<PickResult> {
  const { repository, fileSystem, imagePicker } = services;
  const { photos } = await repository.readJobDetails(jobId);
  assertPhotoCapacity(photos);
  await assertFreeSpace(fileSystem, PHOTO_BYTE_ESTIMATE);
  return runAsPendingImport(services.keyValueStorage, { jobId, uris: [] }, () =>
    source === 'camera'
      ? imagePicker.takePhoto()
      : imagePicker.pickFromLibrary(MAX_PHOTO_COUNT - photos.length)
  );
}

/** Resolves to false if the file is not a readable image. */
async function importPhoto(services: AppServices, jobId: string, uri: string): Promise<boolean> {
  const { fileSystem, imageProcessor } = services;
  // On a full disk encoding fails too, and would be reported as an unreadable image.
  await assertFreeSpace(fileSystem, PHOTO_BYTE_ESTIMATE);
  const image = await imageProcessor.encodeImage(uri, PHOTO_ENCODING).catch(() => null);
  if (!image) return false;

  const cacheUris = [image.uri];
  try {
    const thumbnail = await imageProcessor.encodeImage(image.uri, THUMBNAIL_ENCODING);
    cacheUris.push(thumbnail.uri);
    await addPhoto(services, jobId, { image, thumbnail });
    return true;
  } finally {
    await deleteCacheFiles(fileSystem, cacheUris);
  }
}

/** Processes and commits one photo at a time, and deletes the picked files. Never rejects. */
export async function importPhotos(
  services: AppServices,
  jobId: string,
  uris: string[],
  { onProgress, signal }: PhotoImportOptions = {}
): Promise<PhotoImportResult> {
  const result: PhotoImportResult = { totalCount: uris.length, addedCount: 0, unreadableCount: 0 };
  const allowScreenLock = services.screenLock.keepAwake();
  try {
    await runAsPendingImport(services.keyValueStorage, { jobId, uris }, async () => {
      for (const [index, uri] of uris.entries()) {
        if (signal?.aborted) break;
        onProgress?.(index);
        const isAdded = await importPhoto(services, jobId, uri);
        result[isAdded ? 'addedCount' : 'unreadableCount'] += 1;
        await deleteCacheFiles(services.fileSystem, [uri]);
      }
    });
  } catch (error) {
    result.error = error;
  }
  allowScreenLock();
  await deleteCacheFiles(
    services.fileSystem,
    uris.slice(result.addedCount + result.unreadableCount)
  );
  return result;
}

/**
 * Runs at launch. Imports what was picked while Android had destroyed the activity, and the rest
 * of an import that the process did not survive. Resolves to null if there is neither.
 */
export async function resumePhotoImport(services: AppServices): Promise<PhotoImportResult | null> {
  const { keyValueStorage, imagePicker, fileSystem } = services;
  const pendingImport = await readPendingImport(keyValueStorage);
  if (!pendingImport) return null;
  await clearPendingImport(keyValueStorage);

  const { jobId, uris } = pendingImport;
  const remainingUris = await imagePicker.getPendingUris();
  for (const uri of uris) {
    if ((await fileSystem.getFileSize(uri)) !== null) remainingUris.push(uri);
  }
  return remainingUris.length > 0 ? importPhotos(services, jobId, remainingUris) : null;
}
