import { createTranslate } from '~/locales';
import { deleteAudioClip, shareAudioClip } from '~/services/audioService';
import {
  addAudioClip,
  createMediaServices,
  listDocumentFiles,
  readAudioClips,
} from '~/test/support/mediaServices';
import type { AudioClip } from '~/types/audioClip';

async function createJobWithTwoClips() {
  const services = createMediaServices();
  await addAudioClip(services, 10);
  await addAudioClip(services, 20);
  const [, secondClip] = (await readAudioClips(services)) as [AudioClip, AudioClip];
  return { services, secondClip };
}

test('shares one clip under a readable name', async () => {
  const { services, secondClip } = await createJobWithTwoClips();

  await shareAudioClip(services, secondClip, createTranslate('es'));

  expect(services.shareSheet.fileShares).toMatchObject([
    [{ name: 'Nota de voz 2 Ana Ruiz.m4a', mimeType: 'audio/mp4', text: '20' }],
  ]);
});

test('deletes a clip with its file', async () => {
  const { services, secondClip } = await createJobWithTwoClips();

  await deleteAudioClip(services, secondClip);

  expect(await readAudioClips(services)).toMatchObject([{ durationSec: 10 }]);
  expect(listDocumentFiles(services)).toEqual(['data/job-data/job-1/audio/id-1.m4a']);
});
