import { buildJob, buildJobDetails, buildProfile } from './builders';

import { importPhotos, pickPhotos, type PhotoImportOptions } from '~/services/photoImportService';
import { saveRecording, startRecording } from '~/services/recordingService';
import { CAMERA_IMAGE, type PickedImage } from '~/test/fakes/fakeImagePicker';
import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';

export const JOB_ID = 'job-1';
export const OTHER_JOB_ID = 'job-2';

export function createMediaServices(): FakeServices {
  const jobDetails = [JOB_ID, OTHER_JOB_ID].map((id) => buildJobDetails({ job: buildJob({ id }) }));
  return createFakeServices({ seed: { profile: buildProfile(), jobDetails } });
}

export function createImages(imageCount: number): PickedImage[] {
  return Array.from({ length: imageCount }, () => CAMERA_IMAGE);
}

export async function addPhotos(
  services: FakeServices,
  images: PickedImage[],
  options?: PhotoImportOptions
) {
  services.imagePicker.images = images;
  const picked = await pickPhotos(services, JOB_ID, 'library');
  if (picked.status !== 'picked') throw new Error(`The picker's status is ${picked.status}`);
  return importPhotos(services, JOB_ID, picked.uris, options);
}

export async function recordAudio(services: FakeServices, durationSec: number) {
  const listener = { onProgress: () => {}, onForcedStop: () => {} };
  const session = await startRecording(services, JOB_ID, listener);
  services.audioRecorder.advanceTime(durationSec);
  return session;
}

export async function addAudioClip(services: FakeServices, durationSec: number) {
  const session = await recordAudio(services, durationSec);
  await saveRecording(services, await session.stop());
}

export async function readPhotos(services: FakeServices, jobId = JOB_ID) {
  return (await services.repository.readJobDetails(jobId)).photos;
}

export async function readAudioClips(services: FakeServices, jobId = JOB_ID) {
  return (await services.repository.readJobDetails(jobId)).audioClips;
}

export function listDocumentFiles({ fileSystem }: FakeServices) {
  return fileSystem.listFiles(fileSystem.documentDirectoryUri);
}

export function listCacheFiles({ fileSystem }: FakeServices) {
  return fileSystem.listFiles(fileSystem.cacheDirectoryUri);
}
