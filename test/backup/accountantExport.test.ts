import { createAccountantExport } from '~/services/backup/accountantExportService';
import { createFakeServices, type FakeServices } from '~/test/fakes/fakeServices';
import {
  buildCustomerFields,
  buildJob,
  buildJobDetails,
  buildLineItem,
  buildPayment,
} from '~/test/support/builders';
import { buildInvoice } from '~/test/support/sampleBusiness';
import { unzipFiles } from '~/test/support/zipFiles';
import type { JobDetails } from '~/types/jobDetails';
import { createLocalizer } from '~/utils/localizer';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const INVOICED_JOB = buildJobDetails({
  job: buildJob({
    discountType: 'percent',
    discountValue: '10',
    taxRatePct: '8.25',
    customerSnapshot: buildCustomerFields({ name: 'Íñigo Peña' }),
  }),
  lineItems: [
    buildLineItem({ quantity: '2' }),
    buildLineItem({
      id: 'line-2',
      kind: 'labor',
      description: 'Replace, test',
      unitPrice: '80.00',
    }),
  ],
  payments: [buildPayment()],
  documents: [buildInvoice({ id: 'first' }), buildInvoice({ id: 'latest', total: '175.37' })],
});

function buildInvoicedJob(jobId: string, invoice: Parameters<typeof buildInvoice>[0]) {
  return buildJobDetails({
    job: buildJob({ id: jobId }),
    lineItems: [buildLineItem({ jobId })],
    documents: [buildInvoice({ jobId, ...invoice })],
  });
}

async function exportJobs(
  jobDetails: JobDetails[],
  { range = JANUARY, localizer = createLocalizer('en', 'en-US') } = {}
) {
  const services: FakeServices = createFakeServices({ seed: { jobDetails } });
  for (const { id, filePath } of jobDetails.flatMap(({ documents }) => documents)) {
    services.fileSystem.writeBytes(services.repository.getFileUri(filePath), `PDF ${id}`);
  }
  const { uri, changedInvoiceCount } = await createAccountantExport(services, { range, localizer });
  const files = await unzipFiles(services.fileSystem.readBytes(uri));
  const readRows = (name: string) => String(files[name]).split('\r\n').slice(1, -1);
  return { files, readRows, changedInvoiceCount };
}

test('lists an invoice with its breakdown and balance', async () => {
  const { readRows } = await exportJobs([INVOICED_JOB]);

  expect(readRows('invoices.csv')).toEqual([
    'INV-0001,2027-01-08,,Íñigo Peña,,Water heater repair,USD,180.00,18.00,162.00,8.25,13.37,175.37,100.00,75.37,invoices/INV-0001 Íñigo Peña.pdf,',
  ]);
});

test("lists line items in the language and the region's number format", async () => {
  const { readRows } = await exportJobs([INVOICED_JOB], {
    localizer: createLocalizer('es', 'es-ES'),
  });

  expect(readRows('conceptos.csv')[1]).toBe(
    'INV-0001;2027-01-08;Íñigo Peña;Mano de obra;"Replace, test";1;80,00;80,00;USD;Sí;'
  );
});

test('lists a customer of several invoices once', async () => {
  const { readRows } = await exportJobs([
    buildInvoicedJob('job-1', {}),
    buildInvoicedJob('job-2', { number: 'INV-0002' }),
  ]);

  expect(readRows('customers.csv')).toEqual([
    'Ana Ruiz,,18 Alder Court,San Antonio,TX,78209,,(210) 555-0142,',
  ]);
});

test('includes the latest PDF of an invoice', async () => {
  const { files } = await exportJobs([INVOICED_JOB]);

  expect(String(files['invoices/INV-0001 Íñigo Peña.pdf'])).toBe('PDF latest');
});

test('keeps two PDFs whose numbers reduce to one file name', async () => {
  const { files } = await exportJobs([
    buildInvoicedJob('job-1', { number: 'F/0001' }),
    buildInvoicedJob('job-2', { number: 'F-0001' }),
  ]);

  expect(Object.keys(files).slice(4)).toEqual([
    'invoices/F-0001 Ana Ruiz.pdf',
    'invoices/F-0001 Ana Ruiz (2).pdf',
  ]);
});

test('includes the first and the last day of the range and no other', async () => {
  const issueDates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];

  const { readRows } = await exportJobs(
    issueDates.map((issueDate) =>
      buildInvoicedJob(issueDate, { issueDate, number: `N${issueDate}` })
    )
  );

  expect(readRows('invoices.csv').map((row) => row.split(',')[1])).toEqual([
    '2027-01-01',
    '2027-01-31',
  ]);
});

test('selects a payment by its own date, whatever the date of its invoice', async () => {
  const payments = [
    buildPayment({ paidOn: '2027-02-10' }),
    buildPayment({ id: 'payment-2', paidOn: '2027-02-20' }),
  ];

  const { readRows } = await exportJobs([{ ...INVOICED_JOB, payments }], {
    range: { startDate: '2027-02-15', endDate: '2027-03-15' },
  });

  expect(readRows('payments.csv')).toEqual([
    '2027-02-20,INV-0001,Íñigo Peña,Water heater repair,100.00,USD,Cash,',
  ]);
});

test('gives the issued total and no breakdown for a job that changed after its invoice', async () => {
  const { readRows, changedInvoiceCount } = await exportJobs([
    buildInvoicedJob('job-1', { total: '40.00' }),
  ]);

  expect(readRows('invoices.csv')[0]).toMatch(
    /,USD,,,,,,40\.00,0\.00,40\.00,.*,Job changed after this invoice/
  );
  expect(changedInvoiceCount).toBe(1);
});

test('refuses a range without invoices or payments', async () => {
  await expect(
    exportJobs([INVOICED_JOB], { range: { startDate: '2027-01-09', endDate: '2027-01-31' } })
  ).rejects.toMatchObject({ translationKey: 'backup.export.empty' });
});
