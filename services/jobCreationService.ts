import type { RecordServices } from './appServices';

import { createBlankJob } from '~/domain/draftJob';
import { type Customer, customerFieldsSchema } from '~/types/customer';
import type { Job } from '~/types/job';
import { EMPTY_JOB_STORES } from '~/types/jobDetails';
import type { LineItemFields } from '~/types/lineItem';
import type { Template } from '~/types/template';

export type JobSource = { template?: Template; customer?: Customer };

async function insertDraft(
  { repository, createId, getCurrentTime }: RecordServices,
  fields: Partial<Job>,
  lineItems: LineItemFields[]
): Promise<string> {
  const jobId = createId();
  const createdAt = getCurrentTime().toISOString();
  await repository.commit(({ records: { profile, jobs } }) => {
    if (!profile) throw new Error('A job needs a business profile; profile is null');
    // Most owners have one trade, so a job starts with that of the previous job.
    const trade = fields.trade || (jobs[0]?.trade ?? '');
    return {
      jobDetails: {
        ...EMPTY_JOB_STORES,
        job: {
          ...createBlankJob({ id: jobId, currency: profile.currency, createdAt }),
          ...fields,
          trade,
        },
        lineItems: lineItems.map((lineItem, sort) => ({
          ...lineItem,
          id: createId(),
          jobId,
          sort,
        })),
        statusEvents: [{ id: createId(), jobId, from: null, to: 'draft' as const, at: createdAt }],
      },
    };
  });
  return jobId;
}

/** Creates a draft with copies of the template's and the customer's values; resolves to its id. */
export function createJob(
  services: RecordServices,
  { template, customer }: JobSource = {}
): Promise<string> {
  const customerFields = customer && {
    customerId: customer.id,
    customerSnapshot: customerFieldsSchema.parse(customer),
  };
  const templateFields = template && {
    templateId: template.id,
    trade: template.trade,
    serviceType: template.serviceType,
    workDetails: template.workDetails,
    notes: template.notes,
  };
  return insertDraft(services, { ...customerFields, ...templateFields }, template?.lineItems ?? []);
}

/** The copy is a draft without the payments, media, documents, dates or history. */
export async function duplicateJob(services: RecordServices, jobId: string): Promise<string> {
  const { job, lineItems } = await services.repository.readJobDetails(jobId);
  const { customerId, customerSnapshot, trade, serviceType, workDetails, notes, templateId } = job;
  const { currency, taxRatePct, discountType, discountValue } = job;
  return insertDraft(
    services,
    {
      customerId,
      customerSnapshot,
      trade,
      serviceType,
      workDetails,
      notes,
      templateId,
      currency,
      taxRatePct,
      discountType,
      discountValue,
    },
    lineItems
  );
}
