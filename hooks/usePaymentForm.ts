import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAction } from './useAction';
import { useConfirmDeletion, useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import { formatDecimalInput } from '~/domain/decimalInput';
import { isPositive, subtractAmounts } from '~/domain/money';
import { calculateNewCredit } from '~/domain/pricing';
import { createPaymentSchema, type PaymentFields } from '~/domain/pricingSchemas';
import { deletePayment, recordPayment, updatePayment } from '~/services/paymentService';
import type { Job } from '~/types/job';
import type { JobPayment } from '~/types/jobPayment';
import { toCalendarDate } from '~/utils/calendarDate';

export type PaymentTarget = {
  job: Job;
  /** What is being paid: the job's total, or its saved invoice's. */
  total: string;
  /** The payment to edit; absent for a new one. */
  payment?: JobPayment;
};

type PaymentForm = {
  form: UseFormReturn<PaymentFields>;
  amountDue: string;
  setAmount(amount: string): void;
  save(): void;
  saveInFull(): void;
  requestDelete(): void;
};

export function usePaymentForm(target: PaymentTarget, onClose: () => void): PaymentForm {
  const { job, total, payment } = target;
  const services = useServices();
  const { t, decimalSeparator, formatDate, formatMoney } = useLocalizer();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const { showSuccess } = useNotice();
  const amountDue = subtractAmounts(total, job.amountPaid);
  const schema = useMemo(() => createPaymentSchema(decimalSeparator), [decimalSeparator]);
  const toAmountText = (amount: string): string =>
    formatDecimalInput(amount, { fieldType: 'amount', decimalSeparator });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: payment ? toAmountText(payment.amount) : '',
      method: payment?.method ?? 'cash',
      paidOn: payment?.paidOn ?? toCalendarDate(services.getCurrentTime()),
      note: payment?.note ?? '',
    },
  });
  // One action for every button, so that no two of them can run at once.
  const { run } = useAction(async (task: () => Promise<void>) => task());

  async function confirmAmount(amount: string): Promise<boolean> {
    const credit = calculateNewCredit(total, job.amountPaid, payment?.amount ?? '0', amount);
    if (!isPositive(credit)) return true;
    return confirm({
      title: t('payments.overpayment.title'),
      message: t('payments.overpayment.message', {
        amount: formatMoney(amount, job.currency),
        credit: formatMoney(credit, job.currency),
      }),
      confirmLabel: t('payments.overpayment.confirm'),
    });
  }

  const save = form.handleSubmit(async (fields) => {
    if (!(await confirmAmount(fields.amount))) return;
    if (payment) await updatePayment(services, job.id, payment.id, fields);
    else await recordPayment(services, job.id, fields);
    showSuccess(t('payments.saved', { amount: formatMoney(fields.amount, job.currency) }));
    onClose();
  });

  function setAmount(amount: string): void {
    form.setValue('amount', toAmountText(amount), { shouldDirty: true, shouldValidate: true });
  }

  async function saveInFull(): Promise<void> {
    setAmount(amountDue);
    await save();
  }

  async function requestDelete(): Promise<void> {
    if (!payment) return;
    const isConfirmed = await confirmDeletion({
      title: t('payments.deleteTitle'),
      message: t('payments.deleteMessage', {
        amount: formatMoney(payment.amount, job.currency),
        date: formatDate(payment.paidOn),
      }),
    });
    if (!isConfirmed) return;
    await deletePayment(services, job.id, payment.id);
    onClose();
  }

  return {
    form,
    amountDue,
    setAmount,
    save: () => run(save),
    saveInFull: () => run(saveInFull),
    requestDelete: () => run(requestDelete),
  };
}
