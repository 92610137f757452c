import { buildJobDetails, buildLineItem } from './builders';

import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { JobPayment } from '~/types/jobPayment';

/** A job with one line item and a saved invoice for it. The invoice has no PDF file. */
export function buildInvoicedJobDetails(
  job: Job,
  invoice: NonNullable<Job['invoice']>,
  payments: JobPayment[] = []
): JobDetails {
  const document = {
    ...invoice,
    id: 'invoice-1',
    jobId: job.id,
    kind: 'invoice',
    filePath: `job-data/${job.id}/documents/invoice-1.pdf`,
    createdAt: job.createdAt,
    language: 'en',
    documentContentHash: '',
  } as const;
  const lineItems = [buildLineItem({ jobId: job.id, unitPrice: invoice.total })];
  return buildJobDetails({ job, lineItems, payments, documents: [document] });
}
