import { deletePhoto, setAllPhotosIncluded, updatePhoto } from '~/services/photoService';
import {
  addPhotos,
  createImages,
  createMediaServices,
  JOB_ID,
  listDocumentFiles,
  readPhotos,
} from '~/test/support/mediaServices';
import type { Photo } from '~/types/photo';

async function createJobWithTwoPhotos() {
  const services = createMediaServices();
  await addPhotos(services, createImages(2));
  const [firstPhoto] = (await readPhotos(services)) as [Photo];
  return { services, firstPhoto };
}

test('trims a caption and changes only that photo', async () => {
  const { services, firstPhoto } = await createJobWithTwoPhotos();

  await updatePhoto(services, firstPhoto, { caption: ' Válvula <nueva> ' });

  expect(await readPhotos(services)).toMatchObject([
    { caption: 'Válvula <nueva>' },
    { caption: '' },
  ]);
});

test('refuses a caption of more than 200 characters', async () => {
  const { services, firstPhoto } = await createJobWithTwoPhotos();

  await expect(
    updatePhoto(services, firstPhoto, { caption: 'a'.repeat(201) })
  ).rejects.toMatchObject({
    translationKey: 'common.errors.tooLong',
  });
});

test('keeps both of two concurrent changes to one photo', async () => {
  const { services, firstPhoto } = await createJobWithTwoPhotos();

  await Promise.all([
    updatePhoto(services, firstPhoto, { stage: 'before' }),
    updatePhoto(services, firstPhoto, { includeInReport: true }),
  ]);

  expect((await readPhotos(services))[0]).toMatchObject({ stage: 'before', includeInReport: true });
});

test('marks every photo for the report', async () => {
  const { services } = await createJobWithTwoPhotos();

  await setAllPhotosIncluded(services, JOB_ID, true);

  expect((await readPhotos(services)).map((photo) => photo.includeInReport)).toEqual([true, true]);
});

test('deletes a photo with both of its files', async () => {
  const { services, firstPhoto } = await createJobWithTwoPhotos();

  await deletePhoto(services, firstPhoto);

  expect(await readPhotos(services)).toMatchObject([{ id: 'id-2' }]);
  expect(listDocumentFiles(services)).toEqual([
    'data/job-data/job-1/photos/id-2-thumbnail.jpg',
    'data/job-data/job-1/photos/id-2.jpg',
  ]);
});
