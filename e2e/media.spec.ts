import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { ReceivedFile } from './support/appDriver';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addAudioNote, MEDIA_TAB_PATH, openEmptyMediaTab } from './support/media';
import { readPdf } from './support/pdf';
import { createCameraPhoto, SKY_COLOR, UNREADABLE_PHOTO } from './support/photos';

const WEBM_SIGNATURE = '1a45dfa3';

let cameraPhoto: ReceivedFile;

test.beforeAll(async () => {
  cameraPhoto = await createCameraPhoto();
});

test.beforeEach(({ app }) => openEmptyMediaTab(app));

/** Moves each finger in a straight line, as `[startX, endX]`, at the viewer's height. */
async function dragFingers(page: Page, fingers: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / 10,
        y: 300,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('stores a sideways camera photo upright, downscaled and without EXIF data', async ({
  app,
  page,
}) => {
  expect(await sharp(cameraPhoto.buffer).metadata()).toMatchObject({
    width: 4032,
    orientation: 6,
    exif: expect.any(Buffer),
  });

  await app.chooseFiles(() => pressButton(page, 'Camera'), [cameraPhoto]);
  await expect(page.getByText('0 of 1 in report')).toBeVisible();

  const paths = await app.listDataFiles();
  const photoPath = paths.find((path) => /(?<!thumbnail)\.jpg$/.test(path)) ?? '';
  const storedImage = sharp(await app.readDataFile(photoPath));
  const { width, height, exif } = await storedImage.metadata();
  const topRow = await storedImage.extract({ left: 0, top: 0, width, height: 1 }).toBuffer();
  const { channels } = await sharp(topRow).stats();
  expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
  expect(channels[2]?.mean).toBeCloseTo(SKY_COLOR.b, -1);
});

test('shares a report with only the marked photos, and the recorded audio', async ({
  app,
  page,
  t,
}) => {
  const files = [cameraPhoto, UNREADABLE_PHOTO, cameraPhoto, cameraPhoto];
  await app.chooseFiles(() => pressButton(page, 'Library'), files);
  await expect(page.getByText('Photos added: 3 of 4.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Include photo 1 in report' }).click();
  await page.getByRole('checkbox', { name: 'Include photo 3 in report' }).click();
  await addAudioNote(page, t, 1);

  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('img', { name: /^Page 1\./ }).waitFor();
  await page.getByRole('checkbox', { name: 'Attach audio files' }).click();
  await pressButton(page, 'Share');

  const [report, ...clips] = (await app.readSharedFiles()) as [ReceivedFile, ...ReceivedFile[]];
  expect((await readPdf(report.buffer)).imageCount).toBe(2);
  expect(clips.map(({ name, buffer }) => [name, buffer.toString('hex', 0, 4)])).toEqual([
    ['Audio note 1 Ana Ruiz.webm', WEBM_SIGNATURE],
  ]);
});

test('plays a recorded clip after a restart, from the tapped position to its end', async ({
  app,
  page,
  t,
}) => {
  await addAudioNote(page, t, 4);
  await app.restart(MEDIA_TAB_PATH);
  const slider = page.getByRole('slider', { name: 'Position: Audio note 1' });

  await slider.tap();
  const tappedSec = Number(await slider.getAttribute('aria-valuenow'));
  await pressButton(page, 'Play: Audio note 1');

  expect(tappedSec).toBeGreaterThan(0);
  await page.locator(`[role=slider][aria-valuenow="${tappedSec + 1}"]`).waitFor();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByRole('button', { name: 'Play: Audio note 1' })).toBeVisible();
});

test('a swipe turns the page, but moves the photo once it is zoomed', async ({ app, page }) => {
  await app.chooseFiles(() => pressButton(page, 'Library'), [cameraPhoto, cameraPhoto]);
  await pressButton(page, 'Photo 1');
  await page.getByRole('heading', { name: 'Photo 1 of 2' }).waitFor();

  await dragFingers(page, [[330, 60]]);
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();

  await dragFingers(page, [
    [170, 50],
    [220, 340],
  ]);
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();

  const image = page.getByRole('img', { name: 'Photo 2' });
  const zoomedX = (await image.boundingBox())?.x ?? 0;
  await dragFingers(page, [[60, 330]]);
  await expect.poll(async () => (await image.boundingBox())?.x).toBeGreaterThan(zoomedX);
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});
