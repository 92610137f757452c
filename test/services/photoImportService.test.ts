import { hasPendingMedia } from '~/services/pendingMedia';
import { pickPhotos, resumePhotoImport } from '~/services/photoImportService';
import { CAMERA_IMAGE } from '~/test/fakes/fakeImagePicker';
import type { FakeServices } from '~/test/fakes/fakeServices';
import {
  addPhotos,
  createImages,
  createMediaServices,
  JOB_ID,
  listCacheFiles,
  listDocumentFiles,
  OTHER_JOB_ID,
  readPhotos,
} from '~/test/support/mediaServices';

const LOW_SPACE_ERROR = { translationKey: 'storage.errors.lowSpace' };

/** Resolves once the camera is open; its result never reaches this process. */
function openCamera(services: FakeServices, jobId: string) {
  return new Promise<void>((resolve) => {
    services.imagePicker.takePhoto = () => new Promise(() => resolve());
    void pickPhotos(services, jobId, 'camera');
  });
}

describe('importPhotos', () => {
  test('stores a photo of at most 2,048 px, not marked for the report', async () => {
    const services = createMediaServices();

    await addPhotos(services, [{ width: 3024, height: 4032 }]);

    expect(await readPhotos(services)).toMatchObject([
      { width: 1536, height: 2048, includeInReport: false },
    ]);
  });

  test("stores the photo and its thumbnail in the job's directory", async () => {
    const services = createMediaServices();

    await addPhotos(services, [CAMERA_IMAGE]);

    expect(listDocumentFiles(services)).toEqual([
      'data/job-data/job-1/photos/id-1-thumbnail.jpg',
      'data/job-data/job-1/photos/id-1.jpg',
    ]);
  });

  test('reports progress before each photo', async () => {
    const onProgress = jest.fn();

    await addPhotos(createMediaServices(), createImages(3), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0], [1], [2]]);
  });

  test('keeps the other photos of a batch that has an unreadable file', async () => {
    const result = await addPhotos(createMediaServices(), [CAMERA_IMAGE, 'corrupt', CAMERA_IMAGE]);

    expect(result).toEqual({ totalCount: 3, addedCount: 2, unreadableCount: 1 });
  });

  test('deletes every cache file, also those of unreadable images', async () => {
    const services = createMediaServices();

    await addPhotos(services, [CAMERA_IMAGE, 'corrupt']);

    expect(listCacheFiles(services)).toEqual([]);
  });

  test('keeps the photos already added when space runs out', async () => {
    const services = createMediaServices();
    const onProgress = (index: number) => index === 2 && services.fileSystem.setFreeByteCount(0);

    const result = await addPhotos(services, createImages(4), { onProgress });

    expect(result).toMatchObject({ addedCount: 2, unreadableCount: 0, error: LOW_SPACE_ERROR });
    expect(await readPhotos(services)).toHaveLength(2);
    expect(listCacheFiles(services)).toEqual([]);
  });

  test('stops after the current photo when it is aborted', async () => {
    const services = createMediaServices();
    const controller = new AbortController();

    await addPhotos(services, createImages(3), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await readPhotos(services)).toHaveLength(1);
    expect(listCacheFiles(services)).toEqual([]);
  });

  test('keeps the screen awake only while it runs', async () => {
    const services = createMediaServices();
    const lockCounts: number[] = [];
    const recordLockCount = () => lockCounts.push(services.screenLock.activeLockCount);

    await addPhotos(services, [CAMERA_IMAGE], { onProgress: recordLockCount });
    recordLockCount();

    expect(lockCounts).toEqual([1, 0]);
  });

  test('names the limit when a picker returns more than 200 photos', async () => {
    const result = await addPhotos(createMediaServices(), createImages(201));

    expect(result).toMatchObject({ addedCount: 200, error: { translationParams: { limit: 200 } } });
  });
});

describe('pickPhotos', () => {
  test('limits the selection to the photos that still fit', async () => {
    const services = createMediaServices();
    await addPhotos(services, createImages(3));

    await pickPhotos(services, JOB_ID, 'library');

    expect(services.imagePicker.lastSelectionLimit).toBe(197);
  });

  test('refuses a job that has 200 photos', async () => {
    const services = createMediaServices();
    await addPhotos(services, createImages(200));

    await expect(pickPhotos(services, JOB_ID, 'camera')).rejects.toMatchObject({
      translationKey: 'media.errors.photoLimit',
    });
  });

  test('does not open the camera when space is low', async () => {
    const services = createMediaServices();
    const takePhoto = jest.spyOn(services.imagePicker, 'takePhoto');
    services.fileSystem.setFreeByteCount(10_000_000);

    await expect(pickPhotos(services, JOB_ID, 'camera')).rejects.toMatchObject(LOW_SPACE_ERROR);
    expect(takePhoto).not.toHaveBeenCalled();
  });

  test('marks only its own job as having pending media while the camera is open', async () => {
    const services = createMediaServices();

    await openCamera(services, JOB_ID);

    expect(await hasPendingMedia(services.keyValueStorage, JOB_ID)).toBe(true);
    expect(await hasPendingMedia(services.keyValueStorage, OTHER_JOB_ID)).toBe(false);
  });
});

describe('resumePhotoImport', () => {
  test('adds a photo taken while Android had destroyed the activity to its own job', async () => {
    const services = createMediaServices();
    await openCamera(services, OTHER_JOB_ID);
    services.imagePicker.pendingImages = [CAMERA_IMAGE];

    await resumePhotoImport(services);

    expect(await readPhotos(services, OTHER_JOB_ID)).toHaveLength(1);
    expect(await readPhotos(services, JOB_ID)).toHaveLength(0);
  });

  test('adds the rest of a batch that the process did not survive', async () => {
    const services = createMediaServices();
    const encodeImage = jest.spyOn(services.imageProcessor, 'encodeImage');
    await new Promise<void>((resolve) => {
      const hang = () => new Promise<never>(() => resolve());
      void addPhotos(services, createImages(3), {
        onProgress: (index) => index === 1 && encodeImage.mockImplementationOnce(hang),
      });
    });

    await resumePhotoImport(services);

    expect(await readPhotos(services)).toHaveLength(3);
    expect(listCacheFiles(services)).toEqual([]);
  });

  test('ignores a pending result that no job asked for, such as a logo', async () => {
    const services = createMediaServices();
    await addPhotos(services, [CAMERA_IMAGE]);
    services.imagePicker.pendingImages = [CAMERA_IMAGE];

    expect(await resumePhotoImport(services)).toBeNull();
  });
});
