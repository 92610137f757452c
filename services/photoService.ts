import { z } from 'zod';

import type { RecordServices } from './appServices';
import type { EncodedImage } from './device/imageProcessor';
import { commitJobChange } from './jobCommit';
import { getJobFilePath } from './storage/paths';

import { MAX_PHOTO_COUNT } from '~/constants/limits';
import { lineSchema, parseInput } from '~/domain/fieldSchemas';
import { photoSchema, type Photo } from '~/types/photo';
import { UserError } from '~/utils/userError';

export const captionInputSchema = z.object({ caption: lineSchema });

const photoChangesSchema = photoSchema
  .pick({ includeInReport: true, stage: true })
  .extend(captionInputSchema.shape)
  .partial();
export type PhotoChanges = z.input<typeof photoChangesSchema>;

export function assertPhotoCapacity(photos: Photo[]): void {
  if (photos.length >= MAX_PHOTO_COUNT) {
    throw new UserError(`The job already has ${photos.length} photos`, 'media.errors.photoLimit', {
      limit: MAX_PHOTO_COUNT,
    });
  }
}

/** Copies both images into the job's directory. */
export async function addPhoto(
  services: RecordServices,
  jobId: string,
  { image, thumbnail }: { image: EncodedImage; thumbnail: EncodedImage }
): Promise<void> {
  const id = services.createId();
  const photo: Photo = {
    id,
    jobId,
    filePath: getJobFilePath(jobId, 'photos', `${id}.jpg`),
    thumbnailPath: getJobFilePath(jobId, 'photos', `${id}-thumbnail.jpg`),
    width: image.width,
    height: image.height,
    includeInReport: false,
    caption: '',
    stage: 'none',
    takenAt: services.getCurrentTime().toISOString(),
  };
  await commitJobChange(services, jobId, ({ photos }) => {
    assertPhotoCapacity(photos);
    return {
      stores: { photos: [...photos, photo] },
      addedFiles: [
        { sourceUri: image.uri, path: photo.filePath },
        { sourceUri: thumbnail.uri, path: photo.thumbnailPath },
      ],
    };
  });
}

async function mapPhotos(
  services: RecordServices,
  jobId: string,
  mapPhoto: (photo: Photo) => Photo
): Promise<void> {
  await commitJobChange(services, jobId, ({ photos }) => ({
    stores: { photos: photos.map(mapPhoto) },
  }));
}

export async function updatePhoto(
  services: RecordServices,
  { id, jobId }: Photo,
  changes: PhotoChanges
): Promise<void> {
  const validChanges = parseInput(photoChangesSchema, changes);
  await mapPhotos(services, jobId, (photo) =>
    photo.id === id ? { ...photo, ...validChanges } : photo
  );
}

export function setAllPhotosIncluded(
  services: RecordServices,
  jobId: string,
  includeInReport: boolean
): Promise<void> {
  return mapPhotos(services, jobId, (photo) => ({ ...photo, includeInReport }));
}

export async function deletePhoto(services: RecordServices, photo: Photo): Promise<void> {
  await commitJobChange(services, photo.jobId, ({ photos }) => ({
    stores: { photos: photos.filter(({ id }) => id !== photo.id) },
    deletedPaths: [photo.filePath, photo.thumbnailPath],
  }));
}
