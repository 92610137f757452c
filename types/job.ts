import { z } from 'zod';

import { customerFieldsSchema } from './customer';
import {
  calendarDateSchema,
  currencySchema,
  decimalSchema,
  idSchema,
  timestampSchema,
} from './scalars';

export const jobStatusSchema = z.enum(['draft', 'active', 'completed']);
export type JobStatus = z.infer<typeof jobStatusSchema>;

const discountTypeSchema = z.enum(['none', 'percent', 'fixed']);
export type DiscountType = z.infer<typeof discountTypeSchema>;

/** Derived from the job's other stores on every commit, so that lists never read those stores. */
export const jobSummarySchema = z.object({
  total: decimalSchema,
  amountPaid: decimalSchema,
  lineItemCount: z.number(),
  estimateNumber: z.string().nullable(),
  /** The latest revision of the job's invoice. */
  invoice: z
    .object({
      number: z.string(),
      total: decimalSchema,
      issueDate: calendarDateSchema,
      dueDate: calendarDateSchema.nullable(),
    })
    .nullable(),
  /** Payment sums keyed by `YYYY-MM`. */
  paidByMonth: z.record(z.string(), decimalSchema),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

export const jobSchema = jobSummarySchema.extend({
  id: idSchema,
  customerId: idSchema.nullable(),
  customerSnapshot: customerFieldsSchema,
  /** A key of `TRADES`, or the owner's own text. */
  trade: z.string(),
  serviceType: z.string(),
  serviceDate: calendarDateSchema.nullable(),
  workDetails: z.string(),
  notes: z.string(),
  /** Null until the owner has answered for this job. */
  includeNotesInReport: z.boolean().nullable(),
  status: jobStatusSchema,
  currency: currencySchema,
  taxRatePct: decimalSchema,
  discountType: discountTypeSchema,
  discountValue: decimalSchema,
  depositAmount: decimalSchema,
  templateId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type Job = z.infer<typeof jobSchema>;
