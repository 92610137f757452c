import type { Page } from '@playwright/test';

import type { AppDriver, OpenOptions } from './appDriver';
import { pressButton } from './controls';
import { expect } from './fixtures';

import type { Translate } from '~/locales';
import { buildJobDetails } from '~/test/support/builders';
import { formatDuration } from '~/utils/duration';

export const MEDIA_TAB_PATH = '/jobs/job-1?tab=media';

export function openEmptyMediaTab(app: AppDriver, options?: OpenOptions) {
  return app.open({
    path: MEDIA_TAB_PATH,
    changes: [{ jobDetails: buildJobDetails() }],
    ...options,
  });
}

/** Opens the recorder and resolves once it has recorded `durationSec`; it is still recording. */
export async function recordAudio(page: Page, t: Translate, durationSec: number) {
  await pressButton(page, t('media.audio.record'));
  await pressButton(page, t('media.recorder.start'));
  await expect
    .poll(async () => (await page.getByRole('timer').innerText()) >= formatDuration(durationSec))
    .toBe(true);
}

export async function addAudioNote(page: Page, t: Translate, durationSec: number) {
  await recordAudio(page, t, durationSec);
  await pressButton(page, t('media.recorder.stop'));
  await pressButton(page, t('common.actions.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
}
