// Everything here reads the jobs' stored summaries, never their line items or payments.
import { isPositive, subtractAmounts, sumAmounts } from './money';

import type { Job } from '~/types/job';
import { countCalendarDays } from '~/utils/calendarDate';
import { compareText } from '~/utils/text';

type Invoice = NonNullable<Job['invoice']>;

/** A job whose latest saved invoice is not paid in full. */
export type Receivable = { job: Job; invoice: Invoice; amountDue: string };

export type CurrencyAmount = { currency: string; amount: string };

export type PeriodTotals = { invoiced: CurrencyAmount[]; collected: CurrencyAmount[] };

// An unchanged job keeps its identity, so a commit recomputes only the job that it changed.
const receivableCache = new WeakMap<Job, Receivable | null>();

function createReceivable(job: Job, invoice: Invoice): Receivable | null {
  const amountDue = subtractAmounts(invoice.total, job.amountPaid);
  return isPositive(amountDue) ? { job, invoice, amountDue } : null;
}

function getReceivable(job: Job): Receivable | null {
  // Most jobs are paid exactly, which needs no arithmetic.
  if (!job.invoice || job.invoice.total === job.amountPaid) return null;
  if (!receivableCache.has(job)) receivableCache.set(job, createReceivable(job, job.invoice));
  return receivableCache.get(job) ?? null;
}

export function findReceivables(jobs: Job[]): Receivable[] {
  return jobs.map(getReceivable).filter((receivable) => receivable !== null);
}

/** An invoice is overdue from the day after its due date; without a due date it never is. */
export function isOverdue({ invoice }: Receivable, today: string): boolean {
  return invoice.dueDate !== null && invoice.dueDate < today;
}

/** Negative when the invoice is overdue, and null when it has no due date. */
export function countDaysUntilDue({ invoice }: Receivable, today: string): number | null {
  return invoice.dueDate === null ? null : countCalendarDays(today, invoice.dueDate);
}

/** Earliest due date first, then the invoices without one, oldest first. */
export function sortByDueDate(receivables: Receivable[]): Receivable[] {
  return receivables
    .map((receivable) => {
      const { dueDate, issueDate } = receivable.invoice;
      return { receivable, sortKey: `${dueDate ?? '9999-12-31'} ${issueDate}` };
    })
    .sort((a, b) => compareText(a.sortKey, b.sortKey))
    .map(({ receivable }) => receivable);
}

/** Amounts in different currencies are never added. The result is ordered by currency code. */
function sumByCurrency(currencyAmounts: CurrencyAmount[]): CurrencyAmount[] {
  const amountsByCurrency: Record<string, string[]> = {};
  for (const { currency, amount } of currencyAmounts) {
    (amountsByCurrency[currency] ??= []).push(amount);
  }
  return Object.entries(amountsByCurrency)
    .map(([currency, amounts]) => ({ currency, amount: sumAmounts(amounts) }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

export function sumAmountsDue(receivables: Receivable[]): CurrencyAmount[] {
  return sumByCurrency(
    receivables.map(({ job, amountDue }) => ({ currency: job.currency, amount: amountDue }))
  );
}

/** `period` is a year (`2027`) or a month (`2027-01`). A revised invoice counts once. */
export function calculatePeriodTotals(jobs: Job[], period: string): PeriodTotals {
  const invoiced: CurrencyAmount[] = [];
  const collected: CurrencyAmount[] = [];
  for (const { currency, invoice, paidByMonth } of jobs) {
    if (invoice?.issueDate.startsWith(period)) invoiced.push({ currency, amount: invoice.total });
    for (const [month, amount] of Object.entries(paidByMonth)) {
      if (month.startsWith(period)) collected.push({ currency, amount });
    }
  }
  return { invoiced: sumByCurrency(invoiced), collected: sumByCurrency(collected) };
}
