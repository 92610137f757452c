import { sumAmounts, ZERO_AMOUNT } from './money';
import { calculateJobTotals, getPaymentStatus, type PaymentStatus } from './pricing';

import type { DocumentKind, GeneratedDocument } from '~/types/generatedDocument';
import type { Job, JobSummary } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { JobPayment } from '~/types/jobPayment';

export function findLatestDocument(
  documents: GeneratedDocument[],
  kind: DocumentKind
): GeneratedDocument | undefined {
  return documents.filter((document) => document.kind === kind).pop();
}

function summarizeInvoice(documents: GeneratedDocument[]): JobSummary['invoice'] {
  const invoice = findLatestDocument(documents, 'invoice');
  if (!invoice?.number) return null;
  const { number, total, issueDate, dueDate } = invoice;
  return { number, total, issueDate, dueDate };
}

function sumPaymentsByMonth(payments: JobPayment[]): JobSummary['paidByMonth'] {
  const paidByMonth: JobSummary['paidByMonth'] = {};
  for (const { paidOn, amount } of payments) {
    const month = paidOn.slice(0, 'YYYY-MM'.length);
    paidByMonth[month] = sumAmounts([paidByMonth[month] ?? ZERO_AMOUNT, amount]);
  }
  return paidByMonth;
}

export function summarizeJob(details: JobDetails): JobSummary {
  const { total, amountPaid } = calculateJobTotals(details);
  return {
    total,
    amountPaid,
    lineItemCount: details.lineItems.length,
    estimateNumber: findLatestDocument(details.documents, 'estimate')?.number ?? null,
    invoice: summarizeInvoice(details.documents),
    paidByMonth: sumPaymentsByMonth(details.payments),
  };
}

/** Returns null for a job without line items, which shows no payment badge. */
export function getJobPaymentStatus({
  total,
  amountPaid,
  lineItemCount,
}: Pick<Job, 'total' | 'amountPaid' | 'lineItemCount'>): PaymentStatus | null {
  return lineItemCount === 0 ? null : getPaymentStatus(total, amountPaid, lineItemCount);
}
