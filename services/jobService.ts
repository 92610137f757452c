import type { AppServices, RecordServices } from './appServices';
import { assertJobUnlocked, commitJobChange } from './jobCommit';
import { hasPendingMedia } from './pendingMedia';

import { findLinkedCustomer, resolveCustomer } from '~/domain/customerMatching';
import { isBlankDraft } from '~/domain/draftJob';
import { longTextSchema, parseInput } from '~/domain/fieldSchemas';
import { applyJobInfo, findUnmetRequirements, getJobInfo, type JobInfo } from '~/domain/jobInfo';
import { type Customer, customerFieldsSchema } from '~/types/customer';
import type { JobStatus } from '~/types/job';
import { UserError } from '~/utils/userError';

const STATUS_TRANSITIONS = {
  activate: { from: 'draft', to: 'active' },
  complete: { from: 'active', to: 'completed' },
  reopen: { from: 'completed', to: 'active' },
} satisfies Record<string, { from: JobStatus; to: JobStatus }>;

export type StatusTransition = keyof typeof STATUS_TRANSITIONS;

export async function updateJobInfo(
  services: RecordServices,
  jobId: string,
  info: JobInfo
): Promise<void> {
  await commitJobChange(services, jobId, ({ job }, { customers }) => {
    const fields = applyJobInfo(job, info);
    const isCustomerReplaced =
      findLinkedCustomer(customers, job) && !findLinkedCustomer(customers, { ...job, ...fields });
    return { job: { ...fields, customerId: isCustomerReplaced ? null : job.customerId } };
  });
}

export async function updateServiceDate(
  services: RecordServices,
  jobId: string,
  serviceDate: string | null
): Promise<void> {
  await commitJobChange(services, jobId, () => ({ job: { serviceDate } }));
}

export async function updateNotes(
  services: RecordServices,
  jobId: string,
  text: string
): Promise<void> {
  const notes = parseInput(longTextSchema, text);
  await commitJobChange(services, jobId, ({ job }) => {
    assertJobUnlocked(job);
    return { job: { notes } };
  });
}

/** Links the job to a saved customer and copies the customer's fields into it. */
export async function assignCustomer(
  services: RecordServices,
  jobId: string,
  customer: Customer
): Promise<void> {
  const customerSnapshot = customerFieldsSchema.parse(customer);
  await commitJobChange(services, jobId, ({ job }) => {
    // Keeping the previous customer's values in the empty fields would mix two people.
    if (
      job.status !== 'draft' &&
      findUnmetRequirements({ ...getJobInfo(job), ...customerSnapshot }).length > 0
    ) {
      throw new UserError(
        `Customer ${customer.id} lacks fields that job ${jobId} requires`,
        'jobs.errors.incompleteCustomer',
        { name: customer.name }
      );
    }
    return { job: { customerId: customer.id, customerSnapshot } };
  });
}

/** Writes a status event, and saves or links the job's customer, in the same commit. */
export async function changeJobStatus(
  services: RecordServices,
  jobId: string,
  transition: StatusTransition
): Promise<void> {
  const { from, to } = STATUS_TRANSITIONS[transition];
  const at = services.getCurrentTime().toISOString();
  await commitJobChange(services, jobId, ({ job, statusEvents }, records) => {
    if (job.status !== from) {
      throw new UserError(
        `Cannot ${transition} job ${jobId}: status is ${job.status}, expected ${from}`,
        'jobs.errors.statusChanged'
      );
    }
    const unmetRequirements = findUnmetRequirements(getJobInfo(job));
    if (unmetRequirements.length > 0) {
      throw new UserError(
        `Job ${jobId} lacks ${unmetRequirements.join(', ')}`,
        'jobs.errors.incomplete'
      );
    }
    const { customerId, customers } = resolveCustomer(records.customers, job, {
      id: services.createId(),
      createdAt: at,
    });
    return {
      customers,
      job: { status: to, customerId, completedAt: to === 'completed' ? at : null },
      stores: { statusEvents: [...statusEvents, { id: services.createId(), jobId, from, to, at }] },
    };
  });
}

export async function deleteJob({ repository }: RecordServices, jobId: string): Promise<void> {
  await repository.commit(() => ({ deletedJobId: jobId }));
}

/** A draft is kept while its first photo or recording is still on its way. */
export async function discardJobIfBlank(
  { repository, keyValueStorage }: Pick<AppServices, 'repository' | 'keyValueStorage'>,
  jobId: string
): Promise<void> {
  if (await hasPendingMedia(keyValueStorage, jobId)) return;
  await repository.commit(async ({ records, readJobDetails }) => {
    const isStored = records.jobs.some(({ id }) => id === jobId);
    return isStored && isBlankDraft(await readJobDetails(jobId)) ? { deletedJobId: jobId } : {};
  });
}
