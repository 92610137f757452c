import { z } from 'zod';

import { calendarDateSchema, decimalSchema, idSchema } from './scalars';

export const paymentMethodSchema = z.enum(['cash', 'check', 'card', 'transfer', 'other']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const jobPaymentSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  amount: decimalSchema,
  method: paymentMethodSchema,
  paidOn: calendarDateSchema,
  note: z.string(),
});
export type JobPayment = z.infer<typeof jobPaymentSchema>;
