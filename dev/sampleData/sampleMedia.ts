import { drawHeatingElement, drawWaterHeater, LOGO_DRAWING } from './sampleDrawings';

import { writeCacheBlob } from '~/dev/blobFiles';
import type { AppServices } from '~/services/appServices';
import { commitJobChange } from '~/services/jobCommit';
import { importPhotos } from '~/services/photoImportService';
import { getJobFilePath, getLogoPath } from '~/services/storage/paths';
import type { Photo } from '~/types/photo';

const SAMPLE_PHOTOS: { svg: string; fields: Partial<Photo> }[] = [
  {
    svg: drawWaterHeater(true),
    fields: { stage: 'before', caption: 'Leak at the lower element', includeInReport: true },
  },
  { svg: drawHeatingElement(true), fields: { stage: 'before' } },
  { svg: drawHeatingElement(false), fields: {} },
  {
    svg: drawWaterHeater(false),
    fields: { stage: 'after', caption: 'Dry after refilling the tank', includeInReport: true },
  },
];

const CLIP_DURATION_SEC = 12;
const SAMPLE_RATE_HZ = 8_000;
const WAV_HEADER_BYTE_COUNT = 44;

async function rasterizeSvg(svg: string): Promise<Blob> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/png' });
}

/** A quiet 220 Hz tone, as 8-bit mono PCM. */
function createToneWav(): Blob {
  const samples = Uint8Array.from(
    { length: CLIP_DURATION_SEC * SAMPLE_RATE_HZ },
    (_, index) => 128 + 12 * Math.sin((2 * Math.PI * 220 * index) / SAMPLE_RATE_HZ)
  );
  return new Blob([
    'RIFF',
    Uint32Array.of(WAV_HEADER_BYTE_COUNT - 8 + samples.length),
    'WAVEfmt ',
    Uint32Array.of(16), // The size of the format chunk.
    Uint16Array.of(1, 1), // PCM, one channel.
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ), // Samples and bytes per second.
    Uint16Array.of(1, 8), // Bytes and bits per sample.
    'data',
    Uint32Array.of(samples.length),
    samples,
  ]);
}

export async function addSampleLogo(services: AppServices): Promise<void> {
  const sourceUri = await writeCacheBlob(services, 'logo.png', await rasterizeSvg(LOGO_DRAWING));
  const logoPath = getLogoPath('sample.png');
  await services.repository.commit(({ records: { profile } }) => ({
    profile: profile && { ...profile, logoPath },
    addedFiles: [{ sourceUri, path: logoPath }],
  }));
}

export async function addSamplePhotos(services: AppServices, jobId: string): Promise<void> {
  const uris = await Promise.all(
    SAMPLE_PHOTOS.map(async ({ svg }) =>
      writeCacheBlob(services, 'photo.png', await rasterizeSvg(svg))
    )
  );
  const { error } = await importPhotos(services, jobId, uris);
  if (error) throw error;
  await commitJobChange(services, jobId, ({ photos }) => ({
    stores: {
      photos: photos.map((photo, index) => ({ ...photo, ...SAMPLE_PHOTOS[index]?.fields })),
    },
  }));
}

export async function addSampleAudioClip(services: AppServices, jobId: string): Promise<void> {
  const sourceUri = await writeCacheBlob(services, 'clip.wav', createToneWav());
  const id = services.createId();
  const filePath = getJobFilePath(jobId, 'audio', `${id}.wav`);
  const recordedAt = services.getCurrentTime().toISOString();
  await commitJobChange(services, jobId, () => ({
    stores: { audioClips: [{ id, jobId, filePath, durationSec: CLIP_DURATION_SEC, recordedAt }] },
    addedFiles: [{ sourceUri, path: filePath }],
  }));
}
