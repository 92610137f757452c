import { expect, test } from '~/e2e/support/scenes';
import {
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
} from '~/test/support/builders';

test('job list', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample' });
  await page.getByText('Ana Ruiz').waitFor();
  await capture('jobs-active');

  await page.getByRole('radio', { name: t('jobs.segments.draft') }).click();
  await capture('jobs-draft');

  await page.getByRole('radio', { name: t('jobs.segments.completed') }).click();
  await page.getByRole('searchbox').fill('ruiz');
  await capture('jobs-search');

  await page.getByRole('searchbox').fill('zzz');
  await capture('jobs-no-results');

  await page.getByRole('button', { name: t('jobs.addJob') }).click();
  await capture('jobs-new');
});

test('empty job list and a new draft', async ({ app, page, t, capture }) => {
  await app.open();
  await page.getByText(t('jobs.empty.title')).waitFor();
  await capture('jobs-empty');

  await page.getByRole('button', { name: t('jobs.newJob') }).click();
  await page.getByRole('tab', { name: t('jobs.tabs.info') }).waitFor();
  await capture('job-info-blank');

  await page.getByText(t('jobs.history.created')).scrollIntoViewIfNeeded();
  await capture('job-info-blank-work');
});

test('a long name and a large amount', async ({ app, page, t, capture }) => {
  const name = 'Administración de Condominios Las Jacarandas del Valle Norte';
  const job = buildJob({ customerSnapshot: buildCustomerFields({ name }) });
  const lineItems = [buildLineItem({ quantity: '999', unitPrice: '9999999' })];
  await app.open({ changes: [{ jobDetails: buildJobDetails({ job, lineItems }) }] });
  await page.getByText(name).waitFor();
  await capture('jobs-long-values');

  await page.getByRole('radio', { name: t('jobs.segments.completed') }).click();
  await capture('jobs-empty-segment');
});

test('active job', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: '/jobs/active-with-media' });
  await page.getByText(t('jobs.info.customer'), { exact: true }).waitFor();
  await capture('job-info');

  await page.getByText(t('jobs.history.created')).scrollIntoViewIfNeeded();
  await capture('job-info-history');

  await page.getByRole('tab', { name: t('jobs.tabs.notes') }).click();
  await capture('job-notes');

  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await capture('job-menu');

  await page.getByRole('button', { name: t('jobs.menu.delete') }).click();
  await capture('job-delete');
});

test('completed job', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: '/jobs/completed-paid?tab=notes' });
  await page.getByText(t('jobs.notes.locked')).waitFor();
  await capture('job-notes-locked');

  await page.getByRole('tab', { name: t('jobs.tabs.info') }).click();
  await page.getByRole('button', { name: t('jobs.status.reopen') }).click();
  await capture('job-reopen');
});

test('a failed automatic save', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: '/jobs/active-with-media?tab=notes' });
  const notesField = page.getByRole('textbox', { name: t('common.jobFields.notes') });
  await notesField.waitFor();
  await app.setSettings({ fileWriteMode: 'fail' });
  await notesField.fill('Shutoff is behind the dryer');
  await expect(page.getByText(t('common.autosave.failed'))).toBeVisible();
  await capture('job-save-failed');

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await capture('job-discard');
});

for (const [fileReadMode, name] of [
  ['hang', 'job-loading'],
  ['fail', 'job-load-failed'],
] as const) {
  test(name, async ({ app, page, capture }) => {
    await app.open({ dataset: 'sample' });
    await page.getByText('Ana Ruiz').waitFor();
    await app.setSettings({ fileReadMode });
    await page.getByText('Ana Ruiz').click();
    await capture(name);
  });
}
