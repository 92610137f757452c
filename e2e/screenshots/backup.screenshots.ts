import { test } from '~/e2e/support/scenes';
import { buildJob, buildJobDetails } from '~/test/support/builders';

test('backup, restore and export', async ({ app, page, t, capture }) => {
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  await app.open({ dataset: 'sample', path: '/settings/backup' });
  await page
    .getByText(/\d [kM]B/)
    .first()
    .waitFor();
  await capture('backup');

  await app.setSettings({ fileWriteMode: 'hang' });
  await press(t('backup.create.action'));
  await capture('backup-progress');
  await app.setSettings({ fileWriteMode: 'normal' });
  const files = await app.readSharedFiles();
  await capture('backup-saved-question');
  await press(t('backup.create.savedNo'));
  await capture('backup-unsaved');

  const chooseBackup = (chosenFiles: typeof files) =>
    app.chooseFiles(() => press(t('backup.restore.title')), chosenFiles);
  await chooseBackup(files.map((file) => ({ ...file, buffer: file.buffer.subarray(0, 9_000) })));
  await page.getByText(t('backup.restore.failedTitle')).waitFor();
  await capture('restore-error');
  await press(t('common.actions.close'));
  await chooseBackup(files);
  await page.getByText(t('backup.restore.numbersTitle')).waitFor();
  await capture('restore-confirmation');
  await page.getByLabel(t('backup.restore.nextNumber.invoice')).fill('1');
  await press(t('backup.restore.replaceAction'));
  await capture('restore-number-error');
  await press(t('common.actions.close'));

  await press(t('backup.export.title'));
  await capture('export');

  await app.open({ dataset: 'none' });
  await chooseBackup(files);
  await page.getByText(t('backup.restore.numbersTitle')).waitFor();
  await capture('restore-onboarding');
});

test('backup reminder and empty export', async ({ app, page, t, capture }) => {
  const job = buildJob({ createdAt: '2020-01-08T16:00:00.000Z' });
  await app.open({
    changes: [{ jobDetails: buildJobDetails({ job }) }],
    preferences: { lastBackupAt: '2026-10-01T16:00:00.000Z' },
  });
  await page.getByText(t('backup.reminder.message')).waitFor();
  await capture('backup-reminder');

  await app.setSettings({ fileReadMode: 'hang' });
  await page.getByRole('button', { name: t('backup.reminder.action') }).click();
  await capture('backup-measuring');
  await page.getByRole('button', { name: t('backup.export.title') }).click();
  await capture('export-empty');
});
