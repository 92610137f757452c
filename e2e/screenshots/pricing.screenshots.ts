import type { Page } from '@playwright/test';

import { expect, test } from '~/e2e/support/scenes';
import {
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildPayment,
} from '~/test/support/builders';
import { buildInvoicedJobDetails } from '~/test/support/invoicedJob';
import { toCalendarDate } from '~/utils/calendarDate';

const getPricingPath = (jobId: string) => `/jobs/${jobId}?tab=pricing`;
const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('pricing tab', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: getPricingPath('active-with-media') });
  await getField(page, t('pricing.tax.label')).waitFor();
  await capture('pricing-filled');

  await pressButton(page, t('pricing.deposit.action'));
  await getField(page, t('pricing.deposit.label')).fill('50');
  await page.getByText(t('pricing.deposit.hint')).scrollIntoViewIfNeeded();
  await capture('pricing-deposit');

  await getField(page, t('pricing.discount.label')).fill('150');
  await pressButton(page, t('common.documentKinds.invoice'));
  await capture('pricing-invalid');

  await app.restart(getPricingPath('completed-partial'));
  await page.getByText(t('pricing.locked')).waitFor();
  await capture('pricing-read-only');
});

test('line items', async ({ app, page, t, capture }) => {
  const entry = { kind: 'part', isTaxable: true, currency: 'USD' } as const;
  const priceHistory = [
    { ...entry, description: 'Ball valve, 3/4 in', unitPrice: '18.40' },
    { ...entry, description: 'Replace valve', unitPrice: '95', kind: 'labor', isTaxable: false },
  ] as const;
  await app.open({
    changes: [{ jobDetails: buildJobDetails(), priceHistory: [...priceHistory] }],
    preferences: { lastTaxRatePct: '8.25' },
    path: getPricingPath('job-1'),
  });
  await page.getByText(t('pricing.items.emptyTitle')).waitFor();
  await page.getByText(t('pricing.tax.hint')).scrollIntoViewIfNeeded();
  await capture('pricing-empty');

  await pressButton(page, t('pricing.items.add'));
  await getField(page, t('pricing.items.description')).fill('valve');
  await capture('pricing-item-suggestions');

  await getField(page, t('pricing.items.quantity')).fill('1,250');
  await pressButton(page, t('common.actions.save'));
  await capture('pricing-item-errors');

  await getField(page, t('pricing.items.quantity')).fill('2');
  await getField(page, t('pricing.items.unitPrice')).fill('18.4');
  await pressButton(page, t('common.actions.save'));
  await page.getByRole('button', { name: /^valve/ }).click();
  await capture('pricing-item-edit');

  await pressButton(page, t('common.actions.delete'));
  await capture('pricing-item-delete');
});

test('a long job with large amounts', async ({ app, page, t, capture }) => {
  const lineItems = Array.from({ length: 500 }, (_, sort) =>
    buildLineItem({
      id: `line-${sort}`,
      sort,
      description: `Fitting ${sort + 1}`,
      ...(sort % 5 === 1 && {
        description: 'Supply and install copper supply lines throughout the east wing of the house',
        quantity: '1250.5',
        unitPrice: '79999.99',
        isTaxable: false,
      }),
    })
  );
  const jobDetails = buildJobDetails({
    job: buildJob({ discountType: 'fixed', discountValue: '1250', taxRatePct: '8.875' }),
    lineItems,
    payments: [buildPayment({ amount: '10500000000.00', method: 'transfer', note: 'Ref. 77410' })],
  });
  await app.open({ changes: [{ jobDetails }], path: getPricingPath('job-1') });
  await page.getByText('Fitting 500').waitFor();
  await capture('pricing-long');

  await page.getByText(t('pricing.deposit.action')).scrollIntoViewIfNeeded();
  await capture('pricing-overpaid');

  await page.getByText(t('pricing.items.showAll', { total: 500 })).click();
  await capture('pricing-all-items');

  await pressButton(page, t('common.actions.close'));
  await pressButton(page, t('pricing.reorder.action'));
  await page.getByRole('radio', { name: /^Fitting 3,/ }).click();
  await pressButton(page, t('pricing.reorder.toBottom'));
  await page.getByText(t('pricing.reorder.position', { position: 500, total: 500 })).waitFor();
  await expect(page.getByRole('radio', { name: /^Fitting 3,/ })).toBeInViewport();
  await capture('pricing-reorder');
});

test('payments', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample', path: getPricingPath('active-estimated') });
  await pressButton(page, t('payments.record'));
  await capture('payment-new');

  await getField(page, t('payments.fields.amount')).fill('8000');
  await pressButton(page, t('payments.save'));
  await capture('payment-overpayment');

  await app.restart(getPricingPath('completed-partial'));
  await page.getByText(t('common.paymentMethods.check'), { exact: true }).click();
  await capture('payment-edit');

  await pressButton(page, t('payments.delete'));
  await capture('payment-delete');
});

test('who owes what', async ({ app, page, t, capture }) => {
  await app.open({ dataset: 'sample' });
  await page.getByText(t('payments.owed.title')).click();
  await capture('receivables');

  await page.getByText(t('payments.reminder.action'), { exact: true }).first().click();
  await capture('receivables-reminder');

  await app.open({ path: '/receivables' });
  await page.getByText(t('payments.owed.emptyTitle')).waitFor();
  await capture('receivables-empty');
});

test('who owes what in two currencies', async ({ app, page, t, capture }) => {
  const name = 'Asociación de Propietarios del Residencial Los Álamos Norte';
  const issueDate = toCalendarDate(new Date());
  const jobDetails = buildInvoicedJobDetails(
    buildJob({ currency: 'MXN', customerSnapshot: buildCustomerFields({ name }) }),
    { number: 'INV-0042', total: '9876543210.55', issueDate, dueDate: issueDate },
    [buildPayment()]
  );
  await app.open({ dataset: 'sample', changes: [{ jobDetails }], path: '/receivables' });
  await page.getByText(t('payments.owed.listTitle')).waitFor();
  await capture('receivables-currencies');
});
