import type { Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { drawSignature } from './support/documentJobs';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

import { buildJob, buildJobDetails, buildLineItem } from '~/test/support/builders';
import { buildInvoicedJobDetails } from '~/test/support/invoicedJob';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const expectAmount = (page: Page, name: string) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible();

/** Previews and shares the document, returns to the job, and returns the shared PDF's text. */
async function shareDocument(app: AppDriver, page: Page, kind: 'Estimate' | 'Invoice') {
  await pressButton(page, kind);
  await page.getByRole('img', { name: /^Page 1\./ }).waitFor();
  await pressButton(page, 'Share');
  const [file] = await app.readSharedFiles();
  await pressButton(page, 'Back');
  return (await readPdf(file.buffer)).text;
}

test('a job goes from an estimate with a deposit to paid in full', async ({ app, page }) => {
  const jobDetails = buildJobDetails({
    job: buildJob({ taxRatePct: '8.25' }),
    lineItems: [
      buildLineItem({ id: 'parts', description: 'Water heater', unitPrice: '400.00' }),
      buildLineItem({ id: 'labor', description: 'Installation', unitPrice: '300.00', sort: 1 }),
    ],
  });
  await page.clock.setSystemTime('2027-03-01T16:00:00Z');
  await app.open({ changes: [{ jobDetails }], path: '/jobs/job-1?tab=pricing' });

  await test.step('the estimate leaves labor untaxed and requests a deposit', async () => {
    await pressButton(page, /^Installation/);
    await page.getByRole('switch', { name: 'Taxable' }).click();
    await pressButton(page, 'Save');
    await pressButton(page, 'Request a deposit');
    await fillField(page, 'Deposit requested', '200');
    await openTab(page, 'Documents');

    const text = await shareDocument(app, page, 'Estimate');

    expect(text).toContain('Taxable amount $400.00 Tax (8.25%) $33.00 Total $733.00');
    expect(text).toContain('Deposit requested $200.00');
  });

  await test.step('the customer signs and pays the deposit, which keeps the signature', async () => {
    await pressButton(page, /^Estimate approval/);
    await drawSignature(page, 'Signature area');
    await pressButton(page, 'Confirm');
    await openTab(page, 'Pricing');
    await pressButton(page, 'Record payment');
    await pressButton(page, 'Use the deposit: $200.00');
    await pressButton(page, 'Save payment');
    await expectAmount(page, 'Amount due, $533.00, Partial');
    await openTab(page, 'Documents');

    const text = await shareDocument(app, page, 'Estimate');

    expect(text).toMatch(/Total \$733\.00.*Estimate approved by.*Ana Ruiz/i);
  });

  await test.step('the invoice lists the deposit', async () => {
    await openTab(page, 'Pricing');

    const text = await shareDocument(app, page, 'Invoice');

    expect(text).toMatch(/Total \$733\.00 Paid Mar 1, 2027, cash −\$200\.00 Amount due \$533\.00/i);
  });

  await test.step('twenty days later it is overdue', async () => {
    await page.clock.setSystemTime('2027-03-21T16:00:00Z');
    await app.restart();
    await pressButton(page, 'Owed to you, $533.00, 1 invoice, 1 overdue');

    await expect(page.getByText('5 days overdue')).toBeVisible();
  });

  await test.step('a mistyped payment is corrected', async () => {
    await pressButton(page, /^Record payment/);
    await fillField(page, 'Amount received', '30');
    await pressButton(page, 'Save payment');
    await pressButton(page, 'Ana Ruiz, $503.00, INV-0001, 5 days overdue');
    await pressButton(page, 'Cash, Mar 21, 2027, $30.00');
    await fillField(page, 'Amount received', '300');
    await pressButton(page, 'Save payment');

    await expectAmount(page, 'Amount due, $233.00, Partial');
  });

  await test.step('paid in full, the invoice is the receipt', async () => {
    await pressButton(page, 'Record payment');
    await pressButton(page, 'Paid in full');

    const text = await shareDocument(app, page, 'Invoice');

    expect(text).toMatch(/INV-0001.*Paid in full/i);
    expect(text).toMatch(/Total \$733\.00.*\$200\.00.*\$300\.00.*\$233\.00 Amount due \$0\.00/);
  });

  await test.step('it is gone from the list, and was counted once', async () => {
    await pressButton(page, 'Back');

    await expect(page.getByText('Nothing is owed')).toBeVisible();
    await expectAmount(page, 'This month, Invoiced, $733.00');
    await expectAmount(page, 'This month, Collected, $733.00');
  });
});

const MIDNIGHT_CASES = [
  { timezoneId: 'America/Los_Angeles', time: '2026-12-31T23:30:00-08:00', dueText: 'Due today' },
  { timezoneId: 'Europe/Madrid', time: '2027-01-01T00:30:00+01:00', dueText: '1 day overdue' },
];

for (const { timezoneId, time, dueText } of MIDNIGHT_CASES) {
  test.describe(`at ${time} in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('due dates and payments use the local date', async ({ app, page }) => {
      const invoice = {
        number: 'INV-1',
        total: '90.00',
        issueDate: '2026-11-01',
        dueDate: '2026-12-31',
      };
      const jobDetails = buildInvoicedJobDetails(buildJob(), invoice);
      await page.clock.setSystemTime(time);
      await app.open({ changes: [{ jobDetails }], path: '/receivables' });
      await expect(page.getByText(dueText)).toBeVisible();

      await pressButton(page, /^Record payment/);
      await pressButton(page, 'Paid in full');

      await expectAmount(page, 'This month, Collected, $90.00');
      const payments = await app.readDataFile('job-data/job-1/payments.json');
      expect(JSON.parse(payments.toString())).toMatchObject([{ paidOn: time.slice(0, 10) }]);
    });
  });
}
