import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountDueCard } from './AmountDueCard';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Columns } from '~/components/common/Columns';
import { DateField } from '~/components/common/DateField';
import { FormTextField } from '~/components/common/FormTextField';
import { SelectField } from '~/components/common/SelectField';
import { Sheet } from '~/components/common/Sheet';
import { FormDecimalField } from '~/components/pricing/FormDecimalField';
import { isPositive } from '~/domain/money';
import { useLocalizer } from '~/hooks/useLocalizer';
import { type PaymentTarget, usePaymentForm } from '~/hooks/usePaymentForm';
import { paymentMethodSchema } from '~/types/jobPayment';
import { joinParts } from '~/utils/text';

type Props = { target: PaymentTarget; onClose(): void };

export function PaymentSheet({ target, onClose }: Props): ReactNode {
  const { job, payment } = target;
  const { t, formatMoney, getCurrencySymbol } = useLocalizer();
  const { form, amountDue, setAmount, save, saveInFull, requestDelete } = usePaymentForm(
    target,
    onClose
  );
  const { control, setValue } = form;
  const [amountText, method, paidOn] = useWatch({ control, name: ['amount', 'method', 'paidOn'] });
  const isDepositExpected = isPositive(job.depositAmount) && !isPositive(job.amountPaid);

  const footer = (
    <>
      {!payment && isPositive(amountDue) && (
        <Button
          icon="check-all"
          label={t('payments.paidInFull')}
          // It would replace a typed amount.
          disabled={amountText !== ''}
          onPress={saveInFull}
        />
      )}
      <Button variant="primary" label={t('payments.save')} onPress={save} />
    </>
  );

  return (
    <Sheet
      title={t(payment ? 'payments.editTitle' : 'payments.record')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={footer}>
      <AppText variant="label" color="textMuted" numberOfLines={2}>
        {joinParts([job.customerSnapshot.name || t('common.unnamedJob'), job.invoice?.number])}
      </AppText>
      {!payment && <AmountDueCard amountDue={amountDue} currency={job.currency} />}
      <FormDecimalField
        control={control}
        name="amount"
        fieldType="amount"
        label={t('payments.fields.amount')}
        unit={getCurrencySymbol(job.currency)}
        isLastField
      />
      {isDepositExpected && (
        <Button
          variant="text"
          isSmall
          icon="cash-check"
          label={t('payments.useDeposit', { amount: formatMoney(job.depositAmount, job.currency) })}
          onPress={() => setAmount(job.depositAmount)}
          className="-my-2 self-start"
        />
      )}
      <Columns>
        <SelectField
          label={t('payments.fields.method')}
          options={paymentMethodSchema.options.map((value) => ({
            value,
            label: t(`common.paymentMethods.${value}`),
          }))}
          value={method}
          onChange={(value) => setValue('method', value, { shouldDirty: true })}
        />
        <DateField
          label={t('payments.fields.paidOn')}
          value={paidOn}
          onChange={(value) => setValue('paidOn', value, { shouldDirty: true })}
        />
      </Columns>
      <FormTextField
        control={control}
        name="note"
        label={t('payments.fields.note')}
        placeholder={t('payments.fields.notePlaceholder')}
        isLastField
      />
      {payment && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('payments.delete')}
          onPress={requestDelete}
        />
      )}
    </Sheet>
  );
}
