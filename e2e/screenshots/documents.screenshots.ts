import type { Page } from '@playwright/test';

import { buildFittings, drawSignature } from '~/e2e/support/documentJobs';
import { test } from '~/e2e/support/scenes';
import { buildJob, buildJobDetails, buildLineItem } from '~/test/support/builders';

function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function waitForPdf(page: Page) {
  return page.getByRole('region').locator('canvas').first().waitFor({ timeout: 90_000 });
}

test('previews', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: '/jobs/active-with-media?tab=documents' });
  await page.getByText(t('documents.saved.emptyTitle')).waitFor();
  await capture('documents-empty');

  await app.setSettings({ printerMode: 'hang' });
  await press(page, t('common.documentKinds.invoice'));
  await capture('preview-printing');
  await app.setSettings({ printerMode: 'normal' });
  await waitForPdf(page);
  await capture('preview-invoice');
  await press(page, t('documents.viewer.zoomIn'));
  await press(page, t('documents.viewer.zoomIn'));
  await press(page, t('common.actions.save'));
  await capture('preview-zoomed-saved');

  await press(page, new RegExp(`^${t('documents.dueDate.invoice.value', { date: '' })}`));
  await capture('preview-due-date');
  await app.setSettings({ printerMode: 'fail' });
  await page.getByRole('radio', { name: t('documents.dueDate.onIssueDate') }).click();
  await page.getByText(t('documents.preview.failed')).waitFor();
  await capture('preview-failed');
  await app.setSettings({ printerMode: 'normal' });
  await press(page, t('common.actions.retry'));
  await press(page, t('common.actions.save'));
  await page.getByRole('button', { name: t('documents.preview.saved'), exact: true }).waitFor();
  await press(page, t('common.actions.back'));

  await press(page, t('common.documentKinds.report'));
  await page.getByText(t('documents.notes.question')).waitFor();
  await capture('report-notes-question');
  await app.setSettings({ fileReadMode: 'slow', isSingleFileShare: true });
  await press(page, t('documents.notes.include'));
  await page.getByRole('progressbar', { name: /\d/ }).waitFor();
  await app.setSettings({ fileReadMode: 'hang' });
  await capture('report-preparing-photos');
  await app.setSettings({ fileReadMode: 'normal' });
  await waitForPdf(page);
  await page.getByRole('checkbox', { name: t('documents.audio.attach') }).click();
  await capture('preview-report');
  await press(page, t('common.actions.save'));
  await page.getByRole('button', { name: t('documents.preview.saved'), exact: true }).waitFor();
  await press(page, t('common.actions.back'));
  await capture('documents-filled');

  await press(page, new RegExp(t('documents.saved.revision', { revisionNumber: 1 })));
  await waitForPdf(page);
  await capture('saved-document-replaced');
  await press(page, t('common.actions.back'));
  await app.setSettings({ fileReadMode: 'fail' });
  await press(page, new RegExp(t('documents.saved.revision', { revisionNumber: 2 })));
  await page.getByText(t('documents.viewer.failedTitle')).waitFor();
  await capture('saved-document-failed');
});

test('warnings', async ({ app, page, t, capture }) => {
  const signature = {
    id: 'signature-1',
    jobId: 'job-1',
    kind: 'completion',
    signerName: 'Ana Ruiz',
    filePath: 'job-data/job-1/signatures/signature-1.png',
    signedAt: '2027-01-08T16:00:00.000Z',
    signedContentHash: 'of earlier content',
  } as const;
  const invoice = {
    id: 'document-1',
    jobId: 'job-1',
    kind: 'invoice',
    number: 'INV-0007',
    filePath: 'job-data/job-1/documents/document-1.pdf',
    createdAt: '2027-01-08T16:00:00.000Z',
    language: 'en',
    issueDate: '2027-01-08',
    dueDate: null,
    total: '175.37',
    documentContentHash: 'of earlier content',
  } as const;
  const lineItems = [buildLineItem({ unitPrice: '0' }), ...buildFittings(2)];
  await app.open({
    changes: [
      { jobDetails: buildJobDetails({ lineItems, signatures: [signature], documents: [invoice] }) },
      { jobDetails: buildJobDetails({ job: buildJob({ id: 'job-2' }) }) },
    ],
    path: '/jobs/job-1?tab=documents',
  });
  await page.getByText(t('documents.outdatedInvoice.action')).waitFor();
  await capture('documents-outdated');
  await press(page, t('documents.outdatedInvoice.action'));
  await waitForPdf(page);
  await capture('preview-warnings');

  await app.restart('/jobs/job-2/preview?kind=invoice');
  await page.getByText(t('documents.requirements.lineItem.title')).waitFor();
  await capture('preview-requirement');
});

test('signature', async ({ app, page, t, capture }) => {
  const job = buildJob({ taxRatePct: '8.25', depositAmount: '20' });
  const rowName = new RegExp(`^${t('signature.estimate.title')}`);
  await app.open({
    changes: [{ jobDetails: buildJobDetails({ job, lineItems: buildFittings(3) }) }],
    path: '/jobs/job-1?tab=documents',
  });
  await press(page, rowName);
  await press(page, t('signature.confirm'));
  await capture('signature-empty');
  await drawSignature(page, t('signature.canvasLabel'));
  await capture('signature-drawn');
  await press(page, t('signature.confirm'));
  await press(page, rowName);
  await capture('signature-sheet');
  await press(page, t('signature.delete.action'));
  await capture('signature-delete');
});

test('document settings', async ({ app, page, t, capture }) => {
  const nextNumberField = page.getByLabel(t('documents.settings.invoice.nextNumber'));
  await app.open({ path: '/settings/documents' });
  await nextNumberField.waitFor();
  await capture('document-settings');
  await page.getByText(t('documents.settings.legalNotice.hint')).scrollIntoViewIfNeeded();
  await capture('document-settings-text');
  await nextNumberField.fill('0');
  await press(page, t('common.actions.save'));
  await capture('document-settings-error');
  await nextNumberField.fill('120');
  await press(page, t('common.actions.save'));
  await capture('document-settings-raise');
});
