import type { Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { buildFittings, drawSignature, openJobWithPhotos } from './support/documentJobs';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';
import { findOverlappingRuns, readTextRuns } from './support/pdfLayout';

import {
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildProfile,
} from '~/test/support/builders';
import type { BusinessProfile } from '~/types/businessProfile';
import type { JobDetails } from '~/types/jobDetails';

const LETTER_WIDTH = 612;
/** The page margin in points, less one for rounding. */
const MIN_MARGIN = 41;

function getPdfPage(page: Page, pageNumber: number) {
  return page.getByRole('img', { name: `Page ${pageNumber}. ` });
}

async function openInvoice(
  app: AppDriver,
  details: Partial<JobDetails>,
  profile: Partial<BusinessProfile> = {}
) {
  await app.open({
    changes: [{ profile: buildProfile(profile), jobDetails: buildJobDetails(details) }],
    path: '/jobs/job-1/preview?kind=invoice',
  });
}

async function sharePdf(app: AppDriver, page: Page) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const [{ buffer }] = await app.readSharedFiles();
  return { buffer, ...(await readPdf(buffer)), runs: await readTextRuns(buffer) };
}

test('pagination: one line prints on one page, here of A4', async ({ app, page }) => {
  await openInvoice(app, { lineItems: buildFittings(1) }, { paperSize: 'a4' });

  const { pageTexts, pageSize } = await sharePdf(app, page);

  expect(pageTexts).toEqual([expect.stringContaining('Fitting 001')]);
  expect(pageSize).toEqual({ width: expect.closeTo(595, -0.5), height: expect.closeTo(842, -0.5) });
});

for (const [lineCount, total] of [
  [60, '$791.82'],
  [500, '$6,598.50'],
] as const) {
  test(`pagination: ${lineCount} lines print once each, whole, before one totals block`, async ({
    app,
    page,
  }) => {
    const lineItems = buildFittings(lineCount);
    await openInvoice(app, { job: buildJob({ taxRatePct: '6' }), lineItems });

    const { pageTexts, runs } = await sharePdf(app, page);

    const rows = pageTexts.flatMap(
      (text) => text.match(/Fitting \d+ Part 3 \$4\.15 \$12\.45/g) ?? []
    );
    expect(rows).toEqual(lineItems.map((item) => `${item.description} Part 3 $4.15 $12.45`));
    expect(pageTexts.filter((text) => text.includes('Subtotal'))).toEqual([
      expect.stringContaining(`Total ${total} Amount due ${total}`),
    ]);
    expect(findOverlappingRuns(runs)).toEqual([]);
  });
}

test('pagination: long text prints whole and within the margins', async ({ app, page }) => {
  const description = `${'Sealed the joint and checked it. '.repeat(151)}Final check done.`;
  await openInvoice(app, {
    lineItems: [
      buildLineItem({ description }),
      buildLineItem({
        id: 'line-2',
        sort: 1,
        description: 'X7'.repeat(70),
        quantity: '99999',
        unitPrice: '9999999',
      }),
    ],
  });

  const { text, runs } = await sharePdf(app, page);

  expect(description).toHaveLength(5_000);
  expect(text.match(/Sealed/g)).toHaveLength(151);
  expect(text).toContain('Final check done.');
  expect(findOverlappingRuns(runs)).toEqual([]);
  expect(
    runs.filter(({ x, width }) => x < MIN_MARGIN || x + width > LETTER_WIDTH - MIN_MARGIN)
  ).toEqual([]);
});

