import type { ReceivedFile } from '~/e2e/support/appDriver';
import { pressButton } from '~/e2e/support/controls';
import { addAudioNote, MEDIA_TAB_PATH, openEmptyMediaTab, recordAudio } from '~/e2e/support/media';
import { createCameraPhoto, UNREADABLE_PHOTO } from '~/e2e/support/photos';
import { expect, test } from '~/e2e/support/scenes';

let photos: ReceivedFile[];

test.beforeAll(async () => {
  photos = await Promise.all([30, 100, 210, 280, 350].map((hue) => createCameraPhoto(hue)));
});

test('empty tab and permissions', async ({ app, page, t, capture }) => {
  await openEmptyMediaTab(app, {
    settings: { isCameraDenied: true, isPhotoLibraryDenied: true, isMicrophoneDenied: true },
  });
  await page.getByText(t('media.photos.emptyTitle')).waitFor();
  await capture('media-empty');

  for (const [permission, label] of [
    ['camera', t('media.photos.camera')],
    ['library', t('media.photos.library')],
    ['microphone', t('media.audio.record')],
  ] as const) {
    await pressButton(page, label);
    await capture(`media-permission-${permission}`);
    await pressButton(page, t('media.permissions.notNow'));
  }
});

test('photos', async ({ app, page, t, capture }) => {
  await openEmptyMediaTab(app);
  await app.chooseFiles(() => pressButton(page, t('media.photos.library')), photos);
  await page.getByText(t('media.import.added', { count: 5 })).waitFor();
  await addAudioNote(page, t, 6);
  await addAudioNote(page, t, 2);
  await page.getByRole('checkbox', { name: t('media.photos.includePhoto', { number: 4 }) }).click();

  await pressButton(page, t('media.photos.photoName', { number: 1 }));
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: t('common.photoStages.before') }).click();
  await pressButton(page, t('media.viewer.addCaption'));
  await page.getByRole('textbox').fill('Corrosión en la conexión de agua fría');
  await capture('media-caption');
  await pressButton(page, t('common.actions.save'));
  await capture('media-viewer');
  await pressButton(page, t('media.viewer.zoomIn'));
  await capture('media-viewer-zoomed');
  await pressButton(page, t('media.viewer.delete'));
  await capture('media-delete-photo');
  await pressButton(page, t('common.actions.cancel'));
  await pressButton(page, t('common.actions.back'));
  await capture('media-filled');

  const name = t('media.audio.clipName', { number: 1 });
  await pressButton(page, t('media.audio.play', { name }));
  await page.getByText(/^0:01 \//).waitFor();
  await pressButton(page, t('media.audio.pause', { name }));
  await page.getByRole('slider').last().scrollIntoViewIfNeeded();
  await capture('media-audio-paused');
  await pressButton(page, t('media.audio.delete', { name }));
  await capture('media-delete-audio');
});

test('photo batch and missing files', async ({ app, page, t, capture }) => {
  await openEmptyMediaTab(app);
  const files = [UNREADABLE_PHOTO, ...photos, ...photos, ...photos];
  await app.chooseFiles(() => pressButton(page, t('media.photos.library')), files);
  await page.locator('[role=checkbox]').nth(1).waitFor({ timeout: 60_000 });
  await app.setSettings({ fileWriteMode: 'hang' });
  await capture('media-import-progress');
  await app.setSettings({ fileWriteMode: 'normal' });
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 60_000 });
  await capture('media-import-partial');

  await page.evaluate(() => {
    const { fileSystem } = window.devTools;
    return fileSystem.delete(`${fileSystem.documentDirectoryUri}data/job-data/job-1/photos`);
  });
  await app.restart(MEDIA_TAB_PATH);
  await pressButton(page, t('media.photos.showAll', { count: 15 }));
  await page.getByText(t('media.photos.missing')).first().waitFor();
  await capture('media-missing');
  await pressButton(page, t('media.photos.photoName', { number: 1 }));
  await capture('media-viewer-missing');
});

test('recorder', async ({ app, page, t, capture }) => {
  await openEmptyMediaTab(app);
  await pressButton(page, t('media.audio.record'));
  await capture('media-recorder-ready');
  await pressButton(page, t('common.actions.close'));

  await recordAudio(page, t, 2);
  await capture('media-recorder-recording');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await capture('media-recorder-interrupted');
  await pressButton(page, t('common.actions.close'));

  await recordAudio(page, t, 2);
  await pressButton(page, t('media.recorder.stop'));
  await capture('media-recorder-stopped');
  await pressButton(page, t('common.actions.discard'));
  await capture('media-recorder-discard');
  await pressButton(page, t('media.recorder.keep'));

  await app.setSettings({ isStorageLow: true });
  await pressButton(page, t('common.actions.save'));
  await page.getByRole('slider', { name: t('media.audio.unsavedName') }).scrollIntoViewIfNeeded();
  await capture('media-recorder-save-failed');
});
