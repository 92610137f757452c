import { getJobInfo } from './jobInfo';
import { ZERO_AMOUNT } from './money';

import { EMPTY_CUSTOMER_FIELDS } from '~/types/customer';
import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';

export function createBlankJob({
  id,
  currency,
  createdAt,
}: Pick<Job, 'id' | 'currency' | 'createdAt'>): Job {
  return {
    id,
    customerId: null,
    customerSnapshot: EMPTY_CUSTOMER_FIELDS,
    trade: '',
    serviceType: '',
    serviceDate: null,
    workDetails: '',
    notes: '',
    includeNotesInReport: null,
    status: 'draft',
    currency,
    taxRatePct: '0',
    discountType: 'none',
    discountValue: '0',
    depositAmount: '0',
    templateId: null,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    total: ZERO_AMOUNT,
    amountPaid: ZERO_AMOUNT,
    lineItemCount: 0,
    estimateNumber: null,
    invoice: null,
    paidByMonth: {},
  };
}

/** True for a draft that started empty and was never edited; its trade may have been prefilled. */
export function isBlankDraft({ job, statusEvents, ...otherStores }: JobDetails): boolean {
  const texts = [...Object.values({ ...getJobInfo(job), trade: '' }), job.notes];
  return (
    job.status === 'draft' &&
    job.updatedAt === job.createdAt &&
    texts.every((text) => text === '') &&
    Object.values(otherStores).every((store) => store.length === 0)
  );
}