test('html-in-text, pdf-glyphs: typed text prints as it was typed', async ({ app, page }) => {
  const descriptions = [
    'Valve <1/2" & tee',
    'Replace <hot side> cartridge',
    "O'Dell & Sons",
    'Literal &amp; and $& text',
    'Tubo de ¾″ a 45°',
  ];
  const workLines = ['Pressure <40 psi', 'Retested at 55 psi', '¿Revisión? ¡Sí!'];
  await openInvoice(app, {
    job: buildJob({
      customerSnapshot: buildCustomerFields({ name: 'Íñigo Peña Argüelles' }),
      workDetails: workLines.join('\n'),
      currency: 'EUR',
    }),
    lineItems: descriptions.map((description, sort) =>
      buildLineItem({ id: `line-${sort}`, sort, description })
    ),
  });

  const { text, runs } = await sharePdf(app, page);

  for (const expected of [...descriptions, ...workLines, 'Íñigo Peña Argüelles', '€250.00']) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/[\uFFFD\p{Co}\0]/u);
  const getBaseline = (start: string) => runs.find((run) => run.text.startsWith(start))!.y;
  expect(getBaseline('Retested')).toBeLessThan(getBaseline('Pressure'));
});

test('the longest legal notice is on page one at 12 points', async ({ app, page }) => {
  const legalNotice = 'Regulated by the State Board of Plumbing Examiners'.repeat(20);
  const job = buildJob({ workDetails: 'Inspected the heater.\n'.repeat(100) });
  await openInvoice(app, { job, lineItems: buildFittings(1) }, { legalNotice });

  const { runs } = await sharePdf(app, page);

  const noticeStyles = runs
    .filter((run) => /Regulated|Examiners/.test(run.text))
    .map(({ pageNumber, fontSize }) => `page ${pageNumber}, ${fontSize.toFixed(1)} pt`);
  expect([...new Set(noticeStyles)]).toEqual(['page 1, 12.0 pt']);
});

test('the preview draws only the pages near the viewport', async ({ app, page }) => {
  await openInvoice(app, { lineItems: buildFittings(200) });
  await expect(getPdfPage(page, 1)).toHaveAccessibleName(/Fitting 001/);

  await page.getByRole('region', { name: 'PDF pages' }).press('End');

  await expect(page.getByRole('img', { name: /Fitting 200/ }).locator('canvas')).toBeVisible();
  await expect(getPdfPage(page, 1)).toHaveCount(0);
  expect(await page.locator('canvas').count()).toBeLessThanOrEqual(5);
});

test('the preview works without asynchronous stream iteration, as on iOS', async ({
  app,
  page,
}) => {
  await page.addInitScript('delete ReadableStream.prototype[Symbol.asyncIterator]');

  await openInvoice(app, { lineItems: buildFittings(1) });

  await expect(getPdfPage(page, 1)).toHaveAccessibleName(/Fitting 001/);
});

test('the zoom buttons enlarge the page', async ({ app, page }) => {
  await openInvoice(app, { lineItems: buildFittings(1) });

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect(getPdfPage(page, 1)).toHaveCSS('width', '732px');
});

test('a saved PDF reopens after a restart, byte for byte', async ({ app, page }) => {
  await openInvoice(app, { lineItems: buildFittings(1) });
  const { buffer } = await sharePdf(app, page);
  await app.restart('/jobs/job-1?tab=documents');

  await page.getByRole('button', { name: /^Invoice INV-0001/ }).click();

  await expect(getPdfPage(page, 1)).toHaveAccessibleName(/INV-0001/);
  expect((await sharePdf(app, page)).buffer.equals(buffer)).toBe(true);
});

test('a drawn signature prints on the estimate', async ({ app, page }) => {
  await app.open({
    changes: [{ jobDetails: buildJobDetails({ lineItems: buildFittings(1) }) }],
    path: '/jobs/job-1?tab=documents',
  });
  await page.getByRole('button', { name: /^Estimate approval/ }).click();
  await drawSignature(page, 'Signature area');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Estimate', exact: true }).click();

  const { text, imageCount } = await sharePdf(app, page);

  expect(text).toContain('ESTIMATE APPROVED BY Ana Ruiz');
  expect(imageCount).toBe(1);
});

test('report-photo: forty detailed photos fit in 10 MB', async ({ app, page }) => {
  await openJobWithPhotos(app, page, 40);
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await getPdfPage(page, 1).waitFor({ timeout: 90_000 });

  const { buffer, imageCount } = await sharePdf(app, page);

  expect(imageCount).toBe(40);
  expect(buffer.byteLength).toBeLessThanOrEqual(10_000_000);
});
