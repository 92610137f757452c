import { subDays } from 'date-fns/subDays';

import { SAMPLE_CUSTOMERS } from './sampleCustomers';
import { SAMPLE_JOBS, type SampleJob } from './sampleJobs';
import { addSampleAudioClip, addSampleLogo, addSamplePhotos } from './sampleMedia';
import { createStatusEvents } from './statusEvents';

import { createBlankJob } from '~/domain/draftJob';
import { addPriceEntry } from '~/domain/priceHistory';
import type { AppServices } from '~/services/appServices';
import { previewDocument, saveDocument } from '~/services/documentService';
import { savePreferences } from '~/services/preferenceService';
import { addStarterTemplates } from '~/services/templateService';
import { EMPTY_CUSTOMER_FIELDS } from '~/types/customer';
import type { Job } from '~/types/job';
import { EMPTY_JOB_STORES, type JobDetails } from '~/types/jobDetails';
import { toCalendarDate } from '~/utils/calendarDate';

function createJobDetails(
  { createId, getCurrentTime }: AppServices,
  { customer, fields, lineItems = [], payments = [] }: SampleJob
): JobDetails {
  const createdAt = getCurrentTime().toISOString();
  const isSavedCustomer = typeof customer === 'string';
  const job: Job = {
    ...createBlankJob({ id: fields.id, currency: 'USD', createdAt }),
    customerId: isSavedCustomer ? customer : null,
    customerSnapshot: isSavedCustomer
      ? SAMPLE_CUSTOMERS[customer]
      : { ...EMPTY_CUSTOMER_FIELDS, ...customer },
    trade: 'plumbing',
    taxRatePct: lineItems.length > 0 ? '8.25' : '0',
    completedAt: fields.status === 'completed' ? createdAt : null,
    ...fields,
  };
  return {
    ...EMPTY_JOB_STORES,
    job,
    statusEvents: createStatusEvents(job, createId),
    lineItems: lineItems.map(([kind, description, quantity, unitPrice], sort) => {
      const lineFields = { kind, description, quantity, unitPrice, isTaxable: true };
      return { ...lineFields, id: createId(), jobId: job.id, sort };
    }),
    payments: payments.map(([amount, method]) => {
      const paidOn = toCalendarDate(getCurrentTime());
      return { id: createId(), jobId: job.id, amount, method, paidOn, note: '' };
    }),
  };
}

async function addSampleJob(services: AppServices, sampleJob: SampleJob): Promise<void> {
  const creationTime = subDays(services.getCurrentTime(), sampleJob.ageInDays);
  const pastServices = { ...services, getCurrentTime: () => creationTime };
  const jobDetails = createJobDetails(pastServices, sampleJob);
  const { job, lineItems } = jobDetails;
  await services.repository.commit(({ records }) => ({
    jobDetails,
    priceHistory: lineItems.reduce(
      (history, item) => addPriceEntry(history, item, job.currency),
      records.priceHistory
    ),
  }));
  if (sampleJob.hasMedia) {
    await addSamplePhotos(pastServices, job.id);
    await addSampleAudioClip(pastServices, job.id);
  }
  for (const kind of sampleJob.documentKinds ?? []) {
    const preview = await previewDocument(pastServices, job.id, { kind, language: 'en' });
    await saveDocument(pastServices, preview);
  }
}

/** Adds a plumber's logo, templates, customers and jobs, dated relative to the current time. */
export async function addSampleBusiness(services: AppServices): Promise<void> {
  const createdAt = subDays(services.getCurrentTime(), 90).toISOString();
  const customers = Object.entries(SAMPLE_CUSTOMERS).map(([id, fields]) => ({
    ...fields,
    id,
    createdAt,
  }));
  await services.repository.commit(({ records }) => ({
    customers: [...records.customers, ...customers],
  }));
  await savePreferences(services.keyValueStorage, {
    lastBackupAt: subDays(services.getCurrentTime(), 3).toISOString(),
  });
  await addSampleLogo(services);
  await addStarterTemplates(services, 'en');
  for (const sampleJob of SAMPLE_JOBS) await addSampleJob(services, sampleJob);
}
