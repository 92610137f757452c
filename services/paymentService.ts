// Payments work in every job status, so nothing here calls assertJobUnlocked.
import type { RecordServices } from './appServices';
import { commitJobChange } from './jobCommit';

import { parseInput } from '~/domain/fieldSchemas';
import { roundAmount } from '~/domain/money';
import { createPaymentSchema, type PaymentFields } from '~/domain/pricingSchemas';
import type { JobPayment } from '~/types/jobPayment';

const paymentInputSchema = createPaymentSchema('.');

function parsePayment(input: PaymentFields): PaymentFields {
  const fields = parseInput(paymentInputSchema, input);
  return { ...fields, amount: roundAmount(fields.amount) };
}

/** Payments are stored oldest first, the order in which screens and invoices list them. */
async function commitPayments(
  services: RecordServices,
  jobId: string,
  updatePayments: (payments: JobPayment[]) => JobPayment[]
): Promise<void> {
  await commitJobChange(services, jobId, ({ payments }) => ({
    stores: {
      payments: [...updatePayments(payments)].sort((a, b) => a.paidOn.localeCompare(b.paidOn)),
    },
  }));
}

export async function recordPayment(
  services: RecordServices,
  jobId: string,
  input: PaymentFields
): Promise<void> {
  const payment = { ...parsePayment(input), id: services.createId(), jobId };
  await commitPayments(services, jobId, (payments) => [...payments, payment]);
}

export async function updatePayment(
  services: RecordServices,
  jobId: string,
  paymentId: string,
  input: PaymentFields
): Promise<void> {
  const fields = parsePayment(input);
  await commitPayments(services, jobId, (payments) => {
    if (!payments.some((payment) => payment.id === paymentId)) {
      throw new Error(`Payment ${paymentId} does not exist in job ${jobId}`);
    }
    return payments.map((payment) =>
      payment.id === paymentId ? { ...payment, ...fields } : payment
    );
  });
}

export async function deletePayment(
  services: RecordServices,
  jobId: string,
  paymentId: string
): Promise<void> {
  await commitPayments(services, jobId, (payments) =>
    payments.filter((payment) => payment.id !== paymentId)
  );
}
