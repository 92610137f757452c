import { type ReactNode, useState } from 'react';

import { FormDecimalField } from './FormDecimalField';

import { Button } from '~/components/common/Button';
import { isPositive, subtractAmounts } from '~/domain/money';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { PricingTermsForm } from '~/hooks/usePricingTermsForm';

type Props = { termsForm: PricingTermsForm; currency: string; total: string | undefined };

/** Stays a single button for the owner who never asks for a deposit. */
export function DepositField({ termsForm, currency, total }: Props): ReactNode {
  const { form, validTerms, finishEditing } = termsForm;
  const { t, getCurrencySymbol } = useLocalizer();
  const { depositAmount = '0' } = validTerms;
  const [hadDeposit] = useState(isPositive(depositAmount));
  const [isRequested, setIsRequested] = useState(false);

  if (!hadDeposit && !isRequested) {
    return (
      <Button
        variant="text"
        isSmall
        icon="plus"
        label={t('pricing.deposit.action')}
        onPress={() => setIsRequested(true)}
        className="self-start"
      />
    );
  }

  const exceedsTotal = total !== undefined && isPositive(subtractAmounts(depositAmount, total));
  return (
    <FormDecimalField
      control={form.control}
      name="depositAmount"
      fieldType="amount"
      label={t('pricing.deposit.label')}
      unit={getCurrencySymbol(currency)}
      hint={t(exceedsTotal ? 'pricing.deposit.exceedsTotal' : 'pricing.deposit.hint')}
      autoFocus={isRequested}
      isLastField
      onBlur={finishEditing}
    />
  );
}
