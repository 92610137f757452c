import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { AppDriver } from './appDriver';

import { buildJobDetails, buildLineItem, buildReportPhoto } from '~/test/support/builders';
import type { Photo } from '~/types/photo';

/** Returns lines named "Fitting 001", "Fitting 002" and so on, of 3 × 4.15 each. */
export function buildFittings(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) =>
    buildLineItem({
      id: `line-${index}`,
      sort: index,
      description: `Fitting ${String(index + 1).padStart(3, '0')}`,
      quantity: '3',
      unitPrice: '4.15',
    })
  );
}

/** Coarse noise keeps its detail when scaled down, so it compresses worse than a real photo. */
async function createNoiseJpeg({ width, height }: Photo): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const tile = await sharp({
    create: { width: width / 8, height: height / 8, channels: 3, background: 'gray', noise },
  })
    .png()
    .toBuffer();
  return sharp(tile).resize(width, height).jpeg().toBuffer();
}

/** Opens `job-1` with marked photos of the size that the app stores. */
export async function openJobWithPhotos(app: AppDriver, page: Page, photoCount: number) {
  const photos = Array.from({ length: photoCount }, (_, index) => buildReportPhoto(index));
  await app.open({
    changes: [{ jobDetails: buildJobDetails({ photos }) }],
    path: '/jobs/job-1?tab=documents',
  });
  for (const photo of photos) {
    await page.evaluate(
      ([path, base64]) => {
        const { fileSystem } = window.devTools;
        return fileSystem.writeBase64(`${fileSystem.documentDirectoryUri}data/${path}`, base64);
      },
      [photo.filePath, (await createNoiseJpeg(photo)).toString('base64')]
    );
  }
}

/** Draws one stroke on the canvas with the accessible name `label`. */
export async function drawSignature(page: Page, label: string) {
  const canvas = page.getByRole('img', { name: label });
  await canvas.hover();
  const { x, y, width, height } = (await canvas.boundingBox())!;
  await page.mouse.move(x + width * 0.15, y + height * 0.75);
  await page.mouse.down();
  for (let step = 0; step <= 40; step += 1) {
    const waveOffset = (Math.cos(step * 0.8) * 0.3) / (1 + step / 12);
    await page.mouse.move(x + width * (0.15 + step * 0.016), y + height * (0.5 + waveOffset));
  }
  await page.mouse.up();
}
