import { previewDocument, saveDocument } from '~/services/documentService';
import { recoverRecordings } from '~/services/recordingService';
import { getLogoPath } from '~/services/storage/paths';
import { CAMERA_IMAGE } from '~/test/fakes/fakeImagePicker';
import { writeFakeImage } from '~/test/fakes/fakeImageProcessor';
import {
  createFakeServices,
  createPersistentServices,
  restartServices,
  type FakeServices,
} from '~/test/fakes/fakeServices';
import { createMemoryFileSystem } from '~/test/fakes/memoryFileSystem';
import { buildJobDetails, buildLineItem, buildProfile } from '~/test/support/builders';
import {
  addAudioClip,
  addPhotos,
  JOB_ID,
  listDocumentFiles,
  readAudioClips,
  recordAudio,
} from '~/test/support/mediaServices';

const OLD_DIRECTORY_URI = 'file:///container-a/Documents/';
const NEW_DIRECTORY_URI = 'file:///container-b/Documents/';

async function createJobWithEveryFileKind() {
  const fileSystem = { ...createMemoryFileSystem(), documentDirectoryUri: OLD_DIRECTORY_URI };
  const services = await createPersistentServices({ fileSystem });
  const logoFile = { sourceUri: 'file:///cache/logo.png', path: getLogoPath('logo.png') };
  await writeFakeImage(fileSystem, logoFile.sourceUri, { width: 512, height: 512 });
  await services.repository.commit(() => ({
    profile: buildProfile({ logoPath: logoFile.path }),
    jobDetails: buildJobDetails({ lineItems: [buildLineItem()] }),
    addedFiles: [logoFile],
  }));
  await addPhotos(services, [CAMERA_IMAGE]);
  await addAudioClip(services, 10);
  const preview = await previewDocument(services, JOB_ID, { kind: 'invoice', language: 'en' });
  await saveDocument(services, preview);
  return services;
}

async function updateApp({ fileSystem, keyValueStorage }: FakeServices) {
  await fileSystem.moveDirectory(OLD_DIRECTORY_URI, NEW_DIRECTORY_URI);
  const movedFileSystem = { ...fileSystem, documentDirectoryUri: NEW_DIRECTORY_URI };
  return restartServices(createFakeServices({ fileSystem: movedFileSystem, keyValueStorage }));
}

describe('media-path-after-update', () => {
  test('the logo, photo, audio clip and invoice resolve in the new container', async () => {
    const { repository, fileSystem } = await updateApp(await createJobWithEveryFileKind());

    const { photos, audioClips, documents } = await repository.readJobDetails(JOB_ID);
    const paths = [
      repository.getRecords().profile?.logoPath ?? '',
      ...[...photos, ...audioClips, ...documents].map(({ filePath }) => filePath),
    ];
    const sizes = await Promise.all(
      paths.map((path) => fileSystem.getFileSize(repository.getFileUri(path)))
    );

    expect(sizes.filter(Boolean)).toHaveLength(4);
  });

  test('no stored record names the container', async () => {
    const services = await createJobWithEveryFileKind();

    const storedText = listDocumentFiles(services)
      .map((path) => services.fileSystem.readBytes(OLD_DIRECTORY_URI + path).toString())
      .join();

    expect(storedText).toContain('job-data/job-1/photos/');
    expect(storedText).not.toContain('container-a');
  });

  test('an unsaved recording is recovered from the new container', async () => {
    const oldServices = await createJobWithEveryFileKind();
    await (await recordAudio(oldServices, 25)).stop();
    const services = await updateApp(oldServices);

    await recoverRecordings(services);

    expect(await readAudioClips(services)).toMatchObject([
      { durationSec: 10 },
      { durationSec: 25 },
    ]);
  });
});
