import { ZERO_AMOUNT } from '~/domain/money';
import type { Job } from '~/types/job';

/** The defaults that sample and generated jobs start from. */
export const BLANK_JOB_FIELDS = {
  serviceDate: null,
  workDetails: '',
  notes: '',
  includeNotesInReport: null,
  currency: 'USD',
  discountType: 'none',
  discountValue: '0',
  depositAmount: '0',
  templateId: null,
  total: ZERO_AMOUNT,
  amountPaid: ZERO_AMOUNT,
  lineItemCount: 0,
  estimateNumber: null,
  invoice: null,
  paidByMonth: {},
} satisfies Partial<Job>;
