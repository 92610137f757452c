import { generateCustomers } from './generateCustomers';
import { createRandom, type Random } from './random';
import { createStatusEvents } from './statusEvents';
import { COMMON_ITEMS, NOTE_SENTENCES, SERVICE_OFFERS, type ServiceOffer } from './vocabulary';

import { createBlankJob } from '~/domain/draftJob';
import { summarizeJob } from '~/domain/jobSummary';
import { isPositive } from '~/domain/money';
import { calculateJobTotals } from '~/domain/pricing';
import { getJobFilePath } from '~/services/storage/paths';
import { type Customer, customerFieldsSchema } from '~/types/customer';
import type { GeneratedDocument } from '~/types/generatedDocument';
import type { Job, JobStatus } from '~/types/job';
import { EMPTY_JOB_STORES, type JobDetails } from '~/types/jobDetails';
import { type JobPayment, paymentMethodSchema } from '~/types/jobPayment';
import type { LineItem } from '~/types/lineItem';
import { addCalendarDays, toCalendarDate } from '~/utils/calendarDate';

export type GeneratorOptions = {
  jobCount: number;
  /** Defaults to 30% of `jobCount`. */
  customerCount?: number;
  seed?: number;
  /** The newest job is created shortly before this instant. */
  now?: Date;
};

const HOUR_MS = 3_600_000;
/** About 165 jobs a month, so 10,000 jobs span five years. */
const JOB_INTERVAL_MS = 4.4 * HOUR_MS;
/** Older jobs are almost all completed and paid, as in a real business. */
const RECENT_JOB_COUNT = 40;

function generateStatus(random: Random, isRecent: boolean): JobStatus {
  if (random.getBoolean(isRecent ? 0.3 : 0.97)) return 'completed';
  return random.getBoolean(0.7) ? 'active' : 'draft';
}

function generateLineItems(random: Random, jobId: string, offer: ServiceOffer): LineItem[] {
  const optionalItems = [...offer.items, ...COMMON_ITEMS].filter(() => random.getBoolean(0.55));
  const items = optionalItems.length > 0 ? optionalItems : offer.items;
  return items.map(([kind, description, unitPrice], sort) => ({
    id: random.createId(),
    jobId,
    sort,
    kind,
    description,
    quantity: random.pickItem(kind === 'labor' ? ['1', '1.5', '2', '3.25'] : ['1', '1', '2', '4']),
    unitPrice: `${unitPrice + random.getInteger(0, 9)}.${random.pickItem(['00', '50', '95'])}`,
    isTaxable: kind !== 'labor' || random.getBoolean(0.7),
  }));
}

function generateInvoice(
  random: Random,
  job: Job,
  total: string,
  sequence: number
): GeneratedDocument {
  const id = random.createId();
  const issueDate = toCalendarDate(new Date(job.updatedAt));
  return {
    id,
    jobId: job.id,
    kind: 'invoice',
    number: `GEN-${String(sequence).padStart(5, '0')}`,
    filePath: getJobFilePath(job.id, 'documents', `${id}.pdf`),
    createdAt: job.updatedAt,
    language: 'en',
    issueDate,
    dueDate: addCalendarDays(issueDate, 15),
    total,
    documentContentHash: random.createId(),
  };
}

function generatePayment(random: Random, invoice: GeneratedDocument): JobPayment {
  return {
    id: random.createId(),
    jobId: invoice.jobId,
    amount: random.getBoolean(0.99) ? invoice.total : '10.00',
    method: random.pickItem(paymentMethodSchema.options),
    paidOn: invoice.issueDate,
    note: '',
  };
}

function generateJob(
  random: Random,
  customer: Customer,
  offer: ServiceOffer,
  status: JobStatus,
  createdAt: Date
): Job {
  const updatedAt = new Date(createdAt.getTime() + 2 * HOUR_MS).toISOString();
  const hasDiscount = random.getBoolean(0.15);
  return {
    ...createBlankJob({
      id: random.createId(),
      currency: 'USD',
      createdAt: createdAt.toISOString(),
    }),
    customerId: status === 'draft' ? null : customer.id,
    customerSnapshot: customerFieldsSchema.parse(customer),
    trade: offer.trade,
    serviceType: offer.serviceType,
    serviceDate: random.getBoolean(0.5) ? toCalendarDate(createdAt) : null,
    workDetails: status === 'draft' && random.getBoolean(0.5) ? '' : offer.workDetails,
    notes: NOTE_SENTENCES.filter(() => random.getBoolean(0.3)).join(' '),
    status,
    taxRatePct: random.pickItem(['8.25', '8.25', '6.75', '0']),
    discountType: hasDiscount ? random.pickItem(['percent', 'fixed'] as const) : 'none',
    discountValue: hasDiscount ? random.pickItem(['5', '10']) : '0',
    updatedAt,
    completedAt: status === 'completed' ? updatedAt : null,
  };
}

/**
 * Returns the same records for the same options, newest job first. Invoices have a record but no
 * PDF file, and their `GEN-` numbers never collide with the profile's counter.
 */
export function generateJobs({
  jobCount,
  customerCount = Math.ceil(jobCount * 0.3),
  seed = 1,
  now = new Date('2027-01-10T12:00:00Z'),
}: GeneratorOptions): { customers: Customer[]; jobDetails: JobDetails[] } {
  const random = createRandom(seed);
  const getCreationTime = (index: number): Date =>
    new Date(now.getTime() - (index + 1) * JOB_INTERVAL_MS);
  const customers = generateCustomers(
    random,
    customerCount,
    getCreationTime(jobCount).toISOString()
  );

  const jobDetails = Array.from({ length: jobCount }, (_, index) => {
    const isRecent = index < RECENT_JOB_COUNT;
    const offer = random.pickItem(SERVICE_OFFERS);
    const status = generateStatus(random, isRecent);
    const customer = random.pickItem(customers);
    const job = generateJob(random, customer, offer, status, getCreationTime(index));
    const details: JobDetails = {
      ...EMPTY_JOB_STORES,
      job,
      lineItems: generateLineItems(random, job.id, offer),
      statusEvents: createStatusEvents(job, random.createId),
    };
    if (status === 'completed') {
      const { total } = calculateJobTotals(details);
      const invoice = generateInvoice(random, job, total, jobCount - index);
      const hasPayment = isPositive(total) && random.getBoolean(isRecent ? 0.5 : 0.99);
      details.documents = [invoice];
      details.payments = hasPayment ? [generatePayment(random, invoice)] : [];
    }
    return { ...details, job: { ...job, ...summarizeJob(details) } };
  });

  return { customers, jobDetails };
}
